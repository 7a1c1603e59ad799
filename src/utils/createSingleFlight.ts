/** Wraps `operation` so that a call made while another is pending shares that call's promise. */
export function createSingleFlight<Arguments extends unknown[], Value>(
  operation: (...args: Arguments) => Promise<Value>
): (...args: Arguments) => Promise<Value> {
  let pendingCall: Promise<Value> | null = null;
  return (...args) => {
    pendingCall ??= operation(...args).finally(() => {
      pendingCall = null;
    });
    return pendingCall;
  };
}
