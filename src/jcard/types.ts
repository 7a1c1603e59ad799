import type { Drawing, Shape } from '@/src/artwork/drawing';
import type { Point, Rect } from '@/src/artwork/paths';
import type { Side, TapeDetails, TrackEntry } from '@/src/tape/types';
import type { FontFamily } from '@/src/theme/fontAssets';

// Every length in this directory is in millimeters unless its name ends in `Pt` or `Em`. The origin
// is the top left corner of the trimmed card.

export type JCardTrack = Pick<TrackEntry, 'side' | 'title' | 'artist' | 'durationMs'>;

/** A stored tape or a share payload. */
export type JCardTape = TapeDetails & { tracks: readonly JCardTrack[] };

export type PaperId = 'a4' | 'letter';

export type JCardOptions = { paperId: PaperId; isInkSaving: boolean };

/** The translated text that the page prints. */
export type JCardLabels = {
  to: string;
  from: string;
  linerNotes: string;
  stereo: string;
  minutes: string;
  printScale: string;
  instructions: string;
  formatRulerLength(length: number): string;
  formatPaper(paperId: PaperId): string;
  formatSide(side: Side): string;
  formatTrackCount(trackCount: number): string;
};

export type PanelId = 'flap' | 'spine' | 'front' | 'firstFoldOut' | 'secondFoldOut';

export type Panel = Rect & { id: PanelId };

export type TextSpan = { text: string; fontFamily: FontFamily; color: string };

export type TextAlign = 'left' | 'center' | 'right';

/** One line of text. `x` and `y` are the point on its baseline that `align` refers to. */
export type TextRun = Point & {
  spans: TextSpan[];
  fontSize: number;
  align: TextAlign;
  /** Rotated 90° clockwise about `x` and `y`, so that it reads from top to bottom. */
  isRotated: boolean;
  width: number;
  /** The renderer must scale the line to `width`, because its glyphs could be much wider. */
  isWidthFixed: boolean;
};

/** Shapes, and the text to draw over them. */
export type Graphic = { shapes: Shape[]; textRuns: TextRun[] };

/** The whole sheet. The preview and the PDF both draw it. */
export type JCardLayout = {
  paperId: PaperId;
  page: Rect;
  trim: Rect;
  panels: Panel[];
  /** Its `bounds` hold everything that is printed: the card, its marks and the instructions. */
  drawing: Drawing;
  textRuns: TextRun[];
};
