import type { Problem } from './problems';

export const MIB = 1024 * 1024;

/** Every limit is inclusive. */
export const SOURCE_LIMITS = {
  channels: 2,
  minSampleRate: 8000,
  maxSampleRate: 96_000,
  seconds: 12,
  frames: 1_000_000,
  bytes: 24 * MIB,
} as const;

export interface StreamFacts {
  sampleRate: number;
  channels: number;
  frames: number;
}

/** The most frames that open at this rate. */
export function maxFramesAt(sampleRate: number): number {
  return Math.min(SOURCE_LIMITS.frames, SOURCE_LIMITS.seconds * sampleRate);
}

export function sizeProblems(bytes: number, limitBytes: number = SOURCE_LIMITS.bytes): Problem[] {
  return bytes > limitBytes ? [{ kind: 'size', bytes, limitBytes }] : [];
}

/** Every limit that the stream breaks, in the order in which they are shown. */
export function streamProblems({ sampleRate, channels, frames }: StreamFacts): Problem[] {
  const { minSampleRate, maxSampleRate } = SOURCE_LIMITS;
  const problems: Problem[] = [];
  if (channels > SOURCE_LIMITS.channels) problems.push({ kind: 'channels', channels });
  if (!Number.isInteger(sampleRate) || sampleRate < minSampleRate || sampleRate > maxSampleRate) {
    problems.push({ kind: 'sampleRate', sampleRate });
  }
  if (frames > SOURCE_LIMITS.seconds * sampleRate) problems.push({ kind: 'duration', frames, sampleRate });
  if (frames > SOURCE_LIMITS.frames) problems.push({ kind: 'frames', frames, sampleRate });
  return problems;
}
