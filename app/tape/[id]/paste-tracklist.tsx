import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PasteTracklistScreen } from '@/src/components/addTracks/PasteTracklistScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';
import type { Side, StreamingService } from '@/src/tape/types';

export default function PasteTracklistRoute(): ReactNode {
  const { side, service } = useLocalSearchParams<{ side: Side; service: StreamingService }>();
  return (
    <TapeGuard>
      {(tape) => <PasteTracklistScreen tape={tape} side={side} service={service} />}
    </TapeGuard>
  );
}
