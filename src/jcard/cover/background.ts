import type { Design, PatternId } from '@/constants/designs';
import { mixColors } from '@/src/artwork/color';
import {
  createDiagonalGradient,
  type Gradient,
  type Layer,
  type Shape,
} from '@/src/artwork/drawing';
import { FINISH_STOPS } from '@/src/artwork/finishes';
import { createRectPath, insetRect, type Rect } from '@/src/artwork/paths';
import { getPatternPaths } from '@/src/artwork/patterns';

import type { CardStyle } from '../cardStyle';
import { BLEED, CARD_HEIGHT, FRONT, getTrimRect, SPINE } from '../dimensions';
import { REEL_CENTER } from './reel';
import { transformShapes } from '../graphic';
import type { Panel } from '../types';

const SHELL: Rect = {
  x: SPINE.x,
  y: -BLEED,
  width: SPINE.width + FRONT.width + BLEED,
  height: CARD_HEIGHT + 2 * BLEED,
};

/** The stops are mixed to opaque colors, since PDF printers differ on transparent gradients. */
function createFinishGradient({ shellColor, finish }: Design): Gradient {
  const stops = FINISH_STOPS[finish].map(({ offset, color, opacity }) => ({
    offset,
    color: mixColors(shellColor, color, opacity),
    opacity: 1,
  }));
  return createDiagonalGradient(SHELL, stops);
}

function fillWithPattern(patternId: PatternId, { x, y, width, height }: Rect): Shape[] {
  return transformShapes(getPatternPaths(patternId, width, height), `translate(${x} ${y})`);
}

function drawPattern({ patternId }: Design): Shape[] {
  if (patternId !== 'sunRays') {
    return patternId ? fillWithPattern(patternId, SHELL) : [];
  }
  // The rays fan out from the bottom center of their rectangle. Two fans surround the reel.
  const { x, y } = REEL_CENTER;
  const fanRect = { ...SHELL, width: 2 * (x - SHELL.x), height: y - SHELL.y };
  const fan = fillWithPattern(patternId, fanRect);
  return [...fan, ...transformShapes(fan, `rotate(180 ${x} ${y})`)];
}

/** Draws the paper, and the shell over the spine and the front, out to the bleed. */
export function drawBackground(panels: Panel[], style: CardStyle): Layer[] {
  if (style.isInkSaving) {
    return [];
  }
  const paperPath = createRectPath(insetRect(getTrimRect(panels), -BLEED));
  const hasFoldOut = panels.at(-1) !== FRONT;
  const shellPath = createRectPath(hasFoldOut ? { ...SHELL, width: SHELL.width - BLEED } : SHELL);
  const shell = { d: shellPath, fill: createFinishGradient(style.design) };
  return [
    { shapes: [{ d: paperPath, fill: style.paper }, shell] },
    { shapes: drawPattern(style.design), clipPath: shellPath },
  ];
}
