import type { ReactNode } from 'react';

import { TapeEditorScreen } from '@/src/components/editor/TapeEditorScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';

export default function TapeEditorRoute(): ReactNode {
  return <TapeGuard>{(tape) => <TapeEditorScreen tape={tape} />}</TapeGuard>;
}
