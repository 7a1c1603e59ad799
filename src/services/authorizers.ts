import type { Result } from '@/src/utils/result';

export type SpotifyAuthorization = { code: string; codeVerifier: string; redirectUri: string };

export type SpotifyAuthorizer = {
  /** Runs the browser step of the PKCE flow. The Spotify client exchanges the code for tokens. */
  authorize(
    clientId: string,
    scopes: string[]
  ): Promise<Result<SpotifyAuthorization, { code: 'cancelled' | 'authorizationFailed' }>>;
};

export type AppleMusicAuthorizationFailure = {
  code: 'permissionDenied' | 'noSubscription' | 'offline' | 'authorizationFailed';
};

export type AppleMusicAuthorizer = {
  /** Asks for the music library permission if necessary, then returns a MusicKit user token. */
  authorize(developerToken: string): Promise<Result<string, AppleMusicAuthorizationFailure>>;
  /** Returns a new user token without showing a prompt. */
  renewUserToken(developerToken: string): Promise<Result<string, AppleMusicAuthorizationFailure>>;
};
