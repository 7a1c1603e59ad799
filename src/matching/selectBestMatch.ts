import { foldText } from '@/src/utils/foldText';

import { selectSuggestion } from './selectSuggestion';
import type { TrackMetadata } from './types';

export function selectBestMatch<Candidate extends TrackMetadata>(
  source: TrackMetadata,
  candidates: readonly Candidate[]
): Candidate | null {
  const matches = candidates.filter(
    (candidate) =>
      foldText(candidate.title) === foldText(source.title) &&
      foldText(candidate.artist) === foldText(source.artist)
  );
  return selectSuggestion(source, matches);
}
