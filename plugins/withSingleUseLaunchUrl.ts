import type { ExpoConfig } from 'expo/config';
import { withMainActivity } from 'expo/config-plugins';

const SUPER_CALL = 'super.onCreate(null)';
const CLEAR_STALE_URL = `val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent.data = null
    }
    `;

export function addLaunchUrlReset(mainActivitySource: string): string {
  if (!mainActivitySource.includes(SUPER_CALL)) {
    throw new Error(`mainActivitySource does not contain ${SUPER_CALL}`);
  }
  return mainActivitySource.includes(CLEAR_STALE_URL)
    ? mainActivitySource
    : mainActivitySource.replace(SUPER_CALL, CLEAR_STALE_URL + SUPER_CALL);
}

/**
 * Android recreates an activity with its original intent, which would open the launch tape again
 * after it was kept or discarded.
 */
export default function withSingleUseLaunchUrl(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addLaunchUrlReset(modConfig.modResults.contents);
    return modConfig;
  });
}
