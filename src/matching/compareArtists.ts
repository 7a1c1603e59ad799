import { haveSameDuration } from './duration';
import { haveSameAlbum, isTitleTrack, type ParsedTrack } from './parseTrack';
import { haveDifferentScripts, isEuropeanScript, isLatin, isRomanization } from './scripts';
import type { Agreement } from './types';
import { buildKey, hasCommonWord, isSubset } from './words';

const IMITATOR_WORDS = ['tribute', 'karaoke', 'cover', 'covers'];
const DUO_SEPARATOR = / (&|and|\+) (?!the |his |her )/i;

export function isImitator(track: ParsedTrack): boolean {
  return hasCommonWord(track.artists.flat(), IMITATOR_WORDS);
}

function hasNamePair(
  names: readonly string[][],
  otherNames: readonly string[][],
  predicate: (key: string, otherKey: string) => boolean
): boolean {
  const otherKeys = otherNames.map(buildKey);
  return names.map(buildKey).some((key) => otherKeys.some((otherKey) => predicate(key, otherKey)));
}

/** The album's name is evidence only when it is not the song's name, which a cover shares. */
function haveSameNamedAlbum(first: ParsedTrack, second: ParsedTrack): boolean {
  return haveSameAlbum(first, second) && !isTitleTrack(first);
}

/** Returns the names that `track` credits and `otherTrack` lacks, even as a surname. */
function findExtraNames(track: ParsedTrack, otherTrack: ParsedTrack): string[][] {
  const otherNames = [...otherTrack.artists, ...otherTrack.guests];
  return [...track.artists, ...track.guests].filter(
    (name) =>
      !isSubset(name.slice(-1), otherTrack.allWords) &&
      !otherNames.some((other) => buildKey(other) === buildKey(name) || isSubset(other, name))
  );
}

/** Whether `track` is credited to one word of a band's name, as "Salt" is of "Salt & Cedar". */
function isBandNameFragment(track: ParsedTrack, otherTrack: ParsedTrack): boolean {
  const wordCount = [...track.artists, ...track.guests].flat().length;
  return wordCount === 1 && DUO_SEPARATOR.test(otherTrack.artist);
}

/** A service may omit a guest, but another guest on each side means another recording. */
function compareGuests(first: ParsedTrack, second: ParsedTrack): Agreement {
  const firstNames = findExtraNames(first, second);
  const secondNames = findExtraNames(second, first);
  if (firstNames.length + secondNames.length === 0) {
    return 'same';
  }
  const isConflict =
    hasNamePair(firstNames, secondNames, (key, other) => !haveDifferentScripts(key, other)) ||
    isBandNameFragment(first, second) ||
    isBandNameFragment(second, first);
  if (!isConflict) {
    return 'similar';
  }
  const doBothTitlesCredit = first.guests.length > 0 && second.guests.length > 0;
  return haveSameNamedAlbum(first, second) && !doBothTitlesCredit ? 'inferred' : 'different';
}

/** Whether `words` shortens `fullWords`, as "Vale & Rae" does "Ada Vale & Kilo Rae". */
function isShortenedCredit(words: readonly string[], fullWords: readonly string[]): boolean {
  return words.length > 1 && words.at(-1) === fullWords.at(-1) && isSubset(words, fullWords);
}

function compareWithinScript(first: ParsedTrack, second: ParsedTrack): Agreement {
  const firstWords = first.artists.flat();
  const secondWords = second.artists.flat();
  if (buildKey(firstWords) === buildKey(secondWords)) {
    return 'similar';
  }
  const isRenamed = hasCommonWord(firstWords, secondWords) && haveSameNamedAlbum(first, second);
  const isShortened =
    isShortenedCredit(firstWords, secondWords) || isShortenedCredit(secondWords, firstWords);
  return isRenamed || isShortened ? 'inferred' : 'different';
}

function getLeadKey(track: ParsedTrack): string {
  return buildKey(track.artists[0] ?? []);
}

/** The album, or a title in the artist's own script, must support a name that can't be read. */
function compareAcrossScripts(first: ParsedTrack, second: ParsedTrack): Agreement {
  if (
    hasNamePair(first.artists, second.artists, isRomanization) ||
    haveSameNamedAlbum(first, second)
  ) {
    return 'similar';
  }
  const canBeTranslated = !isEuropeanScript(getLeadKey(first) + getLeadKey(second));
  const isSameSingle = haveSameAlbum(first, second) && haveSameDuration(first, second);
  const hasNativeTitle = !isLatin(first.nameKey) && !isLatin(second.nameKey);
  return canBeTranslated && (isSameSingle || hasNativeTitle) ? 'inferred' : 'different';
}

export function compareArtists(first: ParsedTrack, second: ParsedTrack): Agreement {
  if (isImitator(first) !== isImitator(second)) {
    return 'different';
  }
  if (hasNamePair(first.artists, second.artists, (key, otherKey) => key === otherKey)) {
    return compareGuests(first, second);
  }
  return haveDifferentScripts(getLeadKey(first), getLeadKey(second))
    ? compareAcrossScripts(first, second)
    : compareWithinScript(first, second);
}
