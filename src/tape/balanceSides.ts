import { MAX_TRACKS_PER_SIDE } from './limits';
import { getSideTracks, sumDurationsMs } from './sides';
import { setTracks } from './tracks';
import type { Tape, TrackEntry } from './types';

type TimedTrack = { durationMs: number };

function getLongerSideMs(tracks: readonly TimedTrack[], splitIndex: number): number {
  return Math.max(
    sumDurationsMs(tracks.slice(0, splitIndex)),
    sumDurationsMs(tracks.slice(splitIndex))
  );
}

/**
 * Returns the index of Side B's first track that minimizes the longer side within the track limit.
 * `preferredIndex` must respect that limit, and wins a tie.
 */
export function findBalancedSplitIndex(
  tracks: readonly TimedTrack[],
  preferredIndex: number
): number {
  const minIndex = Math.max(0, tracks.length - MAX_TRACKS_PER_SIDE);
  const maxIndex = Math.min(tracks.length, MAX_TRACKS_PER_SIDE);
  let bestIndex = preferredIndex;
  for (let index = minIndex; index <= maxIndex; index += 1) {
    if (getLongerSideMs(tracks, index) < getLongerSideMs(tracks, bestIndex)) {
      bestIndex = index;
    }
  }
  return bestIndex;
}

/** Moves only the boundary between the sides. Returns `tape` itself when it is already balanced. */
export function balanceSides(tape: Tape): Tape {
  const currentIndex = getSideTracks(tape, 'A').length;
  const splitIndex = findBalancedSplitIndex(tape.tracks, currentIndex);
  if (splitIndex === currentIndex) {
    return tape;
  }
  const tracks = tape.tracks.map((track, index): TrackEntry => ({
    ...track,
    side: index < splitIndex ? 'A' : 'B',
  }));
  return setTracks(tape, tracks);
}
