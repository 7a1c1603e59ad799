import type { SpotifyAuthorization, SpotifyAuthorizer } from '@/src/services/authorizers';
import { createFailure, createSuccess } from '@/src/utils/result';

import type { Faults } from '../faults';
import { buildJsonResponse, type FakeRequest, type FakeResponse } from '../http';
import { hasTokenType, issueToken, readScopes } from '../tokens';

export const FAKE_SPOTIFY_CLIENT_ID = 'fake-spotify-client-id';
const REDIRECT_URI = 'dearside-auth://spotify';
const FAULT_TARGET = { service: 'spotify' } as const;

export type FakeSpotifyAccounts = {
  authorizer: SpotifyAuthorizer;
  handleTokenRequest(request: FakeRequest): FakeResponse;
};

function buildOAuthError(error: string, description: string): FakeResponse {
  return buildJsonResponse(400, { error, error_description: description });
}

/** The sign-in page and the token endpoint of accounts.spotify.com. */
export function createFakeSpotifyAccounts(faults: Faults): FakeSpotifyAccounts {
  const authorizationsByCode = new Map<string, SpotifyAuthorization>();
  const rotatedRefreshTokens = new Set<string>();

  function buildTokenResponse(scopes: string[], hasRefreshToken: boolean): FakeResponse {
    return buildJsonResponse(200, {
      access_token: issueToken(faults, 'accessToken', scopes),
      token_type: 'Bearer',
      scope: scopes.join(' '),
      expires_in: 3600,
      refresh_token: hasRefreshToken ? issueToken(faults, 'refreshToken', scopes) : undefined,
    });
  }

  function exchangeCode(form: URLSearchParams): FakeResponse {
    const code = form.get('code') ?? '';
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    const isValid =
      authorization?.codeVerifier === form.get('code_verifier') &&
      authorization?.redirectUri === form.get('redirect_uri');
    return isValid
      ? buildTokenResponse(readScopes(code), true)
      : buildOAuthError('invalid_grant', 'Invalid authorization code');
  }

  function exchangeRefreshToken(token: string): FakeResponse {
    if (
      !hasTokenType(token, 'refreshToken') ||
      rotatedRefreshTokens.has(token) ||
      faults.triggerFault('revokedAuthorization', FAULT_TARGET, token)
    ) {
      return buildOAuthError('invalid_grant', 'Refresh token revoked');
    }
    const shouldRotate = !faults.triggerFault('noTokenRotation', FAULT_TARGET);
    if (shouldRotate) {
      rotatedRefreshTokens.add(token);
    }
    return buildTokenResponse(readScopes(token), shouldRotate);
  }

  return {
    authorizer: {
      async authorize(clientId, scopes) {
        if (faults.triggerFault('signInCancelled', FAULT_TARGET)) {
          return createFailure({ code: 'cancelled' });
        }
        if (
          clientId !== FAKE_SPOTIFY_CLIENT_ID ||
          faults.triggerFault('signInFailed', FAULT_TARGET)
        ) {
          return createFailure({ code: 'authorizationFailed' });
        }
        const code = issueToken(faults, 'authorizationCode', scopes);
        const authorization = { code, codeVerifier: `verifier-${code}`, redirectUri: REDIRECT_URI };
        authorizationsByCode.set(code, authorization);
        return createSuccess(authorization);
      },
    },
    handleTokenRequest(request) {
      const form = new URLSearchParams(request.body);
      const isForm = request.headers.get('Content-Type') === 'application/x-www-form-urlencoded';
      if (request.route !== 'POST /api/token' || !isForm) {
        return buildOAuthError('invalid_request', 'Expected a form POST to /api/token');
      }
      if (form.get('client_id') !== FAKE_SPOTIFY_CLIENT_ID) {
        return buildOAuthError('invalid_client', 'Invalid client');
      }
      switch (form.get('grant_type')) {
        case 'authorization_code':
          return exchangeCode(form);
        case 'refresh_token':
          return exchangeRefreshToken(form.get('refresh_token') ?? '');
        default:
          return buildOAuthError('unsupported_grant_type', 'Invalid grant_type');
      }
    },
  };
}
