const NON_ASCII = /[\u0080-\uFFFF]/;

// Latin, Greek and Cyrillic accents, optional Hebrew and Arabic vowel points, and invisible
// characters. Kana voicing marks and Indic or Thai vowel signs distinguish words, so they stay.
const IGNORED_CHARACTERS =
  /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u0640\u064B-\u065F\u0670\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE0E\uFE0F\uFEFF]/g;

/** Characters that Unicode does not decompose into the form that people type. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '〜': '~',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns a form of `text` for comparisons that ignore case, accents and character width. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  // The final NFC pass recomposes kana and Hangul, so that か is not a substring of が.
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}
