import { findBalancedSplitIndex } from './balanceSides';
import { MAX_TRACKS_PER_TAPE } from './limits';
import { countFreeSlots, getOppositeSide } from './sides';
import { addTrack } from './tracks';
import type { CatalogTrack, CreateUuid, Side, Tape } from './types';

/** `side` is set when the source names one, as a pasted "Side B" heading does. */
export type ImportedTrack = CatalogTrack & { side?: Side };

function assignSidesByRuntime(tracks: readonly ImportedTrack[]): ImportedTrack[] {
  const splitIndex = findBalancedSplitIndex(tracks, Math.ceil(tracks.length / 2));
  return tracks.map((track, index) => ({ ...track, side: index < splitIndex ? 'A' : 'B' }));
}

/**
 * Adds `tracks` in order until the tape is full. On an empty tape, a list that names no side is
 * split by runtime. Otherwise a track goes to its own side or `defaultSide`, and to the opposite
 * side when that one is full.
 */
export function importTracks(
  tape: Tape,
  tracks: readonly ImportedTrack[],
  defaultSide: Side,
  createUuid: CreateUuid
): Tape {
  const shouldSplit = tape.tracks.length === 0 && tracks.every((track) => !track.side);
  const queue = shouldSplit ? assignSidesByRuntime(tracks.slice(0, MAX_TRACKS_PER_TAPE)) : tracks;
  let updatedTape = tape;
  for (const track of queue) {
    const preferredSide = track.side ?? defaultSide;
    const hasFreeSlot = countFreeSlots(updatedTape, preferredSide) > 0;
    const side = hasFreeSlot ? preferredSide : getOppositeSide(preferredSide);
    const result = addTrack(updatedTape, track, side, createUuid);
    if (!result.ok) {
      break;
    }
    updatedTape = result.value;
  }
  return updatedTape;
}
