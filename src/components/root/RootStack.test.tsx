import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

it.each(['/no-such-route', '/tape/no-such-id'])(
  'leads from %s back to the Library',
  async (path) => {
    await renderApp();
    await act(async () => router.push(path));

    await pressButton('Go to Library');

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  }
);

it('recovers from a render error through the error boundary', async () => {
  const device = await renderApp();
  // Settings reads the version from `device`, so rendering it now throws.
  device.services.device = undefined;
  console.error.mockImplementation(() => undefined);
  await pressButton('Settings');

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
