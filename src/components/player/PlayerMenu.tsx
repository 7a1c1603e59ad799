import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAccessibilityActionProps } from '@/src/components/ui/accessibilityActions';
import { NativeMenu, type MenuItem } from '@/src/components/ui/NativeMenu';
import { RoundButton } from '@/src/components/ui/RoundButton';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useTapeActions } from '@/src/hooks/useTapeActions';
import type { Tape } from '@/src/tape/types';

export function PlayerMenu({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const { requestDuplicate, requestDelete } = useTapeActions();

  const menuItems: MenuItem[] = [
    {
      icon: 'share',
      label: t('common.share'),
      onPress: () => openScreen(`/tape/${tape.id}/share`),
    },
    { icon: 'duplicate', label: t('common.duplicate'), onPress: () => requestDuplicate([tape.id]) },
    {
      icon: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => requestDelete([tape.id], router.dismissAll),
    },
  ];

  return (
    <NativeMenu items={menuItems} trigger="press">
      {(openMenu) => (
        <RoundButton
          icon="more"
          label={t('player.more')}
          onPress={openMenu}
          {...buildAccessibilityActionProps(menuItems)}
        />
      )}
    </NativeMenu>
  );
}
