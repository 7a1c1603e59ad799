import * as v from 'valibot';

import { parseJson } from '@/src/utils/parseJson';
import { createFailure } from '@/src/utils/result';

import { buildHttpRequest, type ApiRequest } from '../http/apiRequest';
import { sendRequest, type HttpResponse, type HttpResult } from '../http/sendRequest';
import type { StreamingServices } from '../types';
import { ErrorResponseSchema } from './appleMusicSchemas';
import { getDeveloperToken } from './developerToken';

const API_URL = 'https://api.music.apple.com/v1';
const NO_SUBSCRIPTION_ERROR_CODE = '40015';

function hasErrorCode(response: HttpResponse, errorCode: string): boolean {
  const json = parseJson(response.body);
  return (
    json.ok &&
    v.is(ErrorResponseSchema, json.value) &&
    json.value.errors.some(({ code }) => code === errorCode)
  );
}

async function sendWithDeveloperToken(
  { config, fetch }: StreamingServices,
  basePath: string,
  request: ApiRequest,
  extraHeaders: Record<string, string> = {}
): Promise<HttpResult> {
  const developerToken = getDeveloperToken(config);
  if (!developerToken.ok) {
    return developerToken;
  }
  const headers = { Authorization: `Bearer ${developerToken.value}`, ...extraHeaders };
  return sendRequest(fetch, buildHttpRequest(`${API_URL}${basePath}`, request, headers));
}

/** For a request with no user token or a newly issued one, a 401 is about the developer token. */
export function checkDeveloperTokenAccepted(result: HttpResult): HttpResult {
  return result.ok && result.value.status === 401
    ? createFailure({ code: 'developerTokenExpired' })
    : result;
}

/** `request.path` is relative to `/catalog/{storefront}`. */
export async function sendCatalogRequest(
  services: StreamingServices,
  storefront: string,
  request: ApiRequest
): Promise<HttpResult> {
  const basePath = `/catalog/${encodeURIComponent(storefront)}`;
  return checkDeveloperTokenAccepted(await sendWithDeveloperToken(services, basePath, request));
}

/** `request.path` is relative to `/me`. */
export async function sendUserRequest(
  services: StreamingServices,
  userToken: string,
  request: ApiRequest
): Promise<HttpResult> {
  const headers = { 'Music-User-Token': userToken };
  const result = await sendWithDeveloperToken(services, '/me', request, headers);
  const hasNoSubscription =
    result.ok &&
    result.value.status === 400 &&
    hasErrorCode(result.value, NO_SUBSCRIPTION_ERROR_CODE);
  return hasNoSubscription ? createFailure({ code: 'noSubscription' }) : result;
}
