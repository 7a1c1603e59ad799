import type { Finish } from '@/constants/designs';

import { BLACK, WHITE } from './color';

export type GradientStop = { offset: number; color: string; opacity: number };

/** A positive `lightness` is the opacity of white, and a negative one the opacity of black. */
type LightSample = readonly [offset: number, lightness: number];

/**
 * Inserts transparent stops wherever `lightness` changes sign. SVG interpolates color and opacity
 * separately, so a direct step from white to black would pass through visible gray.
 */
export function createLightStops(samples: readonly LightSample[]): GradientStop[] {
  const getColor = (lightness: number): string => (lightness > 0 ? WHITE : BLACK);
  return samples.flatMap(([offset, lightness], index) => {
    const stop = { offset, color: getColor(lightness), opacity: Math.abs(lightness) };
    const [nextOffset, nextLightness] = samples[index + 1] ?? [offset, lightness];
    if (getColor(nextLightness) === stop.color) {
      return [stop];
    }
    const zeroOffset = offset + ((nextOffset - offset) * lightness) / (lightness - nextLightness);
    return [
      stop,
      { offset: zeroOffset, color: stop.color, opacity: 0 },
      { offset: zeroOffset, color: getColor(nextLightness), opacity: 0 },
    ];
  });
}

/** Stops of a diagonal gradient that is drawn over the shell color. */
export const FINISH_STOPS: Record<Finish, GradientStop[]> = {
  matte: createLightStops([
    [0, 0.14],
    [1, -0.1],
  ]),
  metallic: createLightStops([
    [0, -0.12],
    [0.14, 0.12],
    [0.24, 0.44],
    [0.32, 0.1],
    [0.46, -0.26],
    [0.58, 0.06],
    [0.68, 0.38],
    [0.77, 0.04],
    [0.88, -0.28],
    [1, 0.1],
  ]),
  foil: createLightStops([
    [0, 0.45],
    [0.09, -0.16],
    [0.17, 0.2],
    [0.21, 0.75],
    [0.25, 0.15],
    [0.33, -0.2],
    [0.42, 0.5],
    [0.5, -0.14],
    [0.58, 0.18],
    [0.62, 0.72],
    [0.66, 0.14],
    [0.74, -0.22],
    [0.84, 0.55],
    [0.92, -0.17],
    [1, 0.3],
  ]),
};
