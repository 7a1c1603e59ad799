import { Asset } from 'expo-asset';

import type { FileService } from '@/src/services/services';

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
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  // A browser has no Inbox directory.
  listInboxFiles: async () => [],
  deleteInboxFile: async () => undefined,
};
