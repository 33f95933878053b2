import type { SourceFormat } from '@/src/audio/pcm';

/** In documents. A source never changes, so a project, its duplicates and the open work share one file. */
export const SOURCES_FOLDER = 'sources';

/** In the cache. */
export const RENDERS_FOLDER = 'renders';
/** In the cache, and emptied at launch. */
export const SCRATCH_FOLDER = 'scratch';
export const EXPORTS_FOLDER = `${SCRATCH_FOLDER}/exports`;

export function sourcePathFor(id: string, format: SourceFormat): string {
  return `${SOURCES_FOLDER}/${id}.${format}`;
}
