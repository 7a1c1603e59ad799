import type { Rect } from '@/src/artwork/paths';

import type { Panel, PanelId } from './types';

export function convertPtToMm(lengthPt: number): number {
  return (lengthPt * 25.4) / 72;
}

export const CARD_HEIGHT = 101.6;
export const BLEED = 3;
/** The minimum distance from text to a cut or a fold. */
export const TEXT_INSET = 3;
export const MIN_FONT_SIZE = convertPtToMm(6);
export const HAIRLINE_WIDTH = 0.15;

/** The stripes cross the flap, the spine and the front below this y coordinate. */
export const STRIPES_TOP = 84.6;

function createPanel(id: PanelId, width: number, previous?: Panel): Panel {
  return { id, x: previous ? previous.x + previous.width : 0, y: 0, width, height: CARD_HEIGHT };
}

export const FLAP = createPanel('flap', 25.4);
export const SPINE = createPanel('spine', 12.7, FLAP);
export const FRONT = createPanel('front', 65.1, SPINE);
const FIRST_FOLD_OUT = createPanel('firstFoldOut', 63.5, FRONT);
export const FOLD_OUTS = [FIRST_FOLD_OUT, createPanel('secondFoldOut', 61.5, FIRST_FOLD_OUT)];

export function getTrimRect(panels: readonly Panel[]): Rect {
  const width = panels.reduce((totalWidth, panel) => totalWidth + panel.width, 0);
  return { x: 0, y: 0, width, height: CARD_HEIGHT };
}
