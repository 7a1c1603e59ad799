import { foldText } from '@/src/utils/foldText';

import type { TrackMetadata } from './types';

export function selectQueryMatch<Candidate extends TrackMetadata>(
  query: string,
  candidates: readonly Candidate[]
): Candidate | null {
  const foldedQuery = foldText(query);
  return (
    candidates.find(({ title, artist }) =>
      [title, artist].every((field) => foldedQuery.includes(foldText(field)))
    ) ?? null
  );
}
