import * as v from 'valibot';

import { hexColorSchema } from '@/src/tape/hexColorSchema';
import { MAX_DURATION_MS, MAX_LENGTHS, MAX_TRACKS_PER_SIDE } from '@/src/tape/limits';
import { getSideTracks } from '@/src/tape/sides';
import { SIDES, STREAMING_SERVICES } from '@/src/tape/types';
import { createFailure, createSuccess, type Result } from '@/src/utils/result';
import { countCodePoints, replaceLoneSurrogates } from '@/src/utils/text';

import {
  SHARE_FORMAT,
  SHARE_FORMAT_VERSION,
  type PayloadFailure,
  type SharedTrack,
  type SharePayload,
} from './sharePayload';

function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => text.length >= minLength && countCodePoints(text) <= maxLength),
    v.transform(replaceLoneSurrogates)
  );
}

/** An optional field may be absent or `null`. Both read as `undefined`. */
function createOptionalSchema<Value>(
  schema: v.GenericSchema<Value>
): v.OptionalSchema<v.GenericSchema<Value | null, Value | undefined>, undefined> {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined)
    )
  );
}

const nonNegativeIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const identifierSchema = createTextSchema(1, MAX_LENGTHS.identifier);
const trackTextSchema = createTextSchema(0, MAX_LENGTHS.trackText);

const markerSchema = v.object({ format: v.literal(SHARE_FORMAT) });

const newerVersionSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.gtValue(SHARE_FORMAT_VERSION)),
});

const trackSchema = v.object({
  side: v.picklist(SIDES),
  position: nonNegativeIntegerSchema,
  title: trackTextSchema,
  artist: trackTextSchema,
  album: createOptionalSchema(trackTextSchema),
  explicit: createOptionalSchema(v.boolean()),
  durationMs: v.pipe(nonNegativeIntegerSchema, v.maxValue(MAX_DURATION_MS)),
  isrc: createOptionalSchema(createTextSchema(0, MAX_LENGTHS.identifier)),
  service: v.picklist(STREAMING_SERVICES),
  serviceTrackId: identifierSchema,
  note: createOptionalSchema(createTextSchema(0, MAX_LENGTHS.trackNote)),
});

const payloadSchema = v.object({
  ...markerSchema.entries,
  version: v.literal(SHARE_FORMAT_VERSION),
  title: createTextSchema(1, MAX_LENGTHS.title),
  toLine: createTextSchema(0, MAX_LENGTHS.toLine),
  fromLine: createTextSchema(0, MAX_LENGTHS.fromLine),
  linerNotes: createTextSchema(0, MAX_LENGTHS.linerNotes),
  designId: identifierSchema,
  fontId: identifierSchema,
  stripeColor: hexColorSchema,
  watermark: v.boolean(),
  tracks: v.array(trackSchema),
});

function hasRepeatedPosition(sideTracks: SharedTrack[]): boolean {
  return new Set(sideTracks.map((track) => track.position)).size < sideTracks.length;
}

function renumberTracks(sideTracks: SharedTrack[]): SharedTrack[] {
  return [...sideTracks]
    .sort((first, second) => first.position - second.position)
    .map((track, position) => ({ ...track, position }));
}

/** Checks the format marker, then the version, then the content. Unknown keys are dropped. */
export function validateSharePayload(input: unknown): Result<SharePayload, PayloadFailure> {
  if (!v.is(markerSchema, input)) {
    return createFailure({ code: 'notATape' });
  }
  if (v.is(newerVersionSchema, input)) {
    return createFailure({ code: 'newerVersion' });
  }
  const parsed = v.safeParse(payloadSchema, input, { abortEarly: true });
  if (!parsed.success) {
    return createFailure({ code: 'damaged' });
  }
  const sides = SIDES.map((side) => getSideTracks(parsed.output, side));
  if (sides.some((sideTracks) => sideTracks.length > MAX_TRACKS_PER_SIDE)) {
    return createFailure({ code: 'tooManySongs' });
  }
  if (sides.some(hasRepeatedPosition)) {
    return createFailure({ code: 'damaged' });
  }
  return createSuccess({ ...parsed.output, tracks: sides.flatMap(renumberTracks) });
}
