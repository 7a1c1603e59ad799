import { useCallback, useMemo, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';

import { COLUMN_STYLE, useScrollProps } from '@/src/components/ui/ScreenScrollView';
import { useIsMotionReduced } from '@/src/hooks/useIsMotionReduced';
import type { Tape, TrackEntry } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

import { AddTrackRow } from './AddTrackRow';
import { SideHeading } from './SideHeading';
import { buildTrackListRows, getDropTarget, type TrackListRow } from './trackListRows';
import { TrackRow } from './TrackRow';
import type { TrackActions } from './useTrackEditing';

/** Limits the list's pan gesture to the drag handles, which leaves swipes and Back working. */
const DRAG_HIT_SLOP = { right: 0, width: 72 };

/** The pan gesture loses to scrolling until a row is lifted, and then follows the finger at once. */
const PAN_ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };

/** As narrow as the content, so that `DRAG_HIT_SLOP` covers the handles on a tablet too. */
const CONTAINER_STYLE = { ...COLUMN_STYLE, flex: 1, paddingHorizontal: 0 };

/** The list does not auto-scroll during a drag when it is given a callback ref. */
export type TrackListRef = RefObject<FlatList<TrackListRow> | null>;

type Props = {
  ref: TrackListRef;
  tape: Tape;
  trackActions: TrackActions;
  header: ReactNode;
  footer: ReactNode;
  onTrackPress: (track: TrackEntry) => void;
  onViewportResize: (height: number) => void;
};

export function TrackList(props: Props): ReactNode {
  const { ref, tape, trackActions, header, footer, onTrackPress, onViewportResize } = props;
  const reduceMotion = useIsMotionReduced() ? ReduceMotion.Always : ReduceMotion.Never;
  const springConfig = useMemo(() => ({ reduceMotion }), [reduceMotion]);
  const [isDragging, setIsDragging] = useState(false);
  const [rejectedDropCount, setRejectedDropCount] = useState(0);
  const rows = useMemo(
    () => buildTrackListRows(tape.tracks, rejectedDropCount),
    [rejectedDropCount, tape.tracks]
  );

  const renderRow = useCallback(
    ({ item, isActive, drag }: RenderItemParams<TrackListRow>) =>
      item.type === 'divider' ? (
        <View>
          <AddTrackRow tapeId={tape.id} side="A" />
          <SideHeading tapeId={tape.id} side="B" />
        </View>
      ) : (
        <TrackRow
          track={item.track}
          isLastOnSide={item.isLastOnSide}
          isDragging={isActive}
          springConfig={springConfig}
          trackActions={trackActions}
          onPress={onTrackPress}
          onDragStart={drag}
        />
      ),
    [onTrackPress, springConfig, tape.id, trackActions]
  );

  function handleDragBegin(): void {
    setIsDragging(true);
    triggerHaptic('light');
  }

  // A scroll can win the touch just after a row is lifted. The list then never ends that drag.
  function cancelDrag(): void {
    setIsDragging(false);
    setRejectedDropCount(rejectedDropCount + 1);
  }

  function handleDragEnd({ data, from, to }: DragEndParams<TrackListRow>): void {
    setIsDragging(false);
    const droppedRow = data[to];
    if (from === to || droppedRow?.type !== 'track') {
      return;
    }
    const target = getDropTarget(data, to);
    if (!trackActions.moveTrack(droppedRow.track, target.side, target.index)) {
      setRejectedDropCount(rejectedDropCount + 1);
    }
  }

  return (
    <DraggableFlatList
      {...useScrollProps()}
      ref={ref}
      containerStyle={CONTAINER_STYLE}
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {header}
          <SideHeading tapeId={tape.id} side="A" />
        </>
      }
      ListFooterComponent={
        <>
          <AddTrackRow tapeId={tape.id} side="B" />
          {footer}
        </>
      }
      activationDistance={PAN_ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'idle']}
      dragHitSlop={DRAG_HIT_SLOP}
      animationConfig={springConfig}
      onContainerLayout={({ layout }) => onViewportResize(layout.height)}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => triggerHaptic('selection')}
      onScrollBeginDrag={isDragging ? cancelDrag : undefined}
      onDragEnd={handleDragEnd}
    />
  );
}
