import { Asset } from 'expo-asset';

import type { FileService } from '@/src/services/services';
import { encodeBase64 } from '@/src/utils/base64url';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserFiles: FileService = {
  pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    input.click();
    return new Promise((resolve) => {
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    });
  },

  async readFile(uri, maxBytes) {
    const blob = await fetchBlob(uri);
    return blob.size > maxBytes ? null : new Uint8Array(await blob.arrayBuffer());
  },

  async readAssetBase64(assetModule) {
    const blob = await fetchBlob(Asset.fromModule(assetModule).uri);
    return encodeBase64(new Uint8Array(await blob.arrayBuffer()));
  },

  // A browser has no Inbox directory.
  listInboxFiles: async () => [],
  deleteInboxFile: async () => undefined,
};
