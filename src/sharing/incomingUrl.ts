import { decodeBase64Url, encodeBase64Url } from '@/src/utils/base64url';

import { findPayloadParameter } from './shareLink';

export type UnwrapPath = `/unwrap?${string}`;

const FILE_URI_PATTERN = /^(file|content):/i;

/** The router decodes parameters twice, which corrupts a `content://` URI, hence base64url. */
export function buildFileUnwrapPath(fileUri: string): UnwrapPath {
  return `/unwrap?file=${encodeBase64Url(new TextEncoder().encode(fileUri))}`;
}

export function decodeFileParameter(parameter: string): string {
  return new TextDecoder().decode(decodeBase64Url(parameter));
}

/** Rebuilds the path from the link's data alone, so that a link cannot set another parameter. */
export function findLinkUnwrapPath(text: string): UnwrapPath | null {
  const parameter = findPayloadParameter(text);
  return parameter === undefined ? null : `/unwrap?payload=${parameter}`;
}

/** Maps a URL from the system to the Unwrap route. No URL reaches any other route. */
export function resolveIncomingUrl(url: string): UnwrapPath | null {
  return FILE_URI_PATTERN.test(url) ? buildFileUnwrapPath(url) : findLinkUnwrapPath(url);
}
