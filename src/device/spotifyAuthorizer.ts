import { AuthRequest } from 'expo-auth-session';
import type { AuthSessionResult } from 'expo-auth-session';

import type { SpotifyAuthorizer } from '@/src/services/authorizers';
import { captureFailure, createFailure, createSuccess } from '@/src/utils/result';

const DISCOVERY = { authorizationEndpoint: 'https://accounts.spotify.com/authorize' };

// Android accepts any URL with this prefix as the redirect, so it shares no scheme with tape links.
const REDIRECT_URI = 'dearside-auth://spotify';

/** Whether the user closed the browser or declined on Spotify's consent page. */
function isCancellation(response: AuthSessionResult): boolean {
  if (response.type === 'error') {
    return response.error?.code === 'access_denied';
  }
  return response.type !== 'success';
}

export const spotifyAuthorizer: SpotifyAuthorizer = {
  async authorize(clientId, scopes) {
    const request = new AuthRequest({ clientId, scopes, redirectUri: REDIRECT_URI, usePKCE: true });
    const prompt = await captureFailure('authorizationFailed', () =>
      request.promptAsync(DISCOVERY)
    );
    if (!prompt.ok) {
      return prompt;
    }
    const response = prompt.value;
    const { codeVerifier } = request;
    if (response.type === 'success' && response.params.code && codeVerifier) {
      return createSuccess({ code: response.params.code, codeVerifier, redirectUri: REDIRECT_URI });
    }
    return createFailure({ code: isCancellation(response) ? 'cancelled' : 'authorizationFailed' });
  },
};
