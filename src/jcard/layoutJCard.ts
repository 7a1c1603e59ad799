import { layoutBody } from './body/layoutBody';
import { createCardStyle } from './cardStyle';
import { drawBackground } from './cover/background';
import { drawFront } from './cover/front';
import { drawReel } from './cover/reel';
import { drawSideSummaries } from './cover/sideSummaries';
import { drawSpine } from './cover/spine';
import { FLAP, FRONT, getTrimRect, SPINE } from './dimensions';
import { mergeGraphics } from './graphic';
import { drawFooter, drawMarks, getPrintedArea } from './pageMarks';
import { getPageRect } from './paper';
import { sanitizeTape } from './sanitizeTape';
import type { JCardLabels, JCardLayout, JCardOptions, JCardTape } from './types';

/** Lays out the card at true size in the center of one landscape page. */
export function layoutJCard(
  sourceTape: JCardTape,
  { paperId, isInkSaving }: JCardOptions,
  labels: JCardLabels
): JCardLayout {
  const tape = sanitizeTape(sourceTape);
  const style = createCardStyle(tape, isInkSaving);
  const body = layoutBody(tape, labels, style);
  const panels = [FLAP, SPINE, FRONT, ...body.foldOuts];
  const trim = getTrimRect(panels);
  const { shapes, textRuns } = mergeGraphics([
    drawFront(tape, labels, style),
    drawSpine(tape, labels, style),
    body.graphic,
    ...(body.isFlapUsed ? [] : [drawSideSummaries(tape, labels, style)]),
    drawMarks(trim, panels),
    drawFooter(trim, paperId, labels),
  ]);
  const layers = [...drawBackground(panels, style), { shapes: drawReel(style) }, { shapes }];
  const drawing = { bounds: getPrintedArea(trim), layers };
  return { paperId, page: getPageRect(paperId, trim), trim, panels, drawing, textRuns };
}
