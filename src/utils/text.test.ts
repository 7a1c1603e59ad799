import { countCodePoints, limitEditedText, truncateText } from './text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🎸')).toBe(2);
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('a🎸🎸', 2)).toBe('a🎸');
  });
});

describe('limitEditedText', () => {
  it.each([
    { edit: 'an edit within the limit', previous: 'abc', edited: 'aXbc', expected: 'aXbc' },
    {
      edit: 'typing at the end of a full field',
      previous: 'abcde',
      edited: 'abcdeX',
      expected: 'abcde',
    },
    { edit: 'typing inside a full field', previous: 'abcde', edited: 'abXcde', expected: 'abcde' },
    { edit: 'a long paste at the start', previous: 'abc', edited: 'XYZabc', expected: 'XYabc' },
    { edit: 'a long paste over everything', previous: 'abc', edited: '1234567', expected: '12345' },
  ])('returns $expected for $edit', ({ previous, edited, expected }) => {
    expect(limitEditedText(previous, edited, 5)).toBe(expected);
  });
});
