import { Zip, ZipPassThrough } from 'fflate';

import { copyBytes, type ByteSource, type Emit } from '@/src/audio/formats/bytes';
import type { Pace } from '@/src/audio/pace';

export interface ZipEntry {
  name: string;
  source: ByteSource;
}

/** The checksum of this much takes a few milliseconds on a phone. */
const RUN_BYTES = 64 * 1024;

/** Stored, not deflated: audio barely shrinks, and deflating takes six times as long. */
export async function writeZip(entries: readonly ZipEntry[], emit: Emit, pace: Pace): Promise<void> {
  const zip = new Zip((error, run) => {
    if (error) throw error;
    emit(run);
  });
  const total = entries.reduce((sum, { source }) => sum + source.size, 0);
  let done = 0;
  for (const { name, source } of entries) {
    const entry = new ZipPassThrough(name);
    // As a Unix file, or Info-ZIP takes a non-ASCII name for a DOS code page.
    entry.os = 3;
    entry.attrs = 0o100644 << 16;
    zip.add(entry);
    await copyBytes(
      source,
      (run) => entry.push(run),
      pace.part(done / total, (done + source.size) / total),
      RUN_BYTES,
    );
    entry.push(new Uint8Array(0), true);
    done += source.size;
  }
  zip.end();
}
