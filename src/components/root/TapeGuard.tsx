import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useTapeStore } from '@/src/hooks/useStores';
import type { Tape } from '@/src/tape/types';

import { NotFoundScreen } from './NotFoundScreen';

type Props = { children: (tape: Tape) => ReactNode };

/** Renders `children` with the tape that the route's `id` names, or the not-found screen. */
export function TapeGuard({ children }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tape = useTapeStore((state) => state.tapes.get(id));
  return tape ? children(tape) : <NotFoundScreen />;
}
