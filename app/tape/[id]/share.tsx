import type { ReactNode } from 'react';

import { TapeGuard } from '@/src/components/root/TapeGuard';
import { ShareScreen } from '@/src/components/share/ShareScreen';

export default function ShareRoute(): ReactNode {
  return <TapeGuard>{(tape) => <ShareScreen tape={tape} />}</TapeGuard>;
}
