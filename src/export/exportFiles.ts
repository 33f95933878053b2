import type { Rendered } from '@/src/audio/dsp/render';
import { copyBytes, type ByteSource, type Emit } from '@/src/audio/formats/bytes';
import { writeFloatWav } from '@/src/audio/formats/wavWriter';
import type { Pace } from '@/src/audio/pace';
import type { SourceFormat } from '@/src/audio/pcm';
import type { Project, RenderInfo } from '@/src/project/model';
import { writeProjectFile } from '@/src/project/projectFile';
import { EXPORT_NAMES, sourceEntryName } from './fileNames';
import { proofPdf } from './proofPdf';
import { readmeText } from './readme';
import { regionsCsv } from './regionsCsv';

export interface EncodedImage {
  png: Uint8Array;
  jpeg: Uint8Array;
}

export interface ExportContent {
  project: Project;
  render: RenderInfo;
  audio: Pick<Rendered, 'processed' | 'removed'>;
  source: ByteSource;
  images: { before: EncodedImage; after: EncodedImage };
  font: Uint8Array;
}

export interface ExportFile {
  name: string;
  mimeType: string;
  write: (emit: Emit, pace: Pace) => Promise<void>;
}

const SOURCE_TYPES: Record<SourceFormat, string> = { wav: 'audio/wav', aiff: 'audio/aiff', m4a: 'audio/mp4' };

/** The nine files, in the order in which they are listed and zipped. */
export function exportFiles({ project, render, audio, source, images, font }: ExportContent): ExportFile[] {
  const file = (name: string, mimeType: string, write: ExportFile['write']): ExportFile => ({
    name,
    mimeType,
    write,
  });
  const whole = (name: string, mimeType: string, bytes: Uint8Array): ExportFile =>
    file(name, mimeType, async (emit) => emit(bytes));
  const encoder = new TextEncoder();
  const proof = { project, render, font, images: { before: images.before.jpeg, after: images.after.jpeg } };
  return [
    file(EXPORT_NAMES.processed, 'audio/wav', (emit, pace) => writeFloatWav(audio.processed, emit, pace)),
    file(EXPORT_NAMES.removed, 'audio/wav', (emit, pace) => writeFloatWav(audio.removed, emit, pace)),
    file(sourceEntryName(project.sourceFileName), SOURCE_TYPES[project.sourceFormat], (emit, pace) =>
      copyBytes(source, emit, pace),
    ),
    whole(EXPORT_NAMES.before, 'image/png', images.before.png),
    whole(EXPORT_NAMES.after, 'image/png', images.after.png),
    whole(EXPORT_NAMES.regions, 'text/csv', encoder.encode(regionsCsv(project.regions))),
    file(EXPORT_NAMES.project, 'application/json', (emit, pace) =>
      writeProjectFile(project, source, emit, pace),
    ),
    file(EXPORT_NAMES.proof, 'application/pdf', async (emit, pace) => emit(await proofPdf(proof, pace))),
    whole(EXPORT_NAMES.readme, 'text/plain', encoder.encode(readmeText(project, render))),
  ];
}
