import { buildFakeDeveloperToken } from '@/dev/fakes/streaming/appleMusic/fakeDeveloperToken';
import { STREAMING_SERVICES } from '@/src/tape/types';
import { createConnectedHarness, createStreamingHarness } from '@/tests/support/streamingHarness';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts a new app instance, with new fakes, on the storage of `services`. */
function restartApp({ storage, secureStorage }) {
  return createStreamingHarness({ storage, secureStorage });
}

describe.each(STREAMING_SERVICES)('connection to %s', (service) => {
  it('returns notConnected without a request before connect', async () => {
    const { clients, fake } = await createStreamingHarness();

    const result = await clients[service].searchTracks('dreams', 0);

    expect(result.error.code).toBe('notConnected');
    expect(fake.requests).toEqual([]);
  });

  it('notifies a subscriber of each state change until it unsubscribes', async () => {
    const { connections } = await createStreamingHarness();
    const states = [];
    const unsubscribe = connections.subscribe(() => states.push(connections.getStates()[service]));

    await connections.connect(service);
    await connections.disconnect(service);
    unsubscribe();
    await connections.connect(service);

    expect(states).toEqual(['connected', 'disconnected']);
  });

  it('keeps the identity of the states across a token refresh', async () => {
    const { client, connections, fake } = await createConnectedHarness(service);
    const expectedStates = connections.getStates();
    fake.enableFault('expiredAccessToken');

    await client.listPlaylists(0);

    expect(connections.getStates()).toBe(expectedStates);
  });

  it('signs in once for concurrent connect calls', async () => {
    const { connections, services } = await createStreamingHarness();
    const authorize = jest.spyOn(services[`${service}Authorizer`], 'authorize');

    await Promise.all([connections.connect(service), connections.connect(service)]);

    expect(authorize).toHaveBeenCalledTimes(1);
  });

  it('returns offline when connecting without a network connection', async () => {
    const { connections, network } = await createStreamingHarness();
    network.setOnline(false);

    expect((await connections.connect(service)).error.code).toBe('offline');
  });

  it('restores the connection after a restart without a request', async () => {
    const { services } = await createConnectedHarness(service);

    const { clients, fake } = await restartApp(services);

    expect(fake.requests).toEqual([]);
    expect((await clients[service].listPlaylists(0)).ok).toBe(true);
  });

  it('writes no token outside secure storage', async () => {
    const { services } = await createConnectedHarness(service);

    expect([...services.storage.items.values()]).toEqual(['connected']);
  });

  it('deletes the tokens on disconnect', async () => {
    const { client, connections, services } = await createConnectedHarness(service);

    await connections.disconnect(service);

    expect(services.secureStorage.items.size).toBe(0);
    expect((await client.listPlaylists(0)).error.code).toBe('notConnected');
  });

  it('deletes tokens that survive a reinstall', async () => {
    const { secureStorage } = (await createConnectedHarness(service)).services;

    const { connections } = await createStreamingHarness({ secureStorage });

    expect(connections.getStates()[service]).toBe('disconnected');
    expect(secureStorage.items.size).toBe(0);
  });

  it('is expired after a backup is restored without the tokens', async () => {
    const { storage } = (await createConnectedHarness(service)).services;

    const { connections } = await createStreamingHarness({ storage });

    expect(connections.getStates()[service]).toBe('expired');
  });

  it('starts disconnected and keeps the tokens when secure storage is unreadable', async () => {
    const { services } = await createConnectedHarness(service);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('read failed'));

    const { connections } = await restartApp(services);

    expect(connections.getStates()[service]).toBe('disconnected');
    expect(services.secureStorage.items.size).toBe(2);
  });

  it('stays disconnected when the tokens cannot be stored', async () => {
    const { connections, services } = await createStreamingHarness();
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('write failed'));

    const result = await connections.connect(service);

    expect(result.error.code).toBe('tokenStorageFailed');
    expect(connections.getStates()[service]).toBe('disconnected');
  });

  it('reports a failed deletion and completes it at the next start', async () => {
    const { connections, services } = await createConnectedHarness(service);
    jest
      .spyOn(services.secureStorage, 'removeItem')
      .mockRejectedValueOnce(new Error('delete failed'));

    const result = await connections.disconnect(service);
    await restartApp(services);

    expect(result.error.code).toBe('tokenStorageFailed');
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('is notConfigured in a build without its client ID or developer token', async () => {
    const { clients, connections } = await createStreamingHarness({ config: {} });

    expect(connections.getStates()[service]).toBe('notConfigured');
    expect((await connections.connect(service)).error.code).toBe('notConfigured');
    expect((await clients[service].listPlaylists(0)).error.code).toBe('notConfigured');
  });
});

describe('connect', () => {
  it.each([
    ['spotify', 'signInCancelled', 'cancelled'],
    ['spotify', 'signInFailed', 'authorizationFailed'],
    ['spotify', 'accountNotAllowlisted', 'accountNotAllowlisted'],
    ['spotify', 'forbiddenPlainText', 'forbidden'],
    ['appleMusic', 'signInFailed', 'authorizationFailed'],
    ['appleMusic', 'permissionDenied', 'permissionDenied'],
    ['appleMusic', 'noSubscription', 'noSubscription'],
    ['appleMusic', 'unauthorized', 'developerTokenExpired'],
  ])(
    'leaves %s disconnected after the %s fault and returns %s',
    async (service, faultType, expectedCode) => {
      const { connections, fake } = await createStreamingHarness();
      fake.enableFault(faultType);

      const result = await connections.connect(service);

      expect(result.error.code).toBe(expectedCode);
      expect(connections.getStates()[service]).toBe('disconnected');
    }
  );

  it('connects Spotify when only the account check is rate limited', async () => {
    const { connections, fake } = await createStreamingHarness();
    fake.enableFault('rateLimited', { retryAfterSeconds: 3600 });

    await connections.connect('spotify');

    expect(connections.getStates().spotify).toBe('connected');
  });
});

describe('Apple Music developer token', () => {
  it.each([
    ['developerTokenExpired', buildFakeDeveloperToken(-1)],
    ['notConfigured', 'not a JWT'],
  ])('starts in the state %s', async (expectedState, appleDeveloperToken) => {
    const { connections } = await createStreamingHarness({ config: { appleDeveloperToken } });

    expect(connections.getStates().appleMusic).toBe(expectedState);
  });

  it('returns developerTokenExpired when the token expires while the app runs', async () => {
    const config = { appleDeveloperToken: buildFakeDeveloperToken(3600) };
    const { client, connections } = await createConnectedHarness('appleMusic', { config });
    jest.useFakeTimers({ now: Date.now() + 3_600_000 });

    const result = await client.searchTracks('dreams', 0);

    expect(result.error.code).toBe('developerTokenExpired');
    expect(connections.getStates().appleMusic).toBe('developerTokenExpired');
  });
});

describe('Apple Music without an authorizer', () => {
  const options = { appleMusicAuthorizer: null, device: { regionCode: 'DE' } };

  it("searches the storefront of the device's region", async () => {
    const { client, getRoutes } = await createConnectedHarness('appleMusic', options);

    const result = await client.searchTracks('jolene', 0);

    expect(result.value.items[0].title).toBe('Jolene');
    expect(getRoutes()).toEqual(['GET /v1/catalog/de/search']);
  });

  it('has no library access', async () => {
    const { client, connections } = await createConnectedHarness('appleMusic', options);

    expect(connections.hasLibraryAccess('appleMusic')).toBe(false);
    expect((await client.listPlaylists(0)).error.code).toBe('libraryUnsupported');
  });

  it('is still connected after a restart', async () => {
    const { storage } = (await createConnectedHarness('appleMusic', options)).services;

    const { connections } = await createStreamingHarness({ ...options, storage });

    expect(connections.getStates().appleMusic).toBe('connected');
  });
});
