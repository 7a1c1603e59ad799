import { buildCatalogTrack } from '@/tests/support/builders';

import { selectIsrcMatch } from './selectIsrcMatch';

describe('selectIsrcMatch', () => {
  it.each([
    ['the same explicit flag', { explicit: false }],
    ['the same version', { title: 'Paper Moons (Live)' }],
    ['the same album', { album: 'Summer Hits' }],
    ['the closest duration', { durationMs: 201_000 }],
  ])('prefers %s', (_, otherFields) => {
    const source = buildCatalogTrack({ album: 'Signal', explicit: true });
    const candidates = [{ ...source, ...otherFields }, { ...source }];

    expect(selectIsrcMatch(source, candidates)).toBe(candidates[1]);
  });

  it.each([
    ['a longer fade', {}, { durationMs: 209_000 }],
    ['another script', {}, { title: '紙の月', artist: '青井 澪' }],
    ['simplified characters', { title: '白色車站' }, { title: '白色车站' }],
    [
      'a fuller title',
      { title: 'Sonata No. 3: Andante' },
      { title: 'Cello Sonata No. 3: Andante' },
    ],
    ['a renamed artist', { artist: 'The Lanterns' }, { artist: 'Harbour Lanterns' }],
  ])('accepts %s', (_, sourceFields, candidateFields) => {
    const candidate = buildCatalogTrack(candidateFields);

    expect(selectIsrcMatch(buildCatalogTrack(sourceFields), [candidate])).toBe(candidate);
  });

  it.each([
    ['another song', {}, { title: 'Overtime' }],
    ['another artist', {}, { artist: 'Mona Pike' }],
    ['another part', { title: 'Low Tide, Pt. 1' }, { title: 'Low Tide, Pt. 2' }],
    ['the instrumental', {}, { title: 'Paper Moons (Instrumental)' }],
    ['a live take', {}, { title: 'Paper Moons (Live)' }],
    ['a much longer recording', {}, { durationMs: 260_000 }],
    ['another script and duration', {}, { title: '紙の月', durationMs: 204_000 }],
  ])('returns null for %s', (_, sourceFields, candidateFields) => {
    const candidate = buildCatalogTrack(candidateFields);

    expect(selectIsrcMatch(buildCatalogTrack(sourceFields), [candidate])).toBeNull();
  });
});
