import { File, FileMode } from 'expo-file-system';

import type { FileService } from '@/src/services/services';

import { deleteInboxFile, listInboxFiles } from './inbox';
import { readAssetBase64 } from './readAssetBase64';

async function pickFile(): Promise<string | null> {
  // A tape saved from a chat or mail app often has a generic type or none.
  const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  return result?.uri ?? null;
}

function readPrefix(file: File, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function readFile(uri: string, maxBytes: number): Promise<Uint8Array | null> {
  const file = new File(uri);
  const { size } = file;
  if (size > maxBytes) {
    return null;
  }
  // An Android document provider reports an unknown size as 0, so that read needs its own bound.
  // `open` cannot serve every read: it rejects the `content://` URIs of other providers.
  const bytes = size > 0 ? await file.bytes() : readPrefix(file, maxBytes + 1);
  return bytes.length > maxBytes ? null : bytes;
}

export const fileService: FileService = {
  pickFile,
  readFile,
  readAssetBase64,
  listInboxFiles,
  deleteInboxFile,
};
