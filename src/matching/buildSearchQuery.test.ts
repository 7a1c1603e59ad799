import { buildSearchQuery } from './buildSearchQuery';

describe('buildSearchQuery', () => {
  it.each([
    ['Tide - 2011 Remaster', 'Ada Vale', 'Tide Ada Vale'],
    ['Tide (feat. Kilo Rae) [Juno Six Remix]', 'Ada Vale', 'Tide Juno Six Remix Ada Vale'],
    ['Tide - Live / Remastered', 'Ada Vale', 'Tide Live Ada Vale'],
    ['Tide (From "Red Dune")', 'Ada Vale', 'Tide Ada Vale'],
    ['(Meet Me by) The Pier, Pt. 2', 'Ada Vale', 'Meet Me by The Pier Pt. 2 Ada Vale'],
    ['Tide', 'Ada Vale, Kilo Rae, Mona Pike & Juno Six', 'Tide Ada Vale Kilo Rae'],
    ['year:1999 "Tide"', 'Ada Vale', 'year 1999 Tide Ada Vale'],
    ['5:15', 'Ada Vale', '5:15 Ada Vale'],
    ['( )', 'Ada Vale', '( ) Ada Vale'],
    ['夜の駅', '青井 澪', '夜の駅 青井 澪'],
  ])('builds the query for %s by %s', (title, artist, expectedQuery) => {
    expect(buildSearchQuery({ title, artist })).toBe(expectedQuery);
  });

  it('truncates the title to keep the artist within 250 characters', () => {
    const query = buildSearchQuery({ title: 'x'.repeat(300), artist: 'Ada Vale' });

    expect(query).toBe(`${'x'.repeat(241)} Ada Vale`);
  });
});
