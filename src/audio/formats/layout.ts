import type { StreamFacts } from '../limits';
import { inRuns, type Pace } from '../pace';
import { clamp, type Pcm } from '../pcm';

/** Samples come in blocks: one frame for PCM, many for ADPCM. */
export interface Codec {
  blockBytes: number;
  blockFrames: number;
  /** The whole frames in a last block that has only this many bytes. */
  partialFrames?: (bytes: number) => number;
  /** Fills `outputs`, one per channel, from consecutive blocks. Runs are given in order. */
  decode: (blocks: Uint8Array, outputs: Float32Array[]) => void;
}

/** Where a WAV or AIFF file keeps its samples, and how. */
export interface SampleLayout {
  sampleRate: number;
  channels: number;
  codec: Codec;
  start: number;
  /** As declared, so it may reach past the end of the file. */
  byteLength: number;
  /** The length before the last block was padded, where the file states it. */
  exactFrames?: number;
}

const FRAMES_PER_STEP = 8192;

function framesIn({ codec, exactFrames }: SampleLayout, bytes: number): number {
  const { blockBytes, blockFrames, partialFrames } = codec;
  const frames = Math.floor(bytes / blockBytes) * blockFrames + (partialFrames?.(bytes % blockBytes) ?? 0);
  // Writers often get the stated length wrong, so it may only trim the last block.
  return exactFrames && exactFrames <= frames && exactFrames > frames - blockFrames ? exactFrames : frames;
}

export function layoutFacts(layout: SampleLayout, fileSize: number): StreamFacts & { missingFrames: number } {
  const declared = Math.max(0, layout.byteLength);
  const frames = framesIn(layout, clamp(fileSize - layout.start, 0, declared));
  const { sampleRate, channels } = layout;
  return { sampleRate, channels, frames, missingFrames: framesIn(layout, declared) - frames };
}

export async function decodeSamples(
  file: Uint8Array,
  layout: SampleLayout,
  frames: number,
  pace: Pace,
): Promise<Pcm> {
  const { blockBytes, blockFrames, decode } = layout.codec;
  const channels = Array.from({ length: layout.channels }, () => new Float32Array(frames));
  const data = file.subarray(layout.start);
  await inRuns(Math.ceil(frames / blockFrames), Math.ceil(FRAMES_PER_STEP / blockFrames), pace, (from, to) =>
    decode(
      data.subarray(from * blockBytes, to * blockBytes),
      channels.map((channel) => channel.subarray(from * blockFrames, to * blockFrames)),
    ),
  );
  return { sampleRate: layout.sampleRate, channels };
}
