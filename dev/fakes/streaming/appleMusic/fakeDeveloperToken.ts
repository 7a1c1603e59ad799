import { encodeBase64Url } from '@/src/utils/base64url';

const SIGNATURE = 'fake-signature';

function encodeSegment(segment: object): string {
  return encodeBase64Url(new TextEncoder().encode(JSON.stringify(segment)));
}

/** Builds a JWT that expires `lifetimeSeconds` from now. Only the fake API accepts it. */
export function buildFakeDeveloperToken(lifetimeSeconds: number): string {
  const issuedAt = Math.floor(Date.now() / 1000);
  const header = { alg: 'ES256', kid: 'FAKEKEY' };
  const claims = { iss: 'FAKETEAM', iat: issuedAt, exp: issuedAt + lifetimeSeconds };
  return [encodeSegment(header), encodeSegment(claims), SIGNATURE].join('.');
}

export function isFakeDeveloperToken(token: string): boolean {
  return token.endsWith(`.${SIGNATURE}`);
}
