import { refuse } from '../problems';
import type { ByteReader, Endianness } from './byteReader';
import { findChunks } from './chunks';
import type { HeaderScanner } from './headerScanner';
import { wavAdpcm } from './imaAdpcm';
import type { Codec, SampleLayout } from './layout';
import {
  A_LAW,
  float,
  int24,
  interleaved,
  MU_LAW,
  signedInt,
  UNSIGNED_8,
  type SampleType,
} from './pcmCodecs';

export const WAV_TAG = { pcm: 1, float: 3, aLaw: 6, muLaw: 7, imaAdpcm: 0x11, extensible: 0xfffe } as const;

const NAMED_TAGS = new Map([
  [0x02, 'MS ADPCM'],
  [0x31, 'GSM'],
  [0x55, 'MP3'],
]);
const PLAIN_FORMAT_BYTES = 16;
const EXTENSIBLE_FORMAT_BYTES = 40;

interface WavFormat {
  tag: number;
  extensible: boolean;
  channels: number;
  sampleRate: number;
  blockAlign: number;
  bits: number;
}

function damaged(): never {
  return refuse({ kind: 'badFormatChunk', container: 'WAV' });
}

function readFormat(chunk: ByteReader): WavFormat {
  const extensible = chunk.u16(0) === WAV_TAG.extensible;
  if (!chunk.has(extensible ? EXTENSIBLE_FORMAT_BYTES : PLAIN_FORMAT_BYTES)) damaged();
  return {
    // The real tag leads the sub-format GUID. RIFX writers disagree on which half of its first field.
    tag: extensible ? chunk.u16(24) || chunk.u16(26) : chunk.u16(0),
    extensible,
    channels: chunk.u16(2),
    sampleRate: chunk.u32(4),
    blockAlign: chunk.u16(12),
    bits: chunk.u16(14),
  };
}

function integerType(
  { bits, channels, blockAlign, extensible }: WavFormat,
  order: Endianness,
): SampleType | null {
  // The one case where the block align knows better than the bits. ALSA fills the low three bytes.
  if (bits === 24 && blockAlign === 4 * channels) return extensible ? signedInt(32, order) : int24(4, order);
  return bits <= 8 ? UNSIGNED_8 : signedInt(bits, order);
}

/** Undefined for an unknown tag, and null for a known one at a width that it does not come in. */
function codecFor(format: WavFormat, order: Endianness): Codec | null | undefined {
  const { tag, bits, channels, blockAlign } = format;
  const framed = (type: SampleType | null): Codec | null => type && interleaved(type, channels);
  switch (tag) {
    case WAV_TAG.pcm:
      return framed(integerType(format, order));
    case WAV_TAG.float:
      return framed(bits === 32 || bits === 64 ? float(bits, order) : null);
    case WAV_TAG.aLaw:
      return framed(A_LAW);
    case WAV_TAG.muLaw:
      return framed(MU_LAW);
    case WAV_TAG.imaAdpcm:
      return bits === 4 ? wavAdpcm(channels, blockAlign, order) : null;
  }
}

function unsupported(tag: number): never {
  const encoding = NAMED_TAGS.get(tag) ?? `0x${tag.toString(16).toUpperCase().padStart(4, '0')}`;
  return refuse({ kind: 'unsupportedEncoding', container: 'WAV', encoding });
}

/** RIFF, RIFX, RF64 and BW64. The outer size and the byte rate are too often wrong to be used. */
export async function readWavLayout(scanner: HeaderScanner, start: number): Promise<SampleLayout> {
  const head = await scanner.read(start, 36, 'little');
  const endianness = head.tag(0) === 'RIFX' ? 'big' : 'little';
  const isWide = !head.tag(0).startsWith('RIF') && head.tag(12) === 'ds64';
  const chunks = await findChunks(scanner, start + 12, {
    endianness,
    formatId: 'fmt ',
    audioId: 'data',
    audioPrefixBytes: 0,
    wideAudioSize: isWide ? head.u64(28) : undefined,
  });
  if (!chunks.format) refuse({ kind: 'noFormatChunk', container: 'WAV' });

  const { start: formatStart, size: formatSize } = chunks.format;
  const format = readFormat(
    await scanner.read(formatStart, Math.min(formatSize, EXTENSIBLE_FORMAT_BYTES), endianness),
  );
  const { sampleRate, channels, bits } = format;
  const codec = codecFor(format, endianness);
  // Compressed encodings state 0 bits, so an unknown tag is named before the fields are judged.
  if (codec === undefined) unsupported(format.tag);
  if (channels === 0 || sampleRate === 0 || bits === 0 || codec?.blockFrames === 0) damaged();
  if (codec === null) unsupported(format.tag);
  if (!chunks.audio) refuse({ kind: 'noAudio' });

  // ADPCM pads its last block. The `fact` chunk, which follows the format, has the true length.
  const fact = await scanner.read(formatStart + formatSize, 12, endianness);
  const exactFrames = fact.tag(0) === 'fact' ? fact.u32(8) : undefined;
  return {
    sampleRate,
    channels,
    codec,
    start: chunks.audio.start,
    byteLength: chunks.audio.size,
    exactFrames,
  };
}
