import { LIGHT_LABEL } from '@/constants/designs';

import { darkenColor } from '../color';
import { drawShadow, type Drawing } from '../drawing';
import { createCirclePath, insetRect, transformPath, type Rect } from '../paths';
import { HEART_PATH } from '../patterns';

/** The tag is drawn level. Its view is rotated by this angle about the paper's center. */
export const TAG_ROTATION_DEGREES = 5;

const TAG_PATH = 'M49,29H97Q99,29 99,31V54Q99,56 97,56H49L42,49V36Z';
const BORDER_PATH =
  'M49.6,30.4H96.6Q97.6,30.4 97.6,31.4V53.6Q97.6,54.6 96.6,54.6H49.6L43.4,48.4V36.6Z';
const STRING_PATH = 'M26,24C31,32 37,42 46.6,42.5M26,24C33,29 37,38 42,41';
const EYELET_CENTER = { x: 46.8, y: 42.5 };
const TEXT_AREA: Rect = { x: 50.4, y: 32.8, width: 45.6, height: 20.6 };

/** Returns one of `rowCount` equal rows of the tag's writing area. */
export function getTagRowBox(rowIndex: number, rowCount: number): Rect {
  const height = TEXT_AREA.height / rowCount;
  return insetRect({ ...TEXT_AREA, y: TEXT_AREA.y + rowIndex * height, height }, 0.4);
}

/** A tag without text shows a heart. */
export function drawTag(accentColor: string, hasText: boolean): Drawing {
  const heart = { d: transformPath(HEART_PATH, { x: 73, y: 42.6, scale: 7 }), fill: accentColor };
  const shapes = [
    ...drawShadow(TAG_PATH, 1),
    {
      d: TAG_PATH,
      fill: LIGHT_LABEL.paper,
      stroke: darkenColor(LIGHT_LABEL.paper, 0.16),
      strokeWidth: 0.2,
    },
    { d: BORDER_PATH, stroke: accentColor, strokeWidth: 0.3 },
    {
      d: createCirclePath(EYELET_CENTER, 1.4),
      fill: '#4A3A22',
      stroke: '#CFA95E',
      strokeWidth: 0.9,
    },
    { d: STRING_PATH, stroke: '#8A6F42', strokeWidth: 0.75 },
    { d: STRING_PATH, stroke: '#F0DFB8', strokeWidth: 0.45 },
    ...(hasText ? [] : [heart]),
  ];
  return { bounds: { x: 24, y: 22, width: 78, height: 38 }, layers: [{ shapes }] };
}
