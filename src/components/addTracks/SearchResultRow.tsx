import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { CatalogTrackRow } from '@/src/components/streaming/CatalogTrackRow';
import { Icon } from '@/src/components/ui/Icon';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useEditTape } from '@/src/hooks/useEditTape';
import { isSameRecording } from '@/src/tape/identifiers';
import { countFreeSlots } from '@/src/tape/sides';
import { addTrack } from '@/src/tape/tracks';
import type { CatalogTrack, Side, Tape } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

type Props = { tape: Tape; side: Side; track: CatalogTrack };

export function SearchResultRow({ tape, side, track }: Props): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useAppRuntime().services;
  const editTape = useEditTape(tape.id);
  const confirmAction = useConfirm();
  const entryOnTape = tape.tracks.find((entry) => isSameRecording(entry, track));

  function confirmRepeat(): Promise<boolean> {
    return confirmAction({
      title: t('addTracks.confirmRepeat.title', { title: track.title }),
      actionLabel: t('addTracks.confirmRepeat.action'),
      isDestructive: false,
    });
  }

  async function addToSide(): Promise<void> {
    if (entryOnTape && !(await confirmRepeat())) {
      return;
    }
    editTape((currentTape) => {
      // When the side is full, the screen already says so.
      const result = addTrack(currentTape, track, side, createUuid);
      return result.ok ? result.value : currentTape;
    });
    triggerHaptic('light');
    AccessibilityInfo.announceForAccessibility(t('addTracks.onSide', { side }));
  }

  return (
    <CatalogTrackRow
      track={track}
      detail={entryOnTape ? t('addTracks.onSide', { side: entryOnTape.side }) : track.album}
      trailing={
        entryOnTape ? (
          <Icon name="checkCircle" size={24} color="success" />
        ) : (
          <Icon name="addCircle" size={24} />
        )
      }
      disabled={countFreeSlots(tape, side) === 0}
      onPress={addToSide}
    />
  );
}
