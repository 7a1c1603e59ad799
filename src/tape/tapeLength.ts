import { getSideDurationMs } from './sides';
import type { Side, Tape, TargetLength } from './types';

const MINUTES_PER_SIDE: Record<TargetLength, number> = { C60: 30, C90: 45, C120: 60 };

/** Negative when the side runs over, and `undefined` when the tape has no target length. */
export function getRemainingSideMs(tape: Tape, side: Side): number | undefined {
  if (!tape.targetLength) {
    return undefined;
  }
  return MINUTES_PER_SIDE[tape.targetLength] * 60_000 - getSideDurationMs(tape, side);
}
