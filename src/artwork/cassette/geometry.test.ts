import { getPackRadius, getRotationPeriodMs } from './geometry';

describe('getPackRadius', () => {
  it.each([
    ['supply', 0, 24.7],
    ['takeUp', 0, 10.85],
    ['supply', 0.5, 19.08],
    ['takeUp', 1, 24.7],
    ['supply', 2, 10.85],
    ['takeUp', -1, 10.85],
  ])('gives the %s reel at progress %d a radius of %d mm', (reel, progress, expectedRadius) => {
    expect(getPackRadius(reel, progress)).toBeCloseTo(expectedRadius);
  });
});

describe('getRotationPeriodMs', () => {
  it.each([
    [10.85, 1431],
    [24.7, 3259],
  ])('turns a pack of %d mm once in %d ms', (packRadius, expectedMs) => {
    expect(getRotationPeriodMs(packRadius)).toBeCloseTo(expectedMs, 0);
  });
});
