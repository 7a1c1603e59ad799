export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}

/** Applies `transform` to the value of a success, and returns a failure unchanged. */
export function mapResult<Value, Mapped, Failure>(
  result: Result<Value, Failure>,
  transform: (value: Value) => Mapped
): Result<Mapped, Failure> {
  return result.ok ? createSuccess(transform(result.value)) : result;
}

/** A failure of a platform call. `cause` is the value that the call threw. */
export type ThrownFailure<Code> = { code: Code; cause: unknown };

/** Runs `operation` and converts its rejection into a failure with `code`. */
export async function captureFailure<Value, const Code extends string>(
  code: Code,
  operation: () => Promise<Value>
): Promise<Result<Value, ThrownFailure<Code>>> {
  try {
    return createSuccess(await operation());
  } catch (cause) {
    return createFailure({ code, cause });
  }
}

/** The synchronous form of `captureFailure`. */
export function captureFailureSync<Value, const Code extends string>(
  code: Code,
  operation: () => Value
): Result<Value, ThrownFailure<Code>> {
  try {
    return createSuccess(operation());
  } catch (cause) {
    return createFailure({ code, cause });
  }
}
