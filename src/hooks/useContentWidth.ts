import { useWindowDimensions } from 'react-native';

export const GUTTER_WIDTH = 16;

/** Fits an iPad form sheet, which is narrower than the window. */
const MAX_CONTENT_WIDTH = 460;

const PINNED_WIDTH_PER_WINDOW_HEIGHT = 0.4;

/** The width of a full-width cassette or picture between the screen's gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * GUTTER_WIDTH, MAX_CONTENT_WIDTH);
}

/** The width of a cassette above a scrolling area. A short window gets a smaller one. */
export function usePinnedCassetteWidth(): number {
  return Math.min(useContentWidth(), useWindowDimensions().height * PINNED_WIDTH_PER_WINDOW_HEIGHT);
}
