import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useEditTape } from '@/src/hooks/useEditTape';
import { useShowNotice } from '@/src/hooks/useStores';
import { getTape } from '@/src/stores/tapeStore';
import { balanceSides } from '@/src/tape/balanceSides';
import { getSideTracks } from '@/src/tape/sides';
import { moveTrack, removeTrack, setTracks } from '@/src/tape/tracks';
import type { Side, Tape, TrackEntry } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

export type TrackActions = {
  /** Returns `false` when the target side is full. */
  moveTrack(track: TrackEntry, targetSide: Side, targetIndex: number): boolean;
  removeTrack(track: TrackEntry): void;
  balanceSides(): void;
};

export type UndoOffer = { message: string; onUndo: () => void };

type TrackChange = { message: string; before: TrackEntry[]; after: TrackEntry[] };

type TrackEditing = {
  /** Has a stable identity, so memoized rows can take it as a prop. */
  trackActions: TrackActions;
  /** Present from a removal or a balance until the next track change. */
  undoOffer: UndoOffer | null;
};

export function useTrackEditing({ id: tapeId, tracks }: Tape): TrackEditing {
  const { t } = useTranslation();
  const { tapeStore } = useAppRuntime();
  const editTape = useEditTape(tapeId);
  const showNotice = useShowNotice();
  const [lastChange, setLastChange] = useState<TrackChange | null>(null);

  const trackActions = useMemo((): TrackActions => {
    /** Returns `false` when `edit` leaves the tape as it is. */
    function applyUndoableEdit(message: string, edit: (tape: Tape) => Tape): boolean {
      const tape = getTape(tapeStore.getState(), tapeId);
      const editedTape = edit(tape);
      if (editedTape !== tape) {
        editTape(() => editedTape);
        setLastChange({ message, before: tape.tracks, after: editedTape.tracks });
        triggerHaptic('medium');
      }
      return editedTape !== tape;
    }

    return {
      moveTrack(track, side, targetIndex) {
        const result = moveTrack(
          getTape(tapeStore.getState(), tapeId),
          track.id,
          side,
          targetIndex
        );
        if (result.ok) {
          editTape(() => result.value);
          const number = Math.min(targetIndex + 1, getSideTracks(result.value, side).length);
          AccessibilityInfo.announceForAccessibility(t('editor.track.moved', { side, number }));
        } else {
          triggerHaptic('warning');
          showNotice(t('editor.moveRejected', { side }));
        }
        return result.ok;
      },

      removeTrack(track) {
        const message = t('editor.track.removed', { title: track.title });
        applyUndoableEdit(message, (tape) => removeTrack(tape, track.id));
      },

      balanceSides() {
        if (!applyUndoableEdit(t('editor.length.balanced'), balanceSides)) {
          showNotice(t('editor.length.alreadyBalanced'));
        }
      },
    };
  }, [editTape, showNotice, t, tapeId, tapeStore]);

  if (lastChange?.after !== tracks) {
    return { trackActions, undoOffer: null };
  }
  const { message, before } = lastChange;
  return {
    trackActions,
    undoOffer: { message, onUndo: () => editTape((tape) => setTracks(tape, before)) },
  };
}
