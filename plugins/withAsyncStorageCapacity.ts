import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// 5,000 full tapes take about 60 MB, and about twice that with every note filled in.
const DATABASE_SIZE_MB = 256;

/** Raises AsyncStorage's size limit on Android, whose default of 6 MB holds about 500 tapes. */
export default function withAsyncStorageCapacity(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return modConfig;
  });
}
