import type { Design } from '@/constants/designs';
import type { Side } from '@/src/tape/types';

import type { Drawing } from '../drawing';
import { CASSETTE_BOUNDS, getPackRadius, HUB_CENTERS, REELS } from './geometry';
import { drawLabel, drawStereoMark } from './label';
import { drawHub, drawPack, GLASS_DRAWING, INTERIOR_SHAPE, WINDOW_PATH } from './reels';
import { SCREW_SHAPES } from './screws';
import { drawShell } from './shell';

const THUMBNAIL_PROGRESS = 0.15;

/** Draws everything behind the reels. */
export function drawCassetteBody(design: Design, stripeColor: string, side: Side): Drawing {
  const screwShapes = side === 'A' ? SCREW_SHAPES : [];
  return {
    bounds: CASSETTE_BOUNDS,
    layers: [
      ...drawShell(design),
      { shapes: [...drawLabel(design, stripeColor, side), INTERIOR_SHAPE, ...screwShapes] },
    ],
  };
}

/** Draws Side A with static reels. */
export function drawCassetteThumbnail(design: Design, stripeColor: string): Drawing {
  const reelShapes = REELS.flatMap((reel) => [
    ...drawPack(HUB_CENTERS[reel], getPackRadius(reel, THUMBNAIL_PROGRESS)),
    ...drawHub(HUB_CENTERS[reel]),
  ]);
  return {
    bounds: CASSETTE_BOUNDS,
    layers: [
      ...drawCassetteBody(design, stripeColor, 'A').layers,
      { shapes: [drawStereoMark(stripeColor)] },
      { shapes: reelShapes, clipPath: WINDOW_PATH },
      ...GLASS_DRAWING.layers,
    ],
  };
}
