/** The width and height of the artwork requested from both services. */
export const ARTWORK_SIZE_PX = 300;
