import type { HttpRequest, HttpResult } from './sendRequest';

/** A GET, or a JSON POST when it has a `body`. */
export type ApiRequest = {
  path: string;
  query?: Record<string, string | number>;
  body?: object;
  signal?: AbortSignal;
};

export type SendApiRequest = (request: ApiRequest) => Promise<HttpResult>;

/** Encodes a query string or a form body. */
export function encodeParameters(parameters: Record<string, string | number>): string {
  const entries = Object.entries(parameters).map(([name, value]) => [name, String(value)]);
  return new URLSearchParams(entries).toString();
}

export function buildHttpRequest(
  baseUrl: string,
  { path, query, body, signal }: ApiRequest,
  headers: Record<string, string>
): HttpRequest {
  const url = query ? `${baseUrl}${path}?${encodeParameters(query)}` : `${baseUrl}${path}`;
  if (!body) {
    return { method: 'GET', url, headers, signal };
  }
  return {
    method: 'POST',
    url,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  };
}
