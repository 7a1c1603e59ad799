import { compareArtists } from './compareArtists';
import { compareTitles } from './compareTitles';
import { compareVersions } from './compareVersions';
import { getDurationDifferenceMs, isWithinTolerance } from './duration';
import { haveSameAlbum, parseTrack, type ParsedTrack } from './parseTrack';
import { getExplicitPenalty, selectLowestPenalty, type Penalties } from './ranking';
import type { TrackMetadata } from './types';
import { haveSameEdition } from './vocabulary';

/** An inferred agreement is weak evidence, so the durations must be closer than usual. */
const INFERRED_TOLERANCE_MS = 1000;

function getPenalties(source: ParsedTrack, candidate: ParsedTrack): Penalties | null {
  const titleAgreement = compareTitles(source, candidate);
  const artistAgreement = compareArtists(source, candidate);
  const agreements = [titleAgreement, artistAgreement, compareVersions(source, candidate)];
  const isUnsupported =
    (agreements.includes('inferred') &&
      getDurationDifferenceMs(source, candidate) > INFERRED_TOLERANCE_MS) ||
    (titleAgreement === 'inferred' && artistAgreement === 'inferred');
  if (agreements.includes('different') || isUnsupported) {
    return null;
  }
  return [
    Number(titleAgreement === 'inferred' || artistAgreement === 'inferred'),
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
