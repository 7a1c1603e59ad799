import type { AppleMusicAuthorizer } from '@/src/services/authorizers';
import { createFailure, mapResult } from '@/src/utils/result';

import { parseResponse } from '../http/parseResponse';
import type { StreamingResult, StreamingServices } from '../types';
import { checkDeveloperTokenAccepted, sendUserRequest } from './appleMusicApi';
import { ResourceIdSchema } from './appleMusicSchemas';
import { getDeveloperToken } from './developerToken';

export type AppleMusicTokens = { userToken: string; storefront: string };

/** Also reads the account's storefront, so that no catalogue request has to wait for it. */
export async function authorizeAppleMusic(
  services: StreamingServices,
  authorizer: AppleMusicAuthorizer
): Promise<StreamingResult<AppleMusicTokens>> {
  const developerToken = getDeveloperToken(services.config);
  if (!developerToken.ok) {
    return developerToken;
  }
  const userToken = await authorizer.authorize(developerToken.value);
  if (!userToken.ok) {
    return userToken;
  }
  const response = await sendUserRequest(services, userToken.value, { path: '/storefront' });
  return mapResult(
    parseResponse(checkDeveloperTokenAccepted(response), ResourceIdSchema),
    (storefront) => ({ userToken: userToken.value, storefront })
  );
}

export async function renewAppleMusicTokens(
  services: StreamingServices,
  authorizer: AppleMusicAuthorizer,
  { storefront }: AppleMusicTokens
): Promise<StreamingResult<AppleMusicTokens>> {
  const developerToken = getDeveloperToken(services.config);
  if (!developerToken.ok) {
    return developerToken;
  }
  const renewed = await authorizer.renewUserToken(developerToken.value);
  if (!renewed.ok && renewed.error.code === 'authorizationFailed') {
    return createFailure({ code: 'expired', cause: renewed.error });
  }
  return mapResult(renewed, (userToken) => ({ userToken, storefront }));
}
