import * as fc from 'fast-check';

import { assertProperty, createTapeArbitrary } from '@/tests/support/arbitraries';
import { buildTape } from '@/tests/support/builders';

import { balanceSides } from './balanceSides';
import { getSideDurationMs, getSideTracks, sumDurationsMs } from './sides';

function checkEveryTape(check) {
  assertProperty(fc.property(createTapeArbitrary(), (tape) => check(tape, balanceSides(tape))));
}

describe('balanceSides', () => {
  it('keeps every track in order', () => {
    checkEveryTape((tape, balanced) => {
      expect(balanced.tracks.map(({ id }) => id)).toEqual(tape.tracks.map(({ id }) => id));
    });
  });

  it('keeps at most 12 tracks a side', () => {
    checkEveryTape((_tape, balanced) => {
      expect(getSideTracks(balanced, 'A').length).toBeLessThanOrEqual(12);
      expect(getSideTracks(balanced, 'B').length).toBeLessThanOrEqual(12);
    });
  });

  it('makes the longer side as short as any valid split does', () => {
    checkEveryTape(({ tracks }, balanced) => {
      const longerSideDurations = Array.from({ length: 13 }, (_, index) => [
        tracks.slice(0, index),
        tracks.slice(index),
      ])
        .filter(([, sideB]) => sideB.length <= 12)
        .map((sides) => Math.max(...sides.map(sumDurationsMs)));

      const longerSideMs = Math.max(
        getSideDurationMs(balanced, 'A'),
        getSideDurationMs(balanced, 'B')
      );

      expect(longerSideMs).toBe(Math.min(...longerSideDurations));
    });
  });

  it('returns the same tape when another split is only as good', () => {
    const tape = buildTape({ sideACount: 2, sideBCount: 1 });

    expect(balanceSides(tape)).toBe(tape);
  });
});
