import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAccessibilityActionProps } from '@/src/components/ui/accessibilityActions';
import { NativeMenu, type MenuItem } from '@/src/components/ui/NativeMenu';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useTapeStore } from '@/src/hooks/useStores';
import type { TapeActions } from '@/src/hooks/useTapeActions';

import { TapeCell } from './TapeCell';

type Props = { tapeId: string; width: number; tapeActions: TapeActions };

/** A cell that opens its tape on a tap and its menu on a long press. */
export const LibraryCell = memo(function LibraryCell({
  tapeId,
  width,
  tapeActions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const isOwn = useTapeStore((state) => state.tapes.get(tapeId)?.origin === 'own');

  const menuItems: MenuItem[] = [
    {
      icon: 'duplicate',
      label: t('common.duplicate'),
      onPress: () => tapeActions.requestDuplicate([tapeId]),
    },
    {
      icon: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => tapeActions.requestDelete([tapeId]),
    },
  ];

  return (
    <NativeMenu items={menuItems} trigger="longPress">
      {(openMenu) => (
        <TapeCell
          tapeId={tapeId}
          width={width}
          onPress={() => openScreen(isOwn ? `/tape/${tapeId}` : `/tape/${tapeId}/player`)}
          onLongPress={openMenu}
          {...buildAccessibilityActionProps(menuItems)}
        />
      )}
    </NativeMenu>
  );
});
