import type { CatalogTrack, StreamingService } from '@/src/tape/types';

/** What is being matched: a tape's track or a pasted line. `query` starts a manual search. */
export type MatchSource = { label: string; query: string };

/** A song that will be used, with the `index` of its source. */
export type ReviewedTrack = { index: number; track: CatalogTrack };

export type ReviewProps = {
  title: string;
  service: StreamingService;
  sources: MatchSource[];
  /** How many songs can be used. Later ones are marked and left out. Default: all. */
  capacity?: number;
  getConfirmLabel: (trackCount: number) => string;
  onConfirm: (reviewedTracks: ReviewedTrack[]) => void;
  onCancel: () => void;
};
