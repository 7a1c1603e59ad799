import { Directory, File, Paths } from 'expo-file-system';

import { captureFailureSync } from '@/src/utils/result';

/** Only iOS creates Documents/Inbox, when it delivers the first file. */
function getInboxFiles(): File[] {
  const inbox = new Directory(Paths.document, 'Inbox');
  return inbox.exists ? inbox.list().filter((entry) => entry instanceof File) : [];
}

/**
 * iOS writes one path with or without the `/private` prefix, and in either Unicode normal form.
 * `decodeURI` leaves `%2F` encoded, so it adds no separator.
 */
function normalizeFileUri(uri: string): string {
  return decodeURI(uri)
    .replace(/^file:\/\/\/private\/var\//, 'file:///var/')
    .normalize();
}

export async function listInboxFiles(): Promise<string[]> {
  return getInboxFiles().map((file) => file.uri);
}

/** `uri` is untrusted: it selects an entry of the listing and never reaches the file system. */
export async function deleteInboxFile(uri: string): Promise<void> {
  const normalizedUri = captureFailureSync('malformedUri', () => normalizeFileUri(uri));
  if (normalizedUri.ok) {
    const file = getInboxFiles().find(
      (entry) => normalizeFileUri(entry.uri) === normalizedUri.value
    );
    file?.delete();
  }
}
