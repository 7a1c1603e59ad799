import { useState } from 'react';

import { exportJCard, type JCardDestination, type JCardFailure } from '@/src/actions/exportJCard';
import { canExportJCard } from '@/src/entitlement/freeTier';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { usePremiumGate } from '@/src/hooks/usePremiumGate';
import type { JCardLayout } from '@/src/jcard/types';
import type { Tape } from '@/src/tape/types';

type JCardExportState =
  | { status: 'idle' }
  | { status: 'preparing' }
  | { status: 'failed'; failure: JCardFailure; destination: JCardDestination };

type JCardExportControls = {
  exportState: JCardExportState;
  /** Opens the Paywall first for a free user, and continues after a purchase. */
  startExport(destination: JCardDestination): void;
};

export function useJCardExport(tape: Tape, layout: JCardLayout): JCardExportControls {
  const runtime = useAppRuntime();
  const runPremiumGate = usePremiumGate();
  const { runTask } = useExclusiveTask();
  const [exportState, setExportState] = useState<JCardExportState>({ status: 'idle' });

  async function runExport(destination: JCardDestination): Promise<void> {
    setExportState({ status: 'preparing' });
    const onPdfCreated = (): void => setExportState({ status: 'idle' });
    const result = await exportJCard(runtime, { tape, layout, destination, onPdfCreated });
    if (!result.ok) {
      setExportState({ status: 'failed', failure: result.error, destination });
    }
  }

  function startExport(destination: JCardDestination): void {
    runPremiumGate(canExportJCard, () => runTask(() => runExport(destination)));
  }

  return { exportState, startExport };
}
