import type { Tape, TapeDetails, TrackEntry } from '@/src/tape/types';

export const SHARE_FORMAT = 'mixtape';
export const SHARE_FORMAT_VERSION = 1;

export type SharedTrack = Omit<TrackEntry, 'id' | 'tapeId' | 'artworkUrl'>;

/** The content of a `.mixtape` file or a link. docs/formats.md describes it. */
export type SharePayload = TapeDetails & {
  format: typeof SHARE_FORMAT;
  version: number;
  watermark: boolean;
  tracks: SharedTrack[];
};

export type PayloadFailure = {
  code: 'notATape' | 'damaged' | 'tooLarge' | 'tooManySongs' | 'newerVersion';
};

function buildSharedTrack(track: TrackEntry): SharedTrack {
  return {
    side: track.side,
    position: track.position,
    title: track.title,
    artist: track.artist,
    album: track.album,
    explicit: track.explicit,
    durationMs: track.durationMs,
    isrc: track.isrc,
    service: track.service,
    serviceTrackId: track.serviceTrackId,
    note: track.note,
  };
}

/** Lists the fields one by one, so that no local ID, date or URL leaves the device. */
export function buildSharePayload(tape: Tape, watermark: boolean): SharePayload {
  return {
    format: SHARE_FORMAT,
    version: SHARE_FORMAT_VERSION,
    title: tape.title,
    toLine: tape.toLine,
    fromLine: tape.fromLine,
    linerNotes: tape.linerNotes,
    designId: tape.designId,
    fontId: tape.fontId,
    stripeColor: tape.stripeColor,
    watermark,
    tracks: tape.tracks.map(buildSharedTrack),
  };
}
