import { createPolygonPath, type Rect } from '@/src/artwork/paths';
import { sumDurationsMs } from '@/src/tape/sides';
import { formatDurationMs } from '@/src/utils/formatDurationMs';

import type { CardStyle } from '../cardStyle';
import { FRONT, MIN_FONT_SIZE } from '../dimensions';
import { mergeGraphics } from '../graphic';
import { MAIN_STRIPE_CENTER_Y } from './reel';
import { drawLabel, drawRule } from '../shapes';
import { isRtlParagraph } from '../text/direction';
import { layoutLabelText, measureMinHeight } from '../text/labelText';
import {
  createBoldSpan,
  createRegularSpan,
  createTextRun,
  getCenteredBaseline,
} from '../text/textRuns';
import type { Graphic, JCardLabels, JCardTape, TextRun } from '../types';

type Dedication = { caption: string; name: string; height: number };

const LABEL: Rect = { x: FRONT.x + 4.5, y: 4.5, width: FRONT.width - 9, height: 43 };
const LABEL_CHAMFER = 3.4;
const LABEL_PADDING = 3.6;
const TEXT_LEFT = LABEL.x + LABEL_PADDING;
const TEXT_WIDTH = LABEL.width - 2 * LABEL_PADDING;
const TEXT_TOP = LABEL.y + 2.8;
const TEXT_BOTTOM = LABEL.y + LABEL.height - 0.6;

const MIN_DEDICATION_HEIGHT = 6.6;
const DEDICATION_PADDING = 0.5;
const CAPTION_WIDTH = 7;
const NAME_WIDTH = TEXT_WIDTH - CAPTION_WIDTH;
const SUMMARY_FONT_SIZE = 2.9;

/** The outline of a cassette's label, whose top corners are chamfered. */
function createLabelPath({ x, y, width, height }: Rect): string {
  return createPolygonPath([
    { x: x + LABEL_CHAMFER, y },
    { x: x + width - LABEL_CHAMFER, y },
    { x: x + width, y: y + LABEL_CHAMFER },
    { x: x + width, y: y + height },
    { x, y: y + height },
    { x, y: y + LABEL_CHAMFER },
  ]);
}

function measureDedication(caption: string, name: string, style: CardStyle): Dedication {
  const textHeight = measureMinHeight(name, NAME_WIDTH, style.font) + 2 * DEDICATION_PADDING;
  return { caption, name, height: name ? Math.max(textHeight, MIN_DEDICATION_HEIGHT) : 0 };
}

function drawDedication(dedication: Dedication, top: number, style: CardStyle): Graphic {
  const { caption, name, height } = dedication;
  if (!name) {
    return { shapes: [], textRuns: [] };
  }
  const captionRun = createTextRun([createBoldSpan(caption.toUpperCase(), style.accentInk)], {
    x: TEXT_LEFT,
    y: getCenteredBaseline(top + height / 2, MIN_FONT_SIZE),
    fontSize: MIN_FONT_SIZE,
  });
  const nameRuns = layoutLabelText(
    name,
    {
      x: TEXT_LEFT + CAPTION_WIDTH,
      y: top + DEDICATION_PADDING,
      width: NAME_WIDTH,
      height: height - 2 * DEDICATION_PADDING,
    },
    { font: style.font, color: style.ink, align: 'left', maxCapHeight: 2.7 }
  );
  return {
    shapes: [drawRule({ x: TEXT_LEFT, y: top }, TEXT_WIDTH, style.rule)],
    textRuns: [captionRun, ...nameRuns],
  };
}

function layoutTitle(title: string, bottom: number, style: CardStyle): TextRun[] {
  const align = isRtlParagraph(title) ? 'right' : 'left';
  return layoutLabelText(
    title,
    { x: TEXT_LEFT, y: TEXT_TOP, width: TEXT_WIDTH, height: bottom - TEXT_TOP - 2 },
    { font: style.font, color: style.ink, align, maxCapHeight: 14 }
  );
}

function layoutSummary(tape: JCardTape, labels: JCardLabels, style: CardStyle): TextRun {
  const trackCount = labels.formatTrackCount(tape.tracks.length).toUpperCase();
  const runtime = formatDurationMs(sumDurationsMs(tape.tracks));
  return createTextRun(
    [
      createBoldSpan(labels.stereo.toUpperCase(), style.stripeInk),
      createRegularSpan(` · ${trackCount} · ${runtime}`, style.stripeInk),
    ],
    {
      x: LABEL.x,
      y: getCenteredBaseline(MAIN_STRIPE_CENTER_Y, SUMMARY_FONT_SIZE),
      fontSize: SUMMARY_FONT_SIZE,
    }
  );
}

export function drawFront(tape: JCardTape, labels: JCardLabels, style: CardStyle): Graphic {
  const recipient = measureDedication(labels.to, tape.toLine, style);
  const sender = measureDedication(labels.from, tape.fromLine, style);
  const senderTop = TEXT_BOTTOM - sender.height;
  const recipientTop = senderTop - recipient.height;
  return mergeGraphics([
    {
      shapes: [drawLabel(createLabelPath(LABEL), style)],
      textRuns: layoutTitle(tape.title, recipientTop, style),
    },
    drawDedication(recipient, recipientTop, style),
    drawDedication(sender, senderTop, style),
    { shapes: [], textRuns: [layoutSummary(tape, labels, style)] },
  ]);
}
