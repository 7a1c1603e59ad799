import type { Faults } from './faults';
import type { FakeRequest } from './http';

type TokenType = 'authorizationCode' | 'accessToken' | 'refreshToken' | 'userToken';

/** A token contains its type and scopes, so that a stored one is valid after the app reloads. */
export function issueToken(
  faults: Faults,
  type: TokenType,
  scopes: readonly string[] = []
): string {
  const token = [`fake-${type}-${Math.random().toString(36).slice(2)}`, ...scopes].join('.');
  faults.exemptToken(token);
  return token;
}

export function readScopes(token: string): string[] {
  return token.split('.').slice(1);
}

export function hasTokenType(token: string, type: TokenType): boolean {
  return token.startsWith(`fake-${type}-`);
}

export function isTokenRejected(faults: Faults, request: FakeRequest, token: string): boolean {
  return Boolean(
    faults.triggerFault('expiredAccessToken', request, token) ??
    faults.triggerFault('revokedAuthorization', request, token)
  );
}
