import type { CatalogTrack, StreamingService } from './types';

const TRACK_ID_PATTERNS: Record<StreamingService, RegExp> = {
  spotify: /^[0-9A-Za-z]{22}$/,
  appleMusic: /^\d+$/,
};
const ISRC_PATTERN = /^[A-Z]{2}[A-Z0-9]{3}\d{7}$/;

/**
 * Returns the track's ID when it belongs to `service` and has that service's form. A received tape
 * can hold any string, so only this value may go into a request or a link.
 */
export function getValidTrackId(
  track: Pick<CatalogTrack, 'service' | 'serviceTrackId'>,
  service: StreamingService
): string | undefined {
  const isValid =
    track.service === service && TRACK_ID_PATTERNS[service].test(track.serviceTrackId);
  return isValid ? track.serviceTrackId : undefined;
}

/** Returns the track's ISRC in upper case without hyphens, when it has the form of one. */
export function getValidIsrc(track: Pick<CatalogTrack, 'isrc'>): string | undefined {
  const isrc = track.isrc?.replaceAll('-', '').toUpperCase();
  return isrc && ISRC_PATTERN.test(isrc) ? isrc : undefined;
}

/** Whether two tracks have the same ID on one service, or the same ISRC. */
export function isSameRecording(first: CatalogTrack, second: CatalogTrack): boolean {
  const hasSameId =
    first.service === second.service && first.serviceTrackId === second.serviceTrackId;
  return hasSameId || (Boolean(first.isrc) && first.isrc === second.isrc);
}
