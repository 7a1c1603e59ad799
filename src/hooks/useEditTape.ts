import { useCallback } from 'react';

import type { Tape } from '@/src/tape/types';

import { useAppRuntime } from './useAppRuntime';

/** Returns a stable function that applies a pure rule to the tape and autosaves the result. */
export function useEditTape(tapeId: string): (edit: (tape: Tape) => Tape) => void {
  const { tapeStore } = useAppRuntime();
  return useCallback((edit) => tapeStore.getState().editTape(tapeId, edit), [tapeId, tapeStore]);
}
