import type { TextSource } from '@/src/project/projectFile';

/** A Blob reads any range without loading the rest. */
export function blobSource(blob: Blob): TextSource {
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    text: () => blob.text(),
  };
}
