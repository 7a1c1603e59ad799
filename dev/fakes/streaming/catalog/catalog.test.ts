import { readJsonFixture } from '@/tests/support/fixtures';

import { listSongs } from './catalog';

describe('the fake catalogue', () => {
  it('gives each song its own ID', () => {
    const songs = listSongs('spotify');

    expect(new Set(songs.map((song) => song.spotifyId)).size).toBe(songs.length);
  });

  it('has the songs of ten-tracks.mixtape under the IDs and ISRCs in the file', () => {
    const { tracks } = readJsonFixture('ten-tracks.mixtape');
    const expectedSongs = tracks.map(({ title, artist, durationMs, isrc, serviceTrackId }) =>
      expect.objectContaining({ title, artist, durationMs, isrc, spotifyId: serviceTrackId })
    );

    expect(listSongs('spotify')).toEqual(expect.arrayContaining(expectedSongs));
  });
});
