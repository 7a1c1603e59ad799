import { createSuccess, type Result } from './result';

/**
 * Runs `tasks` in order, at most `maxConcurrency` at a time. After a failure it starts no more
 * tasks, waits for the running ones and returns the first failure.
 */
export async function runWithConcurrency<Failure>(
  tasks: readonly (() => Promise<Result<unknown, Failure>>)[],
  maxConcurrency: number
): Promise<Result<void, Failure>> {
  const queue = [...tasks];
  let outcome: Result<void, Failure> = createSuccess(undefined);

  async function runWorker(): Promise<void> {
    for (let task = queue.shift(); task && outcome.ok; task = queue.shift()) {
      const result = await task();
      if (!result.ok && outcome.ok) {
        outcome = result;
      }
    }
  }

  await Promise.all(Array.from({ length: maxConcurrency }, runWorker));
  return outcome;
}
