import type { ByteReader, Endianness } from './byteReader';
import type { HeaderScanner } from './headerScanner';

export interface Chunk {
  /** Where the body starts in the file. */
  start: number;
  /** As declared, so it may reach past the end of the file. */
  size: number;
}

/** How RIFF and IFF, which share their chunk structure, differ. */
export interface ChunkDialect {
  endianness: Endianness;
  formatId: string;
  audioId: string;
  /** Bytes at the start of the audio chunk that are not samples. */
  audioPrefixBytes: number;
  /** RF64's true audio size, which replaces the 32-bit field. */
  wideAudioSize?: number;
}

const CHUNK_HEADER_BYTES = 8;
const UNKNOWN_SIZE = 0xffff_ffff;
const CHUNK_ID = /^[!-~][ -~]{3}$/;

/** The first format chunk and the first audio chunk, in either order, stepping over all others. */
export async function findChunks(
  scanner: HeaderScanner,
  start: number,
  { endianness, formatId, audioId, audioPrefixBytes, wideAudioSize }: ChunkDialect,
): Promise<{ format?: Chunk; audio?: Chunk }> {
  const fileSize = scanner.source.size;
  const found: { format?: Chunk; audio?: Chunk } = {};
  let padMayFollow = false;

  const isWanted = (id: string): boolean => id === formatId || id === audioId;
  const isWellFormed = (window: ByteReader, at: number, offset: number): boolean =>
    CHUNK_ID.test(window.tag(at)) && offset + CHUNK_HEADER_BYTES + window.u32(at + 4) <= fileSize;

  /** An odd-sized chunk should be padded with a zero, but some writers pad with anything, or not at all. */
  function isPad(window: ByteReader, at: number, offset: number): boolean {
    if (window.u8(at) === 0 || isWanted(window.tag(at + 1))) return true;
    return !isWanted(window.tag(at)) && !isWellFormed(window, at, offset);
  }

  function audioSize(window: ByteReader, at: number, body: number): number {
    const field = window.u32(at + 4);
    const size = wideAudioSize || (wideAudioSize === 0 && field === UNKNOWN_SIZE ? 0 : field);
    // A streamed file, or one whose recorder died, never had its size filled in.
    const neverSized =
      size <= audioPrefixBytes
        ? !isWellFormed(window, at + CHUNK_HEADER_BYTES + size, body + size)
        : size === UNKNOWN_SIZE || size > Number.MAX_SAFE_INTEGER;
    return neverSized ? fileSize - body : size;
  }

  await scanner.walk(start, endianness, (window, at, offset) => {
    const body = offset + CHUNK_HEADER_BYTES;
    if (body > fileSize) return null;
    if (padMayFollow) {
      padMayFollow = false;
      if (isPad(window, at, offset)) return offset + 1;
    }
    const id = window.tag(at);
    const size = id === audioId ? audioSize(window, at, body) : window.u32(at + 4);
    if (id === formatId) found.format ??= { start: body, size };
    else if (id === audioId) found.audio ??= { start: body, size };
    padMayFollow = size % 2 === 1;
    return found.format && found.audio ? null : body + size;
  });
  return found;
}
