import inter from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import { Asset } from 'expo-asset';

export async function loadFont(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(inter).uri);
  return new Uint8Array(await response.arrayBuffer());
}
