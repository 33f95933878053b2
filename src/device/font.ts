import inter from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build the "download" only finds, or unpacks, the bundled file. */
export async function loadFont(): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(inter).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
