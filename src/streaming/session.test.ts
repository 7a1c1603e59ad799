import { STREAMING_SERVICES } from '@/src/tape/types';
import { sleepMs } from '@/src/utils/sleepMs';
import { createConnectedHarness, resolveWithTimers } from '@/tests/support/streamingHarness';

import { createStreaming } from './createStreaming';

const TOKEN_ROUTE = /\/api\/token/;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Makes the `callNumber`th call of a service's method start 100 ms late. */
function delayCall(target, methodName, callNumber) {
  const original = target[methodName];
  const spy = jest.spyOn(target, methodName).mockImplementation(async (...args) => {
    await sleepMs(spy.mock.calls.length === callNumber ? 100 : 0);
    return original(...args);
  });
}

async function createExpiredTokenHarness(service) {
  const harness = await createConnectedHarness(service);
  const renewUserToken = jest.spyOn(harness.services.appleMusicAuthorizer, 'renewUserToken');
  harness.fake.enableFault('expiredAccessToken');
  const countRefreshes = () =>
    renewUserToken.mock.calls.length +
    harness.getRoutes().filter((route) => TOKEN_ROUTE.test(route)).length;
  return { ...harness, countRefreshes, storedTokens: harness.services.secureStorage.items };
}

describe.each(STREAMING_SERVICES)('token refresh on %s', (service) => {
  it('refreshes once for concurrent rejected requests', async () => {
    const { client, countRefreshes } = await createExpiredTokenHarness(service);

    const results = await Promise.all([0, 0, 0].map((offset) => client.listPlaylists(offset)));

    expect(results.map((result) => result.ok)).toEqual([true, true, true]);
    expect(countRefreshes()).toBe(1);
  });

  it('does not refresh again for a rejection that arrives after the refresh', async () => {
    const { client, services, countRefreshes } = await createExpiredTokenHarness(service);
    delayCall(services, 'fetch', 1);

    const results = await resolveWithTimers(
      Promise.all([client.listPlaylists(0), client.listPlaylists(0)])
    );

    expect(results.map((result) => result.ok)).toEqual([true, true]);
    expect(countRefreshes()).toBe(1);
  });

  it('uses the refreshed token after a restart', async () => {
    const { client, services, countRefreshes } = await createExpiredTokenHarness(service);
    await client.listPlaylists(0);

    const { clients } = await createStreaming(services);

    expect((await clients[service].listPlaylists(0)).ok).toBe(true);
    expect(countRefreshes()).toBe(1);
  });

  it('expires the connection and deletes the tokens when the refresh is rejected', async () => {
    const { client, fake, connections, services } = await createConnectedHarness(service);
    fake.enableFault('revokedAuthorization');

    const result = await client.listPlaylists(0);

    expect(result.error.code).toBe('expired');
    expect(connections.getStates()[service]).toBe('expired');
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('is still expired after a restart', async () => {
    const { client, fake, services } = await createConnectedHarness(service);
    fake.enableFault('revokedAuthorization');
    await client.listPlaylists(0);

    const { connections } = await createStreaming(services);

    expect(connections.getStates()[service]).toBe('expired');
  });

  it('succeeds after an expired connection is connected again', async () => {
    const { client, fake, connections } = await createConnectedHarness(service);
    fake.enableFault('revokedAuthorization');
    await client.listPlaylists(0);

    await connections.connect(service);

    expect((await client.listPlaylists(0)).ok).toBe(true);
  });

  it('expires the connection when the refreshed token also gets a 401', async () => {
    const { client, fake, connections, countRefreshes } = await createExpiredTokenHarness(service);
    fake.enableFault('unauthorized');

    await client.listPlaylists(0);

    expect(connections.getStates()[service]).toBe('expired');
    expect(countRefreshes()).toBe(1);
  });

  it('does not restore the tokens when a refresh finishes after disconnect', async () => {
    const { client, fake, services, connections } = await createConnectedHarness(service);
    fake.enableFault('expiredAccessToken');
    delayCall(services, 'fetch', 2);
    delayCall(services.appleMusicAuthorizer, 'renewUserToken', 1);
    const request = client.listPlaylists(0);
    await jest.advanceTimersByTimeAsync(50);

    await connections.disconnect(service);

    expect((await resolveWithTimers(request)).error.code).toBe('notConnected');
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('deletes refreshed tokens that are being stored during disconnect', async () => {
    const { client, services, connections, storedTokens } =
      await createExpiredTokenHarness(service);
    delayCall(services.secureStorage, 'setItem', 1);
    const request = client.listPlaylists(0);
    await jest.advanceTimersByTimeAsync(50);

    await resolveWithTimers(Promise.all([request, connections.disconnect(service)]));

    expect(connections.getStates()[service]).toBe('disconnected');
    expect(storedTokens.size).toBe(0);
  });

  it('continues with refreshed tokens that cannot be stored', async () => {
    const { client, services } = await createExpiredTokenHarness(service);
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('write failed'));

    const result = await client.listPlaylists(0);

    expect(result.ok).toBe(true);
    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('Spotify refresh tokens', () => {
  it('stores a rotated refresh token before it repeats the request', async () => {
    const { client, services, getRoutes } = await createExpiredTokenHarness('spotify');
    delayCall(services.secureStorage, 'setItem', 1);

    const request = client.listPlaylists(0);
    await jest.advanceTimersByTimeAsync(50);

    expect(services.secureStorage.setItem.mock.calls).toEqual([
      ['spotify.refreshToken', expect.any(String)],
    ]);
    expect(getRoutes()).toEqual(['GET /v1/me/playlists', 'POST /api/token']);
    expect((await resolveWithTimers(request)).ok).toBe(true);
  });

  it('sends the rotated refresh token in the next refresh', async () => {
    const { client, fake, countRefreshes } = await createExpiredTokenHarness('spotify');
    await client.listPlaylists(0);
    fake.enableFault('expiredAccessToken');

    const result = await client.listPlaylists(0);

    expect(result.ok).toBe(true);
    expect(countRefreshes()).toBe(2);
  });

  it('keeps the refresh token when the response omits one', async () => {
    const { client, fake, storedTokens } = await createExpiredTokenHarness('spotify');
    const expectedToken = storedTokens.get('spotify.refreshToken');
    fake.enableFault('noTokenRotation');

    const result = await client.listPlaylists(0);

    expect(result.ok).toBe(true);
    expect(storedTokens.get('spotify.refreshToken')).toBe(expectedToken);
  });

  it.each([
    ['timeout', 'offline'],
    ['rateLimited', 'rateLimited'],
    ['serverError', 'serverError'],
    ['invalidBody', 'serverError'],
  ])(
    'keeps the tokens when the refresh fails with the %s fault',
    async (faultType, expectedCode) => {
      const { client, fake } = await createExpiredTokenHarness('spotify');
      fake.enableFault(faultType, { route: TOKEN_ROUTE });

      const failedResult = await resolveWithTimers(client.listPlaylists(0));
      fake.disableFault(faultType);
      const laterResult = await client.listPlaylists(0);

      expect(failedResult.error.code).toBe(expectedCode);
      expect(laterResult.ok).toBe(true);
    }
  );
});

describe('Apple Music user tokens', () => {
  it('returns forbidden and stays connected when a 403 persists after one renewal', async () => {
    const { client, fake, connections, countRefreshes } =
      await createExpiredTokenHarness('appleMusic');
    fake.enableFault('forbidden');

    const result = await client.listPlaylists(0);

    expect(result.error.code).toBe('forbidden');
    expect(countRefreshes()).toBe(1);
    expect(connections.getStates().appleMusic).toBe('connected');
  });
});
