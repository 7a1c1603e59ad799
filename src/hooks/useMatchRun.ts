import { useEffect, useEffectEvent, useState } from 'react';

import type { MatchOptions, MatchResult, TrackMatch } from '@/src/streaming/types';

export type RunMatching = (options: MatchOptions) => Promise<MatchResult>;

type MatchRun = {
  finishedCount: number;
  /** `null` while matching is in progress. */
  result: MatchResult | null;
  /** Continues after a failure, keeping the finished matches. */
  retryMatching(): void;
};

/** Starts matching on mount and cancels it on unmount. */
export function useMatchRun(runMatching: RunMatching): MatchRun {
  const [finishedMatches, setFinishedMatches] = useState(new Map<number, TrackMatch>());
  const [result, setResult] = useState<MatchResult | null>(null);

  const startRun = useEffectEvent((signal: AbortSignal) =>
    runMatching({
      signal,
      finishedMatches,
      onMatch: (index, match) =>
        setFinishedMatches((current) => new Map(current).set(index, match)),
    })
  );

  useEffect(() => {
    if (result) {
      return;
    }
    const controller = new AbortController();
    void startRun(controller.signal).then((runResult) => {
      if (!controller.signal.aborted) {
        setResult(runResult);
      }
    });
    return () => controller.abort();
  }, [result]);

  return { finishedCount: finishedMatches.size, result, retryMatching: () => setResult(null) };
}
