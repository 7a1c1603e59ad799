import type { Fetch } from '@/src/services/services';
import { captureFailure, createFailure } from '@/src/utils/result';
import { sleepMs } from '@/src/utils/sleepMs';

import type { StreamingResult } from '../types';

const REQUEST_TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_AFTER_MS = 1000;
const MAX_RETRY_AFTER_MS = 30_000;
const SERVER_ERROR_RETRY_DELAY_MS = 500;

export type HttpRequest = {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
};

export type HttpResponse = { status: number; body: string; retryAfterMs: number };

export type HttpResult = StreamingResult<HttpResponse>;

function parseRetryAfterMs(header: string | null): number {
  return header && /^\d+$/.test(header) ? Number(header) * 1000 : DEFAULT_RETRY_AFTER_MS;
}

async function fetchResponse(fetch: Fetch, { url, ...init }: HttpRequest): Promise<HttpResponse> {
  const response = await fetch(url, init);
  return {
    status: response.status,
    body: await response.text(),
    retryAfterMs: parseRetryAfterMs(response.headers.get('Retry-After')),
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted or timed out')));
  });
}

async function sendWithTimeout(fetch: Fetch, request: HttpRequest): Promise<HttpResult> {
  if (request.signal?.aborted) {
    return createFailure({ code: 'cancelled' });
  }
  const controller = new AbortController();
  const { signal } = controller;
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortRequest);

  // The race bounds `response.text()` without relying on the abort to reject it.
  const result = await captureFailure('offline', () =>
    Promise.race([rejectOnAbort(signal), fetchResponse(fetch, { ...request, signal })])
  );

  clearTimeout(timer);
  request.signal?.removeEventListener('abort', abortRequest);
  return request.signal?.aborted ? createFailure({ code: 'cancelled' }) : result;
}

/** Returns `null` when `request` must not be sent again. */
function getRetryDelayMs(request: HttpRequest, response: HttpResponse): number | null {
  if (response.status === 429) {
    return response.retryAfterMs <= MAX_RETRY_AFTER_MS ? response.retryAfterMs : null;
  }
  // A POST that got a 5xx may have been applied.
  return response.status >= 500 && request.method === 'GET' ? SERVER_ERROR_RETRY_DELAY_MS : null;
}

/** Sends `request` under the timeout and retry policy of both services: at most one retry. */
export async function sendRequest(fetch: Fetch, request: HttpRequest): Promise<HttpResult> {
  let result = await sendWithTimeout(fetch, request);
  const retryDelayMs = result.ok ? getRetryDelayMs(request, result.value) : null;
  if (retryDelayMs !== null) {
    await sleepMs(retryDelayMs, request.signal);
    result = await sendWithTimeout(fetch, request);
  }
  return result;
}
