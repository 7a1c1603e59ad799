import { buildFileName } from './buildFileName';

describe('buildFileName', () => {
  it.each([
    ['AC/DC: vol. 2', 'AC DC vol 2.mixtape'],
    ['..', 'Mixtape.mixtape'],
    ['../../etc', 'etc.mixtape'],
    ['🎸🎧', '🎸🎧.mixtape'],
    ['100% #1?', '100 1.mixtape'],
    ['a\nb\u0000\u202Ec', 'a b c.mixtape'],
  ])('turns %j into %j', (title, expectedName) => {
    expect(buildFileName(title, 'mixtape')).toBe(expectedName);
  });
});
