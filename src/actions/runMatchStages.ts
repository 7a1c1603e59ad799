import type {
  MatchOptions,
  MatchResult,
  StreamingClient,
  StreamingResult,
  TrackMatch,
} from '@/src/streaming/types';
import type { CatalogTrack } from '@/src/tape/types';
import { createSuccess, mapResult } from '@/src/utils/result';
import { runWithConcurrency } from '@/src/utils/runWithConcurrency';

const MAX_CONCURRENT_REQUESTS = 6;

type PendingSource<Source> = { source: Source; setMatch: (match: TrackMatch) => void };

/** Makes one request, and calls `setMatch` for each source that the response decides. */
type Lookup = () => Promise<StreamingResult<void>>;

export type MatchStage<Source> = (
  pendingSources: readonly PendingSource<Source>[],
  signal?: AbortSignal
) => Lookup[];

/** A stage that decides every source with one text search each. */
export function createSearchStage<Source>(
  client: StreamingClient,
  buildQuery: (source: Source) => string,
  selectMatch: (source: Source, candidates: readonly CatalogTrack[]) => TrackMatch
): MatchStage<Source> {
  return (pendingSources, signal) =>
    pendingSources.map(({ source, setMatch }) => async () => {
      const page = await client.searchTracks(buildQuery(source), 0, signal);
      return mapResult(page, ({ items }) => setMatch(selectMatch(source, items)));
    });
}

/**
 * Passes the sources that are still undecided to each stage in turn. A failed request fails the
 * run and leaves its sources undecided, so that it is never reported as a missing song.
 */
export async function runMatchStages<Source>(
  sources: readonly Source[],
  stages: readonly MatchStage<Source>[],
  { signal, finishedMatches, onMatch }: MatchOptions
): Promise<MatchResult> {
  const matches = sources.map((_source, index) => finishedMatches?.get(index));
  const allSources = sources.map((source, index) => ({
    source,
    setMatch(match: TrackMatch) {
      matches[index] = match;
      onMatch?.(index, match);
    },
  }));

  for (const createLookups of stages) {
    const pendingSources = allSources.filter((_source, index) => !matches[index]);
    const lookups = createLookups(pendingSources, signal);
    const outcome = await runWithConcurrency(lookups, MAX_CONCURRENT_REQUESTS);
    if (!outcome.ok) {
      return outcome;
    }
  }
  return createSuccess(matches.map((match) => match ?? { status: 'unmatched' }));
}
