import { getPatternPaths } from './patterns';

describe.each(['hearts', 'confetti', 'sunRays', 'snowflakes'])('the %s pattern', (patternId) => {
  it('is deterministic', () => {
    expect(getPatternPaths(patternId, 100, 64)).toEqual(getPatternPaths(patternId, 100, 64));
  });

  it.each([
    [12.7, 101.6],
    [228, 30],
  ])('reaches the far edges of %d by %d mm', (width, height) => {
    const paths = getPatternPaths(patternId, width, height);

    const points = paths.flatMap(({ d }) => [...d.matchAll(/[ML](-?[\d.]+),(-?[\d.]+)/g)]);
    expect(Math.max(...points.map(([, x]) => Number(x)))).toBeGreaterThan(width);
    expect(Math.max(...points.map(([, , y]) => Number(y)))).toBeGreaterThanOrEqual(height);
  });
});
