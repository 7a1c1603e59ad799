import { useRef, useState } from 'react';

type ExclusiveTask = {
  isRunning: boolean;
  /** Ignores `task` while an earlier one is running, so a double tap runs it once. */
  runTask(task: () => Promise<void>): Promise<void>;
};

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late for a second call before the next render.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
