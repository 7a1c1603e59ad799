import { buildCatalogTrack } from '@/tests/support/builders';

import { selectSuggestion } from './selectSuggestion';

describe('selectSuggestion', () => {
  const candidates = [205_001, 195_000, 200_000].map((durationMs) =>
    buildCatalogTrack({ title: 'Overtime', durationMs })
  );

  it('returns the first candidate within 5 s', () => {
    expect(selectSuggestion(buildCatalogTrack(), candidates)).toBe(candidates[1]);
  });

  it('returns null when no candidate is within 5 s', () => {
    expect(selectSuggestion(buildCatalogTrack({ durationMs: 100_000 }), candidates)).toBeNull();
  });
});
