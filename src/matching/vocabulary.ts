// Every pattern here is tested against the output of `splitWords`, joined with spaces.

/** Words that mark another recording of a song, by kind. */
const VERSION_MARKERS = Object.entries({
  live: /\b(live|(en|ao|dal) vivo|en direct[eo]?|en public|concert|unplugged)\b|^(?!from ).*\btour\b|ライ[ブヴ]|라이브|[现現][场場]|演唱[会會]|концерт/,
  remix:
    /\b(re ?mix(ed)?|rmx|rework|bootleg|dub|vip|flip|mash ?up)\b|リミックス|리믹스|混音|ремикс/,
  acoustic:
    /\b(acoustic|acoustique|acustic[ao]|akusti\w+|stripped)\b|アコースティック|어쿠스틱|акусти/,
  instrumental:
    /\b(inst|instrumentale?|strumentale|karaoke|off vocal|backing track|playback|sing along)\b|カラオケ|インスト|伴奏|반주|инструментал|караоке|минус/,
  aCappella: /\b(a ?cap+el+a|vocals? only|isolated vocals?)\b|アカペラ/,
  demo: /\b(demo|maqueta|maquette|outtake|rehearsal|alternat(iv)?e|take \d+|sessions?|voice memo)\b|デモ|데모|демо/,
  spedUp: /\b(spe+d ?up|nightcore|acelerad[ao])\b|加速/,
  slowed: /\b(slowed|reverb|screwed|lo ?fi|8d)\b/,
  reRecorded:
    /\b(re ?record(ed|ing)?|new recording|remake|re ?imagined|revisited|revamped|redux|regravacao|neuaufnahme)\b|再録/,
  dated: /^\d{4} version$|^version \d{4}$/,
  cover: /\b(cover|tribute|originally|made famous|in the style of|rendition)\b|カバー|翻唱|кавер/,
  arrangement:
    /\b(piano|orchestral?|symphonic|strings|solo|music box|arr|arrangement)\b|オルゴール|ピアノ/,
  extended: /\b(extended|maxi)\b/,
  excerpt: /\b(reprise|commentary|snippet|mixed|tv size)\b/,
  translation:
    /\b(english|spanish|spanglish|french|german|italian|portuguese|japanese|korean|chinese|mandarin|cantonese|hindi|tamil|telugu|espanol|ingles|francais|deutsch|italiano|portugues)\b/,
});

/** Kinds whose markers all mean the same. "Piano" and "Strings" share a kind, but differ. */
const SYNONYM_KINDS = [
  'live',
  'remix',
  'acoustic',
  'instrumental',
  'aCappella',
  'spedUp',
  'reRecorded',
];

const PREPOSITION = /^(at|in|on|from|by|of|en|em|de|recorded)$/;

/** Album titles contain marker words by chance, so only these phrases count. */
const ALBUM_MARKERS = Object.entries({
  live: /(?<!\b(i|we|you|they|to|long|let) )\blive( (at|in|from) |$)|\b(unplugged|(en|ao|dal) vivo|in concert)\b/,
  acoustic: /\bacoustic( versions?)?$/,
  instrumental: /\bkaraoke\b|\binstrumentals?( versions?)?$|カラオケ/,
  reRecorded: /\bre ?recorded\b/,
});

/** Words that describe a release of a recording, as in "2011 Remaster" or "Single Version". */
const RELEASE_WORD =
  /^((19|20)\d\d|re|(re)?master\w*|digital(ly)?|mono|stereo|single|album|lp|ep|7|45|inch|24|bit|radio|video|short|full|length|main|studio|original|official|edit|edited|edition|version|versao|mix|bonus|hidden|track|deluxe|expanded|\d+th|anniversary|explicit|clean|dirty|us|uk|audio|lyrics?|hd|the|and|in|en|リマスター)$/;

/** Release words for an edition that is acceptable, but is not the first choice. */
const EDITION_WORDS = ['mono', 'radio', 'edit', 'clean'];

/** A version with no known marker, as in "Club Mix" or "Ada's Version". */
export const NAMED_VERSION = /\b(versione?|versao|fassung|mix|edit)\b|バージョン|버전|版|версия/;

export const SOUNDTRACK_NOTE =
  /^(music |theme )?from\b|\b(soundtrack|ost|motion picture|banda sonora|bande originale)\b|主[題题][歌曲]|片尾曲|插曲/;

const SOUNDTRACK_WORD =
  /^(from|of|soundtrack|ost|theme|motion|picture|movie|film|series|music|musical|song)$/;

function findKinds(markers: [string, RegExp][], words: readonly string[]): string[] {
  const text = words.join(' ');
  return markers.filter(([, pattern]) => pattern.test(text)).map(([kind]) => kind);
}

export function findVersionKinds(words: readonly string[]): string[] {
  return findKinds(VERSION_MARKERS, words);
}

export function findAlbumVersionKinds(words: readonly string[]): string[] {
  return findKinds(ALBUM_MARKERS, words);
}

export function isReleaseWord(word: string): boolean {
  return RELEASE_WORD.test(word);
}

export function haveSameEdition(words: readonly string[], otherWords: readonly string[]): boolean {
  return EDITION_WORDS.every((word) => words.includes(word) === otherWords.includes(word));
}

/** Returns the words of a soundtrack note that name the film or show. */
export function getFilmWords(words: readonly string[]): string[] {
  return words.filter((word) => !SOUNDTRACK_WORD.test(word) && !isReleaseWord(word));
}

/** Returns the words that distinguish versions of one kind: a venue, year, remixer or language. */
export function getVersionDetails(words: readonly string[]): string[] {
  return VERSION_MARKERS.filter(([kind]) => SYNONYM_KINDS.includes(kind))
    .reduce((text, [, pattern]) => text.replace(pattern, ''), words.join(' '))
    .split(' ')
    .filter((word) => word && !PREPOSITION.test(word))
    .filter((word) => /^\d/.test(word) || !isReleaseWord(word));
}
