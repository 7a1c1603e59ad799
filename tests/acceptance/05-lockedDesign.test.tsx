import { screen } from '@testing-library/react-native';

import { renderOpenTape } from '@/tests/support/renderApp';
import { getStoredTapes } from '@/tests/support/testDevice';
import {
  pressButton,
  selectOption,
  waitForAutosave,
  waitForSheetToClose,
} from '@/tests/support/userActions';

async function chooseChromeAsFreeUser() {
  const device = await renderOpenTape();
  await pressButton('Design');
  await selectOption('Chrome, locked');
  return device;
}

it('opens the Paywall when a free user taps Chrome', async () => {
  await chooseChromeAsFreeUser();

  expect(screen.getByRole('heading', { name: 'Dearside Premium' })).toBeOnTheScreen();
});

it('leaves the shell unchanged after the Paywall is closed', async () => {
  const device = await chooseChromeAsFreeUser();

  await pressButton('Close');
  await waitForSheetToClose();
  await waitForAutosave();

  expect(screen.getByRole('radio', { name: 'Classic Black' })).toBeChecked();
  expect(getStoredTapes(device)[0].designId).toBe('classic-black');
});
