import { useConnectionGate } from '@/src/hooks/useConnectionGate';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useIsOnline } from '@/src/hooks/useStores';
import type { Side } from '@/src/tape/types';

export function useOpenTrackSearch(tapeId: string): (side: Side) => void {
  const { openScreen } = useScreenRouter();
  const runConnectionGate = useConnectionGate();
  const isOnline = useIsOnline();

  return (side) => {
    function openTrackSearch(): void {
      openScreen({ pathname: '/tape/[id]/add-tracks', params: { id: tapeId, side } });
    }

    if (isOnline) {
      runConnectionGate('any', openTrackSearch);
    } else {
      // A sign-in cannot succeed offline. Track Search says what is missing.
      openTrackSearch();
    }
  };
}
