import { createRoundedRectPath } from '@/src/artwork/paths';
import { getSideTracks, sumDurationsMs } from '@/src/tape/sides';
import { SIDES, type Side } from '@/src/tape/types';
import { formatDurationMs } from '@/src/utils/formatDurationMs';

import type { CardStyle } from '../cardStyle';
import { FLAP, STRIPES_TOP } from '../dimensions';
import { mergeGraphics, translateGraphic } from '../graphic';
import { drawRule } from '../shapes';
import {
  createBoldSpan,
  createRegularSpan,
  createTextRun,
  getCenteredBaseline,
} from '../text/textRuns';
import type { Graphic, JCardLabels, JCardTape, TextRun, TextSpan } from '../types';

const SUMMARY_HEIGHT = STRIPES_TOP / 2;
const BADGE = { x: -5.5, y: 9, width: 11, height: 11 };
const RULE_INSET = 4.5;

function centerSpan(span: TextSpan, centerY: number, fontSize: number): TextRun {
  const y = getCenteredBaseline(centerY, fontSize);
  return createTextRun([span], { x: 0, y, fontSize, align: 'center' });
}

function drawSideSummary(
  tape: JCardTape,
  side: Side,
  labels: JCardLabels,
  style: CardStyle
): Graphic {
  const tracks = getSideTracks(tape, side);
  const trackCount = labels.formatTrackCount(tracks.length).toUpperCase();
  const [fill, letterColor] = style.isInkSaving
    ? [style.paper, style.ink]
    : [style.ink, style.paper];
  return {
    shapes: [{ d: createRoundedRectPath(BADGE, 1.8), fill, stroke: style.ink, strokeWidth: 0.35 }],
    textRuns: [
      centerSpan(createBoldSpan(side, letterColor), BADGE.y + BADGE.height / 2, 9),
      centerSpan(createBoldSpan(formatDurationMs(sumDurationsMs(tracks)), style.ink), 26, 5),
      centerSpan(createRegularSpan(trackCount, style.secondaryInk), 31, 2.6),
    ],
  };
}

/** Draws each side's runtime and track count, for a flap that holds no tracks or liner notes. */
export function drawSideSummaries(tape: JCardTape, labels: JCardLabels, style: CardStyle): Graphic {
  const summaries = SIDES.map((side, index) =>
    translateGraphic(drawSideSummary(tape, side, labels, style), {
      x: FLAP.width / 2,
      y: index * SUMMARY_HEIGHT,
    })
  );
  const ruleStart = { x: RULE_INSET, y: SUMMARY_HEIGHT };
  const rule = drawRule(ruleStart, FLAP.width - 2 * RULE_INSET, style.rule);
  return mergeGraphics([...summaries, { shapes: [rule], textRuns: [] }]);
}
