import { selectBestMatch } from './selectBestMatch';
import { selectSuggestion } from './selectSuggestion';
import type { TrackMetadata } from './types';

export function selectIsrcMatch<Candidate extends TrackMetadata>(
  source: TrackMetadata,
  candidates: readonly Candidate[]
): Candidate | null {
  return selectBestMatch(source, candidates) ?? selectSuggestion(source, candidates);
}
