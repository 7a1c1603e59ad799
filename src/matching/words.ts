import { foldText } from '@/src/utils/foldText';

// Asterisks stay in a word, because they replace the letters of a censored one.
const WORDS = /[\p{L}\p{N}\p{M}*]+/gu;
const MOVEMENT_NUMERAL = /(?<=^|: )[ivx](?=\. \w\w)/g;
const NUMBER_LABELS = new Set(['part', 'volume', 'no', 'act', 'chapter', 'take']);
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv'.split(' ');
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const NUMERALS = new Map(
  [ROMAN_NUMERALS, NUMBER_WORDS].flatMap((numerals) =>
    numerals.map((numeral, index) => [numeral, String(index + 1)] as const)
  )
);
const ABBREVIATIONS = new Map([
  ['n', 'and'],
  ['pt', 'part'],
  ['pts', 'part'],
  ['parts', 'part'],
  ['parte', 'part'],
  ['partie', 'part'],
  ['teil', 'part'],
  ['vol', 'volume'],
  ['ver', 'version'],
]);

function normalizeWord(word: string, index: number, words: readonly string[]): string {
  // "I", "V" and "X" are numerals only after a label such as "Part".
  const previousWord = words[index - 1] ?? '';
  const canBeNumeral =
    word.length > 1 || NUMBER_LABELS.has(ABBREVIATIONS.get(previousWord) ?? previousWord);
  return (canBeNumeral ? NUMERALS.get(word) : undefined) ?? ABBREVIATIONS.get(word) ?? word;
}

/** Returns normalized words. Text of only punctuation or emoji is one word. */
export function splitWords(text: string): string[] {
  const foldedText = foldText(text);
  const words = foldedText
    .replace(/(?<=\w\w)in'(?!\w)/g, 'ing')
    .replace(MOVEMENT_NUMERAL, (numeral) => NUMERALS.get(numeral) ?? numeral)
    .replace(/['`]/g, '')
    .replace(/\$(?=[a-z])|(?<=[a-z])\$/g, 's')
    .replace(/(?<=[a-z])!(?=[a-z])/g, 'i')
    .replace(/(?<=\b[a-g])[#♯]/g, ' sharp ')
    .replace(/♭/g, ' flat ')
    .replace(/&| \+ /g, ' and ')
    .match(WORDS);
  return words?.map(normalizeWord) ?? [foldedText.replace(/\s/g, '')].filter(Boolean);
}

/** Returns a key that ignores word boundaries, "the" and "and". */
export function buildKey(words: readonly string[]): string {
  const significantWords = words.filter((word) => word !== 'the' && word !== 'and');
  return significantWords.join('').replace(/\*/g, '') || words.join('');
}

export function isSubset(words: readonly string[], otherWords: readonly string[]): boolean {
  return words.every((word) => otherWords.includes(word));
}

export function hasCommonWord(words: readonly string[], otherWords: readonly string[]): boolean {
  return words.some((word) => otherWords.includes(word));
}
