import { createPrivateKey, sign } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { captureFailureSync } from '@/src/utils/result';

const USAGE = 'Usage: npm run sign:apple-token -- <key file> <key id> <team id>';
const REPOSITORY_DIRECTORY = realpathSync(path.join(__dirname, '../..'));

// Apple's limit is 15,777,000 s (182.6 days). The margin absorbs clock skew.
const LIFETIME_SECONDS = 180 * 24 * 60 * 60;

function validateIdentifier(name: string, value: string): void {
  if (!/^[A-Z0-9]{10}$/.test(value)) {
    throw new Error(`The ${name} "${value}" is not 10 upper-case letters and digits.`);
  }
}

function readPrivateKey(keyFile: string): KeyObject {
  const keyPath = realpathSync(keyFile);
  if (keyPath.startsWith(REPOSITORY_DIRECTORY + path.sep)) {
    throw new Error(`The key file ${keyPath} is inside the repository. Move it outside.`);
  }
  const pem = readFileSync(keyPath);
  const key = captureFailureSync('invalidKey', () => createPrivateKey(pem));
  if (!key.ok || key.value.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new Error(`The key file ${keyPath} is not a P-256 private key (.p8).`);
  }
  return key.value;
}

function signJwt(claims: object, keyId: string, key: KeyObject): string {
  const signingInput = [{ alg: 'ES256', kid: keyId }, claims]
    .map((segment) => Buffer.from(JSON.stringify(segment)).toString('base64url'))
    .join('.');
  // A JWT signature is the raw (r, s) pair, whereas Node's default encoding is DER.
  const signature = sign('sha256', Buffer.from(signingInput), { key, dsaEncoding: 'ieee-p1363' });
  return `${signingInput}.${signature.toString('base64url')}`;
}

function printDeveloperToken(args: string[]): void {
  const [keyFile, keyId, teamId] = args;
  if (!keyFile || !keyId || !teamId || args.length > 3) {
    throw new Error(USAGE);
  }
  validateIdentifier('key id', keyId);
  validateIdentifier('team id', teamId);
  // npm runs scripts in the repository root and passes the caller's directory as INIT_CWD.
  const key = readPrivateKey(path.resolve(process.env.INIT_CWD ?? '.', keyFile));

  const issuedAt = Math.floor(Date.now() / 1000);
  const expiresAt = issuedAt + LIFETIME_SECONDS;
  const token = signJwt({ iss: teamId, iat: issuedAt, exp: expiresAt }, keyId, key);
  console.log(`# Expires on ${new Date(expiresAt * 1000).toISOString().slice(0, 10)}`);
  console.log(`EXPO_PUBLIC_APPLE_DEVELOPER_TOKEN=${token}`);
}

try {
  printDeveloperToken(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
