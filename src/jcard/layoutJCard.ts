import { layoutBody } from './body/layoutBody';
import { createCardStyle } from './cardStyle';
import { drawBackground } from './cover/background';
import { drawFront } from './cover/front';
import { drawReel } from './cover/reel';
import { drawSideSummaries } from './cover/sideSummaries';
import { drawSpine } from './cover/spine';
import { CARD_HEIGHT, FLAP, FRONT, SPINE, sumPanelWidths } from './dimensions';
import { mergeDrawings, translateDrawing } from './drawing';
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
  const cardPanels = [FLAP, SPINE, FRONT, ...body.foldOuts];
  const width = sumPanelWidths(cardPanels);
  const card = mergeDrawings([
    { artwork: drawBackground(cardPanels, style) + drawReel(style), textRuns: [] },
    drawFront(tape, labels, style),
    drawSpine(tape, labels, style),
    body.drawing,
    ...(body.isFlapUsed ? [] : [drawSideSummaries(tape, labels, style)]),
  ]);

  const page = getPageRect(paperId);
  const origin = { x: (page.width - width) / 2, y: (page.height - CARD_HEIGHT) / 2 };
  const trim = { ...origin, width, height: CARD_HEIGHT };
  const panels = cardPanels.map((panel) => ({ ...panel, x: origin.x + panel.x, y: origin.y }));
  const sheet = mergeDrawings([
    translateDrawing(card, origin),
    drawMarks(trim, panels),
    drawFooter(trim, paperId, labels),
  ]);
  return { ...sheet, paperId, page, printedArea: getPrintedArea(trim), trim, panels };
}
