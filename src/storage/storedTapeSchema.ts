import * as v from 'valibot';

import { STORED_TAPE_VERSION } from '@/src/tape/createTape';
import { hexColorSchema } from '@/src/tape/hexColorSchema';
import {
  SIDES,
  STREAMING_SERVICES,
  TAPE_ORIGINS,
  TARGET_LENGTHS,
  type Tape,
} from '@/src/tape/types';

const storedTrackSchema = v.object({
  id: v.string(),
  tapeId: v.string(),
  side: v.picklist(SIDES),
  position: v.number(),
  title: v.string(),
  artist: v.string(),
  album: v.optional(v.string()),
  explicit: v.optional(v.boolean()),
  durationMs: v.number(),
  isrc: v.optional(v.string()),
  service: v.picklist(STREAMING_SERVICES),
  serviceTrackId: v.string(),
  artworkUrl: v.optional(v.string()),
  note: v.optional(v.string()),
});

/** Checks types and not lengths: an overlong field is no reason to hide a user's tape. */
export const storedTapeSchema: v.GenericSchema<Tape> = v.object({
  id: v.string(),
  version: v.literal(STORED_TAPE_VERSION),
  origin: v.picklist(TAPE_ORIGINS),
  title: v.string(),
  toLine: v.string(),
  fromLine: v.string(),
  linerNotes: v.string(),
  designId: v.string(),
  fontId: v.string(),
  stripeColor: hexColorSchema,
  sourceService: v.picklist([...STREAMING_SERVICES, 'mixed']),
  tracks: v.array(storedTrackSchema),
  targetLength: v.optional(v.picklist(TARGET_LENGTHS)),
  watermark: v.optional(v.boolean()),
  createdAt: v.string(),
  updatedAt: v.string(),
  deletedAt: v.optional(v.string()),
});
