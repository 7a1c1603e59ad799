import { screen } from '@testing-library/react-native';

import { renderOpenTape } from '@/tests/support/renderApp';
import { getStoredTapes } from '@/tests/support/testDevice';
import { enterText, pressButton, setOnline, waitForAutosave } from '@/tests/support/userActions';

it('shows the no-connection message in Track Search', async () => {
  const device = await renderOpenTape({}, { connectedServices: ['spotify'] });
  await setOnline(device, false);

  await pressButton('Add Tracks');

  expect(screen.getByText('No connection — search needs internet')).toBeOnTheScreen();
});

it('still saves the liner notes', async () => {
  const device = await renderOpenTape();
  await setOnline(device, false);

  await enterText('Liner notes', 'Written on the plane');
  await waitForAutosave();

  expect(getStoredTapes(device)[0].linerNotes).toBe('Written on the plane');
});
