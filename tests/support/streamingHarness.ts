import { createFakeNetwork } from '@/dev/fakes/fakeNetwork';
import { createFakeStreaming } from '@/dev/fakes/streaming/createFakeStreaming';
import { createStreaming } from '@/src/streaming/createStreaming';

import { createMemoryStorage } from './memoryStorage';

/** Returns the value of a successful result, and throws for a failure. */
export function unwrapResult(result) {
  if (!result.ok) {
    throw new Error(`result is a failure with code ${result.error.code}`);
  }
  return result.value;
}

/**
 * Creates the real clients on the HTTP-level fakes, with neither service connected. Any option
 * other than `latencyMs` and `storefront` overrides that member of the services.
 */
export async function createStreamingHarness({ latencyMs = 0, storefront, ...overrides } = {}) {
  const network = createFakeNetwork();
  const fake = createFakeStreaming({ network, latencyMs, storefront });
  const services = {
    ...fake.services,
    device: { appVersion: '1.0.0', regionCode: 'US' },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    ...overrides,
  };
  const getRoutes = () => fake.requests.map((request) => request.route);
  return { ...(await createStreaming(services)), fake, network, services, getRoutes };
}

/** Creates a harness with `service` connected, its `client`, and no recorded requests. */
export async function createConnectedHarness(service, options) {
  const harness = await createStreamingHarness(options);
  unwrapResult(await harness.connections.connect(service));
  harness.fake.clearRequests();
  return { ...harness, client: harness.clients[service] };
}

export async function findPlaylistId(client, name) {
  const { items } = unwrapResult(await client.listPlaylists(0));
  return items.find((playlist) => playlist.name === name).id;
}

/** Returns 24 tracks from `service`. Each has an ISRC and is also on the other service. */
export async function loadFullTapeTracks(service) {
  const { client } = await createConnectedHarness(service);
  const page = await client.listPlaylistItems(await findPlaylistId(client, 'Road Trip'), 0);
  return unwrapResult(page).items.map((item) => item.track);
}

/** Returns the first page of results for `query` on `service`. */
export async function searchCatalog(service, query) {
  const { client } = await createConnectedHarness(service);
  return unwrapResult(await client.searchTracks(query, 0)).items;
}

/** Runs Jest's fake timers until none is left, then returns the result of `promise`. */
export async function resolveWithTimers(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

/** Returns the first result on `service` for each of `queries`. */
export function findCatalogTracks(service, queries) {
  return Promise.all(queries.map(async (query) => (await searchCatalog(service, query))[0]));
}
