import type { Fetch } from '@/src/services/services';
import { createFailure } from '@/src/utils/result';

import { buildHttpRequest, type ApiRequest } from '../http/apiRequest';
import { sendRequest, type HttpResult } from '../http/sendRequest';

const API_URL = 'https://api.spotify.com/v1';
/** Spotify reports this case only in the wording of a plain-text 403. */
const NOT_ALLOWLISTED_PATTERN = /not (be )?registered/i;

export async function sendSpotifyRequest(
  fetch: Fetch,
  accessToken: string,
  request: ApiRequest
): Promise<HttpResult> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const result = await sendRequest(fetch, buildHttpRequest(API_URL, request, headers));
  if (result.ok && result.value.status === 403 && NOT_ALLOWLISTED_PATTERN.test(result.value.body)) {
    return createFailure({ code: 'accountNotAllowlisted' });
  }
  return result;
}
