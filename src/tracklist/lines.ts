import { LINE_BREAKS, truncateText } from '@/src/utils/text';

/** Separates an artist from a title. A hyphen inside a word is part of a name. */
export const FIELD_SEPARATOR = /\t| (?:-{1,2}|[−~|/·•]) | ?[–—―] ?|(?<=\p{L})- /u;

/** Longer than any exported line. It bounds the work that a pattern does on one line. */
const MAX_LINE_LENGTH = 1000;

const INVISIBLE_CHARACTERS = /[\0\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;
const SPACES = /[^\S\t]+/g;

/** Returns the lines of `text`, empty ones included. Tabs stay, because they separate cells. */
export function splitLines(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .split(LINE_BREAKS)
    .map((line) => truncateText(line.replace(SPACES, ' '), MAX_LINE_LENGTH).replace(/^ | $/g, ''));
}

/**
 * Whether at least two lines, and at least half of them, match `pattern`. A number or time that
 * most lines have is formatting; on one line it is probably a name.
 */
export function isCommonPattern(lines: readonly string[], pattern: RegExp): boolean {
  const matchCount = lines.filter((line) => pattern.test(line)).length;
  return matchCount >= 2 && matchCount >= lines.length / 2;
}
