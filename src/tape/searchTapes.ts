import { foldText } from '@/src/utils/foldText';

import type { Tape } from './types';

/** Tapes are immutable, so each one is folded once and not on every keystroke. */
const searchTextCache = new WeakMap<Tape, string>();

function normalizeSearchText(text: string): string {
  return foldText(text).replaceAll("'", '');
}

function getSearchText(tape: Tape): string {
  let searchText = searchTextCache.get(tape);
  if (searchText === undefined) {
    const trackLines = tape.tracks.map((track) => `${track.title} ${track.artist}`);
    searchText = normalizeSearchText(
      [tape.title, tape.toLine, tape.fromLine, ...trackLines].join(' ')
    );
    searchTextCache.set(tape, searchText);
  }
  return searchText;
}

/** Keeps the tapes whose title, To, From, songs and artists contain every word of `query`. */
export function searchTapes(tapes: readonly Tape[], query: string): Tape[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return tapes.filter((tape) => words.every((word) => getSearchText(tape).includes(word)));
}
