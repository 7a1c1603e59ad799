import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Once a rule set has an <include>, Android excludes every other domain. That excludes
// SecureStore, whose tokens are in the `sharedpref` domain.
const INCLUDE_DATABASES = '<include domain="database" path="." />';

/** Android 11 and earlier. */
const FULL_BACKUP_CONTENT = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${INCLUDE_DATABASES}
</full-backup-content>
`;

/** Android 12 and later. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_DATABASES}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_DATABASES}
  </device-transfer>
</data-extraction-rules>
`;

function withRuleFiles(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'full_backup_content.xml'), FULL_BACKUP_CONTENT);
      await writeFile(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

function withRuleAttributes(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/**
 * Includes AsyncStorage's database, and so the tapes, in Android backups. The default rules of
 * expo-secure-store include only shared preferences.
 */
export default function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  return withRuleAttributes(withRuleFiles(config));
}
