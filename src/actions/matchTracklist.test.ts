import { STREAMING_SERVICES } from '@/src/tape/types';
import { createConnectedHarness } from '@/tests/support/streamingHarness';

import { matchTracklist } from './matchTracklist';

describe.each(STREAMING_SERVICES)('matchTracklist on %s', (service) => {
  it('matches each line with one search', async () => {
    const { client, fake } = await createConnectedHarness(service);

    const result = await matchTracklist(client, [
      'The Cranberries Dreams',
      'Hallelujah Leonard Cohen',
    ]);

    expect(result.value).toMatchObject([
      { status: 'matched', track: { title: 'Dreams', artist: 'The Cranberries' } },
      { status: 'matched', track: { title: 'Hallelujah', artist: 'Leonard Cohen' } },
    ]);
    expect(fake.requests).toHaveLength(2);
  });

  it('suggests the first result for a line that names no song', async () => {
    const { client } = await createConnectedHarness(service);

    const result = await matchTracklist(client, ['Abbey Road']);

    expect(result.value).toMatchObject([
      { status: 'unmatched', suggestion: { title: 'Here Comes the Sun' } },
    ]);
  });

  it('suggests nothing for a line without results', async () => {
    const { client } = await createConnectedHarness(service);

    expect((await matchTracklist(client, ['zzzz'])).value).toEqual([{ status: 'unmatched' }]);
  });

  it('returns offline instead of unmatched lines without a network connection', async () => {
    const { client, network } = await createConnectedHarness(service);
    network.setOnline(false);

    expect((await matchTracklist(client, ['Toto Africa'])).error.code).toBe('offline');
  });
});
