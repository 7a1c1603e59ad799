import type { Side } from '@/src/tape/types';

import { convertTable } from './convertTable';
import { FIELD_SEPARATOR, isCommonPattern, splitLines } from './lines';
import { parseSideHeading } from './parseSideHeading';
import {
  BRACKETED_DURATION,
  detectListFormat,
  parseSongLine,
  type SongLine,
} from './parseSongLine';
import { removeMarkup } from './removeMarkup';

/** The caller refuses a list with more entries, since each one costs a search. */
export const MAX_TRACKLIST_LINES = 200;

type TracklistEntry = { query: string; side?: Side };

type SectionLine = { text: string; side?: Side };

const WATERMARK = /^\W*made with dearside\W*$/i;
/** A Markdown heading, a label that ends in a colon, a list's name, a total and hashtags. */
const CAPTIONS = [
  /^#{1,6} /,
  /^[^–—-]*:$/,
  /^(track ?list(ing)?|playlist|setlist|artist - (title|song)|(title|song) - artist)$/i,
  /^(total|runtime)( \w+)?[:\s]+\d+(:\d\d)+$/i,
  /^(#\p{L}+ ?){2,}$/iu,
];
const SIDE_B_PREFIX = /^\W*side b\b/i;
const EXPORTED_LINE = /^\d+\. (.+?) – (.+)$/;
const DURATION_AFTER_TITLE = /[^–] \d+:\d\d$/;

/** Returns the lines that may be songs, each with the side of the heading above it. */
function assignSides(lines: readonly string[]): SectionLine[] {
  const sectionLines: SectionLine[] = [];
  // "Side A - Morning" may be an artist and a title, unless a Side B follows.
  const hasSideB = lines.some((line) => SIDE_B_PREFIX.test(line));
  let side: Side | undefined;
  for (const text of lines.map((line) => line.trim())) {
    const headingSide = parseSideHeading(hasSideB ? text.replace(FIELD_SEPARATOR, ':') : text);
    if (headingSide) {
      side = headingSide;
    } else if (text && !WATERMARK.test(text)) {
      sectionLines.push({ text, side });
    }
  }
  return sectionLines;
}

/** Reads the output of `formatTracklist` literally, so that no name is taken for formatting. */
function parseOwnExport(lines: readonly string[]): TracklistEntry[] | undefined {
  const [, blankLine, firstHeading = ''] = lines;
  const songLines = assignSides(lines.slice(2));
  const texts = songLines.map(({ text }) => text);
  const isOwnExport =
    blankLine === '' &&
    parseSideHeading(firstHeading) === 'A' &&
    texts.every((text) => EXPORTED_LINE.test(text) && !BRACKETED_DURATION.test(text)) &&
    !isCommonPattern(texts, DURATION_AFTER_TITLE);
  return isOwnExport
    ? songLines.map(({ text, side }) => ({ query: text.replace(EXPORTED_LINE, '$1 $2'), side }))
    : undefined;
}

function isFormattedAsSong(line: SongLine): boolean {
  return (
    line.isListItem || line.fields.length > 1 || line.fields.some((field) => field.includes(' by '))
  );
}

/** Lines above the headings are a title, unless they are the songs of an unlabelled Side A. */
function resolvePreamble(lines: readonly SongLine[]): readonly SongLine[] {
  const firstIndex = lines.findIndex(({ side }) => side);
  if (firstIndex < 0) {
    return lines;
  }
  const hasSideA = lines.some(({ side }) => side === 'A');
  const sideALines = hasSideA ? [] : lines.slice(0, firstIndex).filter(isFormattedAsSong);
  return [
    ...sideALines.map((line): SongLine => ({ ...line, side: 'A' })),
    ...lines.slice(firstIndex),
  ];
}

/** Removes the plain text around a bulleted or numbered list, and a title set apart above songs. */
function removeProse(lines: readonly SongLine[], isFirstLineApart: boolean): readonly SongLine[] {
  const canHaveTitle = isFirstLineApart && !lines[0]?.side && !lines[0]?.isListItem;
  if (lines.filter(({ isListItem }) => isListItem).length >= Math.max(2, lines.length / 3)) {
    return lines.slice(canHaveTitle ? 1 : 0).filter(isFormattedAsSong);
  }
  const hasTitle = canHaveTitle && lines.findIndex(isFormattedAsSong) === 1;
  return hasTitle ? lines.slice(1) : lines;
}

/** Whether an empty line follows the first line, in a list that is not double-spaced. */
function isFirstLineSetApart(lines: readonly string[]): boolean {
  return /^.+\n\n+.+\n./.test(lines.join('\n').trim());
}

function parseFreeForm(lines: readonly string[]): TracklistEntry[] {
  const sectionLines = assignSides(lines).filter(
    ({ text }) => !CAPTIONS.some((caption) => caption.test(text))
  );
  const format = detectListFormat(sectionLines.map(({ text }) => text));
  const songLines = sectionLines.map(({ text, side }) => {
    const songLine = parseSongLine(text, format);
    return { ...songLine, side: songLine.side ?? side };
  });
  return removeProse(resolvePreamble(songLines), isFirstLineSetApart(lines))
    .filter(({ fields }) => fields.length > 0)
    .map(({ fields, side }) => ({ query: fields.join(' '), ...(side && { side }) }));
}

/** Returns one search per song in pasted text. docs/matching.md lists the accepted forms. */
export function parseTracklist(text: string): TracklistEntry[] {
  const rawLines = splitLines(text);
  return parseOwnExport(rawLines) ?? parseFreeForm(convertTable(removeMarkup(rawLines)));
}
