import type { CatalogTrack } from '@/src/tape/types';

/** The fields of a track that matching reads. */
export type TrackMetadata = Pick<
  CatalogTrack,
  'title' | 'artist' | 'durationMs' | 'album' | 'explicit'
>;

/**
 * The outcome of one rule. `similar` allows for a subtitle or credit that one service omits.
 * `inferred` means that the texts differ, but may be two spellings or translations of one name.
 */
export type Agreement = 'same' | 'similar' | 'inferred' | 'different';
