import { requireNativeModule } from 'expo';

import { appleMusicAuthorizer } from './appleMusicAuthorizer';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function mockNativeModule() {
  const nativeModule = {
    requestPermission: jest.fn(async () => true),
    hasCloudLibrary: jest.fn(async () => true),
    requestUserToken: jest.fn(async (developerToken) => `user-token-for-${developerToken}`),
  };
  requireNativeModule.mockImplementation((name) => ({ AppleMusicAuth: nativeModule })[name]);
  return nativeModule;
}

describe.each(['authorize', 'renewUserToken'])('%s', (method) => {
  it('returns the user token', async () => {
    mockNativeModule();

    const result = await appleMusicAuthorizer[method]('jwt');

    expect(result).toEqual({ ok: true, value: 'user-token-for-jwt' });
  });

  it.each([
    ['ERR_PERMISSION_DENIED', 'permissionDenied'],
    ['ERR_NOT_SIGNED_IN', 'noSubscription'],
    ['ERR_NETWORK', 'offline'],
    ['ERR_TOKEN_REQUEST_FAILED', 'authorizationFailed'],
  ])('maps %s to %s', async (nativeCode, expectedCode) => {
    const cause = { code: nativeCode };
    mockNativeModule().requestUserToken.mockRejectedValue(cause);

    const result = await appleMusicAuthorizer[method]('jwt');

    expect(result).toEqual({ ok: false, error: { code: expectedCode, cause } });
  });

  it('rejects when the module is not linked', async () => {
    requireNativeModule.mockImplementation(() => {
      throw new Error('Cannot find native module');
    });

    await expect(appleMusicAuthorizer[method]('jwt')).rejects.toThrow('Cannot find native module');
  });
});

it('fails with permissionDenied when the user declines the prompt', async () => {
  mockNativeModule().requestPermission.mockResolvedValue(false);

  const result = await appleMusicAuthorizer.authorize('jwt');

  expect(result.error.code).toBe('permissionDenied');
});

it('fails with noSubscription without a cloud library', async () => {
  mockNativeModule().hasCloudLibrary.mockResolvedValue(false);

  const result = await appleMusicAuthorizer.authorize('jwt');

  expect(result.error.code).toBe('noSubscription');
});

it('authorizes when MusicKit cannot determine the subscription', async () => {
  mockNativeModule().hasCloudLibrary.mockRejectedValue(new Error('unknown'));

  const result = await appleMusicAuthorizer.authorize('jwt');

  expect(result.ok).toBe(true);
});

it('renews the user token without a prompt', async () => {
  const nativeModule = mockNativeModule();

  await appleMusicAuthorizer.renewUserToken('jwt');

  expect(nativeModule.requestPermission).not.toHaveBeenCalled();
});
