import type { Fetch } from '@/src/services/services';
import { createFailure, createSuccess } from '@/src/utils/result';

import { encodeParameters } from '../http/apiRequest';
import { checkStatus, parseResponse } from '../http/parseResponse';
import { sendRequest } from '../http/sendRequest';
import type { StreamingResult, StreamingServices } from '../types';
import { sendSpotifyRequest } from './spotifyApi';
import { TokenResponseSchema } from './spotifySchemas';

const TOKEN_URL = 'https://accounts.spotify.com/api/token';
const SCOPES = ['playlist-modify-private', 'playlist-read-private', 'playlist-read-collaborative'];
/** The statuses of OAuth errors, such as `invalid_grant`. */
const REJECTED_GRANT_STATUSES = [400, 401];

export type SpotifyTokens = { accessToken: string; refreshToken: string };

async function requestTokens(
  fetch: Fetch,
  parameters: Record<string, string>,
  rejectionCode: 'expired' | 'authorizationFailed'
): Promise<StreamingResult<SpotifyTokens>> {
  const response = await sendRequest(fetch, {
    method: 'POST',
    url: TOKEN_URL,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: encodeParameters(parameters),
  });
  if (response.ok && REJECTED_GRANT_STATUSES.includes(response.value.status)) {
    return createFailure({ code: rejectionCode, cause: response.value });
  }
  const parsed = parseResponse(response, TokenResponseSchema);
  if (!parsed.ok) {
    return parsed;
  }
  // A refresh that does not rotate the token omits `refresh_token`.
  const refreshToken = parsed.value.refresh_token || parameters.refresh_token;
  return refreshToken
    ? createSuccess({ accessToken: parsed.value.access_token, refreshToken })
    : createFailure({ code: rejectionCode });
}

export async function renewSpotifyTokens(
  { config, fetch }: StreamingServices,
  { refreshToken }: SpotifyTokens
): Promise<StreamingResult<SpotifyTokens>> {
  if (!config.spotifyClientId) {
    return createFailure({ code: 'notConfigured' });
  }
  const parameters = {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
    client_id: config.spotifyClientId,
  };
  return requestTokens(fetch, parameters, 'expired');
}

/** Sign-in succeeds for an account that the API refuses, so this asks the API once. */
async function verifyAccountAccess(
  fetch: Fetch,
  tokens: SpotifyTokens
): Promise<StreamingResult<SpotifyTokens>> {
  const profile = checkStatus(await sendSpotifyRequest(fetch, tokens.accessToken, { path: '/me' }));
  if (!profile.ok && ['accountNotAllowlisted', 'forbidden'].includes(profile.error.code)) {
    return profile;
  }
  // Any other failure is transient, and no reason to repeat the sign-in.
  return createSuccess(tokens);
}

export async function authorizeSpotify({
  config,
  fetch,
  spotifyAuthorizer,
}: StreamingServices): Promise<StreamingResult<SpotifyTokens>> {
  if (!config.spotifyClientId) {
    return createFailure({ code: 'notConfigured' });
  }
  const authorization = await spotifyAuthorizer.authorize(config.spotifyClientId, SCOPES);
  if (!authorization.ok) {
    return authorization;
  }
  const parameters = {
    grant_type: 'authorization_code',
    code: authorization.value.code,
    redirect_uri: authorization.value.redirectUri,
    client_id: config.spotifyClientId,
    code_verifier: authorization.value.codeVerifier,
  };
  const tokens = await requestTokens(fetch, parameters, 'authorizationFailed');
  return tokens.ok ? verifyAccountAccess(fetch, tokens.value) : tokens;
}
