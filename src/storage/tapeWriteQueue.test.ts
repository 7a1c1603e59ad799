import { buildTape } from '@/tests/support/builders';
import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { AUTOSAVE_DELAY_MS, createTapeWriteQueue } from './tapeWriteQueue';

function createQueueHarness() {
  const storage = createMemoryStorage();
  const { enqueueWrite, flushWrites } = createTapeWriteQueue(storage, () => undefined);
  return {
    flushWrites,
    setItem: jest.spyOn(storage, 'setItem'),
    enqueueTape: (id, title) => enqueueWrite(id, buildTape({ id, title })),
    getStoredTitles: () => [...storage.items.values()].map((text) => JSON.parse(text).title),
  };
}

beforeEach(() => jest.useFakeTimers());

describe('createTapeWriteQueue', () => {
  it('writes a burst of edits once', async () => {
    const { enqueueTape, setItem } = createQueueHarness();

    ['M', 'Mi', 'Mix'].forEach((title) => enqueueTape('1', title));
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(setItem.mock.calls).toEqual([['tape:1', expect.stringContaining('"Mix"')]]);
  });

  it('also writes an edit that arrives during a write', async () => {
    const { enqueueTape, flushWrites, setItem, getStoredTitles } = createQueueHarness();
    setItem.mockImplementationOnce(async () => enqueueTape('1', 'Second'));
    enqueueTape('1', 'First');

    await flushWrites();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(getStoredTitles()).toEqual(['Second']);
  });

  it('writes the other tapes when one write fails', async () => {
    const { enqueueTape, flushWrites, setItem, getStoredTitles } = createQueueHarness();
    setItem.mockRejectedValueOnce(new Error('disk full'));
    enqueueTape('1', 'First');
    enqueueTape('2', 'Second');

    await flushWrites();

    expect(getStoredTitles()).toEqual(['Second']);
  });
});
