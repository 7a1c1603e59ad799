import type { Fetch } from '@/src/services/services';
import type { StreamingService } from '@/src/tape/types';
import { sleepMs } from '@/src/utils/sleepMs';

import type { FakeNetwork } from '../fakeNetwork';
import type { Faults } from './faults';
import type { FakeApi, FakeRequest, FakeResponse } from './http';

const SERVICES_BY_ORIGIN = new Map<string, StreamingService>([
  ['https://accounts.spotify.com', 'spotify'],
  ['https://api.spotify.com', 'spotify'],
  ['https://api.music.apple.com', 'appleMusic'],
]);

export type FakeFetch = {
  fetch: Fetch;
  /** Every request in the order sent, including those that failed. */
  requests: FakeRequest[];
  getMaxConcurrentRequests(): number;
  /** Empties `requests` and resets `getMaxConcurrentRequests`. */
  clearRequests(): void;
};

type FakeFetchOptions = {
  apis: Record<StreamingService, FakeApi>;
  faults: Faults;
  network: FakeNetwork;
  latencyMs: number;
};

function parseRequest(
  href: string,
  { method = 'GET', headers, body = '' }: RequestInit
): FakeRequest {
  const url = new URL(href);
  const service = SERVICES_BY_ORIGIN.get(url.origin);
  if (!service) {
    throw new Error(`origin ${url.origin} has no fake API`);
  }
  if (typeof body !== 'string') {
    throw new Error(`body of ${method} ${url.pathname} is not a string`);
  }
  return { service, route: `${method} ${url.pathname}`, url, headers: new Headers(headers), body };
}

/** Returns the response of a fault that stops `request` before the API processes it. */
function buildFaultResponse(
  api: FakeApi,
  { triggerFault }: Faults,
  request: FakeRequest
): FakeResponse | undefined {
  const rateLimit = triggerFault('rateLimited', request);
  if (rateLimit) {
    const seconds = rateLimit.retryAfterSeconds;
    const headers = seconds === undefined ? undefined : { 'Retry-After': String(seconds) };
    return { ...api.buildError(429, 'Too many requests'), headers };
  }
  if (triggerFault('unauthorized', request)) {
    return api.buildError(401, 'Unauthorized');
  }
  if (triggerFault('forbidden', request)) {
    return api.buildError(403, 'Forbidden');
  }
  if (triggerFault('forbiddenPlainText', request)) {
    return { status: 403, body: 'Active premium subscription required for the owner of the app.' };
  }
  if (triggerFault('serverError', request)) {
    return api.buildError(500, 'Internal server error');
  }
  if (triggerFault('invalidBody', request)) {
    return { status: 200, body: '<html><body>Sign in to this network</body></html>' };
  }
  return undefined;
}

/** Never resolves, like a connection that has stopped responding. */
function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('fetch failed: aborted')));
  });
}

export function createFakeFetch({ apis, faults, network, latencyMs }: FakeFetchOptions): FakeFetch {
  const requests: FakeRequest[] = [];
  let concurrentRequests = 0;
  let maxConcurrentRequests = 0;

  async function processRequest(
    request: FakeRequest,
    signal: RequestInit['signal']
  ): Promise<Response> {
    await sleepMs(latencyMs, signal);
    if (signal?.aborted || !network.isOnline()) {
      // As in expo/fetch, the error's type does not distinguish the two cases.
      throw new Error('fetch failed: aborted or offline');
    }
    if (faults.triggerFault('timeout', request)) {
      return waitForAbort(signal);
    }
    const api = apis[request.service];
    const response = buildFaultResponse(api, faults, request) ?? api.handleRequest(request);
    if (faults.triggerFault('lostResponse', request)) {
      return waitForAbort(signal);
    }
    const { status, body, headers } = faults.triggerFault('serverErrorAfterWrite', request)
      ? api.buildError(502, 'Bad gateway')
      : response;
    const isStalled = faults.triggerFault('stalledBody', request);
    const text = async (): Promise<string> => (isStalled ? waitForAbort(signal) : body);
    // Has only the members that every fetch implementation of the app provides.
    return { status, headers: new Headers(headers), text } as Response;
  }

  return {
    async fetch(url, init = {}) {
      const request = parseRequest(url, init);
      requests.push(request);
      concurrentRequests += 1;
      maxConcurrentRequests = Math.max(maxConcurrentRequests, concurrentRequests);
      try {
        return await processRequest(request, init.signal);
      } finally {
        concurrentRequests -= 1;
      }
    },
    requests,
    getMaxConcurrentRequests: () => maxConcurrentRequests,
    clearRequests() {
      requests.length = 0;
      maxConcurrentRequests = 0;
    },
  };
}
