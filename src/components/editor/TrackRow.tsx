import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ReduceMotion } from 'react-native-reanimated';

import { formatTrackLabel } from '@/src/components/tape/formatTrackLabel';
import { TrackSummary } from '@/src/components/tape/TrackSummary';
import { buildAccessibilityActionProps } from '@/src/components/ui/accessibilityActions';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Separator } from '@/src/components/ui/Separator';
import { Tappable } from '@/src/components/ui/Tappable';
import { MAX_TRACKS_PER_SIDE } from '@/src/tape/limits';
import { getOppositeSide } from '@/src/tape/sides';
import type { TrackEntry } from '@/src/tape/types';
import { SHADOWS } from '@/src/theme/shadows';

import type { TrackActions } from './useTrackEditing';

const DELETE_SWIPE_DISTANCE = 110;
const FIRST_ROW_STYLE = { borderTopLeftRadius: 10, borderTopRightRadius: 10 };

type Props = {
  track: TrackEntry;
  isLastOnSide: boolean;
  isDragging: boolean;
  springConfig: { reduceMotion: ReduceMotion };
  trackActions: TrackActions;
  onPress: (track: TrackEntry) => void;
  onDragStart: () => void;
};

export const TrackRow = memo(function TrackRow(props: Props): ReactNode {
  const { track, isLastOnSide, isDragging, springConfig, trackActions, onPress, onDragStart } =
    props;
  const { moveTrack, removeTrack } = trackActions;
  const { side, position } = track;
  const { t } = useTranslation();
  // The row moves with the finger, so the end of a swipe could count as a press.
  const [isSwiping, setIsSwiping] = useState(false);

  const accessibilityActions = [
    position > 0 && {
      label: t('editor.track.moveUp'),
      onPress: () => moveTrack(track, side, position - 1),
    },
    !isLastOnSide && {
      label: t('editor.track.moveDown'),
      onPress: () => moveTrack(track, side, position + 1),
    },
    {
      label: t('editor.track.moveToOtherSide'),
      onPress: () => moveTrack(track, getOppositeSide(side), MAX_TRACKS_PER_SIDE),
    },
    { label: t('common.delete'), onPress: () => removeTrack(track) },
  ].filter((action) => action !== false);

  function renderDeleteAction(): ReactNode {
    return (
      <View aria-hidden className="flex-1 items-end justify-center bg-destructiveFill px-5">
        <AppText variant="heading" color="onFill">
          {t('common.delete')}
        </AppText>
      </View>
    );
  }

  return (
    <View collapsable={false} style={isDragging ? SHADOWS.floating : undefined}>
      <ReanimatedSwipeable
        containerStyle={position === 0 ? FIRST_ROW_STYLE : undefined}
        rightThreshold={DELETE_SWIPE_DISTANCE}
        overshootRight={false}
        animationOptions={springConfig}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={() => removeTrack(track)}>
        <View className="bg-cell">
          <View className="flex-row">
            <Tappable
              className="flex-1 flex-row pl-4"
              aria-label={formatTrackLabel(t, track, track.note)}
              accessibilityHint={t('editor.track.hint')}
              onPress={() => !isSwiping && onPress(track)}
              {...buildAccessibilityActionProps(accessibilityActions)}>
              <TrackSummary track={track} />
            </Tappable>
            <Pressable
              aria-hidden
              testID={`drag-handle-${side}${position}`}
              className="w-12 items-center justify-center"
              onPressIn={onDragStart}>
              <Icon name="dragHandle" size={20} color="secondary" />
            </Pressable>
          </View>
          <Separator inset={72} />
        </View>
      </ReanimatedSwipeable>
    </View>
  );
});
