import { LINE_BREAKS, replaceLoneSurrogates } from '@/src/utils/text';

import type { JCardTape } from './types';

/** Control characters, noncharacters, and the direction controls that could reorder other text. */
const UNPRINTABLE_CHARACTERS = /(?!\t)[\p{Cc}\uFFFE\uFFFF\u202A-\u202E\u2066-\u2069]/gu;
/** No script stacks this many marks on one letter, and a taller stack would leave its panel. */
const EXCESS_MARKS = /(\p{Mn}{5})\p{Mn}+/gu;

function splitPrintableLines(text: string): string[] {
  return replaceLoneSurrogates(text)
    .split(LINE_BREAKS)
    .map((line) => line.replace(UNPRINTABLE_CHARACTERS, '').replace(EXCESS_MARKS, '$1'))
    .map((line) => line.replace(/\s+/g, ' ').trim());
}

function sanitizeLine(text: string): string {
  return splitPrintableLines(text).filter(Boolean).join(' ');
}

/** Leaves only printable text with single spaces. Only `linerNotes` keeps its line feeds. */
export function sanitizeTape(tape: JCardTape): JCardTape {
  return {
    ...tape,
    title: sanitizeLine(tape.title),
    toLine: sanitizeLine(tape.toLine),
    fromLine: sanitizeLine(tape.fromLine),
    linerNotes: splitPrintableLines(tape.linerNotes).join('\n').trim(),
    tracks: tape.tracks.map((track) => ({
      ...track,
      title: sanitizeLine(track.title),
      artist: sanitizeLine(track.artist),
    })),
  };
}
