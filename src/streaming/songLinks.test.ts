import { buildCatalogTrack } from '@/tests/support/builders';

import { buildSongUrl } from './songLinks';

const APPLE_MUSIC_TRACK = { service: 'appleMusic', serviceTrackId: '123' };

describe('buildSongUrl', () => {
  it.each([
    [{}, 'spotify', 'https://open.spotify.com/track/5feceb66ffc86f38d95278'],
    [{}, 'appleMusic', 'https://music.apple.com/gb/search?term=Paper%20Moons%20Ada%20Vale'],
    [APPLE_MUSIC_TRACK, 'appleMusic', 'https://music.apple.com/gb/song/123'],
    [APPLE_MUSIC_TRACK, 'spotify', 'https://open.spotify.com/search/Paper%20Moons%20Ada%20Vale'],
    [
      { serviceTrackId: '../account' },
      'spotify',
      'https://open.spotify.com/search/Paper%20Moons%20Ada%20Vale',
    ],
  ])('links the track %j on %s', (overrides, service, expectedUrl) => {
    expect(buildSongUrl(buildCatalogTrack(overrides), service, 'GB')).toBe(expectedUrl);
  });

  it.each(['spotify', 'appleMusic'])(
    'encodes reserved characters and a lone surrogate for %s',
    (service) => {
      const track = buildCatalogTrack({ title: 'A/B?c#d&e\uD83C', serviceTrackId: 'invalid' });

      expect(buildSongUrl(track, service, 'US')).toMatch(/\/search(\/|\?term=)[\w%]+$/);
    }
  );
});
