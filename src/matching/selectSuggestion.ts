import { DURATION_TOLERANCE_MS, getDurationDifferenceMs } from './duration';
import type { TrackMetadata } from './types';

/** Returns the candidate to offer for an unmatched track. Only the user can accept it. */
export function selectSuggestion<Candidate extends TrackMetadata>(
  source: TrackMetadata,
  candidates: readonly Candidate[]
): Candidate | null {
  return (
    candidates.find(
      (candidate) => getDurationDifferenceMs(source, candidate) <= DURATION_TOLERANCE_MS
    ) ?? null
  );
}
