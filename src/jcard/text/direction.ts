const LETTER = /\p{L}/u;
const RTL_CHARACTER =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

const LTR_MARK = '\u200E';
const RTL_EMBEDDING = '\u202B';
const POP_EMBEDDING = '\u202C';

/** The first letter decides a paragraph's direction, as in the Unicode bidirectional algorithm. */
export function isRtlParagraph(text: string): boolean {
  return RTL_CHARACTER.test(LETTER.exec(text)?.[0] ?? '');
}

/**
 * Fixes the base direction of `text` and keeps it from reordering the text beside it. Control
 * characters work in SVG and in React Native, whose `writingDirection` has no effect on Android.
 */
export function embedDirection(text: string, isRtl = isRtlParagraph(text)): string {
  if (isRtl) {
    return `${LTR_MARK}${RTL_EMBEDDING}${text}${POP_EMBEDDING}${LTR_MARK}`;
  }
  return RTL_CHARACTER.test(text) ? `${LTR_MARK}${text}${LTR_MARK}` : text;
}
