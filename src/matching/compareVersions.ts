import { haveSameAlbum, isMentioned, type ParsedTrack } from './parseTrack';
import type { Agreement } from './types';
import { buildKey, hasCommonWord, isSubset } from './words';

function isOriginal(track: ParsedTrack): boolean {
  return track.versionKinds.length === 0 && track.versionDetails.length === 0;
}

function isCleanEditOf(track: ParsedTrack, otherTrack: ParsedTrack): boolean {
  const isLabelledClean = hasCommonWord(track.releaseWords, ['clean', 'edited']);
  return isLabelledClean && !track.explicit && otherTrack.explicit === true;
}

/** Whether the venue, remixer or language of `track` appears in any field of `otherTrack`. */
function areDetailsMentioned(track: ParsedTrack, otherTrack: ParsedTrack): boolean {
  return (
    buildKey(track.versionDetails) === buildKey(otherTrack.versionDetails) ||
    isMentioned(track.versionDetails, otherTrack)
  );
}

/** An artist has many live takes of a song, so "Live" alone does not identify one. */
function compareLiveTakes(first: ParsedTrack, second: ParsedTrack): Agreement {
  if (!areDetailsMentioned(first, second) && !areDetailsMentioned(second, first)) {
    return 'different';
  }
  const haveVenues = first.versionDetails.length > 0 && second.versionDetails.length > 0;
  if (haveVenues || haveSameAlbum(first, second)) {
    return 'same';
  }
  return first.albumKey && second.albumKey ? 'inferred' : 'similar';
}

export function compareVersions(first: ParsedTrack, second: ParsedTrack): Agreement {
  const haveSameKinds =
    isOriginal(first) === isOriginal(second) &&
    isSubset(first.versionKinds, second.versionKinds) &&
    isSubset(second.versionKinds, first.versionKinds);
  if (!haveSameKinds || isCleanEditOf(first, second) || isCleanEditOf(second, first)) {
    return 'different';
  }
  if (first.versionKinds.includes('live')) {
    return compareLiveTakes(first, second);
  }
  const mentions = [areDetailsMentioned(first, second), areDetailsMentioned(second, first)];
  if (mentions.every(Boolean)) {
    return 'same';
  }
  return mentions.some(Boolean) && haveSameAlbum(first, second) ? 'inferred' : 'different';
}
