import { createConnectedHarness } from '@/tests/support/streamingHarness';

describe('the query of a Spotify search', () => {
  it.each([
    ['removes a field filter', 'New Year:1999 artist: Prince', 'New Year 1999 artist Prince'],
    ['lowers the case of operators', 'NOT LIKE US OR NOTHING', 'not LIKE US or NOTHING'],
    ['has at most 250 characters', 'a'.repeat(300), 'a'.repeat(250)],
    ['has no split surrogate pair', `${'a'.repeat(249)}🎵`, `${'a'.repeat(249)}\uFFFD`],
  ])('%s', async (_title, text, expectedQuery) => {
    const { client, fake } = await createConnectedHarness('spotify');

    const result = await client.searchTracks(text, 0);

    expect(result.ok).toBe(true);
    expect(fake.requests[0].url.searchParams.get('q')).toBe(expectedQuery);
  });
});
