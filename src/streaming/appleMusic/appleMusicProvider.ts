import type { AppleMusicAuthorizer } from '@/src/services/authorizers';
import type { BuildConfig } from '@/src/services/services';
import { createTokenStorage } from '@/src/storage/tokenStorage';
import { createSingleFlight } from '@/src/utils/createSingleFlight';
import { createFailure, createSuccess } from '@/src/utils/result';

import { sendWithRefresh } from '../http/sendWithRefresh';
import type { Provider } from '../provider';
import { createSession, type Session } from '../session';
import type { ConnectionState, StreamingResult, StreamingServices } from '../types';
import { sendCatalogRequest, sendUserRequest } from './appleMusicApi';
import {
  authorizeAppleMusic,
  renewAppleMusicTokens,
  type AppleMusicTokens,
} from './appleMusicAuthorization';
import { createAppleMusicClient } from './appleMusicClient';
import { getDeveloperToken } from './developerToken';

/** Apple returns 403 for a rejected user token, and 401 for a user who has signed out. */
const REFRESH_STATUSES = [401, 403];

/** An unusable developer token takes precedence over the session: connecting cannot fix it. */
function getConnectionState<Tokens>(
  config: BuildConfig,
  session: Session<Tokens>
): ConnectionState {
  const developerToken = getDeveloperToken(config);
  return developerToken.ok ? session.getState() : developerToken.error.code;
}

function getUsableTokens<Tokens>(
  config: BuildConfig,
  session: Session<Tokens>
): StreamingResult<Tokens> {
  const developerToken = getDeveloperToken(config);
  return developerToken.ok ? session.getTokens() : developerToken;
}

async function createLibraryProvider(
  services: StreamingServices,
  authorizer: AppleMusicAuthorizer,
  onChange: () => void
): Promise<Provider> {
  const session = await createSession<AppleMusicTokens>({
    tokenStorage: createTokenStorage(services, 'appleMusic', ['userToken', 'storefront']),
    renewTokens: (tokens) => renewAppleMusicTokens(services, authorizer, tokens),
    onChange,
  });

  return {
    client: createAppleMusicClient({
      async sendToCatalog(request) {
        const tokens = getUsableTokens(services.config, session);
        return tokens.ok ? sendCatalogRequest(services, tokens.value.storefront, request) : tokens;
      },
      async sendToLibrary(request) {
        const tokens = getUsableTokens(services.config, session);
        if (!tokens.ok) {
          return tokens;
        }
        return sendWithRefresh(session, REFRESH_STATUSES, ({ userToken }) =>
          sendUserRequest(services, userToken, request)
        );
      },
    }),
    hasLibraryAccess: true,
    getState: () => getConnectionState(services.config, session),
    connect: createSingleFlight(async () => {
      const tokens = await authorizeAppleMusic(services, authorizer);
      return tokens.ok ? session.saveTokens(tokens.value) : tokens;
    }),
    disconnect: session.deleteTokens,
  };
}

/** The session holds no token: it records only that the user has turned the service on. */
async function createCatalogOnlyProvider(
  services: StreamingServices,
  onChange: () => void
): Promise<Provider> {
  const storefront = services.device.regionCode.toLowerCase();
  const session = await createSession({
    tokenStorage: createTokenStorage(services, 'appleMusic', []),
    renewTokens: async (tokens) => createSuccess(tokens),
    onChange,
  });

  return {
    client: createAppleMusicClient({
      async sendToCatalog(request) {
        const tokens = getUsableTokens(services.config, session);
        return tokens.ok ? sendCatalogRequest(services, storefront, request) : tokens;
      },
      sendToLibrary: async () => createFailure({ code: 'libraryUnsupported' }),
    }),
    hasLibraryAccess: false,
    getState: () => getConnectionState(services.config, session),
    async connect() {
      const developerToken = getDeveloperToken(services.config);
      return developerToken.ok ? session.saveTokens({}) : developerToken;
    },
    disconnect: session.deleteTokens,
  };
}

export function createAppleMusicProvider(
  services: StreamingServices,
  onChange: () => void
): Promise<Provider> {
  return services.appleMusicAuthorizer
    ? createLibraryProvider(services, services.appleMusicAuthorizer, onChange)
    : createCatalogOnlyProvider(services, onChange);
}
