import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { buildSharePayload } from '@/src/sharing/sharePayload';
import { validateSharePayload } from '@/src/sharing/validateSharePayload';
import { assertProperty } from '@/tests/support/arbitraries';
import { buildCatalogTrack, buildTape } from '@/tests/support/builders';

import { getSideTracks } from './sides';
import { addTrack, moveTrack, removeTrack, setTrackNote } from './tracks';
import { SIDES } from './types';

describe('addTrack', () => {
  it('returns sideFull when the side has 12 tracks', () => {
    const result = addTrack(buildTape({ sideACount: 12 }), buildCatalogTrack(), 'A', randomUUID);

    expect(result.error).toEqual({ code: 'sideFull' });
  });

  it.each([
    { service: 'spotify', expectedSource: 'spotify' },
    { service: 'appleMusic', expectedSource: 'mixed' },
  ])(
    'derives $expectedSource when $service joins a Spotify tape',
    ({ service, expectedSource }) => {
      const result = addTrack(
        buildTape({ sideACount: 1 }),
        buildCatalogTrack({ service }),
        'A',
        randomUUID
      );

      expect(result.value.sourceService).toBe(expectedSource);
    }
  );

  it.each([
    ['a long title', { title: '🎸'.repeat(301) }],
    ['a long artist and album', { artist: 'a'.repeat(999), album: 'a'.repeat(999) }],
    ['a fractional duration', { durationMs: 1.5 }],
    ['a duration above 24 hours', { durationMs: 1e9 }],
  ])('keeps the tape shareable when a provider returns %s', (_name, overrides) => {
    const tape = addTrack(buildTape(), buildCatalogTrack(overrides), 'A', randomUUID).value;

    expect(validateSharePayload(buildSharePayload(tape, false)).ok).toBe(true);
  });
});

describe('moveTrack', () => {
  it('reorders a full side', () => {
    const tape = buildTape({ sideACount: 12 });

    const result = moveTrack(tape, tape.tracks[0].id, 'A', 11);

    expect(result.value.tracks[11].title).toBe('Song A1');
  });

  it('returns sideFull when the other side has 12 tracks', () => {
    const tape = buildTape({ sideACount: 1, sideBCount: 12 });

    expect(moveTrack(tape, tape.tracks[0].id, 'B', 0).error).toEqual({ code: 'sideFull' });
  });
});

describe('setTrackNote', () => {
  it('removes the note when the text is blank', () => {
    const tape = buildTape({ tracks: [{ note: 'our song' }] });

    expect(setTrackNote(tape, tape.tracks[0].id, ' \n').tracks[0].note).toBeUndefined();
  });
});

describe('any sequence of add, move and remove', () => {
  const operationArbitrary = fc.record({
    type: fc.constantFrom('add', 'add', 'add', 'move', 'move', 'remove'),
    side: fc.constantFrom(...SIDES),
    trackIndex: fc.nat(),
    targetIndex: fc.nat(12),
  });

  function applyOperation(tape, { type, side, trackIndex, targetIndex }) {
    const track = tape.tracks[trackIndex % tape.tracks.length];
    if (type === 'add' || !track) {
      return addTrack(tape, buildCatalogTrack(), side, randomUUID).value ?? tape;
    }
    return type === 'move'
      ? (moveTrack(tape, track.id, side, targetIndex).value ?? tape)
      : removeTrack(tape, track.id);
  }

  it('keeps at most 12 tracks a side, with contiguous positions', () => {
    assertProperty(
      fc.property(fc.array(operationArbitrary, { maxLength: 150, size: 'max' }), (operations) => {
        const tape = operations.reduce(applyOperation, buildTape());

        for (const side of SIDES) {
          const positions = getSideTracks(tape, side).map((track) => track.position);
          expect(positions.length).toBeLessThanOrEqual(12);
          expect(positions).toEqual([...positions.keys()]);
        }
      })
    );
  });
});
