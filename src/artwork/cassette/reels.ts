import { BLACK, WHITE } from '../color';
import { createVerticalGradient, type Drawing, type Shape } from '../drawing';
import { createLightStops } from '../finishes';
import { getNoise } from '../noise';
import {
  createCirclePath,
  createPolygonPath,
  createRange,
  createRoundedRectPath,
  getPolarPoint,
  insetRect,
  ORIGIN,
  repeatRadially,
  transformPath,
  type Point,
} from '../paths';
import { CENTER_X, FULL_PACK_RADIUS, WINDOW } from './geometry';

const HUB_RADIUS = 5.7;
const HUB_COLOR = '#F7F3E8';
const INTERIOR_COLOR = '#0C0B0D';
const TEETH_PATH = repeatRadially('M-0.68,-4.3L0.68,-4.3L0.52,-2.75L-0.52,-2.75Z', 6);
/** The tape clamp breaks the hub's sixfold symmetry, which shows its direction of rotation. */
const CLAMP_PATH = 'M1.3,-5.25Q2.85,-4.9 3.9,-3.75L3.3,-3.17Q2.4,-4.15 1.1,-4.44Z';

export const WINDOW_PATH = createRoundedRectPath(WINDOW, WINDOW.height / 2);
export const INTERIOR_SHAPE: Shape = { d: WINDOW_PATH, fill: INTERIOR_COLOR };

/** Two opposite sectors: the reflection of one light on concentric windings. */
function createSheenPath(center: Point, radius: number, spreadDegrees: number): string {
  return [-8, 172]
    .map((axisDegrees) => {
      const arcPoints = [-1, -0.5, 0, 0.5, 1].map((step) =>
        getPolarPoint(center, radius, axisDegrees + step * spreadDegrees)
      );
      return createPolygonPath([center, ...arcPoints]);
    })
    .join('');
}

export function drawPack(center: Point, radius: number): Shape[] {
  const windings = createRange(30).map((index) =>
    createCirclePath(center, radius * (0.26 + (index + getNoise(index) * 0.7) * 0.024))
  );
  return [
    {
      d: createCirclePath(center, radius - 0.15),
      fill: '#38201A',
      stroke: '#8A5A44',
      strokeWidth: 0.3,
    },
    ...[20, 13, 8, 4].map((spreadDegrees) => ({
      d: createSheenPath(center, radius, spreadDegrees),
      fill: '#F2A47C',
      opacity: 0.09,
    })),
    { d: windings.join(''), stroke: '#1E0E06', strokeWidth: radius * 0.006, opacity: 0.4 },
  ];
}

export function drawHub(center: Point): Shape[] {
  return [
    {
      d: createCirclePath(center, HUB_RADIUS),
      fill: HUB_COLOR,
      stroke: '#1E0E06',
      strokeWidth: 0.3,
    },
    {
      d: createCirclePath(center, 4.05),
      fill: INTERIOR_COLOR,
      stroke: '#BDB6A4',
      strokeWidth: 0.35,
    },
    { d: transformPath(TEETH_PATH, center), fill: HUB_COLOR },
    { d: transformPath(CLAMP_PATH, center), fill: '#E2432B' },
  ];
}

const GAUGE_PATH = createRange(9)
  .map((index) => `M${CENTER_X + (index - 4) * 2},34.6v${index % 4 === 0 ? -1.9 : -1}`)
  .join('');

/** The clear pane in front of the reels. */
export const GLASS_DRAWING: Drawing = {
  bounds: insetRect(WINDOW, -0.5),
  layers: [
    {
      shapes: [
        {
          d: WINDOW_PATH,
          fill: createVerticalGradient(
            WINDOW,
            createLightStops([
              [0, -0.5],
              [0.2, -0.06],
              [1, 0.04],
            ])
          ),
        },
        {
          d: 'M45,22.1h8l-7,13.8h-8ZM54.4,22.1h1.8l-7,13.8h-1.8Z',
          fill: createVerticalGradient(
            WINDOW,
            createLightStops([
              [0, 0.2],
              [1, 0.02],
            ])
          ),
        },
        { d: GAUGE_PATH, stroke: WHITE, strokeWidth: 0.2, opacity: 0.6 },
        { d: WINDOW_PATH, stroke: BLACK, strokeWidth: 0.4, opacity: 0.7 },
      ],
    },
  ],
};

function createCenteredDrawing(shapes: Shape[], radius: number): Drawing {
  return {
    bounds: { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius },
    layers: [{ shapes }],
  };
}

export const HUB_DRAWING = createCenteredDrawing(drawHub(ORIGIN), HUB_RADIUS + 0.5);
export const FULL_PACK_DRAWING = createCenteredDrawing(
  drawPack(ORIGIN, FULL_PACK_RADIUS),
  FULL_PACK_RADIUS
);
