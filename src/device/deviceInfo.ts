import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import type { DeviceInfo } from '@/src/services/services';

const DEFAULT_REGION_CODE = 'US';

/** A locale can have no region, or a numeric one such as 419 for Latin America. */
function getRegionCode(): string {
  const regionCode = getLocales()[0].regionCode?.toUpperCase() ?? '';
  return /^[A-Z]{2}$/.test(regionCode) ? regionCode : DEFAULT_REGION_CODE;
}

export function getDeviceInfo(): DeviceInfo {
  return { appVersion: Constants.expoConfig?.version ?? '', regionCode: getRegionCode() };
}
