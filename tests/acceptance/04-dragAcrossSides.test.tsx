import { screen } from '@testing-library/react-native';

import { dragTrack } from '@/tests/support/gestures';
import { renderOpenTape } from '@/tests/support/renderApp';
import { getStoredTapes, getStoredTitles } from '@/tests/support/testDevice';

describe('dragging the third of 5 tracks on Side A onto a Side B with 3', () => {
  it('shows 4 tracks on each side', async () => {
    await renderOpenTape({ sideACount: 5, sideBCount: 3 });

    await dragTrack('A', 2, 4);

    expect(screen.getAllByText(/^4\/12/)).toHaveLength(2);
  });

  it('stores the track where it was dropped', async () => {
    const device = await renderOpenTape({ sideACount: 5, sideBCount: 3 });

    await dragTrack('A', 2, 4);

    expect(getStoredTitles(device, 'B')).toEqual(['Song B1', 'Song A3', 'Song B2', 'Song B3']);
  });

  it('renumbers both sides contiguously', async () => {
    const device = await renderOpenTape({ sideACount: 5, sideBCount: 3 });

    await dragTrack('A', 2, 4);

    const positions = getStoredTapes(device)[0].tracks.map((track) => track.side + track.position);
    expect(positions).toEqual(['A0', 'A1', 'A2', 'A3', 'B0', 'B1', 'B2', 'B3']);
  });
});
