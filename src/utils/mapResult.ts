import { createSuccess, type Result } from './result';

/** Applies `transform` to the value of a success, and returns a failure unchanged. */
export function mapResult<Value, Mapped, Failure>(
  result: Result<Value, Failure>,
  transform: (value: Value) => Mapped
): Result<Mapped, Failure> {
  return result.ok ? createSuccess(transform(result.value)) : result;
}
