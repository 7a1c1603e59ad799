import { mergeGraphics, translateGraphic } from '../graphic';
import type { Graphic } from '../types';

type FrameSize = { width: number; height: number };

/** Content that is never divided between frames. Only the rows of a fitting layout are drawn. */
export type Row = { height: number; draw(): Graphic };

/** A side's tracks or the liner notes: items that are read into rows of a frame's width. */
export type Section = {
  itemCount: number;
  readRow(index: number, width: number): { row: Row; nextIndex: number };
};

type FlowRules = { sectionGap: number; canSplitSections: boolean };

export type PlacedRow = Row & { frameIndex: number; y: number };

type Cursor = Pick<PlacedRow, 'frameIndex' | 'y'>;

/** Joins `heading` to the first row of `section`, so that it never ends a frame. */
export function addHeading(section: Section, createHeading: (width: number) => Row): Section {
  return {
    ...section,
    readRow(index, width) {
      const { row, nextIndex } = section.readRow(index, width);
      if (index > 0) {
        return { row, nextIndex };
      }
      const heading = createHeading(width);
      const draw = (): Graphic =>
        mergeGraphics([heading.draw(), translateGraphic(row.draw(), { x: 0, y: heading.height })]);
      return { row: { height: heading.height + row.height, draw }, nextIndex };
    },
  };
}

function placeSection(section: Section, frames: FrameSize[], start: Cursor): PlacedRow[] | null {
  const rows: PlacedRow[] = [];
  let { frameIndex, y } = start;
  for (let index = 0; index < section.itemCount;) {
    const frame = frames[frameIndex];
    if (!frame) {
      return null;
    }
    const { row, nextIndex } = section.readRow(index, frame.width);
    if (y + row.height > frame.height) {
      frameIndex += 1;
      y = 0;
    } else {
      rows.push({ ...row, frameIndex, y });
      y += row.height;
      index = nextIndex;
    }
  }
  return rows;
}

/** Places all of `section` in the rest of the current frame, or else in the next frame. */
function placeWholeSection(
  section: Section,
  frames: FrameSize[],
  start: Cursor
): PlacedRow[] | null {
  const nextFrameIndex = start.frameIndex + 1;
  return (
    placeSection(section, frames.slice(0, nextFrameIndex), start) ??
    placeSection(section, frames.slice(0, nextFrameIndex + 1), { frameIndex: nextFrameIndex, y: 0 })
  );
}

/** Fills `frames` in order. Returns `null` when `sections` do not fit. */
export function flowSections(
  sections: Section[],
  frames: FrameSize[],
  { sectionGap, canSplitSections }: FlowRules
): PlacedRow[] | null {
  const placeRows = canSplitSections ? placeSection : placeWholeSection;
  const placedRows: PlacedRow[] = [];
  for (const section of sections) {
    const lastRow = placedRows.at(-1);
    const rows = placeRows(section, frames, {
      frameIndex: lastRow?.frameIndex ?? 0,
      y: lastRow ? lastRow.y + lastRow.height + sectionGap : 0,
    });
    if (!rows) {
      return null;
    }
    placedRows.push(...rows);
  }
  return placedRows;
}
