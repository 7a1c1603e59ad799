import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TrackSearchScreen } from '@/src/components/addTracks/TrackSearchScreen';
import { TapeGuard } from '@/src/components/root/TapeGuard';
import type { Side } from '@/src/tape/types';

export default function TrackSearchRoute(): ReactNode {
  const { side } = useLocalSearchParams<{ side: Side }>();
  return <TapeGuard>{(tape) => <TrackSearchScreen tape={tape} initialSide={side} />}</TapeGuard>;
}
