import * as v from 'valibot';

import type { StreamingService } from '@/src/tape/types';
import { parseJson } from '@/src/utils/parseJson';

export type FakeRequest = {
  service: StreamingService;
  /** The method and path, such as "GET /v1/search". */
  route: string;
  url: URL;
  headers: Headers;
  body: string;
};

export type FakeResponse = { status: number; body: string; headers?: Record<string, string> };

export type FakeApi = {
  handleRequest(request: FakeRequest): FakeResponse;
  /** Builds a response in the provider's error format. */
  buildError(status: number, message: string): FakeResponse;
};

/** `pathParameter` is the first capture group of the pattern. */
export type Route = [
  pattern: RegExp,
  handler: (request: FakeRequest, pathParameter: string) => FakeResponse,
];

export type PageRange = { limit: number; offset: number };

export function buildJsonResponse(status: number, body: object): FakeResponse {
  return { status, body: JSON.stringify(body) };
}

/** Returns `undefined` when no route matches. */
export function dispatchRequest(
  routes: readonly Route[],
  request: FakeRequest
): FakeResponse | undefined {
  for (const [pattern, handleRequest] of routes) {
    const match = pattern.exec(request.route);
    if (match) {
      return handleRequest(request, match[1] ?? '');
    }
  }
  return undefined;
}

export function getBearerToken(request: FakeRequest): string {
  return request.headers.get('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
}

/** Returns `undefined` unless the request is JSON that satisfies `schema`. */
export function parseJsonBody<Value>(
  request: FakeRequest,
  schema: v.GenericSchema<Value>
): Value | undefined {
  const json = parseJson(request.body);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return isJson && json.ok && v.is(schema, json.value) ? json.value : undefined;
}

/** Returns `undefined` when `limit` or `offset` is out of range. */
export function parsePageRange(
  { url }: FakeRequest,
  { defaultLimit, maxLimit }: { defaultLimit: number; maxLimit: number }
): PageRange | undefined {
  const limit = Number(url.searchParams.get('limit') ?? defaultLimit);
  const offset = Number(url.searchParams.get('offset') ?? 0);
  return limit >= 1 && limit <= maxLimit && offset >= 0 ? { limit, offset } : undefined;
}

/** Returns the items in the range, and the URL of the next page if there is one. */
export function slicePage<Item>(
  { url }: FakeRequest,
  { limit, offset }: PageRange,
  allItems: readonly Item[]
): { items: Item[]; nextUrl: URL | undefined } {
  const nextUrl = new URL(url.href);
  nextUrl.searchParams.set('offset', String(offset + limit));
  return {
    items: allItems.slice(offset, offset + limit),
    nextUrl: offset + limit < allItems.length ? nextUrl : undefined,
  };
}
