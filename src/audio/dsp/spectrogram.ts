import { inRuns, type Pace } from '../pace';
import type { FrameSpan } from '../pcm';
import { BIN_SLOT, FFT_SIZE } from './fft';
import { analyseFramePair, BIN_COUNT, HALF_WINDOW, HOP } from './stft';

/**
 * Column `c` is the STFT frame centred on sample `c * HOP`, and its bin `k` is `levels[c * BIN_COUNT + k]`.
 * The scale is fixed, so any two spectrograms compare: 0 is `FLOOR_DB` and 255 a full-scale sine.
 */
export interface Spectrogram {
  columns: number;
  levels: Uint8ClampedArray;
}

export const FLOOR_DB = -110;

const LEVELS_PER_LOG_POWER = (255 / -FLOOR_DB) * (10 / Math.LN10);
/** A full-scale sine peaks at FFT_SIZE / 4 under Hann, and separating two lanes doubles that. */
const LEVEL_OFFSET = 255 - LEVELS_PER_LOG_POWER * Math.log((FFT_SIZE / 2) ** 2);
const MIRROR_SLOT = BIN_SLOT.map((_, bin) => BIN_SLOT[(FFT_SIZE - bin) % FFT_SIZE]);
const COLUMNS_PER_STEP = 8;

/** Separates two real frames' spectra by their conjugate symmetry, and stores both as levels. */
function writeColumnPair(signal: Float32Array, column: number, levels: Uint8ClampedArray): void {
  const { re, im } = analyseFramePair(signal, column);
  const first = levels.subarray(column * BIN_COUNT);
  const second = levels.subarray((column + 1) * BIN_COUNT);
  // Locals, because Hermes fetches a module constant again on every use.
  const [log, scale, offset, slots, mirrors] = [
    Math.log,
    LEVELS_PER_LOG_POWER,
    LEVEL_OFFSET,
    BIN_SLOT,
    MIRROR_SLOT,
  ];
  for (let bin = 0, count = BIN_COUNT; bin < count; bin++) {
    const slot = slots[bin];
    const mirror = mirrors[bin];
    const slotRe = re[slot];
    const slotIm = im[slot];
    const mirrorRe = re[mirror];
    const mirrorIm = im[mirror];
    const firstRe = slotRe + mirrorRe;
    const firstIm = slotIm - mirrorIm;
    const secondRe = slotIm + mirrorIm;
    const secondIm = slotRe - mirrorRe;
    first[bin] = log(firstRe * firstRe + firstIm * firstIm) * scale + offset;
    second[bin] = log(secondRe * secondRe + secondIm * secondIm) * scale + offset;
  }
}

async function writeColumns(
  signal: Float32Array,
  { columns, levels }: Spectrogram,
  span: FrameSpan,
  pace: Pace,
): Promise<void> {
  // Starting on an even column pairs the same frames in a partial update as in a whole one.
  const first = Math.max(0, Math.floor((span.from - HALF_WINDOW) / HOP) + 1) & ~1;
  const end = Math.min(columns, Math.ceil((span.to + HALF_WINDOW) / HOP));
  await inRuns(end - first, COLUMNS_PER_STEP, pace, (from, to) => {
    for (let column = first + from; column < first + to; column += 2) writeColumnPair(signal, column, levels);
  });
}

export async function computeSpectrogram(signal: Float32Array, pace: Pace): Promise<Spectrogram> {
  const columns = Math.round(signal.length / HOP) + 1;
  // One spare column takes the second half of the last pair.
  const spectrogram = { columns, levels: new Uint8ClampedArray((columns + 1) * BIN_COUNT) };
  await writeColumns(signal, spectrogram, { from: 0, to: signal.length }, pace);
  return spectrogram;
}

/** The spectrogram of a signal that differs from the one behind `base` only within `changed`. */
export async function reviseSpectrogram(
  base: Spectrogram,
  signal: Float32Array,
  changed: readonly FrameSpan[],
  pace: Pace,
): Promise<Spectrogram> {
  const spectrogram = { columns: base.columns, levels: base.levels.slice() };
  for (const span of changed) {
    await writeColumns(
      signal,
      spectrogram,
      span,
      pace.part(span.from / signal.length, span.to / signal.length),
    );
  }
  return spectrogram;
}
