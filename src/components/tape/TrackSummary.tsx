import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NOTE_FONT_FAMILY } from '@/constants/labelFonts';
import { AppText } from '@/src/components/ui/AppText';
import type { CatalogTrack } from '@/src/tape/types';
import { formatDurationMs } from '@/src/utils/formatDurationMs';

import { TrackArtwork } from './TrackArtwork';

const NOTE_STYLE = { fontFamily: NOTE_FONT_FAMILY, fontSize: 19, lineHeight: 23 };

type Props = {
  track: CatalogTrack & { note?: string };
  /** Replaces the artwork. */
  leading?: ReactNode;
  /** A third line, such as the album. */
  detail?: string;
};

/** The content of a track row: artwork, title, artist, note and duration. */
export function TrackSummary({ track, leading, detail }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 flex-row items-center gap-3 py-2.5">
      {leading ?? <TrackArtwork url={track.artworkUrl} />}
      <View className="flex-1">
        {/* The end of a title names its version, so it is never shortened. */}
        <AppText variant="rowTitle">{track.title}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {track.explicit === true && (
            <View className="rounded-[3px] bg-fill px-1">
              <AppText variant="badge" color="secondary" aria-label={t('common.explicit')}>
                {t('common.explicitMark')}
              </AppText>
            </View>
          )}
          <AppText variant="caption" color="secondary" className="shrink grow">
            {track.artist}
          </AppText>
          <AppText variant="caption" color="secondary" style={{ fontVariant: ['tabular-nums'] }}>
            {formatDurationMs(track.durationMs)}
          </AppText>
        </View>
        {Boolean(detail) && (
          <AppText variant="footnote" color="secondary">
            {detail}
          </AppText>
        )}
        {Boolean(track.note) && (
          <AppText color="note" style={NOTE_STYLE}>
            {track.note}
          </AppText>
        )}
      </View>
    </View>
  );
}
