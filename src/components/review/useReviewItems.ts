import { useState } from 'react';

import type { TrackMatch } from '@/src/streaming/types';
import type { CatalogTrack } from '@/src/tape/types';

import type { MatchSource } from './types';

export type ReviewItem = MatchSource & {
  index: number;
  /** The song that will be used. */
  track?: CatalogTrack;
  suggestion?: CatalogTrack;
  decision?: 'chosen' | 'skipped';
};

type ReviewItems = {
  items: ReviewItem[];
  chooseTrack(item: ReviewItem, track: CatalogTrack): void;
  skipItems(skippedItems: ReviewItem[]): void;
};

/** Holds the user's decisions about `initialMatches`, which has one entry for each source. */
export function useReviewItems(sources: MatchSource[], initialMatches: TrackMatch[]): ReviewItems {
  const [items, setItems] = useState(() =>
    sources.map((source, index): ReviewItem => {
      const match = initialMatches[index];
      return match?.status === 'matched'
        ? { ...source, index, track: match.track }
        : { ...source, index, suggestion: match?.suggestion };
    })
  );

  function updateItems(targets: ReviewItem[], changes: Partial<ReviewItem>): void {
    setItems((current) =>
      current.map((item) => (targets.includes(item) ? { ...item, ...changes } : item))
    );
  }

  return {
    items,
    chooseTrack: (item, track) => updateItems([item], { track, decision: 'chosen' }),
    skipItems: (skippedItems) =>
      updateItems(skippedItems, { track: undefined, decision: 'skipped' }),
  };
}
