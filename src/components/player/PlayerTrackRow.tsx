import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTrackLabel } from '@/src/components/tape/formatTrackLabel';
import { TrackNumber } from '@/src/components/tape/TrackNumber';
import { TrackSummary } from '@/src/components/tape/TrackSummary';
import { Icon } from '@/src/components/ui/Icon';
import { Tappable } from '@/src/components/ui/Tappable';
import type { TrackEntry } from '@/src/tape/types';

import { useOpenSong } from './useOpenSong';

type Props = { track: TrackEntry; isSelected: boolean; onSelect: () => void };

export function PlayerTrackRow({ track, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const openSong = useOpenSong();

  function handlePlayPress(): void {
    onSelect();
    void openSong(track);
  }

  return (
    <View className="flex-row">
      <Tappable
        className="flex-1 flex-row pl-4"
        aria-label={formatTrackLabel(t, track, track.note)}
        aria-selected={isSelected}
        onPress={onSelect}>
        <TrackSummary
          track={track}
          leading={<TrackNumber position={track.position} isSelected={isSelected} />}
        />
      </Tappable>
      <Tappable
        className="w-14 items-center justify-center"
        aria-label={t('player.play', { title: track.title })}
        onPress={handlePlayPress}>
        <Icon name="play" size={28} />
      </Tappable>
    </View>
  );
}
