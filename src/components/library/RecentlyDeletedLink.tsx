import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useTapeStore } from '@/src/hooks/useStores';
import { listDeletedTapes } from '@/src/stores/tapeStore';

export function RecentlyDeletedLink(): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const hasDeletedTapes = useTapeStore((state) => listDeletedTapes(state).length > 0);

  return (
    hasDeletedTapes && (
      <Button
        variant="plain"
        icon="delete"
        label={t('library.recentlyDeleted.title')}
        onPress={() => openScreen('/recently-deleted')}
      />
    )
  );
}
