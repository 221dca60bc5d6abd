import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetBytes(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
