import { createRoundedRectPath, type Rect } from '@/src/artwork/paths';
import { sumDurationsMs } from '@/src/tape/sides';

import type { CardStyle } from '../cardStyle';
import { MIN_FONT_SIZE, SPINE, STRIPES_TOP, TEXT_INSET } from '../dimensions';
import { mergeGraphics, rotateGraphic, translateGraphic } from '../graphic';
import { MAIN_STRIPE_CENTER_Y } from './reel';
import { drawLabel } from '../shapes';
import { layoutLabelText } from '../text/labelText';
import { createBoldSpan, createRegularSpan, createTextRun } from '../text/textRuns';
import type { Graphic, JCardLabels, JCardTape } from '../types';

// Before rotation: x runs down the spine and y across it.
const LABEL: Rect = { x: 4.5, y: 2, width: STRIPES_TOP - 9, height: SPINE.width - 4 };
const TITLE_BOX: Rect = {
  x: LABEL.x + 3,
  y: TEXT_INSET,
  width: LABEL.width - 6,
  height: SPINE.width - 2 * TEXT_INSET,
};

const MS_PER_MINUTE = 60_000;

function drawTitle(title: string, style: CardStyle): Graphic {
  const label = {
    shapes: [drawLabel(createRoundedRectPath(LABEL, 0.8), style)],
    textRuns: layoutLabelText(title, TITLE_BOX, {
      font: style.font,
      color: style.ink,
      align: 'center',
      maxCapHeight: 4,
    }),
  };
  return translateGraphic(rotateGraphic(label), { x: SPINE.x + SPINE.width, y: 0 });
}

/** Prints the runtime where the spine of a blank tape has its length. */
function drawMinutes(tape: JCardTape, labels: JCardLabels, style: CardStyle): Graphic {
  const minuteCount = Math.max(1, Math.round(sumDurationsMs(tape.tracks) / MS_PER_MINUTE));
  const x = SPINE.x + SPINE.width / 2;
  const countRun = createTextRun([createBoldSpan(String(minuteCount), style.stripeInk)], {
    x,
    y: MAIN_STRIPE_CENTER_Y + 0.3,
    fontSize: 4,
    align: 'center',
  });
  const unitRun = createTextRun(
    [createRegularSpan(labels.minutes.toUpperCase(), style.stripeInk)],
    {
      x,
      y: MAIN_STRIPE_CENTER_Y + 2.5,
      fontSize: MIN_FONT_SIZE,
      align: 'center',
    }
  );
  return { shapes: [], textRuns: [countRun, unitRun] };
}

export function drawSpine(tape: JCardTape, labels: JCardLabels, style: CardStyle): Graphic {
  return mergeGraphics([drawTitle(tape.title, style), drawMinutes(tape, labels, style)]);
}
