import { screen } from '@testing-library/react-native';

import { createProductionServices } from '@/src/device/createProductionServices';
import { buildTapes } from '@/tests/support/builders';
import { renderApp, renderOpenTape, renderTrackSearch } from '@/tests/support/renderApp';
import { pressButton, searchSongs } from '@/tests/support/userActions';

const { appleMusicAuthorizer, entitlement } = createProductionServices();
const ANDROID_DEVICE = { appleMusicAuthorizer, entitlement, connectedServices: ['appleMusic'] };

it('explains on the Paywall that Premium cannot be bought', async () => {
  await renderApp({ ...ANDROID_DEVICE, tapes: buildTapes(3) });

  await pressButton('New Tape');

  expect(screen.getByRole('alert')).toHaveTextContent("Premium can't be bought on this device.");
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('searches Apple Music', async () => {
  await renderTrackSearch({}, ANDROID_DEVICE);

  await searchSongs('midnight city');

  expect(screen.getByRole('button', { name: 'Midnight City' })).toBeOnTheScreen();
});

it('explains that an Apple Music export needs an iPhone or iPad', async () => {
  await renderOpenTape({ origin: 'received', sideACount: 1 }, ANDROID_DEVICE);

  await pressButton('Make playlist');

  expect(screen.getByRole('alert')).toHaveTextContent(/need an iPhone or iPad/);
  expect(screen.getByRole('button', { name: 'Apple Music' })).toBeDisabled();
});

it('explains that an Apple Music import needs an iPhone or iPad', async () => {
  await renderTrackSearch({}, ANDROID_DEVICE);

  await pressButton('Import from a playlist');

  expect(screen.getByRole('alert')).toHaveTextContent(/need an iPhone or iPad/);
});
