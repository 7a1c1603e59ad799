import { embedDirection } from './direction';

describe('embedDirection', () => {
  it.each([
    ['leaves left-to-right text unchanged', '50 Cent', '50 Cent'],
    ['embeds text whose first letter is right-to-left', '2 שיר!', '\u200E\u202B2 שיר!\u202C\u200E'],
    ['isolates left-to-right text that ends in Arabic', 'Live ليل', '\u200ELive ليل\u200E'],
  ])('%s', (_, text, expectedText) => {
    expect(embedDirection(text)).toBe(expectedText);
  });
});
