import { isWithinTolerance } from './duration';
import type { TrackMetadata } from './types';

/** Returns the candidate to offer for an unmatched track. Only the user can accept it. */
export function selectSuggestion<Candidate extends TrackMetadata>(
  source: TrackMetadata,
  candidates: readonly Candidate[]
): Candidate | null {
  return candidates.find((candidate) => isWithinTolerance(source, candidate)) ?? null;
}
