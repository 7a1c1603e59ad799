import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime } from './useAppRuntime';

type Confirmation = {
  title: string;
  message?: string;
  actionLabel: string;
  isDestructive?: boolean;
};

/** Asks before an action. Resolves with `true` when the user confirms. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { alerts } = useAppRuntime().services;

  return useCallback(
    async ({ title, message, actionLabel, isDestructive = true }) => {
      const buttonId = await alerts.showAlert({
        title,
        message,
        buttons: [
          { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
          { id: 'confirm', label: actionLabel, style: isDestructive ? 'destructive' : undefined },
        ],
      });
      return buttonId === 'confirm';
    },
    [alerts, t]
  );
}
