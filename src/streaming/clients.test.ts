import { getValidTrackId } from '@/src/tape/identifiers';
import { STREAMING_SERVICES } from '@/src/tape/types';
import {
  createConnectedHarness,
  findPlaylistId,
  searchCatalog,
  unwrapResult,
} from '@/tests/support/streamingHarness';

const EMPTY_PAGE = { items: [], nextOffset: null };

async function loadAllItems(loadPage, offset = 0) {
  const { items, nextOffset } = unwrapResult(await loadPage(offset));
  return nextOffset === null ? items : [...items, ...(await loadAllItems(loadPage, nextOffset))];
}

describe.each(STREAMING_SERVICES)('searchTracks on %s', (service) => {
  it('converts a result to a catalogue track', async () => {
    const [track] = await searchCatalog(service, 'creep radiohead');

    expect(track).toEqual({
      title: 'Creep',
      artist: 'Radiohead',
      album: 'Pablo Honey',
      explicit: true,
      durationMs: 239_000,
      isrc: 'ZZDSD2600220',
      service,
      serviceTrackId: getValidTrackId(track, service),
      artworkUrl: expect.stringMatching(/^data:image\/png;base64,/),
    });
  });

  it('pages through the results without a repeat', async () => {
    const { client, fake } = await createConnectedHarness(service);

    const tracks = await loadAllItems((offset) => client.searchTracks('the', offset));

    expect(fake.requests.length).toBeGreaterThan(1);
    expect(new Set(tracks.map((track) => track.serviceTrackId)).size).toBe(tracks.length);
  });

  it('returns an empty page when nothing matches', async () => {
    const { client } = await createConnectedHarness(service);

    expect((await client.searchTracks('zzzz', 0)).value).toEqual(EMPTY_PAGE);
  });

  it('returns an empty page for a blank query without a request', async () => {
    const { client, fake } = await createConnectedHarness(service);

    expect((await client.searchTracks(' \n', 0)).value).toEqual(EMPTY_PAGE);
    expect(fake.requests).toEqual([]);
  });

  it('omits unplayable songs', async () => {
    expect(await searchCatalog(service, 'bitter sweet symphony')).toEqual([]);
  });

  it('omits null items', async () => {
    const { client, fake } = await createConnectedHarness(service);
    fake.enableFault('nullItems');

    const result = await client.searchTracks('teardrop', 0);

    expect(result.value.items).toMatchObject([{ title: 'Teardrop' }]);
  });

  it.each([
    ['Earth, Wind & Fire', 'September'],
    ['#Pink + White?', 'Pink + White'],
    ['夜に駆ける', '夜に駆ける'],
    ['teardrop \uD83C', 'Teardrop'],
  ])('encodes the query %j', async (query, expectedTitle) => {
    expect(await searchCatalog(service, query)).toMatchObject([{ title: expectedTitle }]);
  });
});

describe.each(STREAMING_SERVICES)('playlists on %s', (service) => {
  it('lists the playlists and omits null items', async () => {
    const { client, fake } = await createConnectedHarness(service);
    fake.enableFault('nullItems');

    const playlists = await loadAllItems(client.listPlaylists);

    expect(playlists.map(({ name }) => name)).toEqual([
      'Road Trip',
      'Odds and Ends',
      'Everything I Love',
      'Next Summer',
    ]);
  });

  it('returns an empty page for an empty playlist', async () => {
    const { client } = await createConnectedHarness(service);

    const result = await client.listPlaylistItems(await findPlaylistId(client, 'Next Summer'), 0);

    expect(result.value).toEqual(EMPTY_PAGE);
  });

  it('returns the first songs of a 2,000-song playlist after one request', async () => {
    const { client, fake } = await createConnectedHarness(service);
    const playlistId = await findPlaylistId(client, 'Everything I Love');
    fake.clearRequests();

    const result = await client.listPlaylistItems(playlistId, 0);

    expect(result.value.items.length).toBeGreaterThanOrEqual(50);
    expect(fake.requests).toHaveLength(1);
  });

  it('pages through all 2,000 songs', async () => {
    const { client } = await createConnectedHarness(service);
    const playlistId = await findPlaylistId(client, 'Everything I Love');

    const items = await loadAllItems((offset) => client.listPlaylistItems(playlistId, offset));

    expect(items).toHaveLength(2000);
  });

  it('gives the reason for each item that is not a playable catalogue song', async () => {
    const { client } = await createConnectedHarness(service);

    const result = await client.listPlaylistItems(await findPlaylistId(client, 'Odds and Ends'), 0);

    expect(result.value.items.filter(({ type }) => type === 'unselectable')).toMatchObject([
      { artist: 'Rewind Radio', reason: service === 'spotify' ? 'episode' : 'unavailable' },
      { title: 'Kitchen Demo', artist: 'Sam and Jo', reason: 'localFile' },
      { title: 'Bitter Sweet Symphony', artist: 'The Verve', reason: 'unavailable' },
    ]);
  });
});

describe('failures specific to one service', () => {
  it.each([
    ['spotify', 'accountNotAllowlisted'],
    ['appleMusic', 'noSubscription'],
    ['appleMusic', 'permissionDenied'],
  ])('keeps %s connected and returns %s', async (service, code) => {
    const { client, connections, fake } = await createConnectedHarness(service);
    fake.enableFault(code);

    const result = await client.listPlaylists(0);

    expect(result.error).toEqual({ code });
    expect(connections.getStates()[service]).toBe('connected');
  });

  it('returns developerTokenExpired for a 401 from the Apple Music catalogue', async () => {
    const { client, fake } = await createConnectedHarness('appleMusic');
    fake.enableFault('unauthorized');

    expect((await client.searchTracks('dreams', 0)).error.code).toBe('developerTokenExpired');
  });
});
