import { getSideTracks } from '@/src/tape/sides';
import { SIDES, type Side, type TrackEntry } from '@/src/tape/types';
import { LINE_BREAKS } from '@/src/utils/text';

type TracklistTape = {
  title: string;
  tracks: readonly Pick<TrackEntry, 'side' | 'title' | 'artist'>[];
};
type TracklistLabels = { sideHeadings: Record<Side, string>; watermark?: string };

/** Returns the text export, which `parseTracklist` reads back. */
export function formatTracklist(tape: TracklistTape, labels: TracklistLabels): string {
  const sideSections = SIDES.map((side) => [
    labels.sideHeadings[side],
    ...getSideTracks(tape, side).map(
      (track, index) => `${index + 1}. ${track.artist} – ${track.title}`
    ),
  ]);
  const watermarkSections = labels.watermark ? [[labels.watermark]] : [];
  return [[tape.title], ...sideSections, ...watermarkSections]
    .map((lines) => lines.map((line) => line.replace(LINE_BREAKS, ' ')).join('\n'))
    .join('\n\n');
}
