import { compareArtists } from './compareArtists';
import { compareTitles } from './compareTitles';
import { compareVersions } from './compareVersions';
import { DURATION_TOLERANCE_MS, getDurationDifferenceMs, isWithinTolerance } from './duration';
import { haveSameAlbum, parseTrack, type ParsedTrack } from './parseTrack';
import { getExplicitPenalty, selectLowestPenalty, type Penalties } from './ranking';
import type { Agreement, TrackMetadata } from './types';
import { haveSameEdition } from './vocabulary';

/** The weaker a rule's evidence is, the closer the durations must be. */
const TOLERANCES_MS: Record<Exclude<Agreement, 'different'>, number> = {
  same: DURATION_TOLERANCE_MS,
  similar: 3000,
  inferred: 1000,
};

function getPenalties(source: ParsedTrack, candidate: ParsedTrack): Penalties | null {
  const title = compareTitles(source, candidate);
  const artists = compareArtists(source, candidate);
  const agreements = [title, artists, compareVersions(source, candidate)];
  const differenceMs = getDurationDifferenceMs(source, candidate);
  const passesEveryRule = agreements.every(
    (agreement) => agreement !== 'different' && differenceMs <= TOLERANCES_MS[agreement]
  );
  if (!passesEveryRule || (title === 'inferred' && artists === 'inferred')) {
    return null;
  }
  return [
    Number(title === 'inferred' || artists === 'inferred'),
    getExplicitPenalty(source, candidate),
    agreements.filter((agreement) => agreement !== 'same').length,
    Number(!haveSameEdition(source.releaseWords, candidate.releaseWords)),
    Number(!haveSameAlbum(source, candidate)),
  ];
}

/** Returns the search result that is the same recording as `source`. See docs/matching.md. */
export function selectBestMatch<Candidate extends TrackMetadata>(
  source: TrackMetadata,
  candidates: readonly Candidate[]
): Candidate | null {
  const parsedSource = parseTrack(source);
  return selectLowestPenalty(
    candidates.filter((candidate) => isWithinTolerance(source, candidate)),
    (candidate) => getPenalties(parsedSource, parseTrack(candidate))
  );
}
