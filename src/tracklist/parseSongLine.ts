import { SIDES, type Side } from '@/src/tape/types';

import { FIELD_SEPARATOR, isCommonPattern } from './lines';

/** Formatting that one line can't prove, because a name may look the same. */
type ListFormat = {
  hasBareNumbers: boolean;
  hasSidePositions: boolean;
  hasTimestamps: boolean;
  hasDurations: boolean;
  hasByCredits: boolean;
};

export type SongLine = {
  fields: string[];
  /** Whether the line starts with a bullet, number or timestamp. */
  isListItem: boolean;
  side?: Side;
};

const TIME = String.raw`\d{1,2}(?::[0-5]\d){1,2}`;
const BULLET =
  /^(?:[•◦‣⁃▪●○■□☐☑✓✔·・►→]\uFE0F?\s*|[-–—*+]\s+|-(?=\p{L})|\[[ x]?\]\s+|[\p{Extended_Pictographic}♪♫\uFE0F]+\s+(?![-–—]))+/iu;
const NUMBERING =
  /^(?:(?:track |#)?\d{1,3}(?:[.:](?!\d)\)?|[)、]|- )|[([]\d{1,3}[)\]]|(?:track \d+|0\d)\s|[①-⑳]|\d\uFE0F?\u20E3)/i;
const BARE_NUMBER = /^#?\d{1,3}\s/;
const FIRST_NUMBER = /^#?0?1\s/;
const INDEX_COLUMN = /^\d{1,3}(?:\t| [-–—|] )/;
const SIDE_POSITION = /^[AB]\d{1,2}(?:[.):]|\s)/i;
const TIMESTAMP = new RegExp(String.raw`^${TIME}(?: ?[-–] ?${TIME})?\s`);
const EXPLICIT_TIMESTAMP = new RegExp(String.raw`^(?:[([]${TIME}[)\]]|(?=0)${TIME}\s)`);
const DURATION = new RegExp(String.raw`\s${TIME}$`);
export const BRACKETED_DURATION = new RegExp(String.raw`[([]${TIME}[)\]]$`);
const DURATION_FIELD = new RegExp(`^${TIME}$`);
const LEADING_SEPARATOR = /^[-–—|]\s/;
const TRAILING_SEPARATOR = /\s[-–—|]$/;
const QUOTED_TITLE_BY_ARTIST = /^(["“].+["”]) by /;
const TITLE_BY_ARTIST = /^(.+) by (?=.)/;
const QUOTED_FIELD = /^["“]([^"“”]+)["”]$/;

function removePrefix(text: string, prefix: RegExp): string {
  return text.replace(prefix, '').trim().replace(LEADING_SEPARATOR, '');
}

function splitFields(text: string): string[] {
  return text
    .replace(TRAILING_SEPARATOR, '')
    .replace(QUOTED_TITLE_BY_ARTIST, '$1\t')
    .split(FIELD_SEPARATOR)
    .map((field) => field.trim().replace(QUOTED_FIELD, '$1'))
    .filter(Boolean);
}

function hasArtistAndTitle(text: string): boolean {
  return splitFields(text.replace(DURATION, '')).length >= 2;
}

/** Removes a duration column, unless it is the artist or title. */
function removeDurationField(fields: string[]): string[] {
  const durationIndex = fields.findLastIndex((field) => DURATION_FIELD.test(field));
  return fields.length > 2 && durationIndex > 0 ? fields.toSpliced(durationIndex, 1) : fields;
}

function hasIndexColumn(line: string): boolean {
  return INDEX_COLUMN.test(line) && hasArtistAndTitle(line.replace(INDEX_COLUMN, ''));
}

function parseSidePosition(line: string, format: ListFormat): Side | undefined {
  const isPosition =
    SIDE_POSITION.test(line) &&
    (format.hasSidePositions || hasArtistAndTitle(removePrefix(line, SIDE_POSITION)));
  return isPosition ? SIDES.find((side) => line.toUpperCase().startsWith(side)) : undefined;
}

export function detectListFormat(lines: readonly string[]): ListFormat {
  const unnumberedLines = lines.map((line) => removePrefix(line, NUMBERING));
  const isNumberedFromOne =
    isCommonPattern(lines, BARE_NUMBER) && lines.some((line) => FIRST_NUMBER.test(line));
  return {
    hasBareNumbers: isNumberedFromOne || lines.every(hasIndexColumn),
    hasSidePositions: isCommonPattern(lines, SIDE_POSITION),
    hasByCredits:
      lines.filter((line) => TITLE_BY_ARTIST.test(line) && !FIELD_SEPARATOR.test(line)).length >= 2,
    hasTimestamps: isCommonPattern(unnumberedLines, TIMESTAMP),
    hasDurations:
      isCommonPattern(lines, DURATION) || (lines.length === 1 && lines.some(hasArtistAndTitle)),
  };
}

export function parseSongLine(line: string, format: ListFormat): SongLine {
  let text = removePrefix(line, BULLET);
  const side = parseSidePosition(text, format);
  const numbering = format.hasBareNumbers && BARE_NUMBER.test(text) ? BARE_NUMBER : NUMBERING;
  text = removePrefix(text, side ? SIDE_POSITION : numbering);
  text = removePrefix(text, format.hasTimestamps ? TIMESTAMP : EXPLICIT_TIMESTAMP);
  const isListItem = text !== line;
  if (format.hasByCredits && !hasArtistAndTitle(text)) {
    text = text.replace(TITLE_BY_ARTIST, '$1\t');
  }
  const duration = format.hasDurations && DURATION.test(text) ? DURATION : BRACKETED_DURATION;
  const fields = removeDurationField(splitFields(text.replace(duration, '').trim()));
  return { fields, isListItem, side };
}
