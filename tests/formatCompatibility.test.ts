import { parseMixtapeFile } from '@/src/sharing/mixtapeFile';
import { decodeShareLink } from '@/src/sharing/shareLink';
import { loadStoredTapes } from '@/src/storage/tapeStorage';

import { readFixture, readJsonFixture } from './support/fixtures';
import { createMemoryStorage } from './support/memoryStorage';

// Users hold data in every released format. Add fixtures for a new version, and never edit these.
describe('format version 1', () => {
  it.each(['ten-tracks.mixtape', 'full-tape.mixtape'])('opens the file %s whole', (fileName) => {
    expect(parseMixtapeFile(readFixture(fileName)).value).toEqual(readJsonFixture(fileName));
  });

  it('opens a link whole', () => {
    const link = readFixture('link-v1.txt').toString();

    expect(decodeShareLink(link).value).toEqual(readJsonFixture('full-tape.mixtape'));
  });

  it('loads stored tapes whole', async () => {
    const records = readJsonFixture('stored-tapes-v1.json');
    const items = Object.entries(records).map(([key, tape]) => [key, JSON.stringify(tape)]);

    const result = await loadStoredTapes(createMemoryStorage(Object.fromEntries(items)));

    expect(result.value.tapes).toEqual(Object.values(records));
  });
});
