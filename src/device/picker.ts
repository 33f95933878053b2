import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { fileSource, withReadHandle } from './files';
import { logFailure } from './logFailure';
import type { PickedFile } from './types';

/** The size by the file's own account, since the picker's can be null or 0. Null for a stream that cannot seek. */
function seekableSize(file: File): number | null {
  try {
    return withReadHandle(file, ({ offset, size }) => (offset === null ? null : size));
  } catch (error) {
    logFailure(error);
    return null;
  }
}

function deleteCopy(file: File): void {
  if (file.exists) file.delete();
}

export async function pickFile(): Promise<PickedFile | null> {
  // Any type, because providers label good files in too many ways, and the content decides.
  const options = { type: '*/*', copyToCacheDirectory: false, base64: false };
  const asset = (await getDocumentAsync(options).catch(logFailure))?.assets?.[0];
  if (!asset) return null;

  let file = new File(asset.uri);
  // iOS hands over a copy in the app's own folder. Android hands over the user's original, as `content://`.
  let isCopy = asset.uri.startsWith('file:') && process.env.EXPO_OS === 'ios';
  let size = seekableSize(file);
  if (!size && !isCopy) {
    const copy = new File(Paths.cache, 'picked-stream');
    try {
      await file.copy(copy, { overwrite: true });
    } catch (error) {
      deleteCopy(copy);
      throw error;
    }
    [file, isCopy, size] = [copy, true, copy.size];
  }
  return {
    name: asset.name,
    // A file that cannot be opened has some size, so that its first read reports it as unreadable.
    source: fileSource(file, size ?? 1),
    release: async () => (isCopy ? deleteCopy(file) : undefined),
  };
}
