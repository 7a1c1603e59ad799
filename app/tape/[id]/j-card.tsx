import type { ReactNode } from 'react';

import { JCardScreen } from '@/src/components/jcard/JCardScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';

export default function JCardRoute(): ReactNode {
  return <TapeGuard>{(tape) => <JCardScreen tape={tape} />}</TapeGuard>;
}
