type RunExclusive = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that starts each task after all earlier ones have settled. */
export function createMutex(): RunExclusive {
  let lastSettlement: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastSettlement.then(task);
    lastSettlement = Promise.allSettled([result]);
    return result;
  };
}
