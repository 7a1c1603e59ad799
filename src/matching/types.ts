import type { CatalogTrack } from '@/src/tape/types';

/** The fields of a track that matching reads. */
export type TrackMetadata = Pick<
  CatalogTrack,
  'title' | 'artist' | 'durationMs' | 'album' | 'explicit'
>;
