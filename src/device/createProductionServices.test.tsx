import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { FREE_ENTITLEMENT } from '@/src/entitlement/types';

import { createProductionServices } from './createProductionServices';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function createServices({ platform = Platform.OS, regionCode = 'GB' } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  getLocales.mockReturnValue([{ regionCode }]);
  return createProductionServices();
}

it.each([
  ['client-id', 'jwt', { spotifyClientId: 'client-id', appleDeveloperToken: 'jwt' }],
  ['', '', { spotifyClientId: undefined, appleDeveloperToken: undefined }],
])('reads the build-time values "%s" and "%s"', (clientId, developerToken, expectedConfig) => {
  process.env.EXPO_PUBLIC_SPOTIFY_CLIENT_ID = clientId;
  process.env.EXPO_PUBLIC_APPLE_DEVELOPER_TOKEN = developerToken;

  expect(createServices().config).toEqual(expectedConfig);
});

it.each([
  ['GB', 'GB'],
  ['de', 'DE'],
  ['419', 'US'],
  [null, 'US'],
])('reports the locale region %s as %s', (regionCode, expectedRegionCode) => {
  expect(createServices({ regionCode }).device.regionCode).toBe(expectedRegionCode);
});

describe('on iOS', () => {
  it('loads the StoreKit module on first use', async () => {
    const { entitlement } = createServices({ platform: 'ios' });

    await expect(entitlement.getEntitlement()).rejects.toThrow("native module 'StoreBilling'");
  });

  it('loads the MusicKit module on first use', async () => {
    const { appleMusicAuthorizer } = createServices({ platform: 'ios' });

    await expect(appleMusicAuthorizer.authorize('jwt')).rejects.toThrow("module 'AppleMusicAuth'");
  });
});

describe('on Android', () => {
  it('has no Apple Music authorizer', () => {
    expect(createServices({ platform: 'android' }).appleMusicAuthorizer).toBeNull();
  });

  it('reports the free tier', async () => {
    const { entitlement } = createServices({ platform: 'android' });

    expect(await entitlement.getEntitlement()).toEqual({ ok: true, value: FREE_ENTITLEMENT });
  });

  it.each(['getOffers', 'purchase', 'restore'])('fails %s with unavailable', async (method) => {
    const { entitlement } = createServices({ platform: 'android' });

    expect(await entitlement[method]()).toEqual({ ok: false, error: { code: 'unavailable' } });
  });
});
