import type { ReactNode } from 'react';

import type { CatalogTrack, StreamingService } from '@/src/tape/types';

/** What is being matched: a tape's track or a pasted line. `query` starts a manual search. */
export type MatchSource = { label: string; query: string };

/** One entry for each source, in order. A skipped source has `undefined`. */
export type ReviewedTracks = (CatalogTrack | undefined)[];

export type ReviewProps = {
  title: string;
  service: StreamingService;
  sources: MatchSource[];
  /** Renders the final button, once every source is matched or skipped and one is matched. */
  renderConfirmation: (reviewedTracks: ReviewedTracks) => ReactNode;
  onCancel: () => void;
};
