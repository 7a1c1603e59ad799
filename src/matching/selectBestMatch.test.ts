import sampleCases from '@/tests/fixtures/matching-cases.json';
import { buildCatalogTrack } from '@/tests/support/builders';

import { selectBestMatch } from './selectBestMatch';

/** Returns whether each track matches the other, because export runs in both directions. */
function matchBothWays(firstFields, secondFields) {
  const first = buildCatalogTrack(firstFields);
  const second = buildCatalogTrack(secondFields);
  return [selectBestMatch(first, [second]) === second, selectBestMatch(second, [first]) === first];
}

const ACCEPTED = [true, true];
const REJECTED = [false, false];

describe('selectBestMatch', () => {
  it.each(sampleCases)('handles the sample: $name', ({ source, candidates, expectedIndex }) => {
    expect(selectBestMatch(source, candidates)).toBe(candidates[expectedIndex] ?? null);
  });

  it('returns null when there are no candidates', () => {
    expect(selectBestMatch(buildCatalogTrack(), [])).toBeNull();
  });
});

describe('the title rule', () => {
  it.each([
    ['Salt & Smoke', 'Salt and Smoke'],
    ['Runnin’ Home', 'Running Home'],
    ['The Colour of Rain', 'The Color of Rain'],
    ['(Meet Me by) The Pier', 'The Pier'],
    ['Tide (Come Back to Me)', 'Tide'],
    ['Intro: Tide', 'Intro - Tide'],
    ['Tide, Pt. II', 'Tide (Part Two)'],
    ['Tide, Pt. 1', 'Tide'],
    ['Sonata, Op. 12: II. Andante', 'Sonata, Op. 12 - 2. Andante'],
    ['Sonata, Op. 12: I. Allegro', 'Sonata, Op.12: 1. Allegro'],
    ['D**n Tide', 'Damn Tide'],
    ['Tide - From "Live Wire" Soundtrack', 'Tide'],
    ['Tide - From Otters World Tour', 'Tide'],
    ['🌙', '🌙'],
    ['밤길 (Night Road)', 'Night Road'],
    ['ペーパームーンズ', 'Paper Moons'],
    ['Звезда', 'Zvezda'],
  ])('accepts %s for %s', (title, otherTitle) => {
    expect(matchBothWays({ title }, { title: otherTitle })).toEqual(ACCEPTED);
  });

  it.each([
    ['Paper Moon', 'Paper Moons'],
    ['Tide', 'Tide Pool'],
    ['Tide', '****'],
    ['I Love You', 'I Lose You'],
    ['Now I Can Sleep', "Now I Can't Sleep"],
    ['Tide', 'Tide, Pt. 2'],
    ['Tide II', 'Tide III'],
    ['Untitled (Blue)', 'Untitled (Green)'],
    ['Prelude in C Minor', 'Prelude in C# Minor'],
    ['Main Title (From "Red Dune")', 'Main Title (From "Cold Star")'],
    ['🌙', '☀️'],
    ['夜の駅', '朝の駅'],
    ['夜の駅', 'Paper Moons'],
  ])('rejects %s for %s', (title, otherTitle) => {
    expect(matchBothWays({ title }, { title: otherTitle })).toEqual(REJECTED);
  });

  it.each([
    [200_000, ACCEPTED],
    [201_000, REJECTED],
  ])(
    'judges a translated title on the same album by its duration of %i',
    (durationMs, expected) => {
      const source = { title: '夜の駅', album: 'Signal' };
      const candidate = { title: 'Night Station', album: 'Signal - EP', durationMs };

      expect(matchBothWays(source, candidate)).toEqual(expected);
    }
  );
});

describe('the version rule', () => {
  it.each([
    '- 2011 Remaster',
    '(Remasterizado 2020)',
    '- Mono / Remastered 2009',
    '(7" Single Version)',
    '[Radio Edit]',
    '- Original Mix',
    '(Bonus Track)',
    '(Ada Vale Version)',
  ])('ignores the suffix %s', (suffix) => {
    expect(matchBothWays({ title: 'Tide' }, { title: `Tide ${suffix}` })).toEqual(ACCEPTED);
  });

  it.each([
    '- Live / 2011 Remaster',
    '(Ao Vivo)',
    '（ライブ）',
    '(现场版)',
    '- Versión Acústica',
    '(Club Mix)',
    '(Demo)',
    '- Sped Up',
    '(Slowed + Reverb)',
    '(Re-Recorded)',
    '(Ada’s Version)',
    '(2019 Version)',
    '(Inst.)',
    '(A Cappella)',
    '-Japanese ver.-',
    '〜オルゴール〜',
    '(En Español)',
    '(with Strings)',
    '(feat. Kilo Rae) [Remix]',
    '(From "Red Dune"/Karaoke Version)',
    '(Reprise)',
  ])('rejects the suffix %s', (suffix) => {
    expect(matchBothWays({ title: 'Tide' }, { title: `Tide ${suffix}` })).toEqual(REJECTED);
  });

  it.each([
    ['Tide (Live)', 'Tide - Live at Elm Hall, 1999', ACCEPTED],
    ['Tide (En Vivo)', 'Tide - Live', ACCEPTED],
    ['Tide (Acoustic Version)', 'Tide - Acoustic', ACCEPTED],
    ['Tide Remix', 'Tide (Remix)', ACCEPTED],
    ['Tide (Japanese Ver.)', 'Tide - Japanese Version', ACCEPTED],
    ['Live Wire', 'Live Wire - Remastered', ACCEPTED],
    ['Live Wire', 'Live Wire - Live', REJECTED],
    ['Tide (Live in Oslo)', 'Tide - Live in Lima', REJECTED],
    ['Tide (Live 1998)', 'Tide - Live 2004', REJECTED],
    ['Tide (Remix)', 'Tide - Pale Fox Remix', REJECTED],
    ['Tide (Take 1)', 'Tide (Take 2)', REJECTED],
    ['Tide (Korean Ver.)', 'Tide (Japanese Ver.)', REJECTED],
  ])('compares %s with %s', (title, otherTitle, expected) => {
    expect(matchBothWays({ title }, { title: otherTitle })).toEqual(expected);
  });

  it.each([
    ['Live at Elm Hall', REJECTED],
    ['Signal (Instrumentals)', REJECTED],
    ['Long Live the Night', ACCEPTED],
  ])('reads the version from the album %s', (album, expected) => {
    expect(matchBothWays({ album: 'Signal' }, { album })).toEqual(expected);
  });

  it('rejects an unnamed live take from another album', () => {
    const source = { title: 'Tide - Live', album: 'Oslo Nights' };
    const candidate = { title: 'Tide (Live)', album: 'Lima Days', durationMs: 202_000 };

    expect(matchBothWays(source, candidate)).toEqual(REJECTED);
  });
});

describe('the artist rule', () => {
  it.each([
    ['The Lanterns', 'Lanterns', ACCEPTED],
    ['Ada Vale & Kilo Rae', 'Kilo Rae, Ada Vale', ACCEPTED],
    ['Salt, Smoke & Cedar', 'Salt Smoke and Cedar', ACCEPTED],
    ['Juno & The Comets', 'Juno', ACCEPTED],
    ['Vale & Rae', 'Ada Vale & Kilo Rae', ACCEPTED],
    ['Ca$h P!lot', 'Cash Pilot', ACCEPTED],
    ['Маяки Москвы', 'Mayaki Moskvy', ACCEPTED],
    ['김소라', 'Kim Sora', ACCEPTED],
    ['ガラスのさかな', 'Garasu no Sakana', ACCEPTED],
    ['Ada Vale', 'Mona Vale', REJECTED],
    ['Otto Marsh', 'Otto Marsh, Jr.', REJECTED],
    ['Salt & Cedar', 'Cedar', REJECTED],
    ['Juno & The Comets', 'Otto & The Comets', REJECTED],
    ['Ada Vale', 'A Tribute to Ada Vale', REJECTED],
    ['Ada Vale', '青井 澪', REJECTED],
  ])('compares %s with %s', (artist, otherArtist, expected) => {
    expect(matchBothWays({ artist }, { artist: otherArtist })).toEqual(expected);
  });

  it('rejects another guest', () => {
    const source = { title: 'Tide (feat. Lil Fern)', album: 'Signal' };
    const candidate = { title: 'Tide (feat. Lil Moss)', album: 'Signal' };

    expect(matchBothWays(source, candidate)).toEqual(REJECTED);
  });

  it.each([
    ['青井 澪', 'Mio Aoi'],
    ['The Harbour Lanterns', 'The Lanterns'],
  ])('accepts %s for %s on the same album', (artist, otherArtist) => {
    const album = 'Signal';

    expect(matchBothWays({ artist, album }, { artist: otherArtist, album })).toEqual(ACCEPTED);
  });
});

describe('the duration rule', () => {
  it.each([
    ['Paper Moons', 205_000, ACCEPTED],
    ['Paper Moons', 205_001, REJECTED],
    ['ペーパームーンズ', 201_000, ACCEPTED],
    ['ペーパームーンズ', 201_001, REJECTED],
  ])('compares a 200 s "Paper Moons" with %s of %i ms', (title, durationMs, expected) => {
    expect(matchBothWays({}, { title, durationMs })).toEqual(expected);
  });
});

describe('the explicit rule', () => {
  it.each([
    ['Paper Moons', ACCEPTED],
    ['Paper Moons (Clean)', REJECTED],
  ])('compares an explicit song with the non-explicit %s', (title, expected) => {
    expect(matchBothWays({ explicit: true }, { title, explicit: false })).toEqual(expected);
  });
});

describe('ranking', () => {
  it.each([
    ['the same explicit flag', { explicit: false }, { explicit: true }],
    ['the same guests', {}, { title: 'Paper Moons (feat. Kilo Rae)' }],
    ['the same edition', {}, { title: 'Paper Moons - Radio Edit' }],
    ['the same album', { album: 'Signal' }, { album: 'Summer Hits' }],
    ['a verified artist', { title: '夜', artist: '青井 澪' }, { title: '夜', artist: 'Mona Pike' }],
  ])('prefers %s', (_, sourceFields, otherFields) => {
    const candidates = [buildCatalogTrack(otherFields), buildCatalogTrack(sourceFields)];

    expect(selectBestMatch(buildCatalogTrack(sourceFields), candidates)).toBe(candidates[1]);
  });

  it('returns the first candidate in a tie', () => {
    const candidates = [buildCatalogTrack({ durationMs: 203_000 }), buildCatalogTrack()];

    expect(selectBestMatch(buildCatalogTrack(), candidates)).toBe(candidates[0]);
  });
});
