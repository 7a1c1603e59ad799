import sampleCases from '@/tests/fixtures/tracklist-cases.json';

import { MAX_TRACKLIST_LINES, parseTracklist } from './parseTracklist';

describe('parseTracklist', () => {
  it.each(sampleCases)('handles the sample: $name', ({ text, expected }) => {
    expect(parseTracklist(text)).toStrictEqual(expected);
  });

  it.each([
    ['bare numbers', '1 Ada - Tide\n2 Rae - Fog'],
    ['numbers with dashes', '1 - Ada - Tide\n2 - Rae - Fog'],
    ['numbers without a space', '1.Ada - Tide\n(2)Rae - Fog'],
    ['a word processor list', '1.\tAda - Tide\n\t•\tRae - Fog'],
    ['emoji bullets', '🎵 Ada - Tide\n❤️ Rae - Fog'],
    ['a checklist', '- [x] Ada - Tide\n- [ ] Rae - Fog'],
    ['a title above the list', 'Road trip\n\nAda - Tide\nRae - Fog'],
    ['prose around the list', 'for you\n1. Ada - Tide\n2. Rae - Fog\nenjoy!'],
    ['a title with a dash', 'Mix - 2024\n\n1. Ada - Tide\n2. Rae - Fog'],
    ['a legend and a total', 'Artist - Title\nAda - Tide\nRae - Fog\nTotal: 6:24'],
    ['keycap numbers', '1️⃣ Ada - Tide\n2️⃣ Rae - Fog'],
    ['a line break in a cell', 'Note,Artist,Title\n"so\ngood",Ada,Tide\n,Rae,Fog'],
    ['quoted titles', 'Ada - "Tide"\nRae — “Fog”'],
    ['bare durations', 'Ada - Tide 3:20\nRae - Fog - 3:04'],
    ['Markdown', '# Mix\n---\n1. **Ada** - *Tide*\n2. [Rae - Fog](https://example.com/a)'],
    ['a quoted reply', '> 1. Ada - Tide\n> 2. Rae - Fog'],
    ['links', 'Ada - Tide https://example.com/a?b=1\nhttps://example.com\nRae - Fog'],
    ['a video description', 'Tracklist:\n0:00 Ada - Tide\n1:03:20 - Rae - Fog\n#mix #tape'],
    ['numbered timestamps', '1. [00:00] Ada - Tide\n2. [03:20] Rae - Fog'],
    ['time ranges', '0:00 - 3:20 Ada - Tide\n3:20 - 6:24 Rae - Fog'],
    ['a bracketed chat', '[1/8/27, 9:41:03\u202FPM] Sam: Ada - Tide\n[21:42] Jo: Rae - Fog'],
    ['a dashed chat', '08.01.27, 21:41 - Sam Lee: 1. Ada - Tide\n2. Rae - Fog'],
    ['chat headers', 'Sam, [08.01.2027 21:41]\nAda - Tide\nJo — Today at 9:42 PM\nRae - Fog'],
    ['sender names', 'Sam: Ada - Tide\nJo: Rae - Fog'],
    ['index and duration columns', '13\tAda\tTide\t3:20\n14\tRae\tFog\t0:03:04'],
    ['a header row', 'My mix\n#\tArtist\tTitle\tAlbum\n1\tAda\tTide\tSignal\n2\tRae\tFog\t'],
    ['CSV', 'Artist Name(s),Album,Track Name\n"Ada","Up, ""Up""",Tide\n,,\nRae,Down,"Fog"'],
    ['CSV without a header', '"Ada";"Tide";3:20\nRae;Fog;3:04'],
    ['a Markdown table', '| Artist | Song |\n|---|:--|\n| Ada | Tide |\n| Rae | Fog |'],
    ['a BOM and no-break spaces', '\uFEFF1.\u00A0Ada\u00A0-\u00A0Tide\r2. Rae\u200B - Fog'],
    ['full-width punctuation', '１．Ada　－　Tide（３：２０）\n２）Rae／Fog'],
  ])('reads %s', (_, text) => {
    expect(parseTracklist(text)).toStrictEqual([{ query: 'Ada Tide' }, { query: 'Rae Fog' }]);
  });

  it.each([
    ['decorated headings', '## Side A\nAda - Tide\n--- **SIDE B** ---\nRae - Fog'],
    ['numbered headings', 'Side One (22:10)\nAda - Tide\nSide 2: Night\nRae - Fog'],
    ['reversed headings', 'For Jo - with love\nA-side\nAda - Tide\nB side\nRae - Fog'],
    ['a Side B heading alone', 'Mix\nAda - Tide\nSide B\nRae - Fog'],
    ['named sides', 'Side A - Day\nAda - Tide\nSide B – Night\nRae - Fog'],
    ['headings between dashes', '— Side A —\nAda - Tide\n— Side B —\nRae - Fog'],
    ['side positions', 'A1 Ada - Tide\nB1. Rae - Fog'],
    ['a Side column', 'Side,Artist,Title\nA,Ada,Tide\nB,Rae,Fog'],
    ['an export with durations', 'Mix\n\nSide A\n1. Ada – Tide (3:20)\n\nSide B\n1. Rae – Fog'],
    ['an export in a message', 'Hi!\nMix\n\nSide A\n1. Ada – Tide\nSide B\n1. Rae – Fog\nBye'],
  ])('assigns sides from %s', (_, text) => {
    expect(parseTracklist(text)).toEqual([
      { query: 'Ada Tide', side: 'A' },
      { query: 'Rae Fog', side: 'B' },
    ]);
  });

  describe.each([
    '1979 - The Smashing Pumpkins',
    '99 Luftballons - Nena',
    '311 - Amber',
    '4:44 - JAY-Z',
    'JAY-Z - 4:44',
    '3.14 - Ada',
    '070 Shake - Guilty Conscience',
    '*NSYNC - F**k',
    'A1 - Tide',
    '#1 Crush - Garbage',
    'Intro: Tide - Ada',
    'Side by Side - Ada',
    '🌙 - Ada',
  ])('the names in %s', (line) => {
    const expectedEntry = { query: line.replace(' - ', ' ') };

    it('stay on a line alone', () => {
      expect(parseTracklist(line)).toEqual([expectedEntry]);
    });

    it('stay in a plain list', () => {
      expect(parseTracklist(`Rae - Fog\n${line}`)[1]).toEqual(expectedEntry);
    });

    it('stay between a number and a duration', () => {
      expect(parseTracklist(`1. Rae - Fog 3:04\n2. ${line} 3:20`)[1]).toEqual(expectedEntry);
    });
  });

  it('keeps a numeric title in the first column', () => {
    const entries = parseTracklist('Tide\tAda\tSignal\n22\tRae\tRed');

    expect(entries[1]).toEqual({ query: '22 Rae Red' });
  });

  it.each(['', ' \n\t\n', 'Side A\nSide B\nMade with Dearside'])('finds no song in %j', (text) => {
    expect(parseTracklist(text)).toEqual([]);
  });

  it('returns every entry of a list above the limit, for the caller to refuse', () => {
    const entries = parseTracklist('Ada - Tide\n'.repeat(MAX_TRACKLIST_LINES + 1));

    expect(entries).toHaveLength(MAX_TRACKLIST_LINES + 1);
  });

  it('truncates a very long line', () => {
    expect(parseTracklist('x'.repeat(100_000))).toEqual([{ query: 'x'.repeat(1000) }]);
  });
});

it.each([
  {
    name: '"title by artist" lines',
    text: 'Paper Moons by Ada Vale\nStand by Me by Kilo Rae',
    expectedQueries: ['Paper Moons Ada Vale', 'Stand by Me Kilo Rae'],
  },
  {
    name: 'one "title by artist" line after a numbered list',
    text: '1. Ada Vale - Paper Moons\n2. Kilo Rae - Overtime\nLast Exit by Mona Pike',
    expectedQueries: ['Ada Vale Paper Moons', 'Kilo Rae Overtime', 'Last Exit by Mona Pike'],
  },
  {
    name: 'a duration in the second column',
    text: 'Paper Moons\t3:20\tAda Vale',
    expectedQueries: ['Paper Moons Ada Vale'],
  },
])('reads $name', ({ text, expectedQueries }) => {
  expect(parseTracklist(text).map(({ query }) => query)).toEqual(expectedQueries);
});
