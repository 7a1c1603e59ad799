import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { readAssetBase64 } from './readAssetBase64';

const CACHE_URI = 'file:///cache/ExponentAsset-font.ttf';

const nativeBridge = jest.requireActual('../../node_modules/expo-asset/build/ExpoAsset');

afterEach(() => jest.restoreAllMocks());

describe('readAssetBase64', () => {
  it('copies the asset again when its earlier copy has left the cache', async () => {
    const sharedAsset = new Asset({ name: 'font', type: 'ttf', uri: 'raw_font' });
    Object.assign(sharedAsset, { downloaded: true, localUri: CACHE_URI });
    jest.spyOn(Asset, 'fromModule').mockReturnValue(sharedAsset);
    jest.spyOn(nativeBridge, 'downloadAsync').mockImplementation(async (uri) => {
      const copy = new File(CACHE_URI);
      copy.create({ intermediates: true });
      copy.write(`content of ${uri}`);
      return CACHE_URI;
    });

    expect(await readAssetBase64(1)).toBe(btoa('content of raw_font'));
  });
});
