import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportPlaylistScreen } from '@/src/components/addTracks/ImportPlaylistScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';
import type { Side, StreamingService } from '@/src/tape/types';

export default function ImportPlaylistRoute(): ReactNode {
  const { side, service } = useLocalSearchParams<{ side: Side; service: StreamingService }>();
  return (
    <TapeGuard>
      {(tape) => <ImportPlaylistScreen tape={tape} side={side} initialService={service} />}
    </TapeGuard>
  );
}
