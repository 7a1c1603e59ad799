/** Resolves after `durationMs`, or as soon as `signal` is aborted. */
export function sleepMs(durationMs: number, signal?: AbortSignal | null): Promise<void> {
  if (durationMs <= 0 || signal?.aborted) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const timer = setTimeout(endSleep, durationMs);
    signal?.addEventListener('abort', endSleep);

    function endSleep(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endSleep);
      resolve();
    }
  });
}
