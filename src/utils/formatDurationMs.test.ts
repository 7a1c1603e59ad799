import { formatDurationMs } from './formatDurationMs';

describe('formatDurationMs', () => {
  it.each([
    [0, '0:00'],
    [59_600, '1:00'],
    [222_973, '3:43'],
    [3_725_000, '62:05'],
  ])('formats %i as %s', (durationMs, expectedText) => {
    expect(formatDurationMs(durationMs)).toBe(expectedText);
  });
});
