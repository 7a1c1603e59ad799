import type { ReactNode } from 'react';

import { PlaylistExportScreen } from '@/src/components/playlistExport/PlaylistExportScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';

export default function PlaylistExportRoute(): ReactNode {
  return <TapeGuard>{(tape) => <PlaylistExportScreen tape={tape} />}</TapeGuard>;
}
