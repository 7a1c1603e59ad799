import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '@/src/services/services';

import { alertService } from './alertService';
import { appleMusicAuthorizer } from './appleMusicAuthorizer';
import { appStoreEntitlementService } from './appStoreEntitlementService';
import { clipboardService } from './clipboardService';
import { getDeviceInfo } from './deviceInfo';
import { fileService } from './fileService';
import { freeTierEntitlementService } from './freeTierEntitlementService';
import { linkService } from './linkService';
import { networkService } from './networkService';
import { printService } from './printService';
import { secureStorage } from './secureStorage';
import { shareService } from './shareService';
import { spotifyAuthorizer } from './spotifyAuthorizer';

export function createProductionServices(): Services {
  const isIos = Platform.OS === 'ios';
  return {
    config: {
      // A variable left blank in .env is an empty string.
      spotifyClientId: process.env.EXPO_PUBLIC_SPOTIFY_CLIENT_ID || undefined,
      appleDeveloperToken: process.env.EXPO_PUBLIC_APPLE_DEVELOPER_TOKEN || undefined,
    },
    device: getDeviceInfo(),
    createUuid: randomUUID,
    fetch: (url, init) => fetch(url, init),
    network: networkService,
    spotifyAuthorizer,
    appleMusicAuthorizer: isIos ? appleMusicAuthorizer : null,
    entitlement: isIos ? appStoreEntitlementService : freeTierEntitlementService,
    storage: AsyncStorage,
    secureStorage,
    files: fileService,
    sharing: shareService,
    printing: printService,
    clipboard: clipboardService,
    alerts: alertService,
    links: linkService,
  };
}
