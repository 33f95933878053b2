import { z } from 'zod';

import { memorySource, readRange, type ByteSource, type Emit } from '@/src/audio/formats/bytes';
import { M4A_FRAME_SLACK, type M4aDecoder } from '@/src/audio/formats/m4a';
import { importAudio, type ImportedAudio } from '@/src/audio/importAudio';
import { MIB, sizeProblems } from '@/src/audio/limits';
import type { Pace } from '@/src/audio/pace';
import { frameCount } from '@/src/audio/pcm';
import { Refusal, type Problem } from '@/src/audio/problems';
import { readBase64, writeBase64 } from './base64';
import { portableSchema, type Portable, type Region } from './model';
import { boundsOf, boxFaults, fitBox, inOrder, type Bounds } from './regions';

const FORMAT_VERSION = 1;
const MAX_PROJECT_BYTES = 34 * MIB;
const UNBOUNDED: Bounds = { durationSec: Infinity, nyquistHz: Infinity };

const fileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  ...portableSchema.shape,
  sourceBase64: z.string(),
});

/** A file that the platform can also turn into text. */
export interface TextSource extends ByteSource {
  text(): Promise<string>;
}

export interface ImportedProject {
  name: string;
  sourceFileName: string;
  regions: Region[];
  audio: ImportedAudio;
}

function invalid(field: string, details: readonly Problem[] = [], cause?: unknown): never {
  throw new Refusal([{ kind: 'projectField', field }, ...details], cause);
}

async function readJson(file: TextSource): Promise<unknown> {
  const oversize = sizeProblems(file.size, MAX_PROJECT_BYTES);
  if (oversize.length > 0) invalid('size', oversize);
  // Once a byte can be read, a failure to get text means that the file is not text.
  await readRange(file, 0, 1);
  try {
    const text = await file.text();
    return JSON.parse(text.startsWith('\uFEFF') ? text.slice(1) : text);
  } catch (error) {
    return invalid('JSON', [], error);
  }
}

function checkRegions(regions: Region[], bounds: Bounds): void {
  regions.forEach((region, index) => {
    const [fault] = boxFaults(region, bounds);
    if (fault) invalid(`regions[${index}].${fault.field}`);
    if (regions.findIndex(({ id }) => id === region.id) < index) invalid(`regions[${index}].id`);
  });
}

async function importEmbedded(base64: string, m4a: M4aDecoder, pace: Pace): Promise<ImportedAudio> {
  try {
    const bytes = await readBase64(base64, pace.part(0, 0.7));
    return await importAudio(memorySource(bytes), m4a, pace.part(0.7, 1));
  } catch (error) {
    if (error instanceof Refusal) invalid('sourceBase64', error.problems, error);
    if (error instanceof SyntaxError) invalid('sourceBase64', [], error);
    throw error;
  }
}

function checkFacts(stated: Portable, { format, pcm }: ImportedAudio): void {
  if (stated.sourceFormat !== format) invalid('sourceFormat');
  if (stated.sampleRate !== pcm.sampleRate) invalid('sampleRate');
  if (stated.channels !== pcm.channels.length) invalid('channels');
  if (Math.abs(stated.frames - frameCount(pcm)) > (format === 'm4a' ? M4A_FRAME_SLACK : 0)) invalid('frames');
}

/** Reads a Project.json, or throws a `Refusal` that names the first bad field. */
export async function importProjectFile(
  file: TextSource,
  m4a: M4aDecoder,
  pace: Pace,
): Promise<ImportedProject> {
  const parsed = fileSchema.safeParse(await readJson(file));
  if (!parsed.success) invalid(z.core.toDotPath(parsed.error.issues[0].path) || 'JSON');
  const stated = parsed.data;
  checkRegions(stated.regions, UNBOUNDED);

  const audio = await importEmbedded(stated.sourceBase64, m4a, pace);
  checkFacts(stated, audio);
  // Only now can the stated length and rate be trusted, so a wrong one is never blamed on a region.
  checkRegions(stated.regions, boundsOf(stated));
  // Another device may have decoded the same M4A a little longer.
  const decoded = boundsOf({ frames: frameCount(audio.pcm), sampleRate: stated.sampleRate });
  const regions = stated.regions.map((region) => ({ ...region, ...fitBox(region, decoded) }));
  checkRegions(regions, decoded);
  return { name: stated.name, sourceFileName: stated.sourceFileName, regions: inOrder(regions), audio };
}

/** The audio goes last and in runs, so the settings are readable at the top and never held twice. */
export async function writeProjectFile(
  project: Portable,
  source: ByteSource,
  emit: Emit,
  pace: Pace,
): Promise<void> {
  const ending = '"\n}\n';
  const shell = { formatVersion: FORMAT_VERSION, ...portableSchema.parse(project), sourceBase64: '' };
  const encoder = new TextEncoder();
  emit(encoder.encode(`${JSON.stringify(shell, null, 2)}\n`.slice(0, -ending.length)));
  await writeBase64(source, emit, pace);
  emit(encoder.encode(ending));
}
