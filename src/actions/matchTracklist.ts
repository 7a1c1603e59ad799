import { selectQueryMatch } from '@/src/matching/selectQueryMatch';
import type { MatchOptions, MatchResult, StreamingClient, TrackMatch } from '@/src/streaming/types';
import type { CatalogTrack } from '@/src/tape/types';

import { createSearchStage, runMatchStages } from './runMatchStages';

function selectLineMatch(query: string, candidates: readonly CatalogTrack[]): TrackMatch {
  const track = selectQueryMatch(query, candidates);
  return track ? { status: 'matched', track } : { status: 'unmatched', suggestion: candidates[0] };
}

/** Finds a track for each line of a pasted tracklist, with one search for each of `queries`. */
export function matchTracklist(
  client: StreamingClient,
  queries: readonly string[],
  options: MatchOptions = {}
): Promise<MatchResult> {
  const searchStage = createSearchStage(client, (query: string) => query, selectLineMatch);
  return runMatchStages(queries, [searchStage], options);
}
