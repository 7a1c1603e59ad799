import { MAX_TRACKS_PER_SIDE, MAX_TRACKS_PER_TAPE } from './limits';
import { SIDES, type Side } from './types';

/** A stored tape or a share payload. */
type TrackContainer<Track> = { tracks: readonly Track[] };
type SideTrack = { side: Side; durationMs: number };

export function getOppositeSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getSideTracks<Track extends { side: Side }>(
  tape: TrackContainer<Track>,
  side: Side
): Track[] {
  return tape.tracks.filter((track) => track.side === side);
}

export function sumDurationsMs(tracks: readonly { durationMs: number }[]): number {
  return tracks.reduce((totalMs, track) => totalMs + track.durationMs, 0);
}

export function getSideDurationMs(tape: TrackContainer<SideTrack>, side: Side): number {
  return sumDurationsMs(getSideTracks(tape, side));
}

/** The fraction of the side's runtime that lies before the track at `position`. */
export function getSideProgress(
  tape: TrackContainer<SideTrack>,
  side: Side,
  position: number
): number {
  const elapsedMs = sumDurationsMs(getSideTracks(tape, side).slice(0, position));
  return elapsedMs === 0 ? 0 : elapsedMs / getSideDurationMs(tape, side);
}

export function countFreeSlots(tape: TrackContainer<SideTrack>, side: Side): number {
  return MAX_TRACKS_PER_SIDE - getSideTracks(tape, side).length;
}

export function countFreeTapeSlots(tape: TrackContainer<SideTrack>): number {
  return MAX_TRACKS_PER_TAPE - tape.tracks.length;
}

/** Returns `undefined` when the tape is full. */
export function findSideWithFreeSlot(tape: TrackContainer<SideTrack>): Side | undefined {
  return SIDES.find((side) => countFreeSlots(tape, side) > 0);
}
