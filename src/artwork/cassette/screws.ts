import { BLACK, WHITE } from '../color';
import type { Shape } from '../drawing';
import { createCirclePath, transformPath } from '../paths';
import { CENTER_X } from './geometry';

const SCREWS = [
  { x: 3.4, y: 3.5, rotationDegrees: 20 },
  { x: 97, y: 3.5, rotationDegrees: 55 },
  { x: 3.4, y: 60.2, rotationDegrees: 70 },
  { x: 97, y: 60.2, rotationDegrees: 10 },
  { x: CENTER_X, y: 52.6, rotationDegrees: 45 },
];
const SLOT_PATH = 'M-0.85,0L0.85,0M0,-0.85L0,0.85';

function createDiscsPath(radius: number, offsetY = 0): string {
  return SCREWS.map(({ x, y }) => createCirclePath({ x, y: y + offsetY }, radius)).join('');
}

export const SCREW_SHAPES: Shape[] = [
  { d: createDiscsPath(1.8, 0.22), fill: WHITE, opacity: 0.22 },
  { d: createDiscsPath(1.8), fill: BLACK, opacity: 0.55 },
  { d: createDiscsPath(1.4), fill: '#868B94' },
  { d: createDiscsPath(1.16, -0.2), fill: '#CDD1D7' },
  {
    d: SCREWS.map((placement) => transformPath(SLOT_PATH, placement)).join(''),
    stroke: '#33353B',
    strokeWidth: 0.36,
  },
];
