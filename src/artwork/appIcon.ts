import { DEFAULT_STRIPE_COLOR, LIGHT_LABEL } from '@/constants/designs';

import { BLACK, lightenColor, WHITE } from './color';
import { createColorStops, createVerticalGradient, type Drawing, type Shape } from './drawing';
import {
  createCirclePath,
  createRectPath,
  createRoundedRectPath,
  repeatRadially,
  transformPath,
  type Rect,
} from './paths';
import { HEART_PATH } from './patterns';

// A simplified cassette that is centered on the origin.
const SHELL: Rect = { x: -50, y: -34, width: 100, height: 68 };
const HUB_CENTERS = [-26, 26].map((x) => ({ x, y: -7 }));

const SHELL_PATH = createRoundedRectPath(SHELL, 9);
const WINDOW_PATH = createRoundedRectPath({ x: -41, y: -22, width: 82, height: 30 }, 15);
const HEAD_PATH =
  'M-28,30Q-30.4,30 -29.6,27.6L-26.6,18.4Q-25.8,16 -23.2,16H23.2Q25.8,16 26.6,18.4L29.6,27.6Q30.4,30 28,30Z';
const HOLES_PATH = [-15, 15].map((x) => createCirclePath({ x, y: 23.2 }, 2.9)).join('');
const CENTER_HEART_PATH = transformPath(HEART_PATH, { y: -6.6, scale: 11.4 });
const HUBS_PATH = HUB_CENTERS.map((center) => createCirclePath(center, 8.2)).join('');
const TEETH_PATH = HUB_CENTERS.map((center) =>
  transformPath(repeatRadially('M-1.3,-8L1.3,-8L1.1,-4.6Q0,-4 -1.1,-4.6Z', 6), center)
).join('');

/** The shell's corners stay inside Android's safe zone, a circle of 66/108 of the canvas. */
const ADAPTIVE_CANVAS_SIZE = 200;
/** Android masks a splash icon to a circle, so the canvas holds the shell's diagonal. */
const SPLASH_CANVAS_SIZE = 122;
const ICON_CANVAS_SIZE = 126;

type MarkColors = Record<'shell' | 'inset' | 'detail' | 'heart', Shape['fill']>;

const ICON_COLORS: MarkColors = {
  shell: createVerticalGradient(
    SHELL,
    createColorStops([lightenColor(LIGHT_LABEL.paper, 0.6), '#F8E9C8'])
  ),
  inset: LIGHT_LABEL.ink,
  detail: LIGHT_LABEL.paper,
  heart: DEFAULT_STRIPE_COLOR,
};

function drawMark(canvasSize: number, { shell, inset, detail, heart }: MarkColors): Drawing {
  const shapes = [
    { d: SHELL_PATH, fill: shell },
    { d: WINDOW_PATH + HEAD_PATH, fill: inset },
    { d: HUBS_PATH, stroke: detail, strokeWidth: 2.9 },
    { d: TEETH_PATH + HOLES_PATH, fill: detail },
    { d: CENTER_HEART_PATH, fill: heart },
  ];
  return {
    bounds: { x: -canvasSize / 2, y: -canvasSize / 2, width: canvasSize, height: canvasSize },
    layers: [{ shapes }],
  };
}

export function drawAppIcon(): Drawing {
  const { bounds, layers } = drawMark(ICON_CANVAS_SIZE, ICON_COLORS);
  const background = {
    d: createRectPath(bounds),
    fill: createVerticalGradient(
      bounds,
      createColorStops(['#FF7A45', DEFAULT_STRIPE_COLOR, '#F5412F'])
    ),
  };
  return { bounds, layers: [{ shapes: [background] }, ...layers] };
}

export function drawAdaptiveForeground(): Drawing {
  return drawMark(ADAPTIVE_CANVAS_SIZE, ICON_COLORS);
}

/** Returns a luminance mask: white is opaque and black is transparent. */
export function drawMonochromeMask(): Drawing {
  return drawMark(ADAPTIVE_CANVAS_SIZE, {
    shell: WHITE,
    inset: BLACK,
    detail: WHITE,
    heart: WHITE,
  });
}

export function drawSplashIcon(): Drawing {
  return drawMark(SPLASH_CANVAS_SIZE, { ...ICON_COLORS, shell: DEFAULT_STRIPE_COLOR });
}
