import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTapeStore } from '@/src/hooks/useStores';

import { InlineMessage } from './InlineMessage';

export function SaveFailureMessage(): ReactNode {
  const { t } = useTranslation();
  const hasSaveFailed = useTapeStore((state) => state.hasSaveFailed);
  const flushWrites = useTapeStore((state) => state.flushWrites);

  if (!hasSaveFailed) {
    return null;
  }
  return (
    <View className="px-4 pt-2">
      <InlineMessage
        message={t('common.saveFailed')}
        actions={[{ label: t('common.retry'), onPress: flushWrites }]}
      />
    </View>
  );
}
