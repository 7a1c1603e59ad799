import { getDefaultPaperId } from './paper';

describe('getDefaultPaperId', () => {
  it.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['MX', 'letter'],
    ['GB', 'a4'],
    ['JP', 'a4'],
  ])('maps region %s to %s', (regionCode, expectedPaperId) => {
    expect(getDefaultPaperId(regionCode)).toBe(expectedPaperId);
  });
});
