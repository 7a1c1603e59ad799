import { createSuccess } from '@/src/utils/result';

import { createSpotifyClient } from './spotifyClient';

const TRACK = { id: 'relinkedId', name: 'Paper Moons' };

function createClientWithResponse(body) {
  return createSpotifyClient(async () =>
    createSuccess({ status: 200, body: JSON.stringify(body) })
  );
}

describe('createSpotifyClient', () => {
  it('returns a relinked track under the requested ID', async () => {
    const client = createClientWithResponse({ tracks: [null, TRACK] });

    const result = await client.getTracksByIds(['missingId', 'requestedId']);

    expect([...result.value]).toMatchObject([['requestedId', { serviceTrackId: 'relinkedId' }]]);
  });

  it('selects the smallest image of at least 300 px', async () => {
    const images = [640, 300, 64].map((width) => ({ url: `${width}.jpg`, width }));
    const client = createClientWithResponse({ tracks: [{ ...TRACK, album: { images } }] });

    const result = await client.getTracksByIds(['id']);

    expect(result.value.get('id').artworkUrl).toBe('300.jpg');
  });

  it.each([
    [980, 990],
    [990, null],
  ])(
    'follows search offset %i with %p, within the limit of 1,000 results',
    async (offset, expectedOffset) => {
      const client = createClientWithResponse({
        tracks: { items: [], offset, limit: 10, next: 'url' },
      });

      expect((await client.searchTracks('love', offset)).value.nextOffset).toBe(expectedOffset);
    }
  );
});
