import { isCommonPattern } from './lines';

const DATE = String.raw`\d{1,4}[./-]\d{1,2}[./-]\d{1,4}`;
const TIME = String.raw`\d{1,2}[:.]\d\d(?:[:.]\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const DATE_TIME = `(?:${DATE},? ${TIME}|${TIME},? ${DATE})`;

/** "[8/1/27, 9:41 PM] Sam: ", "8/1/27, 21:41 - Sam: " or "[21:41] Sam: ". */
const CHAT_PREFIX = new RegExp(
  String.raw`^(?:\[${DATE_TIME}\]|${DATE_TIME} -|\[${TIME}\](?=[^:]+: .+ [-–—] )) [^:]{1,40}: `,
  'i'
);
/** A line above a message: "Sam, [08.01.2027 21:41]" or "Sam — Today at 9:41 PM". */
const CHAT_HEADER = new RegExp(
  String.raw`^.{1,40}(?:, \[${DATE_TIME}\]| — (?:(?:today|yesterday) at ${TIME}|${DATE_TIME}))$`,
  'i'
);
const SENDER_PREFIX = /^\p{L}+(?: \p{L}+)?: (?=.+ [-–—] )/u;

const MARKDOWN_QUOTE = /^(?:> ?)+/;
const MARKDOWN_LINK = /\[([^[\]]+)\]\(https?:[^\s()]+\)/g;
const MARKDOWN_EMPHASIS =
  /(?<![\p{L}\p{N}*_])(\*{1,3}|_{1,2}|`)(?! )([^*_`]+)\1(?![\p{L}\p{N}*_])/gu;
const MARKDOWN_RULE = /^(?:[-=_*—|: ]{3,}|```\w*)$/;
const LINK = /[(<]?\b(?:https?:\/\/|spotify:)[^\s,;"]+/g;
const FULL_WIDTH_CHARACTERS = /[０-９．，：；（）［］]/g;
const FULL_WIDTH_SEPARATOR = / ?[－｜／] ?/g;

function removeLineMarkup(line: string): string {
  return line
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(FULL_WIDTH_SEPARATOR, ' - ')
    .replace(CHAT_HEADER, '')
    .replace(CHAT_PREFIX, '')
    .replace(MARKDOWN_QUOTE, '')
    .replace(MARKDOWN_RULE, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(LINK, '')
    .replace(MARKDOWN_EMPHASIS, '$2');
}

/** Removes chat timestamps, sender names, Markdown and links. */
export function removeMarkup(lines: readonly string[]): string[] {
  const plainLines = lines.map(removeLineMarkup);
  return isCommonPattern(plainLines.filter(Boolean), SENDER_PREFIX)
    ? plainLines.map((line) => line.replace(SENDER_PREFIX, ''))
    : plainLines;
}
