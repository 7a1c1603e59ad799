import { createFailure, createSuccess, type Result } from '@/src/utils/result';
import { truncateText } from '@/src/utils/text';

import { MAX_DURATION_MS, MAX_LENGTHS } from './limits';
import { countFreeSlots, getOppositeSide, getSideTracks } from './sides';
import {
  SIDES,
  type CatalogTrack,
  type CreateUuid,
  type Side,
  type Tape,
  type TrackEntry,
} from './types';

type SideFullFailure = { code: 'sideFull' };

function deriveSourceService(tracks: readonly TrackEntry[]): Tape['sourceService'] {
  const [firstService, secondService] = new Set(tracks.map((track) => track.service));
  return firstService && !secondService ? firstService : 'mixed';
}

/**
 * Sets the tracks of `tape`, keeping their order within each side and renumbering them from 0.
 * An entry whose position is unchanged keeps its identity, so its memoized row does not re-render.
 */
export function setTracks(tape: Tape, tracks: readonly TrackEntry[]): Tape {
  const orderedTracks = SIDES.flatMap((side) =>
    getSideTracks({ tracks }, side).map((track, position) =>
      track.position === position ? track : { ...track, position }
    )
  );
  return { ...tape, tracks: orderedTracks, sourceService: deriveSourceService(orderedTracks) };
}

/** Brings a provider's values within the limits that the schemas enforce. */
function clampCatalogTrack(track: CatalogTrack): CatalogTrack {
  return {
    title: truncateText(track.title, MAX_LENGTHS.trackText),
    artist: truncateText(track.artist, MAX_LENGTHS.trackText),
    album: track.album && truncateText(track.album, MAX_LENGTHS.trackText),
    explicit: track.explicit,
    durationMs: Math.min(Math.max(Math.round(track.durationMs), 0), MAX_DURATION_MS),
    isrc: track.isrc && truncateText(track.isrc, MAX_LENGTHS.identifier),
    service: track.service,
    serviceTrackId: truncateText(track.serviceTrackId, MAX_LENGTHS.identifier),
    artworkUrl: track.artworkUrl,
  };
}

export function addTrack(
  tape: Tape,
  track: CatalogTrack,
  side: Side,
  createUuid: CreateUuid
): Result<Tape, SideFullFailure> {
  if (countFreeSlots(tape, side) === 0) {
    return createFailure({ code: 'sideFull' });
  }
  const entry: TrackEntry = {
    ...clampCatalogTrack(track),
    id: createUuid(),
    tapeId: tape.id,
    side,
    position: getSideTracks(tape, side).length,
  };
  return createSuccess(setTracks(tape, [...tape.tracks, entry]));
}

export function removeTrack(tape: Tape, trackId: string): Tape {
  const remainingTracks = tape.tracks.filter((track) => track.id !== trackId);
  return setTracks(tape, remainingTracks);
}

/** `targetIndex` is the track's position after the move. An index past the end appends. */
export function moveTrack(
  tape: Tape,
  trackId: string,
  targetSide: Side,
  targetIndex: number
): Result<Tape, SideFullFailure> {
  const track = tape.tracks.find((entry) => entry.id === trackId);
  if (!track) {
    throw new Error(`trackId ${trackId} is not on tape ${tape.id}`);
  }
  const tapeWithoutTrack = removeTrack(tape, trackId);
  if (countFreeSlots(tapeWithoutTrack, targetSide) === 0) {
    return createFailure({ code: 'sideFull' });
  }
  const movedTrack = { ...track, side: targetSide };
  return createSuccess(
    setTracks(tape, [
      ...getSideTracks(tapeWithoutTrack, targetSide).toSpliced(targetIndex, 0, movedTrack),
      ...getSideTracks(tapeWithoutTrack, getOppositeSide(targetSide)),
    ])
  );
}

/** A blank `note` removes the track's note. */
export function setTrackNote(tape: Tape, trackId: string, note: string): Tape {
  const storedNote = truncateText(note.trim(), MAX_LENGTHS.trackNote) || undefined;
  const tracks = tape.tracks.map((track) =>
    track.id === trackId ? { ...track, note: storedNote } : track
  );
  return { ...tape, tracks };
}
