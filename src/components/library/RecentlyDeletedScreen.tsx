import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recoverTapes } from '@/src/actions/deleteTapes';
import { AppText } from '@/src/components/ui/AppText';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { Toolbar } from '@/src/components/ui/Toolbar';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useTapeLimitGate } from '@/src/hooks/usePremiumGate';
import { useShowNotice, useTapeStore } from '@/src/hooks/useStores';
import { listDeletedTapes } from '@/src/stores/tapeStore';
import { RETENTION_DAYS } from '@/src/tape/recentlyDeleted';
import { triggerHaptic } from '@/src/theme/haptics';
import { toggleItem } from '@/src/utils/toggleItem';

import { TapeCell } from './TapeCell';
import { TapeGrid } from './TapeGrid';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const runTapeLimitGate = useTapeLimitGate();
  const confirmAction = useConfirm();
  const showNotice = useShowNotice();
  const tapes = useTapeStore(listDeletedTapes);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  // A checked tape drops out of the selection when it is recovered or purged.
  const selectedTapes = tapes.filter((tape) => checkedIds.includes(tape.id));
  const selectedIds = selectedTapes.map((tape) => tape.id);
  const count = selectedTapes.length;

  function recoverSelection(): void {
    const ownTapeCount = selectedTapes.filter((tape) => tape.origin === 'own').length;
    runTapeLimitGate(ownTapeCount, () => {
      recoverTapes(runtime, selectedIds);
      triggerHaptic('success');
      showNotice(t('library.recentlyDeleted.recovered', { count }));
    });
  }

  async function purgeSelection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('library.confirmDelete.title', { count, title: selectedTapes[0]?.title ?? '' }),
      message: t('library.recentlyDeleted.purgeMessage'),
      actionLabel: t('library.recentlyDeleted.purge'),
    });
    if (isConfirmed) {
      selectedIds.forEach((tapeId) => runtime.tapeStore.getState().purgeTape(tapeId));
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('library.recentlyDeleted.title')} />
      <TapeGrid
        tapeIds={tapes.map((tape) => tape.id)}
        header={
          <AppText variant="caption" color="secondary" className="pb-5 text-center">
            {t('library.recentlyDeleted.hint', { days: RETENTION_DAYS })}
          </AppText>
        }
        emptyState={<EmptyState icon="delete" title={t('library.recentlyDeleted.empty')} />}
        renderCell={(tapeId, width) => (
          <TapeCell
            tapeId={tapeId}
            width={width}
            isSelected={selectedIds.includes(tapeId)}
            onPress={() => setCheckedIds(toggleItem(selectedIds, tapeId))}
          />
        )}
      />
      {tapes.length > 0 && (
        <Toolbar
          isDisabled={count === 0}
          items={[
            {
              icon: 'restore',
              label: t('library.recentlyDeleted.recoverSelected', { count }),
              onPress: recoverSelection,
            },
            {
              icon: 'delete',
              label: t('library.recentlyDeleted.purgeSelected', { count }),
              isDestructive: true,
              onPress: purgeSelection,
            },
          ]}
        />
      )}
    </Screen>
  );
}
