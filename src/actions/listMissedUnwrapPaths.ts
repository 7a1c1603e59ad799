import type { Services } from '@/src/services/services';
import { resolveIncomingUrl, type UnwrapPath } from '@/src/sharing/incomingUrl';

/** iOS spells one file's URI with or without `/private`, so files are compared by name. */
function getFileName(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1)).normalize();
}

/**
 * Finds two kinds of tape: the launch URL, which the router drops when Android takes over 150 ms to
 * report it, and Inbox files that were still open when the app was last terminated.
 */
export async function listMissedUnwrapPaths(
  { files, links }: Services,
  isInitialUrlOpen: boolean
): Promise<UnwrapPath[]> {
  const [initialUrl, inboxUris] = await Promise.all([
    links.getInitialUrl(),
    files.listInboxFiles(),
  ]);
  const initialFileName = initialUrl?.startsWith('file:') ? getFileName(initialUrl) : null;
  const leftoverUris = inboxUris.filter((uri) => getFileName(uri) !== initialFileName);
  const missedUrls = initialUrl && !isInitialUrlOpen ? [...leftoverUris, initialUrl] : leftoverUris;
  return missedUrls.flatMap((url) => resolveIncomingUrl(url) ?? []);
}
