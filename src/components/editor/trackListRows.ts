import { getSideTracks } from '@/src/tape/sides';
import type { Side, TrackEntry } from '@/src/tape/types';

export type TrackListRow =
  | { type: 'track'; key: string; track: TrackEntry; isLastOnSide: boolean }
  | { type: 'divider'; key: string };

/**
 * Builds one list for both sides, with a divider between them, because a row cannot be dragged from
 * one list to another. On a phone a dropped cell keeps its translation until its next layout, so a
 * rejected drop changes `rejectedDropCount` and with it every key, which remounts the cells in place.
 */
export function buildTrackListRows(
  tracks: readonly TrackEntry[],
  rejectedDropCount: number
): TrackListRow[] {
  function buildSideRows(side: Side): TrackListRow[] {
    return getSideTracks({ tracks }, side).map((track, index, sideTracks) => ({
      type: 'track',
      key: `${track.id}:${rejectedDropCount}`,
      track,
      isLastOnSide: index === sideTracks.length - 1,
    }));
  }
  const divider: TrackListRow = { type: 'divider', key: `divider:${rejectedDropCount}` };
  return [...buildSideRows('A'), divider, ...buildSideRows('B')];
}

/** Converts `rowIndex`, a dropped row's index in `reorderedRows`, to a side and a position. */
export function getDropTarget(
  reorderedRows: readonly TrackListRow[],
  rowIndex: number
): { side: Side; index: number } {
  const dividerIndex = reorderedRows.findIndex((row) => row.type === 'divider');
  return rowIndex < dividerIndex
    ? { side: 'A', index: rowIndex }
    : { side: 'B', index: rowIndex - dividerIndex - 1 };
}
