import { screen } from '@testing-library/react-native';

import { buildTape } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { openTape, pressButton } from '@/tests/support/userActions';

async function openSettingsAfterReinstall() {
  await renderApp({ tapes: [buildTape()], subscription: 'restorable' });
  await pressButton('Settings');
}

it('starts on the free tier before Restore', async () => {
  await openSettingsAfterReinstall();

  expect(screen.getByText('Free')).toBeOnTheScreen();
});

it('activates Premium on Restore', async () => {
  await openSettingsAfterReinstall();

  await pressButton('Restore purchases');

  expect(screen.getByText('Premium')).toBeOnTheScreen();
});

it('removes the design locks on Restore', async () => {
  await openSettingsAfterReinstall();

  await pressButton('Restore purchases');
  await pressButton('Back');
  await openTape();
  await pressButton('Design');

  expect(screen.getByRole('radio', { name: 'Chrome' })).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/locked$/)).toEqual([]);
});
