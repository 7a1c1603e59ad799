import { buildSearchQuery } from '@/src/matching/buildSearchQuery';
import { selectBestMatch } from '@/src/matching/selectBestMatch';
import { selectIsrcMatch } from '@/src/matching/selectIsrcMatch';
import { selectSuggestion } from '@/src/matching/selectSuggestion';
import type {
  MatchOptions,
  MatchResult,
  StreamingClient,
  StreamingResult,
  TrackMatch,
} from '@/src/streaming/types';
import { getValidIsrc, getValidTrackId } from '@/src/tape/identifiers';
import type { CatalogTrack } from '@/src/tape/types';
import { mapResult } from '@/src/utils/result';
import { splitIntoChunks } from '@/src/utils/splitIntoChunks';

import { createSearchStage, runMatchStages, type MatchStage } from './runMatchStages';

const MAX_IDS_PER_LOOKUP = 100;

type IdentifierLookup<Value> = {
  batchSize: number;
  getIdentifier: (source: CatalogTrack) => string | undefined;
  fetchBatch: (
    identifiers: readonly string[],
    signal?: AbortSignal
  ) => Promise<StreamingResult<Map<string, Value>>>;
  selectTrack: (source: CatalogTrack, value: Value) => CatalogTrack | null;
};

/** A stage that looks identifiers up in batches, and leaves a track without a result undecided. */
function createIdentifierStage<Value>({
  batchSize,
  getIdentifier,
  fetchBatch,
  selectTrack,
}: IdentifierLookup<Value>): MatchStage<CatalogTrack> {
  return (pendingSources, signal) => {
    function applyBatch(valuesByIdentifier: Map<string, Value>): void {
      for (const { source, setMatch } of pendingSources) {
        const identifier = getIdentifier(source);
        const value = identifier ? valuesByIdentifier.get(identifier) : undefined;
        const track = value ? selectTrack(source, value) : null;
        if (track) {
          setMatch({ status: 'matched', track });
        }
      }
    }

    const identifiers = new Set(
      pendingSources.flatMap(({ source }) => getIdentifier(source) ?? [])
    );
    return splitIntoChunks([...identifiers], batchSize).map(
      (batch) => async () => mapResult(await fetchBatch(batch, signal), applyBatch)
    );
  };
}

function selectSearchMatch(source: CatalogTrack, candidates: readonly CatalogTrack[]): TrackMatch {
  const track = selectBestMatch(source, candidates);
  return track
    ? { status: 'matched', track }
    : { status: 'unmatched', suggestion: selectSuggestion(source, candidates) ?? undefined };
}

/** Finds each of `tracks` on the client's service: by ID, then by ISRC, then by text search. */
export function matchTracks(
  client: StreamingClient,
  tracks: readonly CatalogTrack[],
  options: MatchOptions = {}
): Promise<MatchResult> {
  const idStage = createIdentifierStage({
    batchSize: MAX_IDS_PER_LOOKUP,
    getIdentifier: (source) => getValidTrackId(source, client.service),
    fetchBatch: client.getTracksByIds,
    selectTrack: (_source, track) => track,
  });
  const isrcStage = createIdentifierStage<CatalogTrack[]>({
    batchSize: client.capabilities.maxIsrcsPerLookup,
    getIdentifier: getValidIsrc,
    fetchBatch: client.getTracksByIsrcs,
    selectTrack: selectIsrcMatch,
  });
  const searchStage = createSearchStage<CatalogTrack>(client, buildSearchQuery, selectSearchMatch);
  return runMatchStages(tracks, [idStage, isrcStage, searchStage], options);
}
