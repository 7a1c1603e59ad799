import { screen } from '@testing-library/react-native';

import { buildFakeDeveloperToken } from '@/dev/fakes/streaming/appleMusic/fakeDeveloperToken';
import { getVisibleTexts } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton, setOnline } from '@/tests/support/userActions';

async function openConnectServices(deviceOptions) {
  const device = await renderApp(deviceOptions);
  await pressButton('Settings');
  await pressButton(/^Spotify, /);
  return device;
}

it.each(['Spotify', 'Apple Music'])('connects %s', async (serviceName) => {
  await openConnectServices();

  await pressButton(`Connect ${serviceName}`);

  expect(screen.getByRole('button', { name: `Disconnect ${serviceName}` })).toBeOnTheScreen();
});

it('removes the tokens on Disconnect', async () => {
  const device = await openConnectServices({ connectedServices: ['spotify'] });

  await pressButton('Disconnect Spotify');

  expect(device.services.secureStorage.items.size).toBe(0);
  expect(screen.getAllByText('Disconnected')).toHaveLength(2);
});

it('shows no error when the user cancels the sign-in', async () => {
  const device = await openConnectServices();
  device.fakes.streaming.enableFault('signInCancelled');

  await pressButton('Connect Spotify');

  expect(screen.getByRole('button', { name: 'Connect Spotify' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('offers system settings when the music permission is denied', async () => {
  const device = await openConnectServices();
  device.fakes.streaming.enableFault('permissionDenied');

  await pressButton('Connect Apple Music');
  await pressButton('Open Settings');

  expect(device.services.links.openSystemSettings).toHaveBeenCalled();
});

it('says that a sign-in needs a connection', async () => {
  const device = await openConnectServices();
  await setOnline(device, false);

  await pressButton('Connect Spotify');

  expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
});

it('says that a service without its build-time value is unavailable', async () => {
  await openConnectServices({ config: {} });

  expect(getVisibleTexts(/in this build/)).toEqual([
    "Apple Music isn't available in this build.",
    "Spotify isn't available in this build.",
  ]);
});

it('asks for an update when the developer token has expired', async () => {
  await openConnectServices({ config: { appleDeveloperToken: buildFakeDeveloperToken(-60) } });

  expect(screen.getByText('Update Dearside to keep using Apple Music.')).toBeOnTheScreen();
});
