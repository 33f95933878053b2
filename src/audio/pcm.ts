/** Decoded audio: one array per channel, all of one length, with full scale at ±1. */
export interface Pcm {
  sampleRate: number;
  channels: Float32Array[];
}

/** Frames `from` up to, but not including, `to`. */
export interface FrameSpan {
  from: number;
  to: number;
}

export const SOURCE_FORMATS = ['wav', 'aiff', 'm4a'] as const;
export type SourceFormat = (typeof SOURCE_FORMATS)[number];

export function frameCount(pcm: Pcm): number {
  return pcm.channels[0].length;
}

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}
