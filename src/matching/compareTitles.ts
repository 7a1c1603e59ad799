import { haveSameDuration } from './duration';
import { haveSameAlbum, isMentioned, isTitleTrack, type ParsedTrack } from './parseTrack';
import { haveDifferentScripts, isRomanization } from './scripts';
import type { Agreement } from './types';
import { buildKey, isSubset } from './words';

const MIN_RESPELLED_TITLE_WORD_COUNT = 3;
const FULLY_MASKED = /^\*+$/;

/** Whether `maskedWord` is `word` with asterisks in place of some letters. */
function isCensoredForm(maskedWord: string, word: string): boolean {
  return (
    maskedWord.length === word.length &&
    maskedWord.split('').every((letter, index) => letter === '*' || letter === word[index])
  );
}

/** Whether `longWord` adds one or two letters after the third, as "colour" does to "color". */
function isLongerSpelling(longWord: string, word: string): boolean {
  const extraLength = longWord.length - word.length;
  const isNegation = longWord.endsWith('nt');
  if (isNegation || extraLength < 1 || extraLength > 2 || !/^[a-z]+$/.test(longWord)) {
    return false;
  }
  const index = [...longWord].findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  return index >= 3 && longWord.slice(index + extraLength) === word.slice(index);
}

export function isSpellingVariant(
  words: readonly string[],
  otherWords: readonly string[]
): boolean {
  const canBeRespelled = words.length >= MIN_RESPELLED_TITLE_WORD_COUNT;
  const isVariant = (word: string, otherWord: string): boolean =>
    isCensoredForm(word, otherWord) || (canBeRespelled && isLongerSpelling(word, otherWord));
  return (
    words.length === otherWords.length &&
    ![words, otherWords].some((title) => FULLY_MASKED.test(title.join(''))) &&
    words.every((word, index) => {
      const otherWord = otherWords[index] ?? '';
      return word === otherWord || isVariant(word, otherWord) || isVariant(otherWord, word);
    })
  );
}

/** One service often omits or translates a subtitle. Two unrelated subtitles are two songs. */
function haveCompatibleSubtitles(first: ParsedTrack, second: ParsedTrack): boolean {
  return (
    isSubset(first.subtitleWords, second.allWords) ||
    isSubset(second.subtitleWords, first.allWords) ||
    haveDifferentScripts(buildKey(first.subtitleWords), buildKey(second.subtitleWords))
  );
}

/** Whether `track` has the name of `otherTrack` as its subtitle, as in "밤길 (Night Road)". */
function hasTranslatedSubtitle(track: ParsedTrack, otherTrack: ParsedTrack): boolean {
  return buildKey(track.subtitleWords) === otherTrack.nameKey;
}

function hasExtraNumber(track: ParsedTrack, otherTrack: ParsedTrack): boolean {
  return track.titleWords.some((word) => /^\d+$/.test(word) && !otherTrack.allWords.includes(word));
}

/** Whether the titles name different parts or movements. */
export function haveDifferentNumbers(first: ParsedTrack, second: ParsedTrack): boolean {
  return hasExtraNumber(first, second) && hasExtraNumber(second, first);
}

/** A composer reuses titles such as "Main Title" in every film. */
function haveDifferentFilms(first: ParsedTrack, second: ParsedTrack): boolean {
  return (
    !isMentioned(first.filmWords, second) &&
    !isMentioned(second.filmWords, first) &&
    !haveDifferentScripts(buildKey(first.filmWords), buildKey(second.filmWords))
  );
}

function compareAcrossScripts(first: ParsedTrack, second: ParsedTrack): Agreement {
  if (haveDifferentNumbers(first, second)) {
    return 'different';
  }
  if (hasTranslatedSubtitle(first, second) || hasTranslatedSubtitle(second, first)) {
    return 'similar';
  }
  const isSameRelease =
    haveSameAlbum(first, second) || (isTitleTrack(first) && isTitleTrack(second));
  const isTranslation = isSameRelease && haveSameDuration(first, second);
  return isTranslation || isRomanization(first.nameKey, second.nameKey) ? 'inferred' : 'different';
}

/** Compares the songs that two titles name, ignoring credits, versions and release notes. */
export function compareTitles(first: ParsedTrack, second: ParsedTrack): Agreement {
  if (haveDifferentFilms(first, second)) {
    return 'different';
  }
  if (buildKey(first.titleWords) === buildKey(second.titleWords)) {
    return 'same';
  }
  if (haveDifferentScripts(first.nameKey, second.nameKey)) {
    return compareAcrossScripts(first, second);
  }
  if (!haveCompatibleSubtitles(first, second)) {
    return 'different';
  }
  if (first.nameKey === second.nameKey) {
    return 'similar';
  }
  return isSpellingVariant(first.nameWords, second.nameWords) ? 'inferred' : 'different';
}
