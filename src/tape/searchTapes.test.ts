import { buildTape } from '@/tests/support/builders';

import { searchTapes } from './searchTapes';

const TAPE = buildTape({
  title: 'Café Songs',
  toLine: 'Zoë',
  fromLine: 'Søren',
  tracks: [{ title: 'Jóga', artist: 'Björk' }],
});

describe('searchTapes', () => {
  it.each(['CAFE', 'zoe', 'soren', 'joga', 'BJÖRK', 'bjork  cafe'])(
    'finds the tape by %s',
    (query) => {
      expect(searchTapes([buildTape(), TAPE], query)).toEqual([TAPE]);
    }
  );

  it.each(['dont', "don't"])('finds a curly apostrophe by %s', (query) => {
    expect(searchTapes([buildTape({ title: 'Don’t Stop' })], query)).toHaveLength(1);
  });

  it('requires every word', () => {
    expect(searchTapes([TAPE], 'cafe polka')).toEqual([]);
  });

  it('returns every tape for a blank query', () => {
    expect(searchTapes([TAPE], ' ')).toEqual([TAPE]);
  });
});
