import { applyPan, applyScale, getAdjacentScales, getZoomLimits } from './zoom';

const VIEWPORT = { width: 408, height: 500 };
const PAGE = { x: -50, y: -50, width: 376, height: 200 };
const LIMITS = getZoomLimits(VIEWPORT, PAGE, { x: 38, y: -10, width: 200, height: 130 });
const CENTER = { x: 204, y: 250 };

describe('getZoomLimits', () => {
  it('fits the printed area, and the whole page at the minimum scale', () => {
    expect(LIMITS).toMatchObject({ minScale: 1, fitScale: 2 });
  });
});

describe('applyScale', () => {
  it('keeps the point under the focus in position', () => {
    const focus = { ...CENTER, x: CENTER.x + 100 };

    expect(applyScale({ x: 0, y: 0, scale: 2 }, 4, focus, LIMITS).x).toBe(-100);
  });

  it.each([
    [0.1, LIMITS.minScale],
    [100, LIMITS.maxScale],
  ])('clamps a target scale of %d to %d', (targetScale, expectedScale) => {
    const zoom = applyScale({ x: 0, y: 0, scale: 2 }, targetScale, CENTER, LIMITS);

    expect(zoom.scale).toBe(expectedScale);
  });
});

describe('applyPan', () => {
  it('stops 16 points beyond the edge of the page', () => {
    const zoom = applyPan({ x: 0, y: 0, scale: 4 }, { x: 9000, y: -9000 }, LIMITS);

    expect(zoom).toEqual({ x: 564, y: -166, scale: 4 });
  });
});

describe('getAdjacentScales', () => {
  it.each([
    [1, { smallerScale: undefined, largerScale: 2 }],
    [1.5, { smallerScale: 1, largerScale: 2 }],
    [7, { smallerScale: Math.sqrt(14), largerScale: undefined }],
  ])('returns the steps around scale %d', (scale, expectedScales) => {
    expect(getAdjacentScales(scale, LIMITS)).toEqual(expectedScales);
  });
});
