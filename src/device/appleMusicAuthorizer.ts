import { getAppleMusicAuthModule } from '@/modules/apple-music-auth';
import type { AppleMusicAuthorizer } from '@/src/services/authorizers';
import { createFailure } from '@/src/utils/result';

import { captureNativeFailure } from './nativeErrors';

const FAILURE_CODES = {
  ERR_PERMISSION_DENIED: 'permissionDenied',
  ERR_NOT_SIGNED_IN: 'noSubscription',
  ERR_NETWORK: 'offline',
  default: 'authorizationFailed',
} as const;

export const appleMusicAuthorizer: AppleMusicAuthorizer = {
  async authorize(developerToken) {
    const nativeModule = getAppleMusicAuthModule();
    if (!(await nativeModule.requestPermission())) {
      return createFailure({ code: 'permissionDenied' });
    }
    // A failed lookup must not block a subscriber: the API also reports a missing subscription.
    const cloudLibrary = await captureNativeFailure(nativeModule.hasCloudLibrary(), FAILURE_CODES);
    if (cloudLibrary.ok && !cloudLibrary.value) {
      return createFailure({ code: 'noSubscription' });
    }
    return captureNativeFailure(nativeModule.requestUserToken(developerToken), FAILURE_CODES);
  },

  async renewUserToken(developerToken) {
    const nativeModule = getAppleMusicAuthModule();
    return captureNativeFailure(nativeModule.requestUserToken(developerToken), FAILURE_CODES);
  },
};
