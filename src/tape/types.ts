export const SIDES = ['A', 'B'] as const;
export const STREAMING_SERVICES = ['appleMusic', 'spotify'] as const;
export const TAPE_ORIGINS = ['own', 'received'] as const;
export const TARGET_LENGTHS = ['C60', 'C90', 'C120'] as const;

export type Side = (typeof SIDES)[number];
export type StreamingService = (typeof STREAMING_SERVICES)[number];
export type TapeOrigin = (typeof TAPE_ORIGINS)[number];
export type TargetLength = (typeof TARGET_LENGTHS)[number];

/** A recording as a streaming service's catalogue describes it. */
export type CatalogTrack = {
  title: string;
  artist: string;
  album?: string;
  explicit?: boolean;
  durationMs: number;
  isrc?: string;
  service: StreamingService;
  serviceTrackId: string;
  artworkUrl?: string;
};

export type TrackEntry = CatalogTrack & {
  id: string;
  tapeId: string;
  side: Side;
  position: number;
  note?: string;
};

/** The text and design that a maker chooses. A stored tape and a shared one both have them. */
export type TapeDetails = {
  title: string;
  toLine: string;
  fromLine: string;
  linerNotes: string;
  designId: string;
  fontId: string;
  stripeColor: string;
};

export type Tape = TapeDetails & {
  id: string;
  /** The version of the stored format. */
  version: number;
  origin: TapeOrigin;
  /** Derived from `tracks`. */
  sourceService: StreamingService | 'mixed';
  /** Ordered by side, then by position. */
  tracks: TrackEntry[];
  targetLength?: TargetLength;
  /** Set on received tapes only. */
  watermark?: boolean;
  createdAt: string;
  updatedAt: string;
  /** Set while the tape is in Recently Deleted. */
  deletedAt?: string;
};

export type CreateUuid = () => string;
