import type { CatalogTrack } from '@/src/tape/types';

/** The fields of a track that matching reads. */
export type TrackMetadata = Pick<
  CatalogTrack,
  'title' | 'artist' | 'durationMs' | 'album' | 'explicit'
>;

/**
 * The outcome of one rule. `similar` is a spelling or credit that services commonly vary.
 * `inferred` means that the texts can't be compared, but other fields support a match.
 */
export type Agreement = 'same' | 'similar' | 'inferred' | 'different';
