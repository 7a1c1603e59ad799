import { LIGHT_LABEL } from '@/constants/designs';
import { mixColors } from '@/src/artwork/color';
import type { Shape } from '@/src/artwork/drawing';
import {
  createCirclePath,
  createPolylinePath,
  repeatRadially,
  transformPath,
} from '@/src/artwork/paths';

import type { CardStyle } from '../cardStyle';
import { BLEED, FRONT, STRIPES_TOP } from '../dimensions';

/** `tint` is the fraction of the paper color in the stripe. */
type Stripe = { radius: number; width: number; tint: number };

const HUB_RADIUS = 10.8;
const GROOVE_RADIUS = 8.8;
const BORE_RADIUS = 6.4;
const TOOTH_PATH = 'M-0.95,-6.7L0.95,-6.7L0.95,-4.5L-0.95,-4.5Z';
const OUTLINE_WIDTH = 0.35;

const MAIN_STRIPE: Stripe = { radius: 14.9, width: 7.4, tint: 0 };
const STRIPES: Stripe[] = [
  MAIN_STRIPE,
  { radius: 20.1, width: 1.8, tint: 0.3 },
  { radius: 22.05, width: 0.9, tint: 0.55 },
];
/** Lies under the stripes, so that they show on a shell of their own color. */
const BACKING: Stripe = { radius: 16.85, width: 12.5, tint: 1 };

export const REEL_CENTER = {
  x: FRONT.x + 37.5,
  y: STRIPES_TOP - BACKING.radius + BACKING.width / 2,
};
export const MAIN_STRIPE_CENTER_Y = REEL_CENTER.y + MAIN_STRIPE.radius;

const SOLID_STRIPES = [BACKING, ...STRIPES];
const OUTLINED_STRIPES = [
  BACKING,
  ...STRIPES.map((stripe) => ({ ...stripe, width: OUTLINE_WIDTH })),
  MAIN_STRIPE,
  { ...MAIN_STRIPE, width: MAIN_STRIPE.width - 2 * OUTLINE_WIDTH, tint: 1 },
];

function createRingPath(radius: number): string {
  return createCirclePath(REEL_CENTER, radius);
}

/** Runs from the flap's bleed to the bottom of the ring with the same `radius`. */
function createTangentPath(radius: number, layerIndex: number): string {
  const y = REEL_CENTER.y + radius;
  return createPolylinePath([
    { x: -BLEED, y },
    // Each layer covers the end of the one below, which would otherwise show as a seam.
    { x: REEL_CENTER.x + (layerIndex - 3) * 0.25, y },
  ]);
}

function drawStripes(
  createPath: (radius: number, layerIndex: number) => string,
  style: CardStyle
): Shape[] {
  const stripes = style.isInkSaving ? OUTLINED_STRIPES : SOLID_STRIPES;
  return stripes.map(({ radius, width, tint }, index) => ({
    d: createPath(radius, index),
    stroke: mixColors(style.stripe, style.paper, tint),
    strokeWidth: width,
  }));
}

function drawHub(style: CardStyle): Shape[] {
  const { paper, ink } = style.isInkSaving ? style : LIGHT_LABEL;
  return [
    { d: createRingPath(HUB_RADIUS), fill: paper },
    { d: createRingPath(GROOVE_RADIUS), stroke: mixColors(ink, paper, 0.65), strokeWidth: 0.2 },
    { d: createRingPath(BORE_RADIUS), fill: ink },
    { d: transformPath(repeatRadially(TOOTH_PATH, 6), REEL_CENTER), fill: paper },
  ];
}

/** Draws the stripes, which cross the flap and the spine and wind onto a hub on the front. */
export function drawReel(style: CardStyle): Shape[] {
  return [
    ...drawStripes(createRingPath, style),
    ...drawStripes(createTangentPath, style),
    ...drawHub(style),
  ];
}
