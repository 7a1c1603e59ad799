import {
  createConnectedHarness,
  createStreamingHarness,
  searchCatalog,
} from '@/tests/support/streamingHarness';

const API_URLS = {
  spotify: 'https://api.spotify.com/v1',
  appleMusic: 'https://api.music.apple.com/v1',
};

/** Adds `sendRequest`, which calls the fake `fetch` with the account's tokens and no client. */
async function createApiHarness(service) {
  const harness = await createConnectedHarness(service);
  const { config, fetch, secureStorage } = harness.services;
  const defaultHeaders = {
    Authorization: `Bearer ${secureStorage.items.get('spotify.accessToken') ?? config.appleDeveloperToken}`,
    'Music-User-Token': secureStorage.items.get('appleMusic.userToken') ?? '',
    'Content-Type': 'application/json',
  };
  const sendRequest = (path, body, headers) =>
    fetch(`${API_URLS[service]}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { ...defaultHeaders, ...headers },
      body: JSON.stringify(body),
    });
  return { ...harness, sendRequest };
}

function repeatValue(value, count) {
  return Array(count).fill(value).join(',');
}

describe('the fake Spotify API', () => {
  it.each([
    { status: 200, label: 'a search limit of 10', path: '/search?q=a&type=track&limit=10' },
    { status: 400, label: 'a search limit of 11', path: '/search?q=a&type=track&limit=11' },
    {
      status: 400,
      label: 'a search past 1,000 results',
      path: '/search?q=a&type=track&offset=996',
    },
    { status: 400, label: 'a long query', path: `/search?q=${'a'.repeat(251)}&type=track` },
    { status: 400, label: 'a playlist limit of 51', path: '/me/playlists?limit=51' },
    { status: 400, label: 'a malformed ID', path: '/tracks?ids=1' },
    { status: 400, label: '101 IDs', path: `/tracks?ids=${repeatValue('a'.repeat(22), 101)}` },
    { status: 400, label: 'a line break in a name', path: '/me/playlists', body: { name: 'a\nb' } },
    { status: 403, label: 'a missing scope', path: '/me/playlists', body: { name: 'Public' } },
    { status: 403, label: 'the removed create path', path: '/users/a/playlists', body: {} },
    { status: 403, label: 'the removed add path', path: '/playlists/a/tracks', body: {} },
    { status: 401, label: 'an unknown token', path: '/me', headers: { Authorization: 'Bearer a' } },
  ])('returns $status for $label', async ({ status, path, body, headers }) => {
    const { sendRequest } = await createApiHarness('spotify');

    expect((await sendRequest(path, body, headers)).status).toBe(status);
  });

  it('returns invalid_grant for a refresh token that has been rotated', async () => {
    const { config, fetch, secureStorage } = (await createConnectedHarness('spotify')).services;
    const refreshToken = secureStorage.items.get('spotify.refreshToken');
    const sendRefresh = () =>
      fetch('https://accounts.spotify.com/api/token', {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: `grant_type=refresh_token&refresh_token=${refreshToken}&client_id=${config.spotifyClientId}`,
      });
    await sendRefresh();

    const response = await sendRefresh();

    expect(JSON.parse(await response.text()).error).toBe('invalid_grant');
  });
});

describe('the fake Apple Music API', () => {
  it.each([
    { status: 200, label: 'a limit of 25', path: '/catalog/us/search?term=a&types=songs&limit=25' },
    { status: 400, label: 'a limit of 26', path: '/catalog/us/search?term=a&types=songs&limit=26' },
    {
      status: 400,
      label: '26 ISRCs',
      path: `/catalog/us/songs?filter[isrc]=${repeatValue('A', 26)}`,
    },
    { status: 400, label: '301 IDs', path: `/catalog/us/songs?ids=${repeatValue('1', 301)}` },
    { status: 400, label: 'a playlist limit of 101', path: '/me/library/playlists?limit=101' },
    {
      status: 401,
      label: 'no developer token',
      path: '/me/storefront',
      headers: { Authorization: '' },
    },
    {
      status: 403,
      label: 'no user token',
      path: '/me/storefront',
      headers: { 'Music-User-Token': '' },
    },
  ])('returns $status for $label', async ({ status, path, headers }) => {
    const { sendRequest } = await createApiHarness('appleMusic');

    expect((await sendRequest(path, undefined, headers)).status).toBe(status);
  });

  it('omits the songs key from an empty search', async () => {
    const { sendRequest } = await createApiHarness('appleMusic');

    const response = await sendRequest('/catalog/us/search?term=zzzz&types=songs');

    expect(JSON.parse(await response.text()).results).toEqual({});
  });

  it('returns 404 for the tracks of an empty playlist', async () => {
    const { client, sendRequest } = await createApiHarness('appleMusic');
    const created = await client.createPlaylist({ name: 'Empty', description: '', trackIds: [] });

    expect((await sendRequest(`/me/library/playlists/${created.value}/tracks`)).status).toBe(404);
  });
});

describe('both fake APIs', () => {
  it.each(['spotify', 'appleMusic'])(
    'adds no track on %s when one ID is unknown',
    async (service) => {
      const [track] = await searchCatalog(service, 'teardrop');
      const { client, fake } = await createConnectedHarness(service);
      const created = await client.createPlaylist({ name: 'Empty', description: '', trackIds: [] });

      const result = await client.addPlaylistTracks(created.value, [track.serviceTrackId, '1']);

      expect(result.ok).toBe(false);
      expect(fake.createdPlaylists[0].entries).toEqual([]);
    }
  );

  it('throws for a host that has no fake', async () => {
    const { fake } = await createStreamingHarness();

    await expect(fake.services.fetch('https://other.invalid/')).rejects.toThrow('has no fake API');
  });
});
