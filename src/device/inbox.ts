import { Directory, File, Paths } from 'expo-file-system';

import { isSameFileUri } from '@/src/utils/isSameFileUri';

/** Only iOS creates Documents/Inbox, when it delivers the first file. */
function getInboxFiles(): File[] {
  const inbox = new Directory(Paths.document, 'Inbox');
  return inbox.exists ? inbox.list().filter((entry) => entry instanceof File) : [];
}

export async function listInboxFiles(): Promise<string[]> {
  return getInboxFiles().map((file) => file.uri);
}

/** `uri` is untrusted: it selects an entry of the listing and never reaches the file system. */
export async function deleteInboxFile(uri: string): Promise<void> {
  getInboxFiles()
    .find((file) => isSameFileUri(file.uri, uri))
    ?.delete();
}
