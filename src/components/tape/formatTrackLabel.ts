import type { TFunction } from 'i18next';

import type { CatalogTrack } from '@/src/tape/types';
import { formatDurationMs } from '@/src/utils/formatDurationMs';

/** What a screen reader says for a track row. `detail` is its note, album or state. */
export function formatTrackLabel(t: TFunction, track: CatalogTrack, detail?: string): string {
  const rating = track.explicit && t('common.explicit');
  const parts = [track.title, track.artist, rating, formatDurationMs(track.durationMs), detail];
  return parts.filter(Boolean).join(', ');
}
