import type { StoredSession, TokenStorage } from '@/src/storage/tokenStorage';
import { createMutex } from '@/src/utils/createMutex';
import { createFailure, createSuccess } from '@/src/utils/result';

import type { ConnectionState, StreamingResult } from './types';

/** One service's tokens. `rejectedTokens` is an object that `getTokens` returned. */
export type Session<Tokens> = {
  getState(): ConnectionState;
  getTokens(): StreamingResult<Tokens>;
  saveTokens(tokens: Tokens): Promise<StreamingResult<void>>;
  deleteTokens(): Promise<StreamingResult<void>>;
  /** Calls with the same `rejectedTokens` cause one renewal, also when they arrive after it. */
  refreshTokens(rejectedTokens: Tokens): Promise<StreamingResult<Tokens>>;
  expireTokens(rejectedTokens: Tokens): Promise<void>;
};

type SessionOptions<Tokens> = {
  tokenStorage: TokenStorage<Tokens>;
  /** Only the failure `expired` ends the session. */
  renewTokens: (tokens: Tokens) => Promise<StreamingResult<Tokens>>;
  onChange: () => void;
};

async function loadStoredSession<Tokens>(
  tokenStorage: TokenStorage<Tokens>
): Promise<StoredSession<Tokens>> {
  const loaded = await tokenStorage.loadSession();
  if (!loaded.ok) {
    console.warn('loadSession failed; the service starts disconnected', loaded.error.cause);
    return { state: 'disconnected' };
  }
  return loaded.value;
}

export async function createSession<Tokens>({
  tokenStorage,
  renewTokens,
  onChange,
}: SessionOptions<Tokens>): Promise<Session<Tokens>> {
  // Serializes state changes, so that a refresh cannot write tokens after a disconnect deletes them.
  const runExclusive = createMutex();
  const pendingRefreshes = new Map<Tokens, Promise<StreamingResult<Tokens>>>();
  let current = await loadStoredSession(tokenStorage);

  function setCurrent(next: StoredSession<Tokens>): void {
    const hasStateChanged = next.state !== current.state;
    current = next;
    if (hasStateChanged) {
      onChange();
    }
  }

  function isCurrent(tokens: Tokens): boolean {
    return current.state === 'connected' && current.tokens === tokens;
  }

  function getTokens(): StreamingResult<Tokens> {
    if (current.state === 'connected') {
      return createSuccess(current.tokens);
    }
    return createFailure({ code: current.state === 'expired' ? 'expired' : 'notConnected' });
  }

  function replaceTokens(rejectedTokens: Tokens, next: StoredSession<Tokens>): Promise<void> {
    return runExclusive(async () => {
      if (!isCurrent(rejectedTokens)) {
        return;
      }
      const saved = await tokenStorage.saveSession(next);
      if (!saved.ok) {
        // The provider no longer accepts `rejectedTokens`, so `next` applies even when unsaved.
        console.warn(
          `saveSession failed; state ${next.state} is in memory only`,
          saved.error.cause
        );
      }
      setCurrent(next);
    });
  }

  async function runRefresh(rejectedTokens: Tokens): Promise<StreamingResult<Tokens>> {
    const renewed = await renewTokens(rejectedTokens);
    if (!renewed.ok && renewed.error.code !== 'expired') {
      return renewed;
    }
    await replaceTokens(
      rejectedTokens,
      renewed.ok ? { state: 'connected', tokens: renewed.value } : { state: 'expired' }
    );
    return getTokens();
  }

  return {
    getState: () => current.state,
    getTokens,
    saveTokens: (tokens) =>
      runExclusive(async () => {
        const saved = await tokenStorage.saveSession({ state: 'connected', tokens });
        if (saved.ok) {
          setCurrent({ state: 'connected', tokens });
        }
        return saved;
      }),
    deleteTokens: () =>
      runExclusive(() => {
        setCurrent({ state: 'disconnected' });
        return tokenStorage.saveSession(current);
      }),
    async refreshTokens(rejectedTokens) {
      if (!isCurrent(rejectedTokens)) {
        return getTokens();
      }
      const refresh =
        pendingRefreshes.get(rejectedTokens) ??
        runRefresh(rejectedTokens).finally(() => pendingRefreshes.delete(rejectedTokens));
      pendingRefreshes.set(rejectedTokens, refresh);
      return refresh;
    },
    expireTokens: (rejectedTokens) => replaceTokens(rejectedTokens, { state: 'expired' }),
  };
}
