import { createPolylinePath, createRange, type Point, type Rect } from '@/src/artwork/paths';

import { BLEED, HAIRLINE_WIDTH } from './dimensions';
import { mergeGraphics, translateGraphic } from './graphic';
import { createBoldSpan, createRegularSpan, createTextRun } from './text/textRuns';
import type { Graphic, JCardLabels, Panel, PaperId } from './types';

const MARK_COLOR = '#222222';
const MARK_OFFSET = BLEED + 1;
const MARK_LENGTH = 4;
const DASH_OFFSETS = [0, 1.5, 3];
const DASH_LENGTH = 1;
/** How far the marks reach beyond the trim. */
const MARK_EXTENT = MARK_OFFSET + MARK_LENGTH;

const RULER_LENGTH = 50;
const FOOTER_OFFSET = MARK_EXTENT + 5;
const FOOTER_HEIGHT = 10;
const HEADING_BASELINE = 3;
const CAPTION = { y: 7.4, fontSize: 2.7 };

function createSegmentPath(start: Point, deltaX: number, deltaY: number): string {
  return createPolylinePath([start, { x: start.x + deltaX, y: start.y + deltaY }]);
}

function createVerticalMarksPath(
  x: number,
  trim: Rect,
  offset = MARK_OFFSET,
  length = MARK_LENGTH
): string {
  return (
    createSegmentPath({ x, y: trim.y - offset }, 0, -length) +
    createSegmentPath({ x, y: trim.y + trim.height + offset }, 0, length)
  );
}

function createFoldMarksPath(x: number, trim: Rect): string {
  const dashes = DASH_OFFSETS.map((dashOffset) =>
    createVerticalMarksPath(x, trim, MARK_OFFSET + dashOffset, DASH_LENGTH)
  );
  return dashes.join('');
}

function createHorizontalMarksPath(y: number, trim: Rect): string {
  return (
    createSegmentPath({ x: trim.x - MARK_OFFSET, y }, -MARK_LENGTH, 0) +
    createSegmentPath({ x: trim.x + trim.width + MARK_OFFSET, y }, MARK_LENGTH, 0)
  );
}

/** Draws solid crop marks at the corners and dashed fold marks between the panels. */
export function drawMarks(trim: Rect, panels: Panel[]): Graphic {
  const cropMarks = [
    createVerticalMarksPath(trim.x, trim),
    createVerticalMarksPath(trim.x + trim.width, trim),
    createHorizontalMarksPath(trim.y, trim),
    createHorizontalMarksPath(trim.y + trim.height, trim),
  ];
  const foldMarks = panels.slice(1).map((panel) => createFoldMarksPath(panel.x, trim));
  const d = [...cropMarks, ...foldMarks].join('');
  return { shapes: [{ d, stroke: MARK_COLOR, strokeWidth: 0.2 }], textRuns: [] };
}

function getTickLength(position: number): number {
  if (position % 10 === 0) {
    return 3;
  }
  return position % 5 === 0 ? 2 : 1.2;
}

function drawRuler(labels: JCardLabels): Graphic {
  const ticks = createRange(RULER_LENGTH + 1).map((x) =>
    createSegmentPath({ x, y: HEADING_BASELINE }, 0, -getTickLength(x))
  );
  const edge = createSegmentPath({ x: 0, y: HEADING_BASELINE }, RULER_LENGTH, 0);
  const caption = createRegularSpan(labels.formatRulerLength(RULER_LENGTH), MARK_COLOR);
  return {
    shapes: [{ d: edge + ticks.join(''), stroke: MARK_COLOR, strokeWidth: HAIRLINE_WIDTH }],
    textRuns: [createTextRun([caption], { ...CAPTION, x: RULER_LENGTH, align: 'right' })],
  };
}

/** Draws the printing instructions, and the ruler that shows whether the page was scaled. */
export function drawFooter(trim: Rect, paperId: PaperId, labels: JCardLabels): Graphic {
  const heading = [
    createBoldSpan(labels.printScale, MARK_COLOR),
    createRegularSpan(` · ${labels.formatPaper(paperId)}`, MARK_COLOR),
  ];
  const textRuns = [
    createTextRun(heading, { x: 0, y: HEADING_BASELINE, fontSize: 4 }),
    createTextRun([createRegularSpan(labels.instructions, MARK_COLOR)], { ...CAPTION, x: 0 }),
  ];
  const ruler = translateGraphic(drawRuler(labels), { x: trim.width - RULER_LENGTH, y: 0 });
  return translateGraphic(mergeGraphics([{ shapes: [], textRuns }, ruler]), {
    x: trim.x,
    y: trim.y + trim.height + FOOTER_OFFSET,
  });
}

export function getPrintedArea(trim: Rect): Rect {
  return {
    x: trim.x - MARK_EXTENT,
    y: trim.y - MARK_EXTENT,
    width: trim.width + 2 * MARK_EXTENT,
    height: MARK_EXTENT + trim.height + FOOTER_OFFSET + FOOTER_HEIGHT,
  };
}
