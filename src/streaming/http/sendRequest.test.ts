import { STREAMING_SERVICES } from '@/src/tape/types';
import { createConnectedHarness, resolveWithTimers } from '@/tests/support/streamingHarness';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe.each(STREAMING_SERVICES)('request policy on %s', (service) => {
  async function searchWithFault(faultType, faultOptions) {
    const { client, fake } = await createConnectedHarness(service);
    fake.enableFault(faultType, faultOptions);
    const result = await resolveWithTimers(client.searchTracks('dreams', 0));
    return { ...result, requestCount: fake.requests.length, elapsedMs: Date.now() };
  }

  it.each([
    { retryAfterSeconds: 3, elapsedMs: 3000 },
    { retryAfterSeconds: 30, elapsedMs: 30_000 },
    { retryAfterSeconds: 0, elapsedMs: 0 },
    { retryAfterSeconds: undefined, elapsedMs: 1000 },
    { retryAfterSeconds: 'invalid', elapsedMs: 1000 },
  ])(
    'retries a 429 after $elapsedMs ms when Retry-After is $retryAfterSeconds',
    async ({ retryAfterSeconds, elapsedMs }) => {
      const outcome = await searchWithFault('rateLimited', { count: 1, retryAfterSeconds });

      expect(outcome).toMatchObject({ ok: true, requestCount: 2, elapsedMs });
    }
  );

  it('returns rateLimited after a second 429', async () => {
    const outcome = await searchWithFault('rateLimited', { retryAfterSeconds: 2 });

    expect(outcome).toMatchObject({
      error: { code: 'rateLimited', retryAfterMs: 2000 },
      requestCount: 2,
    });
  });

  it.each([31, 48_925])(
    'returns rateLimited at once when Retry-After is %i',
    async (retryAfterSeconds) => {
      const outcome = await searchWithFault('rateLimited', { retryAfterSeconds });

      expect(outcome).toMatchObject({
        error: { code: 'rateLimited', retryAfterMs: retryAfterSeconds * 1000 },
        requestCount: 1,
        elapsedMs: 0,
      });
    }
  );

  it.each(['forbidden', 'forbiddenPlainText'])(
    'returns forbidden for the %s fault',
    async (faultType) => {
      const outcome = await searchWithFault(faultType);

      expect(outcome).toMatchObject({ error: { code: 'forbidden' }, requestCount: 1 });
    }
  );

  it.each(['timeout', 'stalledBody'])(
    'returns offline after 10 s for the %s fault',
    async (faultType) => {
      const outcome = await searchWithFault(faultType);

      expect(outcome).toMatchObject({
        error: { code: 'offline' },
        requestCount: 1,
        elapsedMs: 10_000,
      });
    }
  );

  it('retries a read after a 5xx', async () => {
    const outcome = await searchWithFault('serverError', { count: 1 });

    expect(outcome).toMatchObject({ ok: true, requestCount: 2 });
  });

  it('returns serverError after a second 5xx', async () => {
    const outcome = await searchWithFault('serverError');

    expect(outcome).toMatchObject({ error: { code: 'serverError' }, requestCount: 2 });
  });

  it('returns serverError for a body that is not JSON', async () => {
    const outcome = await searchWithFault('invalidBody');

    expect(outcome.error.code).toBe('serverError');
  });

  it('returns offline without a network connection', async () => {
    const { client, network } = await createConnectedHarness(service);
    network.setOnline(false);

    const result = await client.searchTracks('dreams', 0);

    expect(result.error.code).toBe('offline');
  });

  it.each(['timeout', 'stalledBody', 'rateLimited'])(
    'returns cancelled when aborted during the %s fault',
    async (faultType) => {
      const { client, fake } = await createConnectedHarness(service);
      const controller = new AbortController();
      fake.enableFault(faultType);
      const search = client.searchTracks('dreams', 0, controller.signal);
      await jest.advanceTimersByTimeAsync(100);

      controller.abort();

      expect((await search).error).toEqual({ code: 'cancelled' });
      expect(fake.requests).toHaveLength(1);
      expect(jest.getTimerCount()).toBe(0);
    }
  );
});
