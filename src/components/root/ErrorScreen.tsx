import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';

/** Replaces the navigator, so it cannot use `Screen`, which needs one. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 bg-screen">
      <EmptyState icon="warning" title={t('common.crash.title')} hint={t('common.crash.hint')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
