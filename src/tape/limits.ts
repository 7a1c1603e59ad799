export const MAX_TRACKS_PER_SIDE = 12;
export const MAX_TRACKS_PER_TAPE = 2 * MAX_TRACKS_PER_SIDE;
export const MAX_DURATION_MS = 86_400_000;

/** Maximum field lengths, in code points. */
export const MAX_LENGTHS = {
  title: 40,
  toLine: 40,
  fromLine: 40,
  linerNotes: 1000,
  /** A track's title, artist or album. */
  trackText: 300,
  trackNote: 140,
  /** `serviceTrackId`, `isrc`, `designId` or `fontId`. */
  identifier: 100,
} as const;
