import { getInitialURL, openSettings, openURL } from 'expo-linking';

import type { LinkService } from '@/src/services/services';

export const linkService: LinkService = {
  // Unlike `canOpenURL`, this needs no LSApplicationQueriesSchemes or Android <queries> entry.
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
  getInitialUrl: getInitialURL,
};
