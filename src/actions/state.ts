import type { PeakDb } from '@/src/audio/dsp/peaks';
import type { Spectrogram } from '@/src/audio/dsp/spectrogram';
import type { Pcm } from '@/src/audio/pcm';
import type { RenderInfo, Session, Signal } from '@/src/project/model';
import type { FormSeed, NamedBox } from '@/src/project/regionForm';
import type { Bounds } from '@/src/project/regions';
import type { ProjectIndex } from '@/src/storage/projectIndex';

export interface LoadedRender {
  info: RenderInfo;
  processed: Pcm;
  removed: Pcm;
  spectrogram: Spectrogram;
}

export interface WorkState {
  session: Session | null;
  autosaveFailed: boolean;
  source: { pcm: Pcm; peakDb: PeakDb } | null;
  spectrogram: Spectrogram | null;
  /** The last render, current or not. */
  render: LoadedRender | null;
  /** Of the session's regions. Null for the moment that it takes to compute. */
  regionsHash: string | null;
  /** What the editor is waiting for. */
  job: { kind: 'load' | 'render'; percent: number } | null;
  selectedId: string | null;
}

export const NO_WORK: WorkState = {
  session: null,
  autosaveFailed: false,
  source: null,
  spectrogram: null,
  render: null,
  regionsHash: null,
  job: null,
  selectedId: null,
};

export interface LibraryState {
  /** Null until launch has read it. */
  index: ProjectIndex | null;
  /** Set while a file or the study opens. */
  openingPercent: number | null;
}

export interface PlaybackState {
  signal: Signal;
  /** True from the tap on Play, while the file is still being made. */
  isOn: boolean;
  sounding: { fromSec: number; startedAtMs: number; gainDb: number } | null;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  path: string;
  bytes: number;
}

export interface ExportState {
  files: ExportedFile[];
  zip: ExportedFile | null;
  progress: { label: string; percent: number } | null;
  failure: { message: string; retry: () => Promise<void> } | null;
}

export const NO_EXPORT: ExportState = { files: [], zip: null, progress: null, failure: null };

export interface Choice {
  label: string;
  tone?: 'primary' | 'danger';
}

/** Each kind of dialog: what it shows, and what it answers unless it is cancelled. */
export interface DialogKinds {
  message: { shows: { lines: string[]; note?: string; choices: Choice[] }; answer: string };
  projectMenu: { shows: object; answer: 'Open' | 'Rename' | 'Duplicate' | 'Delete' };
  rename: { shows: { name: string }; answer: string };
  region: { shows: { seed: FormSeed; bounds: Bounds }; answer: NamedBox };
}

export type DialogOf<Kind extends keyof DialogKinds> = DialogKinds[Kind]['shows'] & {
  kind: Kind;
  id: string;
  title: string;
  close: (answer: DialogKinds[Kind]['answer'] | null) => void;
};

export type Dialog = { [Kind in keyof DialogKinds]: DialogOf<Kind> }[keyof DialogKinds];

/** The render, if it was made from the regions as they are now. */
export function currentRender({ render, regionsHash }: WorkState): LoadedRender | null {
  return render?.info.regionsHash === regionsHash ? render : null;
}

export function isStale(work: WorkState): boolean {
  const project = work.session?.project;
  const expectsRender = !!project && (project.regions.length > 0 || project.lastRender !== null);
  return expectsRender && work.job?.kind !== 'load' && !currentRender(work);
}
