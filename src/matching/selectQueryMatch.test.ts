import { buildCatalogTrack } from '@/tests/support/builders';

import { selectQueryMatch } from './selectQueryMatch';

const TRACKS = {
  karaoke: buildCatalogTrack({
    title: 'Paper Moons (Originally Performed by Ada Vale)',
    artist: 'Sing Along Studio',
  }),
  tribute: buildCatalogTrack({ artist: 'Ada Vale Tribute Band' }),
  live: buildCatalogTrack({ title: 'Paper Moons - Live at Elm Hall' }),
  foxRemix: buildCatalogTrack({ title: 'Paper Moons (Pale Fox Remix)' }),
  junoRemix: buildCatalogTrack({ title: 'Paper Moons (Juno Six Remix)' }),
  clubMix: buildCatalogTrack({ title: 'Paper Moons (Club Mix)' }),
  radioEdit: buildCatalogTrack({ title: 'Paper Moons - Radio Edit' }),
  titleTrack: buildCatalogTrack({ title: 'Signal', album: 'Signal' }),
  original: buildCatalogTrack({ title: 'Paper Moons - 2011 Remaster', album: 'Signal' }),
  cover: buildCatalogTrack({ artist: 'Mona Pike', album: 'Songs of Ada Vale' }),
};

describe('selectQueryMatch', () => {
  it.each([
    ['Ada Vale Paper Moons', 'original'],
    ['paper moons by ada vale', 'original'],
    ['Vale Paper Moons', 'original'],
    ['Paper Moons', 'original'],
    ['Ada Vale Paper Moons Signal', 'original'],
    ['Paper Moons Ada Vale Summer Hits', 'original'],
    ['Ada Vale Paper Moons (Official Music Video)', 'original'],
    ['Ada Vale Paper Moons (feat. Kilo Rae)', 'original'],
    ['Ada Vale Paper Moons (Live)', 'live'],
    ['Ada Vale Paper Moons Juno Six Remix', 'junoRemix'],
    ['Paper Moons (Club Mix) Ada Vale', 'clubMix'],
    ['Mona Pike Paper Moons', 'cover'],
  ])('answers %s with the %s', (query, expectedKey) => {
    expect(selectQueryMatch(query, Object.values(TRACKS))).toBe(TRACKS[expectedKey]);
  });

  it.each([
    ['Ada Vale Paper Moons', 'karaoke'],
    ['Ada Vale Paper Moons', 'tribute'],
    ['Ada Vale Paper Moons', 'live'],
    ['Ada Vale Paper Moons', 'cover'],
    ['Paper Moons Ada Vale Signal', 'titleTrack'],
    ['Ada Vale Paper Moons Forever', 'original'],
    ['Paper Moons Ada Vale (Acoustic)', 'original'],
    ['Paper Moons Ada Vale Juno Six Remix', 'foxRemix'],
    ['Mona Vale Paper Moons', 'original'],
  ])('does not answer %s with the %s', (query, key) => {
    expect(selectQueryMatch(query, [TRACKS[key]])).toBeNull();
  });

  it.each([
    ['Lanterns Live Wire', 'Live Wire', 'The Lanterns'],
    ['Low Meridian Low Meridian', 'Low Meridian', 'Low Meridian'],
    ['Low Meridian Low', 'Low', 'Low Meridian'],
    ['Low Meridian ?', '?', 'Low Meridian'],
    ['Night Owl Orchestra Tide', 'Tide', 'Night Owl Orchestra'],
    ['Zoe Brandt dont go', 'Don’t Go', 'Zoë Brandt'],
    ['Ada Vale Damn Tide', 'D**n Tide', 'Ada Vale'],
    ['Kim Sora 밤길', '밤길', '김소라'],
  ])('finds the song that %s names', (query, title, artist) => {
    const candidate = buildCatalogTrack({ title, artist });

    expect(selectQueryMatch(query, [candidate])).toBe(candidate);
  });
});
