type FixtureRow = [title: string, artist: string, durationMs: number, spotifyId: string];

/** The fictional songs of tests/fixtures/ten-tracks.mixtape. An ISRC ends with the index. */
export const FIXTURE_ROWS: FixtureRow[] = [
  ['Paper Moons', 'Ada Vale', 170000, '5feceb66ffc86f38d95278'],
  ['Glass Harbour', 'The Lanterns', 174111, '6b86b273ff34fce19d6b80'],
  ['Overtime', 'Kilo Rae', 178222, 'd4735e3a265e16eee03f59'],
  ['Northbound', 'Ada Vale, Kilo Rae', 182333, '4e07408562bedb8b60ce05'],
  ['Tin Roof - 2011 Remaster', 'The Lanterns', 186444, '4b227777d4dd1fc61c6f88'],
  ['Five Past Nine', 'The Otto Marsh Quartet', 190555, 'ef2d127de37b942baad061'],
  ['Hello Comet', 'Prism Nine', 194666, 'e7f6c011776e8db7cd330b'],
  ['Café Lumière', 'Zoé Maréchal', 198777, '7902699be42c8a8e46fbbb'],
  ['The Crossing (Part 2)', 'Low Meridian', 202888, '2c624232cdd221771294df'],
  ['Last Exit', 'Mona Pike', 206999, '19581e27de7ced00ff1ce5'],
];

export const FIXTURE_ISRC_PREFIX = 'ZZDSD270000';
export const SPOTIFY_ONLY_FIXTURE_TITLE = 'Five Past Nine';
