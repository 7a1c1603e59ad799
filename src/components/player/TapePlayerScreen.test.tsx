import { screen } from '@testing-library/react-native';

import { selectMenuItem } from '@/tests/support/gestures';
import { getVisibleTexts } from '@/tests/support/queries';
import { areReelsSpinning, getSupplyPackScale } from '@/tests/support/reels';
import { renderOpenTape } from '@/tests/support/renderApp';
import { getStoredTapes } from '@/tests/support/testDevice';
import {
  advanceTime,
  answerAlert,
  pressButton,
  waitForAutosave,
} from '@/tests/support/userActions';

function openReceivedTape() {
  return renderOpenTape({
    origin: 'received',
    toLine: 'Sam',
    fromLine: 'Alex',
    sideACount: 2,
    sideBCount: 1,
  });
}

describe('cassette', () => {
  it("shows the other side's tracks after a flip", async () => {
    await openReceivedTape();

    await pressButton('Flip to Side B');

    expect(getVisibleTexts(/^Song /)).toEqual(['Song B1']);
  });

  it('winds forward to the selected track', async () => {
    await openReceivedTape();
    const initialScale = getSupplyPackScale();

    await pressButton(/^Song A2/);
    await advanceTime(1000);

    expect(getSupplyPackScale()).toBeLessThan(initialScale);
  });

  it('stops its reels behind another screen', async () => {
    await openReceivedTape();

    await selectMenuItem('More', 'Share');

    expect(await areReelsSpinning()).toBe(false);
  });
});

describe('playing a song without a sign-in', () => {
  it.each([
    {
      serviceName: 'Spotify',
      expectedUrl: 'https://open.spotify.com/track/00000000000000000000A0',
    },
    {
      serviceName: 'Apple Music',
      expectedUrl: 'https://music.apple.com/us/search?term=Song%20A1%20Ada%20Vale',
    },
  ])('opens a Spotify track in $serviceName', async ({ serviceName, expectedUrl }) => {
    const device = await openReceivedTape();

    await pressButton('Play Song A1');
    await answerAlert(device, serviceName);

    expect(device.services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('asks for the service only once', async () => {
    const device = await openReceivedTape();
    await pressButton('Play Song A1');
    await answerAlert(device, 'Spotify');

    await pressButton('Play Song A2');

    expect(device.services.links.openUrl).toHaveBeenCalledTimes(2);
  });
});

describe('actions', () => {
  it('swaps To and From on Make one back', async () => {
    await openReceivedTape();

    await pressButton('Make one back');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Alex');
    expect(screen.getByLabelText('From')).toHaveDisplayValue('Sam');
  });

  it('duplicates a received tape as an own tape', async () => {
    const device = await openReceivedTape();

    await selectMenuItem('More', 'Duplicate');
    await waitForAutosave();

    expect(getStoredTapes(device).map((tape) => tape.origin)).toEqual(['received', 'own']);
  });

  it("closes the editor too when a tape is deleted from the maker's Preview", async () => {
    const device = await renderOpenTape({ sideACount: 1 });
    await pressButton('Preview');

    await selectMenuItem('More', 'Delete');
    await answerAlert(device, 'Delete');

    expect(screen.getByRole('button', { name: 'Make your first tape' })).toBeOnTheScreen();
  });
});
