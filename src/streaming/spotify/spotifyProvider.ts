import { createTokenStorage } from '@/src/storage/tokenStorage';
import { createSingleFlight } from '@/src/utils/createSingleFlight';
import { createFailure } from '@/src/utils/result';

import { sendWithRefresh } from '../http/sendWithRefresh';
import type { Provider } from '../provider';
import { createSession } from '../session';
import type { StreamingServices } from '../types';
import { sendSpotifyRequest } from './spotifyApi';
import { authorizeSpotify, renewSpotifyTokens, type SpotifyTokens } from './spotifyAuthorization';
import { createSpotifyClient } from './spotifyClient';

const REFRESH_STATUSES = [401];

export async function createSpotifyProvider(
  services: StreamingServices,
  onChange: () => void
): Promise<Provider> {
  const isConfigured = Boolean(services.config.spotifyClientId);
  const session = await createSession<SpotifyTokens>({
    // The refresh token is written first: after an interrupted write, it can replace the other.
    tokenStorage: createTokenStorage(services, 'spotify', ['refreshToken', 'accessToken']),
    renewTokens: (tokens) => renewSpotifyTokens(services, tokens),
    onChange,
  });

  return {
    client: createSpotifyClient(async (request) => {
      if (!isConfigured) {
        return createFailure({ code: 'notConfigured' });
      }
      return sendWithRefresh(session, REFRESH_STATUSES, ({ accessToken }) =>
        sendSpotifyRequest(services.fetch, accessToken, request)
      );
    }),
    hasLibraryAccess: true,
    getState: () => (isConfigured ? session.getState() : 'notConfigured'),
    connect: createSingleFlight(async () => {
      const tokens = await authorizeSpotify(services);
      return tokens.ok ? session.saveTokens(tokens.value) : tokens;
    }),
    disconnect: session.deleteTokens,
  };
}
