import { DEFAULT_DESIGN, DEFAULT_STRIPE_COLOR } from '@/constants/designs';
import { DEFAULT_LABEL_FONT } from '@/constants/labelFonts';

import { setTracks } from './tracks';
import type { CreateUuid, Tape, TapeDetails, TrackEntry } from './types';

export const STORED_TAPE_VERSION = 1;

/** A stored tape and a share payload are both valid content. Other properties are ignored. */
export type TapeContent = Partial<TapeDetails> & {
  title: string;
  tracks?: readonly Omit<TrackEntry, 'id' | 'tapeId'>[];
};

/** Creates an own tape from `content`, with new IDs for the tape and for each track. */
export function createTape(content: TapeContent, now: Date, createUuid: CreateUuid): Tape {
  const emptyTape: Tape = {
    id: createUuid(),
    version: STORED_TAPE_VERSION,
    origin: 'own',
    title: content.title,
    toLine: content.toLine ?? '',
    fromLine: content.fromLine ?? '',
    linerNotes: content.linerNotes ?? '',
    designId: content.designId ?? DEFAULT_DESIGN.id,
    fontId: content.fontId ?? DEFAULT_LABEL_FONT.id,
    stripeColor: content.stripeColor ?? DEFAULT_STRIPE_COLOR,
    sourceService: 'mixed',
    tracks: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  const tracks = (content.tracks ?? []).map((track) => ({
    ...track,
    id: createUuid(),
    tapeId: emptyTape.id,
  }));
  return setTracks(emptyTape, tracks);
}
