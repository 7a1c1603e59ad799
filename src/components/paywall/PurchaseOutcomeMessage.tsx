import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage, type MessageAction } from '@/src/components/ui/InlineMessage';
import type { PurchaseOutcome } from '@/src/hooks/usePurchases';

const OUTCOME_ICONS = {
  offline: 'offline',
  refused: 'warning',
  pending: 'info',
  unavailable: 'info',
  nothingToRestore: 'info',
} as const;

type Props = { outcome: PurchaseOutcome | null; actions?: MessageAction[] };

/** A cancellation is the user's own choice and gets no message. */
export function PurchaseOutcomeMessage({ outcome, actions }: Props): ReactNode {
  const { t } = useTranslation();

  if (outcome === null || outcome === 'cancelled') {
    return null;
  }
  return (
    <InlineMessage
      icon={OUTCOME_ICONS[outcome]}
      message={t(`paywall.outcomes.${outcome}`)}
      actions={actions}
    />
  );
}
