import { LIGHT_LABEL } from '@/constants/designs';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const CHANNEL_INDEXES = [0, 1, 2];
const MIN_TEXT_CONTRAST_RATIO = 4.5;

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

function getChannel(color: string, channelIndex: number): number {
  return parseInt(color.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16);
}

function getRelativeLuminance(color: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, channelIndex) => {
    const value = getChannel(color, channelIndex) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** Interpolates two #RRGGBB colors: `ratio` 0 returns `startColor` and 1 returns `endColor`. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const channels = CHANNEL_INDEXES.map((index) =>
    Math.round(getChannel(startColor, index) * (1 - ratio) + getChannel(endColor, index) * ratio)
  );
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns the WCAG contrast ratio of two #RRGGBB colors, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, WHITE, ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, BLACK, ratio);
}

export function findContrastingColor(
  candidates: readonly string[],
  backgroundColor: string,
  minRatio = MIN_TEXT_CONTRAST_RATIO
): string | undefined {
  return candidates.find((color) => getContrastRatio(color, backgroundColor) >= minRatio);
}

/** Returns a color that is legible on `backgroundColor`, preferring the label's paper and ink. */
export function getForegroundColor(backgroundColor: string, { paper, ink } = LIGHT_LABEL): string {
  // Black is legible wherever white is not.
  return findContrastingColor([paper, ink, WHITE], backgroundColor) ?? BLACK;
}
