import { buildTape, buildTapes } from '@/tests/support/builders';
import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { loadStoredTapes, saveTape } from './tapeStorage';

async function createStorageWithTapes(tapes, otherItems) {
  const storage = createMemoryStorage(otherItems);
  await Promise.all(tapes.map((tape) => saveTape(storage, tape)));
  return storage;
}

describe('loadStoredTapes', () => {
  it('returns the tapes oldest first', async () => {
    const tapes = buildTapes(3, { sideACount: 2 });
    const storage = await createStorageWithTapes(tapes.toReversed(), { preferences: '{}' });

    expect((await loadStoredTapes(storage)).value).toEqual({ tapes, unreadableCount: 0 });
  });

  it.each([
    ['invalid JSON', '{"title":'],
    ['a missing field', JSON.stringify(buildTape({ title: undefined }))],
    ['a newer version', JSON.stringify(buildTape({ version: 2 }))],
  ])('counts a record with %s and loads the others', async (_name, text) => {
    const tapes = buildTapes(2);
    const storage = await createStorageWithTapes(tapes, { 'tape:unreadable': text });

    expect((await loadStoredTapes(storage)).value).toEqual({ tapes, unreadableCount: 1 });
  });

  it('loads the others when one row fails the batch read', async () => {
    const tapes = buildTapes(3);
    const storage = await createStorageWithTapes(tapes);
    jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('row too big'));
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('row too big'));

    expect((await loadStoredTapes(storage)).value).toEqual({
      tapes: tapes.slice(1),
      unreadableCount: 1,
    });
  });
});
