const NON_LATIN_LETTER = /(?!\p{Script=Latin})\p{L}/u;
const NON_EUROPEAN_LETTER = /(?![\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}])\p{L}/u;
const HAN_CHARACTER = /\p{Script=Han}/u;
const HANGUL_SYLLABLES = /[가-힣]+/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;
const LATIN_SIBILANTS = /t?ch|ts|c(?=[eiy])/g;

/** Stands for a Han character, whose reading is unknown. */
const WILDCARD = '?';
const MAX_CONSONANTS_PER_WILDCARD = 2;
const MAX_WILDCARD_COUNT = 6;

// Romanizations disagree on vowels, voicing, h, l, r, w and y, so those are not represented.
const CONSONANT_CLASSES = new Map(
  Object.entries({
    k: 'cgkqгкγκかきくけこがぎぐげごᄀᄁᄏᆨᆩᆿ',
    s: 'jszжзсцчшщζσさしすせそざじずぜぞちぢつづᄉᄊᄌᄍᄎ',
    t: 'dtдтδθτたてとだでどᄃᄄᄐᆮᆺᇀ',
    p: 'bfpvбвпфβπφふばびぶべぼぱぴぷぺぽゔᄇᄈᄑᆸᇁ',
    n: 'mnмнμνなにぬねのまみむめもんᄂᄆᆫᆷ',
    ks: 'xξ',
    nk: 'ᆼ',
  }).flatMap(([consonant, letters]) => [...letters].map((letter) => [letter, consonant] as const))
);

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

function extractConsonants(key: string): string {
  const letters = key
    .replace(LATIN_SIBILANTS, 's')
    .replace(KATAKANA, convertToHiragana)
    .replace(HANGUL_SYLLABLES, (syllables) => syllables.normalize('NFD'));
  return [...letters]
    .map((letter) => (HAN_CHARACTER.test(letter) ? WILDCARD : CONSONANT_CLASSES.get(letter)))
    .join('')
    .replace(/([a-z])\1+/g, '$1');
}

export function isLatin(text: string): boolean {
  return !NON_LATIN_LETTER.test(text);
}

/** Latin, Cyrillic and Greek names are transliterated; in other scripts they may be translated. */
export function isEuropeanScript(text: string): boolean {
  return !NON_EUROPEAN_LETTER.test(text);
}

export function haveDifferentScripts(first: string, second: string): boolean {
  return isLatin(first) !== isLatin(second);
}

/** Whether one key is a Latin spelling of the other, judged by their consonants. */
export function isRomanization(firstKey: string, secondKey: string): boolean {
  if (!haveDifferentScripts(firstKey, secondKey)) {
    return false;
  }
  const [latinKey, nativeKey] = isLatin(firstKey) ? [firstKey, secondKey] : [secondKey, firstKey];
  const consonants = extractConsonants(nativeKey);
  const wildcardCount = consonants.split(WILDCARD).length - 1;
  const minKnownCount = wildcardCount === 0 ? 2 : 4;
  if (wildcardCount > MAX_WILDCARD_COUNT || consonants.length - wildcardCount < minKnownCount) {
    return false;
  }
  const pattern = consonants.replaceAll(WILDCARD, `.{0,${MAX_CONSONANTS_PER_WILDCARD}}`);
  return new RegExp(`^${pattern}$`).test(extractConsonants(latinKey));
}
