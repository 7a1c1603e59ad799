import type { Services } from '@/src/services/services';
import { resolveIncomingUrl, type UnwrapPath } from '@/src/sharing/incomingUrl';
import { isSameFileUri } from '@/src/utils/isSameFileUri';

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
  const leftoverUris = inboxUris.filter((uri) => !isSameFileUri(uri, initialUrl ?? ''));
  const missedUrls = initialUrl && !isInitialUrlOpen ? [...leftoverUris, initialUrl] : leftoverUris;
  return missedUrls.flatMap((url) => resolveIncomingUrl(url) ?? []);
}
