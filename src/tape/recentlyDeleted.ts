import type { Tape } from './types';

export const RETENTION_DAYS = 30;
const DAY_MS = 86_400_000;

/** The number of days, rounded up, until a tape deleted at `deletedAt` is purged. */
export function countRemainingDays(deletedAt: string, now: Date): number {
  return Math.ceil(RETENTION_DAYS - (now.getTime() - Date.parse(deletedAt)) / DAY_MS);
}

export function isRetentionExpired(tape: Tape, now: Date): boolean {
  return tape.deletedAt !== undefined && countRemainingDays(tape.deletedAt, now) <= 0;
}
