import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { WRITE_RETRY_DELAY_MS } from '@/src/storage/tapeWriteQueue';
import { getTopList } from '@/tests/support/gestures';
import { getVisibleTexts } from '@/tests/support/queries';
import { launchApp, renderApp, renderOpenTape } from '@/tests/support/renderApp';
import { setAppState } from '@/tests/support/systemEvents';
import { getStoredTapes } from '@/tests/support/testDevice';
import {
  advanceTime,
  enterText,
  openTape,
  pressButton,
  selectOption,
  waitForAutosave,
} from '@/tests/support/userActions';

describe('a new tape', () => {
  it('is titled Untitled Mix', async () => {
    await renderApp();

    await pressButton('Make your first tape');

    expect(screen.getByRole('heading', { name: 'Untitled Mix' })).toBeOnTheScreen();
  });

  it('is discarded when closed unchanged', async () => {
    const device = await renderApp();
    await pressButton('Make your first tape');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Make your first tape' })).toBeOnTheScreen();
    expect(getStoredTapes(device)).toEqual([]);
  });

  it('appears in the Library after one edit', async () => {
    await renderApp();
    await pressButton('Make your first tape');

    await enterText('To', 'Sam');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Untitled Mix, 0 songs' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('stores a cleared title as Untitled Mix', async () => {
    const device = await renderOpenTape();

    await enterText('Title', ' ');
    await waitForAutosave();

    expect(getStoredTapes(device)[0].title).toBe('Untitled Mix');
  });

  it.each([
    ['Title', 40],
    ['To', 40],
    ['From', 40],
    ['Liner notes', 1000],
  ])('limits %s to %i code points', async (label, maxLength) => {
    await renderOpenTape();

    await enterText(label, '🎸'.repeat(maxLength + 1));

    expect(screen.getByLabelText(label)).toHaveDisplayValue('🎸'.repeat(maxLength));
  });

  it('scrolls the focused field into view when the keyboard shrinks the list', async () => {
    await renderOpenTape();
    const list = getTopList();
    const scrollToOffset = jest.spyOn(list.instance, 'scrollToOffset');
    const [fieldTop, fieldHeight, viewportHeight] = [400, 100, 300];
    fireEvent(screen.getByLabelText('Liner notes'), 'focus');
    View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) =>
      onSuccess(0, fieldTop, 360, fieldHeight)
    );

    fireEvent(list, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });

    const [{ offset }] = scrollToOffset.mock.lastCall;
    expect(offset).toBeLessThanOrEqual(fieldTop);
    expect(offset + viewportHeight).toBeGreaterThanOrEqual(fieldTop + fieldHeight);
  });
});

describe('autosave', () => {
  it.each([
    ['closing the editor', () => pressButton('Back')],
    ['backgrounding the app', () => setAppState('background')],
  ])('stores an edit at once on %s', async (_name, leaveEditor) => {
    const device = await renderOpenTape();
    await enterText('Liner notes', 'Last words');

    await leaveEditor();

    expect(getStoredTapes(device)[0].linerNotes).toBe('Last words');
  });

  it('shows the edit after a relaunch', async () => {
    const device = await renderOpenTape();
    await enterText('From', 'Alex');
    await waitForAutosave();

    await launchApp(device);
    await openTape();

    expect(screen.getByLabelText('From')).toHaveDisplayValue('Alex');
  });

  async function editWithOneFailedWrite() {
    const device = await renderOpenTape();
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await enterText('To', 'Sam');
    await waitForAutosave();
    return device;
  }

  it('reports a failed write', async () => {
    await editWithOneFailedWrite();

    expect(screen.getByRole('alert')).toHaveTextContent(/aren't saved yet/);
  });

  it('retries a failed write by itself', async () => {
    const device = await editWithOneFailedWrite();

    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(getStoredTapes(device)[0].toLine).toBe('Sam');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('song notes', () => {
  it('shows a note under its track', async () => {
    await renderOpenTape({ sideACount: 1 });

    await pressButton(/^Song A1/);
    await enterText('Song note', 'our first dance');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Song A1.*our first dance$/ })).toBeOnTheScreen();
  });

  it('stores at most 140 characters', async () => {
    const device = await renderOpenTape({ sideACount: 1 });

    await pressButton(/^Song A1/);
    await enterText('Song note', 'x'.repeat(141));
    await waitForAutosave();

    expect(getStoredTapes(device)[0].tracks[0].note).toHaveLength(140);
  });
});

describe('tape length guide', () => {
  it('shows the time over or left on each side', async () => {
    await renderOpenTape({
      tracks: [
        { side: 'A', durationMs: 32 * 60_000 },
        { side: 'B', durationMs: 10 * 60_000 },
      ],
    });

    await selectOption('C60');

    expect(getVisibleTexts(/^\d+:\d+ (left|over)$/)).toEqual(['2:00 over', '20:00 left']);
  });

  it('balances the sides', async () => {
    await renderOpenTape({ sideACount: 4 });

    await pressButton('Balance sides');

    expect(getVisibleTexts(/\/12/)).toEqual(['2/12 · 6:40', '2/12 · 6:40']);
  });

  it('undoes a balance', async () => {
    await renderOpenTape({ sideACount: 4 });
    await pressButton('Balance sides');

    await pressButton('Undo');

    expect(getVisibleTexts(/\/12/)).toEqual(['4/12 · 13:20', '0/12 · 0:00']);
  });
});
