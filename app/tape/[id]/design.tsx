import type { ReactNode } from 'react';

import { DesignScreen } from '@/src/components/design/DesignScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';

export default function DesignRoute(): ReactNode {
  return <TapeGuard>{(tape) => <DesignScreen tape={tape} />}</TapeGuard>;
}
