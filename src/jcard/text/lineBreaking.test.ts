import { PRINT_FONT_FAMILY } from '@/constants/labelFonts';

import { measureGraphemes } from './graphemes';
import { clampLines, wrapLines } from './lineBreaking';

function buildMonospacedGraphemes(text) {
  return measureGraphemes(text, PRINT_FONT_FAMILY).map((grapheme) => ({ ...grapheme, widthEm: 1 }));
}

describe('wrapLines', () => {
  it.each([
    ['breaks at spaces', 'ab cd efg', 5, ['ab cd', 'efg']],
    ['breaks after a hyphen', 'abc-defg', 5, ['abc-', 'defg']],
    ['divides a word that is longer than a line', 'abcdefg', 3, ['abc', 'def', 'g']],
    ['keeps line feeds and empty lines', 'a\n\nb', 5, ['a', '', 'b']],
    ['adds no empty line after a full one', 'abc\nd', 3, ['abc', 'd']],
    ['breaks between Japanese characters', 'a 夜の駅です', 4, ['a 夜の', '駅です']],
    ['starts no line with closing punctuation', '夜の駅。朝', 3, ['夜の', '駅。朝']],
    ['ends no line with an opening bracket', '夜の「駅」', 3, ['夜の', '「駅」']],
    ['keeps emoji sequences whole', '👨‍👩‍👧‍👦🇯🇵🇫🇷👍🏽1️⃣', 1, ['👨‍👩‍👧‍👦', '🇯🇵', '🇫🇷', '👍🏽', '1️⃣']],
    ['keeps a mark with its letter', 'e\u0301e\u0301', 1, ['e\u0301', 'e\u0301']],
  ])('%s', (_, text, maxWidthEm, expectedLines) => {
    const lines = wrapLines(buildMonospacedGraphemes(text), maxWidthEm);

    expect(lines.map((line) => line.text)).toEqual(expectedLines);
  });
});

describe('clampLines', () => {
  it.each([
    ['returns no line for empty text', '', []],
    ['adds no ellipsis to text that fits', 'abcd efgh', ['abcd', 'efgh']],
    ['ends the last line with an ellipsis when text is left', 'abcd efgh i', ['abcd', 'efg…']],
  ])('%s', (_, text, expectedLines) => {
    expect(clampLines(buildMonospacedGraphemes(text), 4, 2)).toEqual(expectedLines);
  });
});
