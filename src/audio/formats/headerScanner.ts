import { MIB, SOURCE_LIMITS } from '../limits';
import type { Pace } from '../pace';
import { refuse } from '../problems';
import { ByteReader, type Endianness } from './byteReader';
import { readRange, type ByteSource } from './bytes';

const WINDOW_BYTES = 16 * 1024;
/** No header that is visited needs more than this at once. */
const HEADER_BYTES = 64;
/** What may be read of a file that is already known to be too large. */
const OVERSIZE_BUDGET_BYTES = MIB / 2;

/** Looks at the header at `at` in `window`, `offset` in the file. Gives the next one's offset, or null to stop. */
export type Visit = (window: ByteReader, at: number, offset: number) => number | null;

/** Ranged reads of a file's headers. Its audio is stepped over, never read. */
export class HeaderScanner {
  readonly source: ByteSource;
  private readonly pace: Pace;
  private bytesRead = 0;

  constructor(source: ByteSource, pace: Pace) {
    this.source = source;
    this.pace = pace;
  }

  async read(offset: number, length: number, endianness: Endianness): Promise<ByteReader> {
    this.bytesRead += length;
    // The size is then all that is known, and import adds that line to any refusal.
    if (this.source.size > SOURCE_LIMITS.bytes && this.bytesRead > OVERSIZE_BUDGET_BYTES) refuse();
    return new ByteReader(await readRange(this.source, offset, length), endianness);
  }

  /** Follows a chain of headers. One read serves all that lie in it, so a million tiny ones stay cheap. */
  async walk(start: number, endianness: Endianness, visit: Visit): Promise<void> {
    const { size } = this.source;
    let offset: number | null = start;
    while (offset !== null && offset < size) {
      const base: number = offset;
      const window = await this.read(base, WINDOW_BYTES, endianness);
      const safeEnd = base + WINDOW_BYTES < size ? base + WINDOW_BYTES - HEADER_BYTES : size;
      while (offset !== null && offset < safeEnd) offset = visit(window, offset - base, offset);
      await this.pace.step(0);
    }
  }
}
