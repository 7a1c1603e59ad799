import type { Faults } from '../faults';
import {
  buildJsonResponse,
  dispatchRequest,
  getBearerToken,
  type FakeApi,
  type Route,
} from '../http';
import type { FakeLibrary } from '../library';
import { hasTokenType, isTokenRejected } from '../tokens';
import type { FakeSpotifyAccounts } from './spotifyAccounts';
import { createSpotifyCatalogRoutes } from './spotifyCatalogRoutes';
import { createSpotifyPlaylistRoutes } from './spotifyPlaylistRoutes';
import { buildSpotifyError } from './spotifyResources';

const PROFILE = { id: 'fake-user', account_id: 'fake-account', display_name: 'Sam' };
const REMOVED_ROUTES = /\/v1\/(users\/[^/]+\/playlists|playlists\/[^/]+\/tracks)$/;

export function createFakeSpotifyApi(
  faults: Faults,
  library: FakeLibrary,
  accounts: FakeSpotifyAccounts
): FakeApi {
  const routes: Route[] = [
    [/^GET \/v1\/me$/, () => buildJsonResponse(200, PROFILE)],
    [REMOVED_ROUTES, () => buildSpotifyError(403, 'Forbidden')],
    ...createSpotifyCatalogRoutes(faults),
    ...createSpotifyPlaylistRoutes(faults, library),
  ];

  return {
    buildError: buildSpotifyError,
    handleRequest(request) {
      if (request.url.hostname === 'accounts.spotify.com') {
        return accounts.handleTokenRequest(request);
      }
      const token = getBearerToken(request);
      if (!hasTokenType(token, 'accessToken') || isTokenRejected(faults, request, token)) {
        return buildSpotifyError(401, 'The access token expired');
      }
      if (faults.triggerFault('accountNotAllowlisted', request)) {
        return { status: 403, body: 'The user is not registered for this application.' };
      }
      return dispatchRequest(routes, request) ?? buildSpotifyError(404, 'Service not found');
    },
  };
}
