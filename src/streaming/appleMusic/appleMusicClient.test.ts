import { createSuccess } from '@/src/utils/result';

import { createAppleMusicClient } from './appleMusicClient';

function createClientWithResponse(body) {
  const sendRequest = async () => createSuccess({ status: 200, body: JSON.stringify(body) });
  return createAppleMusicClient({ sendToCatalog: sendRequest, sendToLibrary: sendRequest });
}

function buildSong(attributes) {
  return {
    id: '1',
    type: 'songs',
    attributes: { name: 'Paper Moons', playParams: {}, ...attributes },
  };
}

describe('createAppleMusicClient', () => {
  it('substitutes the size in an artwork URL', async () => {
    const artwork = { url: 'https://example.com/{w}x{h}bb.jpg' };
    const client = createClientWithResponse({ data: [buildSong({ artwork })] });

    const result = await client.getTracksByIds(['1']);

    expect(result.value.get('1').artworkUrl).toBe('https://example.com/300x300bb.jpg');
  });

  it('accepts a song without a duration or an artwork URL', async () => {
    const client = createClientWithResponse({ data: [buildSong({ artwork: {} })] });

    const result = await client.getTracksByIds(['1']);

    expect(result.value.get('1')).toMatchObject({ durationMs: 0, artworkUrl: undefined });
  });

  it('maps an ISRC through meta.filters and ignores a reference without data', async () => {
    const client = createClientWithResponse({
      data: [buildSong({ isrc: 'ZZDSD2700099' })],
      meta: { filters: { isrc: { ZZDSD2700000: [{ id: '2' }, { id: '1' }] } } },
    });

    const result = await client.getTracksByIsrcs(['ZZDSD2700000']);

    expect(result.value.get('ZZDSD2700000')).toMatchObject([{ serviceTrackId: '1' }]);
  });

  it('uses the catalogId of a library song that has no catalog relationship', async () => {
    const song = {
      ...buildSong({ playParams: { catalogId: '42' } }),
      id: 'i.a',
      type: 'library-songs',
    };
    const client = createClientWithResponse({ data: [song] });

    const result = await client.listPlaylistItems('p.a', 0);

    expect(result.value.items).toMatchObject([{ track: { serviceTrackId: '42' } }]);
  });
});
