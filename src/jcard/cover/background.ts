import type { Design, PatternId } from '@/constants/designs';
import { mixColors } from '@/src/artwork/color';
import { FINISH_STOPS } from '@/src/artwork/finishes';
import { createRectPath, insetRect, type Rect } from '@/src/artwork/paths';
import { getPatternPaths } from '@/src/artwork/patterns';

import type { CardStyle } from '../cardStyle';
import { BLEED, CARD_HEIGHT, FRONT, SPINE, sumPanelWidths } from '../dimensions';
import { REEL_CENTER } from './reel';
import { createElement, fillPath } from '../svg';
import type { Panel } from '../types';

const SHELL: Rect = {
  x: SPINE.x,
  y: -BLEED,
  width: SPINE.width + FRONT.width + BLEED,
  height: CARD_HEIGHT + 2 * BLEED,
};

/** The stops are mixed to opaque colors, since PDF printers differ on transparent gradients. */
function defineFinish({ shellColor, finish }: Design): string {
  const stops = FINISH_STOPS[finish].map(({ offset, color, opacity }) =>
    createElement('stop', { offset, 'stop-color': mixColors(shellColor, color, opacity) })
  );
  const attributes = { id: 'j-card-finish', x1: 0, y1: 0, x2: 1, y2: 1 };
  return createElement('linearGradient', attributes, stops.join(''));
}

function fillWithPattern(patternId: PatternId, { x, y, width, height }: Rect): string {
  const paths = getPatternPaths(patternId, width, height).map((path) =>
    createElement('path', path)
  );
  return createElement('g', { transform: `translate(${x} ${y})` }, paths.join(''));
}

function drawPattern({ patternId }: Design): string {
  if (patternId !== 'sunRays') {
    return patternId ? fillWithPattern(patternId, SHELL) : '';
  }
  // The rays fan out from the bottom center of their rectangle. Two fans make the reel their sun.
  const { x, y } = REEL_CENTER;
  const fan = fillWithPattern(patternId, {
    ...SHELL,
    width: 2 * (x - SHELL.x),
    height: y - SHELL.y,
  });
  return fan + createElement('g', { transform: `rotate(180 ${x} ${y})` }, fan);
}

/** Draws the paper, and the shell over the spine and the front, out to the bleed. */
export function drawBackground(panels: Panel[], style: CardStyle): string {
  if (style.isInkSaving) {
    return '';
  }
  const trim = { x: 0, y: 0, width: sumPanelWidths(panels), height: CARD_HEIGHT };
  const isFrontTrimmed = panels.at(-1) === FRONT;
  const shellPath = createRectPath(
    isFrontTrimmed ? SHELL : { ...SHELL, width: SHELL.width - BLEED }
  );
  const clipShape = createElement('path', { d: shellPath });
  const clipPath = createElement('clipPath', { id: 'j-card-shell' }, clipShape);
  return [
    createElement('defs', {}, defineFinish(style.design) + clipPath),
    fillPath(createRectPath(insetRect(trim, -BLEED)), style.paper),
    fillPath(shellPath, 'url(#j-card-finish)'),
    createElement('g', { 'clip-path': 'url(#j-card-shell)' }, drawPattern(style.design)),
  ].join('');
}
