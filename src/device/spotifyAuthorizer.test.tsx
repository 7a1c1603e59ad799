import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { spotifyAuthorizer } from './spotifyAuthorizer';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const SCOPES = ['playlist-modify-private', 'playlist-read-private'];

function getRequestUrl() {
  return new URL(openAuthSessionAsync.mock.lastCall[0]);
}

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => {
    const state = getRequestUrl().searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

it("opens Spotify's consent page with the challenge of the returned verifier", async () => {
  mockRedirect({ code: 'authorization-code' });

  const { value } = await spotifyAuthorizer.authorize('client-id', SCOPES);

  const { origin, pathname, searchParams } = getRequestUrl();
  expect(origin + pathname).toBe('https://accounts.spotify.com/authorize');
  expect(Object.fromEntries(searchParams)).toEqual({
    client_id: 'client-id',
    response_type: 'code',
    redirect_uri: 'dearside-auth://spotify',
    scope: 'playlist-modify-private playlist-read-private',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(value.codeVerifier).digest('base64url'),
    state: expect.any(String),
  });
});

it('returns the code from the redirect', async () => {
  mockRedirect({ code: 'authorization-code' });

  const { value } = await spotifyAuthorizer.authorize('client-id', SCOPES);

  expect(value).toMatchObject({
    code: 'authorization-code',
    redirectUri: 'dearside-auth://spotify',
  });
});

it.each([
  ['cancelled', { error: 'access_denied' }],
  ['authorizationFailed', { error: 'server_error' }],
  ['authorizationFailed', { code: 'authorization-code', state: 'mismatched' }],
  ['authorizationFailed', {}],
])('fails with %s for the redirect parameters %j', async (expectedCode, parameters) => {
  mockRedirect(parameters);

  const { error } = await spotifyAuthorizer.authorize('client-id', SCOPES);

  expect(error.code).toBe(expectedCode);
});

it.each(['cancel', 'dismiss'])('fails with cancelled when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  const { error } = await spotifyAuthorizer.authorize('client-id', SCOPES);

  expect(error.code).toBe('cancelled');
});

it('fails with authorizationFailed when no browser opens', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));

  const { error } = await spotifyAuthorizer.authorize('client-id', SCOPES);

  expect(error.code).toBe('authorizationFailed');
});
