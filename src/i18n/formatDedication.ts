import type { TFunction } from 'i18next';

/** Formats "For Sam, from Alex", leaving out a blank line. Empty when both are blank. */
export function formatDedication(t: TFunction, tape: { toLine: string; fromLine: string }): string {
  const toLine = tape.toLine.trim();
  const fromLine = tape.fromLine.trim();
  if (toLine && fromLine) {
    return t('common.dedication.toAndFrom', { toLine, fromLine });
  }
  if (toLine) {
    return t('common.dedication.to', { toLine });
  }
  return fromLine && t('common.dedication.from', { fromLine });
}
