import { useTranslation } from 'react-i18next';

import { captureFailure } from '@/src/utils/result';

import { useAppRuntime } from './useAppRuntime';
import { useShowNotice } from './useStores';

/** Opens the first of `urls` that an installed app handles, and says so when none does. */
export function useOpenUrl(): (...urls: string[]) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useAppRuntime().services;
  const showNotice = useShowNotice();

  return async (...urls) => {
    for (const url of urls) {
      const result = await captureFailure('openFailed', () => links.openUrl(url));
      if (result.ok) {
        return;
      }
    }
    showNotice(t('common.linkFailed'));
  };
}
