import { findVersionKinds, isReleaseWord, NAMED_VERSION, SOUNDTRACK_NOTE } from './vocabulary';
import { splitWords } from './words';

/** A `release` segment, such as "2011 Remaster", does not change which recording a title names. */
export type SegmentType = 'name' | 'subtitle' | 'credit' | 'version' | 'soundtrack' | 'release';
export type TitleSegment = { type: SegmentType; text: string; words: string[] };

const SEGMENT_BOUNDARY =
  /[()[\]（）［］【】]|\s[-–—]|[~〜～]|\s(?=(?:feat\b|featuring\b|ft\.|(?:pts?\.?|parts?) ?(?:\d|i\b|one\b)))/i;
const QUALIFIER_BOUNDARY = /;| \/ |(?<=[a-z"”]{3}|["”])\//i;
const UNBRACKETED_VERSION = / (?=remix$)/i;
const LEADING_SUBTITLE = /^\([^()]+\) ?[\p{L}\p{N}]/u;
const QUOTED_TEXT = /["“][^"“”]*["”]/g;
const GUEST_CREDIT = /^(feat|featuring|ft|prod|cv)\b/;
const PARTNER_CREDIT = /^(duet )?(with|con|com|avec) /;
// Part 1 is excluded: services often omit it, so it is compared as a subtitle.
const SEQUENCE_NUMBER = /^(part|volume|no|act|chapter) (?!1\b)\d|^\d{1,2}$/;
const MOVEMENT_NUMBER = /^([IVX]+|\d{1,2})\. /;

export function classifyQualifier(text: string): SegmentType {
  // Quoted text names a film or show, whose words are not version markers.
  const words = splitWords(text.replace(QUOTED_TEXT, '').trim() || text);
  const phrase = words.join(' ');
  if (GUEST_CREDIT.test(phrase)) {
    return 'credit';
  }
  if (findVersionKinds(words).length > 0) {
    return 'version';
  }
  if (PARTNER_CREDIT.test(phrase)) {
    return 'credit';
  }
  if (SEQUENCE_NUMBER.test(phrase) || MOVEMENT_NUMBER.test(text)) {
    return 'name';
  }
  if (SOUNDTRACK_NOTE.test(phrase)) {
    return 'soundtrack';
  }
  if (splitWords(text).every(isReleaseWord)) {
    return 'release';
  }
  return NAMED_VERSION.test(phrase) ? 'version' : 'subtitle';
}

function parseQualifiers(texts: readonly string[]): TitleSegment[] {
  return texts
    .flatMap((text) => text.split(QUALIFIER_BOUNDARY))
    .map((text) => text.trim().replace(/-$/, ''))
    .filter(Boolean)
    .map((text) => ({ type: classifyQualifier(text), text, words: splitWords(text) }));
}

/** Splits a title at brackets and dashes into the song's name and its qualifiers, in order. */
export function splitTitle(title: string): TitleSegment[] {
  const texts = title.split(SEGMENT_BOUNDARY).filter((text) => text.trim());
  const nameIndex = LEADING_SUBTITLE.test(title) ? 1 : 0;
  const [name = title, ...suffixes] = texts[nameIndex]?.trim().split(UNBRACKETED_VERSION) ?? [];
  return [
    ...parseQualifiers(texts.slice(0, nameIndex)),
    { type: 'name', text: name, words: splitWords(name) },
    ...parseQualifiers([...suffixes, ...texts.slice(nameIndex + 1)]),
  ];
}
