import { useTranslation } from 'react-i18next';

import type { Preferences } from '@/src/storage/preferencesStorage';

import { useAppRuntime } from './useAppRuntime';
import { useShowNotice } from './useStores';

export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { t } = useTranslation();
  const { preferencesStore } = useAppRuntime();
  const showNotice = useShowNotice();

  return async (changes) => {
    const result = await preferencesStore.getState().updatePreferences(changes);
    if (!result.ok) {
      showNotice(t('settings.saveFailed'));
    }
  };
}
