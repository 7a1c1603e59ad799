import { convertPtToMm, TEXT_INSET } from '../dimensions';
import type { BreakMode } from '../text/lineBreaking';

/** One way to set the tracks and the liner notes. */
export type Format = {
  foldOutCount: number;
  usesFlap: boolean;
  fontSize: number;
  /** The distance from the text to the edges of a fold-out. */
  margin: number;
  lineHeightEm: number;
  trackGapEm: number;
  sectionGapEm: number;
  canSplitSections: boolean;
  /** `stacked` always puts the artist on its own line; `inline` only when one line is too short. */
  trackStyle: 'stacked' | 'inline';
  /** A track that needs more lines is shortened with an ellipsis. */
  maxTrackLineCount: number;
  /** Prints the line breaks of the liner notes as " / ". */
  joinsNoteLines: boolean;
  noteBreakMode: BreakMode;
};

type Density = Omit<Format, 'foldOutCount' | 'fontSize'>;

const SPACIOUS: Density = {
  usesFlap: false,
  margin: 4.5,
  lineHeightEm: 1.25,
  trackGapEm: 0.3,
  sectionGapEm: 1.1,
  canSplitSections: false,
  trackStyle: 'stacked',
  maxTrackLineCount: 4,
  joinsNoteLines: false,
  noteBreakMode: 'word',
};
const REGULAR: Density = {
  ...SPACIOUS,
  trackStyle: 'inline',
  lineHeightEm: 1.32,
  trackGapEm: 0.45,
};
const COMPACT: Density = {
  ...REGULAR,
  margin: 4,
  lineHeightEm: 1.25,
  trackGapEm: 0.05,
  sectionGapEm: 0.8,
  maxTrackLineCount: 3,
};
const FLAP_ONLY: Density = { ...COMPACT, usesFlap: true, sectionGapEm: 0.5 };
const DENSE: Density = {
  ...COMPACT,
  margin: TEXT_INSET,
  lineHeightEm: 1.2,
  trackGapEm: 0,
  canSplitSections: true,
};
const MINIMUM: Density = { ...DENSE, usesFlap: true };
const PACKED: Density = { ...MINIMUM, joinsNoteLines: true, noteBreakMode: 'anywhere' };

function createFormats(foldOutCount: number, density: Density, sizesPt: number[]): Format[] {
  return sizesPt.map((sizePt) => ({ ...density, foldOutCount, fontSize: convertPtToMm(sizePt) }));
}

const FORMATS_WITH_LINE_BREAKS = [
  ...createFormats(0, FLAP_ONLY, [9, 8, 7]),
  ...createFormats(1, SPACIOUS, [10, 9, 8]),
  ...createFormats(1, REGULAR, [9, 8.5, 8, 7.5]),
  ...createFormats(1, COMPACT, [8, 7.5, 7]),
  ...createFormats(2, SPACIOUS, [9, 8]),
  ...createFormats(2, REGULAR, [9, 8.5, 8, 7.5]),
  ...createFormats(2, COMPACT, [8, 7.5, 7, 6.5]),
  ...createFormats(2, DENSE, [7.5, 7, 6.5]),
  ...createFormats(2, MINIMUM, [6]),
];

/**
 * In order of preference. The last one holds any valid tape: beside 24 one-line tracks it has room
 * for more than 1,000 characters of the greatest width.
 */
export const FORMATS: readonly Format[] = [
  ...FORMATS_WITH_LINE_BREAKS,
  ...FORMATS_WITH_LINE_BREAKS.map((format) => ({ ...format, joinsNoteLines: true })),
  ...[2, 1].flatMap((maxTrackLineCount) => [
    ...createFormats(2, { ...MINIMUM, maxTrackLineCount }, [6]),
    ...createFormats(2, { ...MINIMUM, maxTrackLineCount, joinsNoteLines: true }, [6]),
    ...createFormats(2, { ...PACKED, maxTrackLineCount }, [6]),
  ]),
];
