import type { ReactNode } from 'react';

import { TapeGuard } from '@/src/components/root/TapeGuard';
import { ShareImageScreen } from '@/src/components/share/ShareImageScreen';

export default function ShareImageRoute(): ReactNode {
  return <TapeGuard>{(tape) => <ShareImageScreen tape={tape} />}</TapeGuard>;
}
