import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useEditTape } from '@/src/hooks/useEditTape';
import { useShowNotice } from '@/src/hooks/useStores';
import { importTracks, type ImportedTrack } from '@/src/tape/importTracks';
import type { Side } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

/** The import sheet and the Track Search sheet beneath it. */
const OPEN_SHEET_COUNT = 2;

type TrackImport = {
  isImported: boolean;
  /** Adds `tracks` to the tape and returns to the editor. */
  addTracks(tracks: readonly ImportedTrack[]): void;
};

export function useImportTracks(tapeId: string, side: Side): TrackImport {
  const { t } = useTranslation();
  const { createUuid } = useAppRuntime().services;
  const editTape = useEditTape(tapeId);
  const showNotice = useShowNotice();
  const [isImported, setIsImported] = useState(false);

  // Closing after the render lets a leave guard see `isImported` first.
  useEffect(() => {
    if (isImported) {
      router.dismiss(OPEN_SHEET_COUNT);
    }
  }, [isImported]);

  function addTracks(tracks: readonly ImportedTrack[]): void {
    setIsImported(true);
    editTape((tape) => importTracks(tape, tracks, side, createUuid));
    triggerHaptic('success');
    showNotice(t('addTracks.addedSongs', { count: tracks.length }));
  }

  return { isImported, addTracks };
}
