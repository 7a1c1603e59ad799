import type { ReactNode } from 'react';

import { TapePlayerScreen } from '@/src/components/player/TapePlayerScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';

export default function TapePlayerRoute(): ReactNode {
  return <TapeGuard>{(tape) => <TapePlayerScreen tape={tape} />}</TapeGuard>;
}
