import { isImitator } from './compareArtists';
import { isSpellingVariant } from './compareTitles';
import { isMentioned, parseTrack, type ParsedTrack } from './parseTrack';
import { selectLowestPenalty, type Penalties } from './ranking';
import { isRomanization } from './scripts';
import { classifyQualifier } from './splitTitle';
import type { TrackMetadata } from './types';
import { findVersionKinds, haveSameEdition, isReleaseWord } from './vocabulary';
import { buildKey, hasCommonWord, isSubset, splitWords } from './words';

type ParsedQuery = { requiredWords: string[]; queryWords: string[] };
type Remainder = { before: string[]; after: string[] };

const CONNECTIVES = ['by', 'feat', 'featuring', 'ft', 'with', 'x', 'music'];
const ALPHANUMERIC = /[\p{L}\p{N}]/u;
const BRACKETED_TEXT = /[([]([^()[\]]+)[)\]]/g;

/** Removes the bracketed credits and release notes, which a search result may lack. */
function removeOptionalQualifiers(query: string): string {
  return query.replace(BRACKETED_TEXT, (match, text: string) =>
    ['credit', 'soundtrack', 'release'].includes(classifyQualifier(text)) ? ' ' : match
  );
}

/** `splitWords` drops punctuation and emoji from a line, but they can be a whole title. */
function splitQuery(query: string): string[] {
  const symbolTerms = query.split(' ').filter((term) => !ALPHANUMERIC.test(term));
  return [...splitWords(query), ...symbolTerms.flatMap(splitWords)];
}

/** Returns the words around the first occurrence of `phrase`, however it is spaced. */
function removePhrase(words: readonly string[], phrase: readonly string[]): Remainder | undefined {
  const key = buildKey(phrase);
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) {
      const runKey = buildKey(words.slice(start, end));
      if (runKey === key) {
        return { before: words.slice(0, start), after: words.slice(end) };
      }
      if (!key.startsWith(runKey)) {
        break;
      }
    }
  }
  return undefined;
}

/** Also finds a title that the line spells differently, such as without its censoring. */
function removeTitle(words: readonly string[], track: ParsedTrack): Remainder | undefined {
  const wordCount = track.nameWords.length;
  const start = words.findIndex((_, index) =>
    isSpellingVariant(words.slice(index, index + wordCount), track.nameWords)
  );
  return (
    removePhrase(words, track.titleWords) ??
    removePhrase(words, track.nameWords) ??
    (start < 0
      ? undefined
      : { before: words.slice(0, start), after: words.slice(start + wordCount) })
  );
}

function removeArtists(words: string[], track: ParsedTrack): string[] {
  return [splitWords(track.artist), ...track.artists].reduce((remainingWords, name) => {
    const remainder = removePhrase(remainingWords, name);
    return remainder ? [...remainder.before, ...remainder.after] : remainingWords;
  }, words);
}

function isSignificant(word: string): boolean {
  return ALPHANUMERIC.test(word) && !CONNECTIVES.includes(word) && !isReleaseWord(word);
}

/** Returns the words that no field of `track` contains. */
function findUnknownWords(words: string[], track: ParsedTrack): string[] {
  return removeArtists(words, track).filter(
    (word) => isSignificant(word) && !isMentioned([word], track)
  );
}

/** `extraWords` are the line's words other than the title and artists. */
function isRequestedVersion(extraWords: readonly string[], track: ParsedTrack): boolean {
  const nonAlbumWords = extraWords.filter((word) => !track.albumWords.includes(word));
  const isNamedVersion = track.versionKinds.length === 0 && track.versionDetails.length > 0;
  return (
    isSubset(track.versionKinds, findVersionKinds(extraWords)) &&
    isSubset(findVersionKinds(nonAlbumWords), track.versionKinds) &&
    (!isNamedVersion || hasCommonWord(track.versionDetails, extraWords))
  );
}

/** Whether the words around the title are absent, or name the artist and no other song. */
function isRequestedArtist({ before, after }: Remainder, track: ParsedTrack): boolean {
  const words = [...before, ...after];
  const key = buildKey(words.filter(isSignificant));
  if (key === '' || track.artists.some((name) => isRomanization(buildKey(name), key))) {
    return true;
  }
  if (findUnknownWords(words, track).length === 0) {
    const hasFullName = removeArtists(words, track).length < words.length;
    return hasFullName || hasCommonWord(words, track.artists.flat());
  }
  // Unknown words beside the title may belong to it. After "title artist" they are another column.
  return (
    track.versionDetails.every((word) => words.includes(word)) &&
    !before.some(isSignificant) &&
    track.artists.some((name) => removePhrase(after, name)?.before.some(isSignificant) === false)
  );
}

function getPenalties(
  { requiredWords, queryWords }: ParsedQuery,
  track: ParsedTrack
): Penalties | null {
  const remainder = removeTitle(requiredWords, track);
  if (!remainder || !isRequestedArtist(remainder, track)) {
    return null;
  }
  const words = [...remainder.before, ...remainder.after];
  const extraWords = removeArtists(words, track);
  const hasFullName = extraWords.length < words.length;
  if (!isRequestedVersion(extraWords, track) || (isImitator(track) && !hasFullName)) {
    return null;
  }
  return [
    Number(!hasFullName),
    findUnknownWords(queryWords, track).length,
    Number(!isSubset(track.titleWords, queryWords)),
    Number(!haveSameEdition(track.releaseWords, queryWords)),
  ];
}

/** Returns the search result that a pasted line names, with its artist and title in any order. */
export function selectQueryMatch<Candidate extends TrackMetadata>(
  query: string,
  candidates: readonly Candidate[]
): Candidate | null {
  const parsedQuery = {
    requiredWords: splitQuery(removeOptionalQualifiers(query)),
    queryWords: splitQuery(query),
  };
  return selectLowestPenalty(candidates, (candidate) =>
    getPenalties(parsedQuery, parseTrack(candidate))
  );
}
