import { randomUUID } from 'node:crypto';

import { buildCatalogTrack, buildTape } from '@/tests/support/builders';

import { importTracks } from './importTracks';

/** Imports tracks with `overrides` and returns the side that each one landed on. */
function importAndGetSides(tape, overrides, defaultSide = 'A') {
  const tracks = overrides.map((fields, index) =>
    buildCatalogTrack({ title: `New ${index}`, ...fields })
  );
  const updatedTape = importTracks(tape, tracks, defaultSide, randomUUID);
  return tracks.map(({ title }) => updatedTape.tracks.find((entry) => entry.title === title)?.side);
}

describe('importTracks', () => {
  it('splits by runtime on an empty tape', () => {
    const durations = [9, 3, 3, 3].map((minutes) => ({ durationMs: minutes * 60_000 }));

    expect(importAndGetSides(buildTape(), durations)).toEqual(['A', 'B', 'B', 'B']);
  });

  it('fills the chosen side and then the other', () => {
    expect(importAndGetSides(buildTape({ sideBCount: 11 }), [{}, {}], 'B')).toEqual(['B', 'A']);
  });

  it('follows the sides that the tracks name', () => {
    expect(importAndGetSides(buildTape(), [{ side: 'B' }, { side: 'B' }])).toEqual(['B', 'B']);
  });

  it('stops when the tape is full', () => {
    const tape = buildTape({ sideACount: 12, sideBCount: 11 });

    expect(importAndGetSides(tape, [{}, {}])).toEqual(['B', undefined]);
  });
});
