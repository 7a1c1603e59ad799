import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTapes } from '@/src/actions/deleteTapes';
import { duplicateTapes } from '@/src/actions/duplicateTapes';
import { getTape } from '@/src/stores/tapeStore';
import { createTape } from '@/src/tape/createTape';
import { RETENTION_DAYS } from '@/src/tape/recentlyDeleted';
import type { TapeDetails } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

import { useAppRuntime } from './useAppRuntime';
import { useConfirm } from './useConfirm';
import { useTapeLimitGate } from './usePremiumGate';
import { useShowNotice } from './useStores';

/** Each request can be declined, on the Paywall or in an alert. `onDone` runs only if it is not. */
export type TapeActions = {
  requestNewTape(details?: Partial<TapeDetails>): void;
  requestDuplicate(tapeIds: readonly string[], onDone?: () => void): void;
  requestDelete(tapeIds: readonly string[], onDone?: () => void): Promise<void>;
};

export function useTapeActions(): TapeActions {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const runTapeLimitGate = useTapeLimitGate();
  const confirmAction = useConfirm();
  const showNotice = useShowNotice();

  return useMemo(
    () => ({
      requestNewTape(details) {
        runTapeLimitGate(1, () => {
          const content = { title: t('common.untitledTape'), ...details };
          const tape = createTape(content, new Date(), runtime.services.createUuid);
          runtime.tapeStore.getState().addDraft(tape);
          runtime.sessionStore.getState().setLibraryTab('own');
          triggerHaptic('medium');
          router.push(`/tape/${tape.id}`);
        });
      },

      requestDuplicate(tapeIds, onDone) {
        runTapeLimitGate(tapeIds.length, () => {
          const { hasReplacedDesign } = duplicateTapes(runtime, tapeIds);
          triggerHaptic('success');
          showNotice(
            hasReplacedDesign
              ? t('library.duplicatedWithDefaultDesign')
              : t('library.duplicated', { count: tapeIds.length })
          );
          onDone?.();
        });
      },

      async requestDelete(tapeIds, onDone) {
        const [title = ''] = tapeIds.map((id) => getTape(runtime.tapeStore.getState(), id).title);
        const count = tapeIds.length;
        const isConfirmed = await confirmAction({
          title: t('library.confirmDelete.title', { count, title }),
          message: t('library.confirmDelete.message', { count, days: RETENTION_DAYS }),
          actionLabel: t('common.delete'),
        });
        if (isConfirmed) {
          deleteTapes(runtime, tapeIds);
          onDone?.();
        }
      },
    }),
    [confirmAction, runTapeLimitGate, runtime, showNotice, t]
  );
}
