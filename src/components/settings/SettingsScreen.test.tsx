import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StatusBar } from 'react-native';

import { buildTape } from '@/tests/support/builders';
import { areReelsSpinning } from '@/tests/support/reels';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { openTape, pressButton, selectOption } from '@/tests/support/userActions';

async function openSettings(deviceOptions) {
  const device = await renderApp({ tapes: [buildTape()], ...deviceOptions });
  await pressButton('Settings');
  return device;
}

it('shows the state of each service', async () => {
  await openSettings({ connectedServices: ['spotify'] });

  expect(screen.getByRole('button', { name: 'Spotify, Connected' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apple Music, Disconnected' })).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

it('opens the font licences', async () => {
  await openSettings();

  await pressButton('Font licences');

  expect(screen.getByText('Permanent Marker')).toBeOnTheScreen();
});

it("opens the store's subscriptions page", async () => {
  const device = await openSettings();

  await pressButton('Manage subscription');

  expect(device.services.links.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/account\/subscriptions$/)
  );
});

it('applies the stored appearance after a relaunch', async () => {
  const device = await openSettings();
  await selectOption('Dark');

  await launchApp(device);

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe('light-content');
});

it('says when a setting cannot be saved', async () => {
  const device = await openSettings();
  jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await selectOption('Dark');

  expect(screen.getByRole('alert')).toHaveTextContent("That setting couldn't be saved");
});

describe('reduced motion', () => {
  afterEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

  it.each([true, false])('follows a system setting of %s by default', async (isSystemReduced) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isSystemReduced);
    await renderApp({ tapes: [buildTape()] });

    await openTape();

    expect(await areReelsSpinning()).toBe(!isSystemReduced);
  });

  it.each([
    { override: 'On', isSystemReduced: false, expectedSpinning: false },
    { override: 'Off', isSystemReduced: true, expectedSpinning: true },
  ])(
    'overrides the system setting when $override',
    async ({ override, isSystemReduced, expectedSpinning }) => {
      AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isSystemReduced);
      await openSettings();

      await selectOption(override);
      await pressButton('Back');
      await openTape();

      expect(await areReelsSpinning()).toBe(expectedSpinning);
    }
  );
});
