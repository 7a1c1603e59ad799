import { act, screen } from '@testing-library/react-native';

import {
  dragTrack,
  getCellTranslations,
  getTopList,
  pressDragHandle,
  runAccessibilityAction,
  swipeTrackLeft,
} from '@/tests/support/gestures';
import { getVisibleTexts } from '@/tests/support/queries';
import { renderOpenTape } from '@/tests/support/renderApp';
import { getStoredTitles } from '@/tests/support/testDevice';
import { enterText, pressButton, waitForAutosave } from '@/tests/support/userActions';

it('shows the count and runtime of each side', async () => {
  await renderOpenTape({ sideACount: 7, sideBCount: 1 });

  expect(getVisibleTexts(/\/12/)).toEqual(['7/12 · 23:20', '1/12 · 3:20']);
});

describe('dragging', () => {
  it('reorders tracks within a side', async () => {
    await renderOpenTape({ sideACount: 3 });

    await dragTrack('A', 2, -2);

    expect(getVisibleTexts(/^Song /)).toEqual(['Song A3', 'Song A1', 'Song A2']);
  });

  it('moves a track onto an empty side', async () => {
    const device = await renderOpenTape({ sideBCount: 2 });

    await dragTrack('B', 0, -1);

    expect(getStoredTitles(device, 'A')).toEqual(['Song B1']);
  });

  it('unlocks the list when a scroll takes the touch from a drag', async () => {
    await renderOpenTape({ sideACount: 3 });
    pressDragHandle('A', 0);

    await act(async () => getTopList().props.onScrollBeginDrag());
    await waitForAutosave();

    expect(getTopList().props.scrollEnabled).toBe(true);
  });

  it('rejects a drop onto a full side', async () => {
    const device = await renderOpenTape({ sideACount: 1, sideBCount: 12 });

    await dragTrack('A', 0, 3);

    expect(screen.getByRole('alert')).toHaveTextContent('Side B is full');
    expect(getStoredTitles(device, 'A')).toEqual(['Song A1']);
  });

  it('snaps every row back after a rejected drop', async () => {
    await renderOpenTape({ sideACount: 1, sideBCount: 12 });

    await dragTrack('A', 0, 3);

    expect(screen.getByRole('alert')).toHaveTextContent('Side B is full');
    expect(new Set(getCellTranslations())).toEqual(new Set([0]));
  });
});

describe('swiping', () => {
  it('deletes the track', async () => {
    const device = await renderOpenTape({ sideACount: 3 });

    await swipeTrackLeft(/^Song A2/);

    expect(getStoredTitles(device, 'A')).toEqual(['Song A1', 'Song A3']);
  });

  it('keeps the track, still pressable, after a short swipe', async () => {
    await renderOpenTape({ sideACount: 1 });

    await swipeTrackLeft(/^Song A1/, 40);
    await pressButton(/^Song A1/);

    expect(screen.getByLabelText('Song note')).toBeOnTheScreen();
  });

  it('restores the track at its position on Undo', async () => {
    await renderOpenTape({ sideACount: 3 });
    await swipeTrackLeft(/^Song A2/);

    await pressButton('Undo');

    expect(getVisibleTexts(/^Song /)).toEqual(['Song A1', 'Song A2', 'Song A3']);
  });

  it('keeps offering Undo while the notes are edited', async () => {
    await renderOpenTape({ sideACount: 3 });
    await swipeTrackLeft(/^Song A2/);

    await enterText('Liner notes', 'Hello');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('withdraws Undo at the next track change', async () => {
    await renderOpenTape({ sideACount: 3 });
    await swipeTrackLeft(/^Song A2/);

    await runAccessibilityAction(/^Song A1/, 'Move down');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('accessibility actions', () => {
  it.each([
    { action: 'Move up', side: 'A', expectedTitles: ['Song A2', 'Song A1', 'Song A3'] },
    { action: 'Move down', side: 'A', expectedTitles: ['Song A1', 'Song A3', 'Song A2'] },
    { action: 'Move to the other side', side: 'B', expectedTitles: ['Song B1', 'Song A2'] },
    { action: 'Delete', side: 'A', expectedTitles: ['Song A1', 'Song A3'] },
  ])('applies $action to the track', async ({ action, side, expectedTitles }) => {
    const device = await renderOpenTape({ sideACount: 3, sideBCount: 1 });

    await runAccessibilityAction(/^Song A2/, action);
    await waitForAutosave();

    expect(getStoredTitles(device, side)).toEqual(expectedTitles);
  });

  it('omits Move up and Move down for the only track on a side', async () => {
    await renderOpenTape({ sideACount: 1 });

    const { accessibilityActions } = screen.getByRole('button', { name: /^Song A1/ }).props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual([
      'Move to the other side',
      'Delete',
    ]);
  });
});
