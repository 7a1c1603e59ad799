import { screen } from '@testing-library/react-native';

import { buildTapes } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { getStoredTapes } from '@/tests/support/testDevice';
import { pressButton, waitForAutosave } from '@/tests/support/userActions';

it('opens the Paywall and creates no tape when a free user has 3 own tapes', async () => {
  const device = await renderApp({ tapes: buildTapes(3) });

  await pressButton('New Tape');
  await waitForAutosave();

  expect(screen.getByRole('heading', { name: 'Dearside Premium' })).toBeOnTheScreen();
  expect(getStoredTapes(device)).toHaveLength(3);
});
