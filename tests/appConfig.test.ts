import { execFileSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { MIXTAPE_FILE_TYPE } from '@/constants/fileTypes';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');

let config, infoPlist, android;

function runJsonCommand(binary, args) {
  const output = execFileSync(process.execPath, [require.resolve(binary), ...args, '--json'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  });
  return JSON.parse(output.toString());
}

function getAttributes(elements) {
  return elements.map((element) => element.$);
}

/** Returns each VIEW filter's `<data>` attributes, without the scheme that expo-dev-client adds. */
function getViewFilters() {
  return android.manifest.manifest.application[0].activity[0]['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === 'android.intent.action.VIEW')
    .map((filter) => getAttributes(filter.data))
    .map((entries) => entries.filter((data) => data['android:scheme'] !== 'exp+dearside'));
}

function getAndroidPermissions({ isRemoved }) {
  return getAttributes(android.manifest.manifest['uses-permission'])
    .filter((permission) => (permission['tools:node'] === 'remove') === isRemoved)
    .map((permission) => permission['android:name'].replace('android.permission.', ''))
    .sort();
}

function getSplashOptions() {
  return config.plugins.find((plugin) => plugin[0] === 'expo-splash-screen')[1];
}

beforeAll(() => {
  config = runJsonCommand('expo/bin/cli', ['config', '--type', 'introspect']);
  infoPlist = config._internal.modResults.ios.infoPlist;
  android = config._internal.modResults.android;
});

describe('identity', () => {
  it('uses one application ID on both platforms', () => {
    expect(config.ios.bundleIdentifier).toBe('app.dearside');
    expect(config.android.package).toBe('app.dearside');
  });

  it.each(['dearside', 'dearside-auth'])('registers the %s scheme on both platforms', (scheme) => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(scheme);
    expect(getViewFilters().flat()).toContainEqual({ 'android:scheme': scheme });
  });
});

describe('appearance', () => {
  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('allows landscape only on iPad', () => {
    const landscape = 'UIInterfaceOrientationLandscapeLeft';

    expect(infoPlist.UISupportedInterfaceOrientations).not.toContain(landscape);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toContain(landscape);
  });

  it.each([
    ['icon', () => config.icon],
    ['adaptive icon', () => config.android.adaptiveIcon.foregroundImage],
    ['monochrome icon', () => config.android.adaptiveIcon.monochromeImage],
    ['light splash', () => getSplashOptions().image],
    ['dark splash', () => getSplashOptions().dark.image],
  ])('has the %s image', (_name, getImagePath) => {
    expect(existsSync(path.join(REPOSITORY_DIRECTORY, getImagePath()))).toBe(true);
  });

  it.each([
    ['iconBackground', '#FF5A36', 'colors'],
    ['splashscreen_background', '#FFFFFF', 'colors'],
    ['splashscreen_background', '#000000', 'colorsNight'],
  ])('sets %s to %s in %s', (name, color, resourceFile) => {
    expect(android[resourceFile].resources.color).toContainEqual({ $: { name }, _: color });
  });
});

describe('the .mixtape document type', () => {
  it('is exported as opaque data on iOS, so that other apps do not preview it', () => {
    expect(infoPlist.UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: MIXTAPE_FILE_TYPE.uti,
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: {
          'public.filename-extension': [MIXTAPE_FILE_TYPE.extension],
          'public.mime-type': [MIXTAPE_FILE_TYPE.mimeType],
        },
      },
    ]);
  });

  it('is owned by the app on iOS', () => {
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Owner', LSItemContentTypes: [MIXTAPE_FILE_TYPE.uti] },
    ]);
  });

  it('is delivered as an Inbox copy on iOS, which needs no security scope', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('opens by MIME type on Android, where a content URI often has no extension', () => {
    expect(getViewFilters()).toContainEqual([
      { 'android:scheme': 'content', 'android:mimeType': MIXTAPE_FILE_TYPE.mimeType },
      { 'android:scheme': 'content', 'android:mimeType': 'application/octet-stream' },
    ]);
  });

  it('opens under any other MIME type on Android only with its extension', () => {
    const wildcardFilters = getViewFilters().filter((filter) =>
      filter.some((data) => data['android:mimeType'] === '*/*')
    );

    expect(wildcardFilters.flat()).toEqual([
      {
        'android:scheme': 'content',
        'android:host': '*',
        'android:mimeType': '*/*',
        'android:pathPattern': `.*\\\\.${MIXTAPE_FILE_TYPE.extension}`,
      },
    ]);
  });
});

describe('storage', () => {
  it('includes AsyncStorage in iOS backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it("applies the app's own backup rules on every Android version", () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/full_backup_content',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('has capacity for 5,000 tapes of three times the size of a full tape file', () => {
    const fullTapeBytes = statSync(path.join(__dirname, 'fixtures/full-tape.mixtape')).size;

    const property = android.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB'
    );

    expect(Number(property.value) * 2 ** 20).toBeGreaterThan(5000 * 3 * fullTapeBytes);
  });
});

describe('privacy', () => {
  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['UserDefaults', ['CA92.1']],
    ['FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']],
    ['DiskSpace', ['E174.1', '85F4.1']],
    ['SystemBootTime', ['35F9.1']],
  ])("repeats the dependencies' reasons for the %s APIs", (category, reasons) => {
    expect(config.ios.privacyManifests.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    });
  });

  it('asks only for Apple Music access on iOS', () => {
    // expo-dev-launcher removes its local network key from release builds.
    const usageKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !infoPlist[key].startsWith('Expo Dev Launcher')
    );

    expect(usageKeys).toEqual(['NSAppleMusicUsageDescription']);
  });

  it('declares only the network and haptics permissions on Android', () => {
    expect(getAndroidPermissions({ isRemoved: false })).toEqual(['INTERNET', 'VIBRATE']);
  });

  it('removes the unused Android permissions that dependencies declare', () => {
    expect(getAndroidPermissions({ isRemoved: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares only exempt encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });
});

describe('autolinking', () => {
  let linkedModules;

  beforeAll(() => {
    linkedModules = runJsonCommand('expo/bin/autolinking', ['resolve', '-p', 'apple']).modules;
  });

  it.each([
    ['apple-music-auth', 'AppleMusicAuth'],
    ['store-billing', 'StoreBilling'],
  ])('links modules/%s on iOS', (packageName, podName) => {
    expect(linkedModules.find((entry) => entry.packageName === packageName)).toMatchObject({
      pods: [{ podName }],
      modules: [{ class: `${podName}Module` }],
    });
  });
});
