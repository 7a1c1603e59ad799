import type { Services } from '@/src/services/services';
import type { StreamingService } from '@/src/tape/types';
import { captureFailure, type Result, type ThrownFailure } from '@/src/utils/result';

export type StoredSession<Tokens> =
  { state: 'connected'; tokens: Tokens } | { state: 'disconnected' | 'expired' };

type TokenStorageResult<Value> = Result<Value, ThrownFailure<'tokenStorageFailed'>>;

export type TokenStorage<Tokens> = {
  loadSession(): Promise<TokenStorageResult<StoredSession<Tokens>>>;
  saveSession(session: StoredSession<Tokens>): Promise<TokenStorageResult<void>>;
};

/**
 * Stores each of `tokenNames` under its own secure key, written in that order, because some iOS
 * releases refuse a value over 2,048 bytes.
 *
 * The session's state is in `storage`, where it also serves as the install marker: Keychain values
 * survive a reinstall and `storage` does not, so tokens without a stored state are deleted.
 */
export function createTokenStorage<Name extends string>(
  { storage, secureStorage }: Pick<Services, 'storage' | 'secureStorage'>,
  service: StreamingService,
  tokenNames: readonly Name[]
): TokenStorage<Record<Name, string>> {
  type Tokens = Record<Name, string>;
  const stateKey = `connection.${service}`;

  function getTokenKey(name: Name): string {
    return `${service}.${name}`;
  }

  function hasAllTokens(tokens: Partial<Tokens>): tokens is Tokens {
    return tokenNames.every((name) => tokens[name] !== undefined);
  }

  async function deleteTokens(): Promise<void> {
    await Promise.all(tokenNames.map((name) => secureStorage.removeItem(getTokenKey(name))));
  }

  async function readSession(): Promise<StoredSession<Tokens>> {
    const state = await storage.getItem(stateKey);
    if (state !== 'connected') {
      await deleteTokens();
      return { state: state === 'expired' ? state : 'disconnected' };
    }
    const tokens: Partial<Tokens> = {};
    for (const name of tokenNames) {
      tokens[name] = (await secureStorage.getItem(getTokenKey(name))) ?? undefined;
    }
    // A phone restored from a backup has the state but not the tokens.
    return hasAllTokens(tokens) ? { state, tokens } : { state: 'expired' };
  }

  async function writeSession(session: StoredSession<Tokens>): Promise<void> {
    switch (session.state) {
      case 'connected':
        for (const name of tokenNames) {
          await secureStorage.setItem(getTokenKey(name), session.tokens[name]);
        }
        await storage.setItem(stateKey, session.state);
        break;
      case 'expired':
        await Promise.all([storage.setItem(stateKey, session.state), deleteTokens()]);
        break;
      case 'disconnected':
        await Promise.all([storage.removeItem(stateKey), deleteTokens()]);
    }
  }

  return {
    loadSession: () => captureFailure('tokenStorageFailed', readSession),
    saveSession: (session) => captureFailure('tokenStorageFailed', () => writeSession(session)),
  };
}
