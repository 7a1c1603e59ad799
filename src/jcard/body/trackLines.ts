import { BOLD_PRINT_FONT_FAMILY, PRINT_FONT_FAMILY } from '@/constants/labelFonts';

import type { Format } from './formats';
import { embedDirection, isRtlParagraph } from '../text/direction';
import { measureLineEm, measureGraphemes, sumWidthsEm, type Grapheme } from '../text/graphemes';
import { clampLines } from '../text/lineBreaking';
import type { JCardTrack } from '../types';

type MeasuredField = { graphemes: Grapheme[]; widthEm: number; isRtl: boolean };

export type MeasuredTrack = {
  number: number;
  title: MeasuredField;
  artist: MeasuredField;
  durationMs: number;
};

/** Either part may be empty. */
export type TrackLine = { title: string; artist: string };

const SEPARATOR = ' · ';
/** The share of a single line that the title keeps when both fields are shortened. */
const TITLE_SHARE = 0.6;

function measureField(text: string, graphemes: Grapheme[]): MeasuredField {
  return { graphemes, widthEm: sumWidthsEm(graphemes), isRtl: isRtlParagraph(text) };
}

export function measureTrack(
  { title, artist, durationMs }: JCardTrack,
  index: number
): MeasuredTrack {
  return {
    number: index + 1,
    title: measureField(title, measureGraphemes(title, BOLD_PRINT_FONT_FAMILY)),
    artist: measureField(artist, measureGraphemes(artist, PRINT_FONT_FAMILY)),
    durationMs,
  };
}

function wrapField(field: MeasuredField, maxWidthEm: number, maxLineCount: number): string[] {
  return clampLines(field.graphemes, maxWidthEm, maxLineCount).map((line) =>
    embedDirection(line, field.isRtl)
  );
}

function createSingleLine({ title, artist }: MeasuredTrack, fieldsWidthEm: number): TrackLine {
  const titleWidthEm = Math.max(fieldsWidthEm * TITLE_SHARE, fieldsWidthEm - artist.widthEm);
  const artistWidthEm = Math.max(fieldsWidthEm * (1 - TITLE_SHARE), fieldsWidthEm - title.widthEm);
  const [titleText = ''] = wrapField(title, titleWidthEm, 1);
  const [artistText = ''] = wrapField(artist, artistWidthEm, 1);
  return {
    title: titleText,
    artist: titleText && artistText ? SEPARATOR + artistText : artistText,
  };
}

export function wrapTrack(track: MeasuredTrack, maxWidthEm: number, format: Format): TrackLine[] {
  const { trackStyle, maxTrackLineCount } = format;
  const fieldsWidthEm = maxWidthEm - measureLineEm(SEPARATOR, PRINT_FONT_FAMILY);
  const fitsOneLine = track.title.widthEm + track.artist.widthEm <= fieldsWidthEm;
  if (maxTrackLineCount === 1 || (trackStyle === 'inline' && fitsOneLine)) {
    return [createSingleLine(track, fieldsWidthEm)];
  }
  const titleLines = wrapField(track.title, maxWidthEm, maxTrackLineCount - 1);
  const artistLines = wrapField(track.artist, maxWidthEm, maxTrackLineCount - titleLines.length);
  return [
    ...titleLines.map((title) => ({ title, artist: '' })),
    ...artistLines.map((artist) => ({ title: '', artist })),
  ];
}
