import { XML } from 'expo/config-plugins';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withAndroidBackupRules from './withAndroidBackupRules';

const DATABASES_ONLY = { include: [{ $: { domain: 'database', path: '.' } }] };

let platformProjectRoot;

function readRules(fileName) {
  return XML.readXMLAsync({
    path: path.join(platformProjectRoot, 'app/src/main/res/xml', fileName),
  });
}

beforeAll(async () => {
  platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'dearside-android-'));
  const config = withAndroidBackupRules({ name: 'Dearside', slug: 'dearside' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
});

afterAll(() => rm(platformProjectRoot, { recursive: true }));

it('backs up only databases on Android 11 and earlier', async () => {
  expect(await readRules('full_backup_content.xml')).toEqual({
    'full-backup-content': DATABASES_ONLY,
  });
});

it('backs up and transfers only databases on Android 12 and later', async () => {
  expect(await readRules('data_extraction_rules.xml')).toEqual({
    'data-extraction-rules': {
      'cloud-backup': [DATABASES_ONLY],
      'device-transfer': [DATABASES_ONLY],
    },
  });
});
