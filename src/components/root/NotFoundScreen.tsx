import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState icon="search" title={t('common.notFound.title')} hint={t('common.notFound.hint')}>
        <Button label={t('common.goToLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
