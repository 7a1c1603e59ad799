import { DEFAULT_STRIPE_COLOR, LIGHT_LABEL } from '@/constants/designs';

import { BLACK, darkenColor, lightenColor, WHITE } from './color';
import { createColorStops, createVerticalGradient, type Drawing, type Paint } from './drawing';
import {
  createCirclePath,
  createRectPath,
  createRoundedRectPath,
  repeatRadially,
  transformPath,
  type Rect,
} from './paths';
import { HEART_PATH } from './patterns';

type MarkPaints = Record<'shell' | 'head' | 'label' | 'hubs' | 'heart', Paint>;

// A simplified cassette, centered on the origin, with a heart between its hubs.
const SHELL: Rect = { x: -50, y: -34, width: 100, height: 68 };
const HUB_CENTERS = [-28, 28].map((x) => ({ x, y: -6.5 }));
const MARK_TRANSFORM = 'rotate(-8)';

const SHELL_PATH = createRoundedRectPath(SHELL, 8.5);
const LABEL_PATH = 'M-38,-27.5H38L43.5,-22V11Q43.5,14 40.5,14H-40.5Q-43.5,14 -43.5,11V-22Z';
const HEAD_PATH = 'M-32,34L-28.4,22Q-27.7,19.8 -25.4,19.8H25.4Q27.7,19.8 28.4,22L32,34Z';
const HOLES_PATH = [-19, -8, 8, 19]
  .map((x) => createCirclePath({ x, y: 25.4 + Math.abs(x) / 8 }, 2.3))
  .join('');
const CENTER_HEART_PATH = transformPath(HEART_PATH, { y: -6.2, scale: 14.2 });
const HUBS_PATH = HUB_CENTERS.map((center) => createCirclePath(center, 8.4)).join('');
const TEETH_PATH = HUB_CENTERS.map((center) =>
  transformPath(repeatRadially('M-1.4,-8L1.4,-8L1.15,-4.5Q0,-3.9 -1.15,-4.5Z', 6), center)
).join('');

const ICON_CANVAS_SIZE = 128;
/** The shell's corners stay inside Android's safe zone, a circle of 66/108 of the canvas. */
const ADAPTIVE_CANVAS_SIZE = 200;
/** Android masks a splash icon to a circle, so the canvas holds the shell's diagonal. */
const SPLASH_CANVAS_SIZE = 122;

const ICON_PAINTS: MarkPaints = {
  shell: createVerticalGradient(SHELL, createColorStops(['#2B3060', LIGHT_LABEL.ink, '#14172E'])),
  head: '#3A4073',
  label: lightenColor(LIGHT_LABEL.paper, 0.2),
  hubs: LIGHT_LABEL.ink,
  heart: DEFAULT_STRIPE_COLOR,
};

function drawMark(canvasSize: number, paints: MarkPaints): Drawing {
  const shapes = [
    { d: SHELL_PATH, fill: paints.shell },
    { d: HEAD_PATH, fill: paints.head },
    { d: LABEL_PATH + HOLES_PATH, fill: paints.label },
    { d: HUBS_PATH, stroke: paints.hubs, strokeWidth: 3.4 },
    { d: TEETH_PATH, fill: paints.hubs },
    { d: CENTER_HEART_PATH, fill: paints.heart },
  ];
  return {
    bounds: { x: -canvasSize / 2, y: -canvasSize / 2, width: canvasSize, height: canvasSize },
    layers: [{ shapes: shapes.map((shape) => ({ ...shape, transform: MARK_TRANSFORM })) }],
  };
}

export function drawAppIcon(): Drawing {
  const { bounds, layers } = drawMark(ICON_CANVAS_SIZE, ICON_PAINTS);
  const stops = createColorStops(['#FF8A4C', '#FF6A3D', DEFAULT_STRIPE_COLOR]);
  const background = { d: createRectPath(bounds), fill: createVerticalGradient(bounds, stops) };
  return { bounds, layers: [{ shapes: [background] }, ...layers] };
}

export function drawAdaptiveForeground(): Drawing {
  return drawMark(ADAPTIVE_CANVAS_SIZE, ICON_PAINTS);
}

/** Returns a luminance mask: white is opaque and black is transparent. */
export function drawMonochromeMask(): Drawing {
  const paints = { shell: WHITE, head: WHITE, label: BLACK, hubs: WHITE, heart: WHITE };
  return drawMark(ADAPTIVE_CANVAS_SIZE, paints);
}

export function drawSplashIcon(): Drawing {
  const shell = DEFAULT_STRIPE_COLOR;
  return drawMark(SPLASH_CANVAS_SIZE, { ...ICON_PAINTS, shell, head: darkenColor(shell, 0.16) });
}
