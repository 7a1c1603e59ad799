import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/renderApp';
import { getStoredTapes } from '@/tests/support/testDevice';

it('shows the empty state and no tapes after a fresh install', async () => {
  const device = await renderApp();

  expect(screen.getByRole('button', { name: 'Make your first tape' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /songs?$/ })).toBeNull();
  expect(getStoredTapes(device)).toEqual([]);
});
