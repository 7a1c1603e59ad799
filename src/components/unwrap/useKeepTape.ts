import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { keepTape } from '@/src/actions/keepTape';
import { releaseIncomingTape, type IncomingTape } from '@/src/actions/openIncomingTape';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useShowNotice } from '@/src/hooks/useStores';
import type { SharePayload } from '@/src/sharing/sharePayload';
import { triggerHaptic } from '@/src/theme/haptics';

/**
 * Asks before an unkept tape is closed. Returns a function that keeps the tape and resolves with
 * its ID, or with `null` when it could not be stored.
 */
export function useKeepTape(
  payload: SharePayload,
  incomingTape: IncomingTape
): () => Promise<string | null> {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { files, alerts } = runtime.services;
  const showNotice = useShowNotice();
  const keptTapeIdRef = useRef<string | null>(null);

  async function ensureTapeKept(): Promise<string | null> {
    if (keptTapeIdRef.current) {
      return keptTapeIdRef.current;
    }
    const result = await keepTape(runtime, payload);
    if (!result.ok) {
      showNotice(t('unwrap.keepFailed'));
      return null;
    }
    keptTapeIdRef.current = result.value;
    void releaseIncomingTape(files, incomingTape);
    triggerHaptic('success');
    showNotice(t('unwrap.kept'));
    return result.value;
  }

  useLeaveGuard(true, async () => {
    if (keptTapeIdRef.current) {
      return true;
    }
    const choice = await alerts.showAlert({
      title: t('unwrap.confirmClose.title'),
      message: t('unwrap.confirmClose.message'),
      buttons: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'discard', label: t('common.discard'), style: 'destructive' },
        { id: 'keep', label: t('unwrap.keep') },
      ],
    });
    if (choice === 'discard') {
      void releaseIncomingTape(files, incomingTape);
      return true;
    }
    return choice === 'keep' && (await ensureTapeKept()) !== null;
  });

  return ensureTapeKept;
}
