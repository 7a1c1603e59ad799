import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrackArtwork } from '@/src/components/tape/TrackArtwork';
import { AppText } from '@/src/components/ui/AppText';
import type { PlaylistItem } from '@/src/streaming/types';

type Props = { item: Extract<PlaylistItem, { type: 'unselectable' }> };

export function UnselectableRow({ item }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
      <TrackArtwork />
      <View className="flex-1">
        <AppText color="secondary">{item.title}</AppText>
        <AppText variant="caption" color="secondary">
          {item.artist}
        </AppText>
        <AppText variant="sectionTitle" color="secondary">
          {t(`addTracks.playlist.unselectable.${item.reason}`)}
        </AppText>
      </View>
    </View>
  );
}
