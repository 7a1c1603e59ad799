import { createFailure } from '@/src/utils/result';

import type { Session } from '../session';
import type { HttpResult } from './sendRequest';

/**
 * The refresh policy of both services. After a response with one of `refreshStatuses`, refreshes
 * the tokens and calls `send` once more. A 401 with fresh tokens expires the session.
 */
export async function sendWithRefresh<Tokens>(
  session: Session<Tokens>,
  refreshStatuses: readonly number[],
  send: (tokens: Tokens) => Promise<HttpResult>
): Promise<HttpResult> {
  const tokens = session.getTokens();
  if (!tokens.ok) {
    return tokens;
  }
  const firstResult = await send(tokens.value);
  if (!firstResult.ok || !refreshStatuses.includes(firstResult.value.status)) {
    return firstResult;
  }

  const freshTokens = await session.refreshTokens(tokens.value);
  if (!freshTokens.ok) {
    return freshTokens;
  }
  const secondResult = await send(freshTokens.value);
  if (secondResult.ok && secondResult.value.status === 401) {
    await session.expireTokens(freshTokens.value);
    return createFailure({ code: 'expired' });
  }
  return secondResult;
}
