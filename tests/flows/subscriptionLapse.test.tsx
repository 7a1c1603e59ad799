import { screen } from '@testing-library/react-native';

import { buildTapes } from '@/tests/support/builders';
import { isPaywallOpen } from '@/tests/support/queries';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { setAppState } from '@/tests/support/systemEvents';
import { getStoredTapes } from '@/tests/support/testDevice';
import {
  answerAlert,
  enterText,
  openTape,
  pressButton,
  selectOption,
  setOnline,
  waitForAutosave,
} from '@/tests/support/userActions';

async function openChromeTapeAfterLapse() {
  const device = await renderApp({
    tapes: buildTapes(5, { designId: 'chrome' }),
    subscription: 'monthly',
  });
  await device.fakes.entitlement.setSubscription('none');
  await setAppState('active');
  await openTape('Tape 5');
  return device;
}

it('keeps a tape above the free limit editable', async () => {
  const device = await openChromeTapeAfterLapse();

  await enterText('Title', 'Still mine');
  await waitForAutosave();

  expect(getStoredTapes(device).at(-1).title).toBe('Still mine');
});

it('keeps showing an applied Premium design', async () => {
  await openChromeTapeAfterLapse();

  expect(screen.getByRole('image', { name: /Chrome/ })).toBeOnTheScreen();
});

it('does not let that design be chosen again', async () => {
  const device = await openChromeTapeAfterLapse();
  await pressButton('Design');
  await selectOption('Ice Blue');
  await answerAlert(device, 'Replace');

  await selectOption('Chrome, locked');

  expect(isPaywallOpen()).toBe(true);
});

it('keeps Premium for a subscriber who launches offline', async () => {
  const device = await renderApp({ subscription: 'monthly' });
  await setOnline(device, false);

  await launchApp(device);
  await pressButton('Settings');

  expect(screen.getByText('Premium')).toBeOnTheScreen();
});
