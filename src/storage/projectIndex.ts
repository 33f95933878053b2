import { z } from 'zod';

import { logFailure } from '@/src/device/logFailure';
import type { KeyValueStore } from '@/src/device/types';
import { projectSchema, type Project } from '@/src/project/model';
import { LIBRARY_LIMITS } from '@/src/project/wording';

const KEY = 'project-index';
const VERSION = 1;

export interface ProjectIndex {
  /** Unless it is `ready`, the stored index is never written and no audio is cleaned up. */
  status: 'ready' | 'unreadable' | 'newer';
  projects: Project[];
  /** Entries that failed validation. They are written back as they were found. */
  damaged: unknown[];
}

export async function readIndex(keyValue: KeyValueStore): Promise<ProjectIndex> {
  const index: ProjectIndex = { status: 'ready', projects: [], damaged: [] };
  try {
    const text = await keyValue.getItem(KEY);
    if (text === null) return index;
    const record = z.looseObject({ version: z.int().min(VERSION) }).parse(JSON.parse(text));
    if (record.version > VERSION) return { ...index, status: 'newer' };
    for (const entry of z.array(z.unknown()).parse(record.projects)) {
      const { data } = projectSchema.safeParse(entry);
      if (data) index.projects.push(data);
      else index.damaged.push(entry);
    }
    return index;
  } catch (error) {
    logFailure(error);
    return { status: 'unreadable', projects: [], damaged: [] };
  }
}

export function writeIndex(keyValue: KeyValueStore, { projects, damaged }: ProjectIndex): Promise<void> {
  return keyValue.setItem(KEY, JSON.stringify({ version: VERSION, projects: [...projects, ...damaged] }));
}

export function usedBytes(projects: readonly Project[]): number {
  return projects.reduce((sum, { sourceBytes }) => sum + sourceBytes, 0);
}

export function fitsLibrary(projects: readonly Project[]): boolean {
  return projects.length <= LIBRARY_LIMITS.projects && usedBytes(projects) <= LIBRARY_LIMITS.bytes;
}

/** Whether a saved project needs this audio, or might. */
export function mayNeedSource({ status, projects, damaged }: ProjectIndex, path: string): boolean {
  return (
    status !== 'ready' ||
    projects.some(({ sourcePath }) => sourcePath === path) ||
    JSON.stringify(damaged).includes(path)
  );
}
