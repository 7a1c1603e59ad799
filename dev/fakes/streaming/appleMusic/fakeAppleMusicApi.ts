import type { Faults } from '../faults';
import {
  dispatchRequest,
  getBearerToken,
  type FakeApi,
  type FakeRequest,
  type FakeResponse,
} from '../http';
import type { FakeLibrary } from '../library';
import { hasTokenType, isTokenRejected } from '../tokens';
import { createAppleMusicCatalogRoutes } from './appleMusicCatalogRoutes';
import { buildAppleMusicError } from './appleMusicResources';
import { createAppleMusicUserRoutes } from './appleMusicUserRoutes';
import { isFakeDeveloperToken } from './fakeDeveloperToken';

/** Returns the error response for a request that its tokens or account do not permit. */
function checkAuthorization(faults: Faults, request: FakeRequest): FakeResponse | undefined {
  if (!isFakeDeveloperToken(getBearerToken(request))) {
    return { status: 401, body: '' };
  }
  if (!request.url.pathname.startsWith('/v1/me/')) {
    return undefined;
  }
  const userToken = request.headers.get('Music-User-Token') ?? '';
  if (
    !hasTokenType(userToken, 'userToken') ||
    isTokenRejected(faults, request, userToken) ||
    faults.triggerFault('permissionDenied', request)
  ) {
    return buildAppleMusicError(403, 'Forbidden');
  }
  if (request.route.includes('/library/') && faults.triggerFault('noSubscription', request)) {
    return buildAppleMusicError(400, 'User lacks the CloudLibrary privilege', '40015');
  }
  return undefined;
}

export function createFakeAppleMusicApi(
  faults: Faults,
  library: FakeLibrary,
  storefront: string
): FakeApi {
  const routes = [
    ...createAppleMusicCatalogRoutes(faults),
    ...createAppleMusicUserRoutes(faults, library, storefront),
  ];

  return {
    buildError: buildAppleMusicError,
    handleRequest: (request) =>
      checkAuthorization(faults, request) ??
      dispatchRequest(routes, request) ??
      buildAppleMusicError(404, 'Resource Not Found'),
  };
}
