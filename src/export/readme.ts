import type { Project, RenderInfo } from '@/src/project/model';
import { APP_NAME, LIMITS_TEXT, overFullScaleText, peakFacts, sourceFacts } from '@/src/project/wording';
import { EXPORT_NAMES, sourceEntryName } from './fileNames';

export function readmeText(project: Project, render: RenderInfo): string {
  const files = [
    [EXPORT_NAMES.processed, 'the recording with its regions turned down, as unscaled 32-bit float'],
    [EXPORT_NAMES.removed, 'the source minus Processed, sample by sample'],
    [sourceEntryName(project.sourceFileName), 'the source file, unchanged'],
    [EXPORT_NAMES.before, 'channel 1 of the source'],
    [EXPORT_NAMES.after, 'channel 1 of Processed, on the same dB scale'],
    [EXPORT_NAMES.regions, 'one row for each region'],
    [EXPORT_NAMES.project, 'the source and its regions; open it with Import project'],
    [EXPORT_NAMES.proof, 'the facts, regions, images and peaks in one document'],
    [EXPORT_NAMES.readme, 'this file'],
  ];
  const labelled = (rows: string[][]): string[] => rows.map(([label, text]) => `${label}: ${text}`);
  const sections = [
    [project.name, `Exported from ${APP_NAME}`],
    ['FILES', ...labelled(files)],
    ['SOURCE', ...labelled(sourceFacts(project))],
    ['PEAKS', ...labelled(peakFacts(render.peakDbfs)), overFullScaleText(render)],
    ...LIMITS_TEXT.map(({ heading, paragraphs }) => [heading.toUpperCase(), ...paragraphs]),
  ];
  return `${sections.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n')}\n`;
}
