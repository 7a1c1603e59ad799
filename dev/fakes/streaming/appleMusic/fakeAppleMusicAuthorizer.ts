import type {
  AppleMusicAuthorizationFailure,
  AppleMusicAuthorizer,
} from '@/src/services/authorizers';
import { createFailure, createSuccess, type Result } from '@/src/utils/result';

import type { FakeNetwork } from '../../fakeNetwork';
import type { Faults, FaultType } from '../faults';
import { issueToken } from '../tokens';
import { isFakeDeveloperToken } from './fakeDeveloperToken';

const FAULT_TARGET = { service: 'appleMusic' } as const;

export function createFakeAppleMusicAuthorizer(
  faults: Faults,
  network: FakeNetwork
): AppleMusicAuthorizer {
  async function requestUserToken(
    developerToken: string,
    rejectionFault: FaultType
  ): Promise<Result<string, AppleMusicAuthorizationFailure>> {
    if (faults.triggerFault('permissionDenied', FAULT_TARGET)) {
      return createFailure({ code: 'permissionDenied' });
    }
    if (!network.isOnline()) {
      return createFailure({ code: 'offline' });
    }
    if (faults.triggerFault('noSubscription', FAULT_TARGET)) {
      return createFailure({ code: 'noSubscription' });
    }
    if (
      !isFakeDeveloperToken(developerToken) ||
      faults.triggerFault(rejectionFault, FAULT_TARGET)
    ) {
      return createFailure({ code: 'authorizationFailed' });
    }
    return createSuccess(issueToken(faults, 'userToken'));
  }

  return {
    authorize: (developerToken) => requestUserToken(developerToken, 'signInFailed'),
    renewUserToken: (developerToken) => requestUserToken(developerToken, 'revokedAuthorization'),
  };
}
