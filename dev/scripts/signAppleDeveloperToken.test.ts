import { spawnSync } from 'node:child_process';
import { generateKeyPairSync, verify } from 'node:crypto';
import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const REPOSITORY_FILE = path.join(REPOSITORY_DIRECTORY, 'package.json');
const KEY_ID = 'KEY1234567';
const TEAM_ID = 'TEAM123456';

const keyDirectory = mkdtempSync(path.join(tmpdir(), 'dearside-key-'));
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function writeKeyFile(name, key) {
  writeFileSync(path.join(keyDirectory, name), key.export({ type: 'pkcs8', format: 'pem' }));
}

function runScript(...args) {
  const script = path.join(__dirname, 'signAppleDeveloperToken.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, INIT_CWD: keyDirectory },
    encoding: 'utf8',
  });
}

function decodeSegment(segment) {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}

beforeAll(() => {
  writeKeyFile('valid.p8', privateKey);
  writeKeyFile('p384.p8', generateKeyPairSync('ec', { namedCurve: 'P-384' }).privateKey);
  writeFileSync(path.join(keyDirectory, 'text.p8'), 'not a key');
  symlinkSync(REPOSITORY_FILE, path.join(keyDirectory, 'symlink.p8'));
});

afterAll(() => rmSync(keyDirectory, { recursive: true }));

describe('with valid arguments', () => {
  let stdout, header, claims, signature;

  beforeAll(() => {
    ({ stdout } = runScript('valid.p8', KEY_ID, TEAM_ID));
    [header, claims, signature] = stdout.match(/_DEVELOPER_TOKEN=(.+)/)[1].split('.');
  });

  it('prints a token that the public key verifies', () => {
    const isValid = verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      { key: publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url')
    );

    expect(isValid).toBe(true);
  });

  it('identifies the key and the team', () => {
    expect(decodeSegment(header)).toEqual({ alg: 'ES256', kid: KEY_ID });
    expect(decodeSegment(claims).iss).toBe(TEAM_ID);
  });

  it("sets an expiry within Apple's limit of six months", () => {
    const remainingSeconds = decodeSegment(claims).exp - Date.now() / 1000;

    expect(remainingSeconds).toBeGreaterThan(15_000_000);
    expect(remainingSeconds).toBeLessThan(15_777_000);
  });

  it('prints the expiry date', () => {
    const expectedDate = new Date(decodeSegment(claims).exp * 1000).toISOString().slice(0, 10);

    expect(stdout).toContain(`Expires on ${expectedDate}`);
  });
});

it.each([
  ['a key file in the repository', [REPOSITORY_FILE, KEY_ID, TEAM_ID], 'inside the repository'],
  ['a symlink into the repository', ['symlink.p8', KEY_ID, TEAM_ID], 'inside the repository'],
  ['a missing key file', ['missing.p8', KEY_ID, TEAM_ID], 'missing.p8'],
  ['a file that is not a key', ['text.p8', KEY_ID, TEAM_ID], 'not a P-256 private key'],
  ['a key on another curve', ['p384.p8', KEY_ID, TEAM_ID], 'not a P-256 private key'],
  ['a malformed key id', ['valid.p8', 'short', TEAM_ID], 'key id "short"'],
  ['a missing argument', ['valid.p8', KEY_ID], 'Usage:'],
])('rejects %s', (_description, args, expectedMessage) => {
  expect(runScript(...args)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
