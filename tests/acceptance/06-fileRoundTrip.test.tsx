import { screen } from '@testing-library/react-native';

import { getVisibleTexts } from '@/tests/support/queries';
import { renderApp, renderOpenTape } from '@/tests/support/renderApp';
import { receiveFile } from '@/tests/support/systemEvents';
import { getLastSharedFile, getStoredTapes } from '@/tests/support/testDevice';
import { pressButton, waitForUnwrap } from '@/tests/support/userActions';

it('shows the same title, notes, order and design on a second device', async () => {
  const sender = await renderOpenTape({
    title: 'Summer Tape',
    linerNotes: 'For the long way home.',
    designId: 'ice-blue',
    sideACount: 6,
    sideBCount: 4,
  });
  await pressButton('Share');
  await pressButton('Send .mixtape file');
  const expectedTitles = getStoredTapes(sender)[0].tracks.map((track) => track.title);

  const recipient = await renderApp();
  await receiveFile(recipient, getLastSharedFile(sender).content.text);
  await waitForUnwrap();

  expect(
    screen.getByRole('image', { name: 'Cassette: Summer Tape, Ice Blue, Side A' })
  ).toBeOnTheScreen();
  expect(screen.getByText('For the long way home.')).toBeOnTheScreen();
  expect(getVisibleTexts(/^Song /)).toEqual(expectedTitles);
});
