import { joinGraphemes, sumWidthsEm, type Grapheme } from './graphemes';

/** `word` divides a word only when it is longer than a line; `anywhere` fills every line. */
export type BreakMode = 'word' | 'anywhere';

export type Line = { text: string; nextIndex: number; isWordDivided: boolean };

const ELLIPSIS: Grapheme = { text: '…', widthEm: 0.75 };
/** Chinese, Japanese and emoji are written without spaces and may break between characters. */
const UNSPACED_CHARACTER =
  /[\p{Script=Han}\u3000-\u30FF\uFF00-\uFFEF\p{Extended_Pictographic}\p{Regional_Indicator}]/u;
const NO_BREAK_BEFORE = /^[\p{Pe}\p{Pf}.,!?:;…、。，．！？：；ー々っゃゅょッャュョ]/u;
const NO_BREAK_AFTER = /^[\p{Ps}\p{Pi}]/u;
const DASH = /^[-–—]$/;

function isSeparator(text?: string): boolean {
  return text === ' ' || text === '\n';
}

function canBreakBetween(previous = '', next = '\n'): boolean {
  if (isSeparator(previous) || isSeparator(next)) {
    return true;
  }
  if (NO_BREAK_AFTER.test(previous) || NO_BREAK_BEFORE.test(next)) {
    return false;
  }
  return DASH.test(previous) || UNSPACED_CHARACTER.test(previous + next);
}

/** Returns the index of the next line feed, or of the first later grapheme that does not fit. */
function findOverflowIndex(graphemes: Grapheme[], startIndex: number, maxWidthEm: number): number {
  let widthEm = 0;
  for (let index = startIndex; index < graphemes.length; index += 1) {
    widthEm += graphemes[index]?.widthEm ?? 0;
    if (graphemes[index]?.text === '\n' || (widthEm > maxWidthEm && index > startIndex)) {
      return index;
    }
  }
  return graphemes.length;
}

/** Returns the longest line from `startIndex` that fits `maxWidthEm`. */
export function takeLine(
  graphemes: Grapheme[],
  startIndex: number,
  maxWidthEm: number,
  breakMode: BreakMode = 'word'
): Line {
  const overflowIndex = findOverflowIndex(graphemes, startIndex, maxWidthEm);
  let breakIndex = breakMode === 'word' ? overflowIndex : startIndex;
  while (
    breakIndex > startIndex &&
    !canBreakBetween(graphemes[breakIndex - 1]?.text, graphemes[breakIndex]?.text)
  ) {
    breakIndex -= 1;
  }
  const isWordDivided = breakIndex === startIndex;
  const endIndex = isWordDivided ? overflowIndex : breakIndex;
  return {
    text: joinGraphemes(graphemes.slice(startIndex, endIndex)).trimEnd(),
    nextIndex: isSeparator(graphemes[endIndex]?.text) ? endIndex + 1 : endIndex,
    isWordDivided,
  };
}

export function wrapLines(
  graphemes: Grapheme[],
  maxWidthEm: number,
  breakMode?: BreakMode
): Line[] {
  const lines: Line[] = [];
  for (let index = 0; index < graphemes.length;) {
    const line = takeLine(graphemes, index, maxWidthEm, breakMode);
    lines.push(line);
    index = line.nextIndex;
  }
  return lines;
}

/** Wraps to at most `maxLineCount` lines. The last ends in an ellipsis if text is left over. */
export function clampLines(
  graphemes: Grapheme[],
  maxWidthEm: number,
  maxLineCount: number
): string[] {
  if (sumWidthsEm(graphemes) <= maxWidthEm) {
    return graphemes.length > 0 ? [joinGraphemes(graphemes)] : [];
  }
  if (maxLineCount === 1) {
    return [takeLine(graphemes, 0, maxWidthEm - ELLIPSIS.widthEm, 'anywhere').text + ELLIPSIS.text];
  }
  const { text, nextIndex } = takeLine(graphemes, 0, maxWidthEm);
  return [text, ...clampLines(graphemes.slice(nextIndex), maxWidthEm, maxLineCount - 1)];
}
