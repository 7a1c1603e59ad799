import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/**
 * Reads a bundled asset other than an image. In a release build `downloadAsync` uses no network:
 * iOS returns the file in the app bundle, and Android, where `uri` is only the name of a raw
 * resource, copies that resource to the cache directory.
 */
export async function readAssetBase64(assetModule: number): Promise<string> {
  // A new instance checks the cached copy again. A shared one keeps its `localUri` after Android
  // has cleared the cache.
  const { localUri } = await new Asset(Asset.fromModule(assetModule)).downloadAsync();
  if (!localUri) {
    throw new Error(`Asset ${assetModule} has no localUri after downloadAsync.`);
  }
  return new File(localUri).base64();
}
