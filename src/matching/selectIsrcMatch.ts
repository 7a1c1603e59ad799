import { compareArtists } from './compareArtists';
import { compareTitles, haveDifferentNumbers } from './compareTitles';
import { compareVersions } from './compareVersions';
import { getDurationDifferenceMs } from './duration';
import { haveSameAlbum, parseTrack, type ParsedTrack } from './parseTrack';
import { getExplicitPenalty, selectLowestPenalty, type Penalties } from './ranking';
import { haveDifferentScripts } from './scripts';
import type { TrackMetadata } from './types';
import { isSubset } from './words';

/** Releases of one recording differ in their fades and trailing silence. */
const REISSUE_TOLERANCE_MS = 15_000;
const RESPELLING_TOLERANCE_MS = 1500;

/** Han characters count singly, so that simplified and traditional spellings overlap. */
const TOKENS = /\p{Script=Han}|\P{Script=Han}+/gu;

function splitTokens(words: readonly string[]): string[] {
  return words.filter((word) => word !== 'the').flatMap((word) => word.match(TOKENS) ?? []);
}

/** Whether the texts are in different scripts, or share most of the shorter one. */
function canBeRespelling(words: readonly string[], otherWords: readonly string[]): boolean {
  const tokens = splitTokens(words);
  const otherTokens = splitTokens(otherWords);
  const commonCount = tokens.filter((token) => otherTokens.includes(token)).length;
  return (
    commonCount > Math.min(tokens.length, otherTokens.length) / 2 ||
    haveDifferentScripts(words.join(''), otherWords.join(''))
  );
}

function canBeSameTitle(first: ParsedTrack, second: ParsedTrack): boolean {
  return (
    canBeRespelling(first.titleWords, second.titleWords) && !haveDifferentNumbers(first, second)
  );
}

/** One service may omit "Live" on a live album. Any other marker must be on both. */
function canBeSameVersion(first: ParsedTrack, second: ParsedTrack): boolean {
  const optionalKinds = haveSameAlbum(first, second) ? ['live'] : [];
  return (
    isSubset(first.versionKinds, [...second.versionKinds, ...optionalKinds]) &&
    isSubset(second.versionKinds, [...first.versionKinds, ...optionalKinds])
  );
}

function getPenalties(source: ParsedTrack, candidate: ParsedTrack): Penalties | null {
  const hasSameTitle = compareTitles(source, candidate) !== 'different';
  const hasSameArtist = compareArtists(source, candidate) !== 'different';
  const hasSameVersion = compareVersions(source, candidate) !== 'different';
  const passesEveryRule = hasSameTitle && hasSameArtist && hasSameVersion;
  const toleranceMs = passesEveryRule ? REISSUE_TOLERANCE_MS : RESPELLING_TOLERANCE_MS;
  const isPlausible =
    getDurationDifferenceMs(source, candidate) <= toleranceMs &&
    (hasSameTitle || canBeSameTitle(source, candidate)) &&
    (hasSameArtist || canBeRespelling(source.artists.flat(), candidate.artists.flat())) &&
    canBeSameVersion(source, candidate);
  if (!isPlausible) {
    return null;
  }
  return [
    Number(!passesEveryRule),
    getExplicitPenalty(source, candidate),
    Number(!haveSameAlbum(source, candidate)),
    getDurationDifferenceMs(source, candidate),
  ];
}

/**
 * Returns one of the songs that share the ISRC of `source`. The ISRC is strong evidence, so only a
 * plainly different song is rejected.
 */
export function selectIsrcMatch<Candidate extends TrackMetadata>(
  source: TrackMetadata,
  candidates: readonly Candidate[]
): Candidate | null {
  const parsedSource = parseTrack(source);
  return selectLowestPenalty(candidates, (candidate) =>
    getPenalties(parsedSource, parseTrack(candidate))
  );
}
