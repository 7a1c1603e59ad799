import { useState } from 'react';

import type { ShareFailure, ShareResult } from '@/src/actions/shareTape';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useShowNotice } from '@/src/hooks/useStores';
import { triggerHaptic } from '@/src/theme/haptics';

type ShareTask = {
  isSharing: boolean;
  failure: ShareFailure | null;
  setFailure(failure: ShareFailure): void;
  /** A share sheet gets no `successNotice`, because it also resolves when the user cancels. */
  runShare(share: () => Promise<ShareResult>, successNotice?: string): Promise<void>;
};

export function useShareTask(): ShareTask {
  const showNotice = useShowNotice();
  const { isRunning, runTask } = useExclusiveTask();
  const [failure, setFailure] = useState<ShareFailure | null>(null);

  return {
    isSharing: isRunning,
    failure,
    setFailure,
    runShare: (share, successNotice) =>
      runTask(async () => {
        setFailure(null);
        const result = await share();
        if (!result.ok) {
          setFailure(result.error);
        } else if (successNotice) {
          triggerHaptic('success');
          showNotice(successNotice);
        }
      }),
  };
}
