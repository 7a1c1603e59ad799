import { insetRect, type Rect } from '@/src/artwork/paths';
import { getSideTracks } from '@/src/tape/sides';
import { SIDES } from '@/src/tape/types';
import { memoize } from '@/src/utils/memoize';

import type { CardStyle } from '../cardStyle';
import { FLAP, FOLD_OUTS, STRIPES_TOP, TEXT_INSET } from '../dimensions';
import { mergeGraphics, rotateGraphic, translateGraphic } from '../graphic';
import { flowSections, type PlacedRow } from './flow';
import { FORMATS, type Format } from './formats';
import { createNotesSection, measureNotes } from './notesSection';
import { measureTrack } from './trackLines';
import { createTrackSection, type MeasuredSide } from './trackSection';
import type { Graphic, JCardLabels, JCardTape, Panel } from '../types';

/** `x` and `y` are where the first line starts; `width` is the length of a line. */
type Frame = Rect & { isRotated: boolean };

type Body = { graphic: Graphic; foldOuts: Panel[]; isFlapUsed: boolean };

function createFrames(foldOuts: Panel[], { margin, usesFlap }: Format): Frame[] {
  const frames = foldOuts.map((panel) => ({ ...insetRect(panel, margin), isRotated: false }));
  const flapFrame = {
    x: FLAP.width - TEXT_INSET,
    y: margin,
    width: STRIPES_TOP - 2 * margin,
    height: FLAP.width - 2 * TEXT_INSET,
    isRotated: true,
  };
  return usesFlap ? [...frames, flapFrame] : frames;
}

function drawFrames(frames: Frame[], rows: PlacedRow[]): Graphic {
  const frameGraphics = frames.map((frame, frameIndex) => {
    const graphic = mergeGraphics(
      rows
        .filter((row) => row.frameIndex === frameIndex)
        .map((row) => translateGraphic(row.draw(), { x: 0, y: row.y }))
    );
    return translateGraphic(frame.isRotated ? rotateGraphic(graphic) : graphic, frame);
  });
  return mergeGraphics(frameGraphics);
}

function measureSides(tape: JCardTape, labels: JCardLabels): MeasuredSide[] {
  return SIDES.map((side) => ({
    heading: labels.formatSide(side),
    tracks: getSideTracks(tape, side).map(measureTrack),
  }));
}

/** Sets the tracks and the liner notes in the first format that holds them. */
export function layoutBody(tape: JCardTape, labels: JCardLabels, style: CardStyle): Body {
  const sides = measureSides(tape, labels);
  const getNotes = memoize((joinsLines: boolean) => ({
    heading: labels.linerNotes,
    graphemes: measureNotes(tape.linerNotes, joinsLines),
  }));

  for (const format of FORMATS) {
    const foldOuts = FOLD_OUTS.slice(0, format.foldOutCount);
    const frames = createFrames(foldOuts, format);
    const sections = [
      ...sides.map((side) => createTrackSection(side, format, style)),
      createNotesSection(getNotes(format.joinsNoteLines), format, style),
    ];
    const rows = flowSections(sections, frames, {
      sectionGap: format.sectionGapEm * format.fontSize,
      canSplitSections: format.canSplitSections,
    });
    if (rows) {
      const isFlapUsed = rows.some((row) => row.frameIndex === foldOuts.length);
      return { graphic: drawFrames(frames, rows), foldOuts, isFlapUsed };
    }
  }
  throw new RangeError(
    `No format holds ${tape.tracks.length} tracks and linerNotes of length ${tape.linerNotes.length}.`
  );
}
