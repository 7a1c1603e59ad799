import { screen } from '@testing-library/react-native';

import { TERMS_URL } from '@/constants/storeUrls';
import { isPaywallOpen } from '@/tests/support/queries';
import { renderOpenTape } from '@/tests/support/renderApp';
import { setAppState } from '@/tests/support/systemEvents';
import {
  pressButton,
  selectOption,
  setOnline,
  subscribeOnPaywall,
  waitForSheetToClose,
} from '@/tests/support/userActions';

async function openPaywallForChrome({ isOnline = true, ...deviceOptions } = {}) {
  const device = await renderOpenTape({}, deviceOptions);
  await setOnline(device, isOnline);
  await pressButton('Design');
  await selectOption('Chrome, locked');
  return device;
}

function getSubscribeButton() {
  return screen.getByRole('button', { name: 'Subscribe' });
}

describe('content', () => {
  it("shows the user's tape in the locked design", async () => {
    await openPaywallForChrome();

    expect(screen.getByRole('image', { name: /Late Night Drive, Chrome/ })).toBeOnTheScreen();
  });

  it.each(['Monthly, $2.99 a month', 'Yearly, $19.99 a year'])('offers %s', async (name) => {
    await openPaywallForChrome();

    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  it('opens the terms', async () => {
    const device = await openPaywallForChrome();

    await pressButton('Terms');

    expect(device.services.links.openUrl).toHaveBeenCalledWith(TERMS_URL);
  });

  it('opens the Privacy screen', async () => {
    await openPaywallForChrome();

    await pressButton('Privacy');

    expect(screen.getByText('Dearside collects nothing')).toBeOnTheScreen();
  });
});

describe('availability', () => {
  it('disables Subscribe while the prices load', async () => {
    await openPaywallForChrome({ latencyMs: 1000 });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  it('disables Subscribe offline', async () => {
    const device = await openPaywallForChrome();

    await setOnline(device, false);

    expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
    expect(getSubscribeButton()).toBeDisabled();
  });

  it('loads the prices when the connection returns', async () => {
    const device = await openPaywallForChrome({ isOnline: false });

    await setOnline(device, true);

    expect(getSubscribeButton()).toBeEnabled();
  });
});

describe('Subscribe', () => {
  it('purchases the selected plan', async () => {
    const device = await openPaywallForChrome();

    await selectOption(/^Monthly/);
    await subscribeOnPaywall();

    expect((await device.services.entitlement.getEntitlement()).value.plan).toBe('monthly');
  });

  it('applies the design that opened the Paywall', async () => {
    await openPaywallForChrome();

    await subscribeOnPaywall();

    expect(screen.getByRole('radio', { name: 'Chrome' })).toBeChecked();
  });

  it.each([
    { code: 'refused', expectedMessage: /couldn't complete/ },
    { code: 'pending', expectedMessage: /waiting for approval/ },
    { code: 'offline', expectedMessage: /^No connection/ },
  ])('stays open and explains a purchase that is $code', async ({ code, expectedMessage }) => {
    const device = await openPaywallForChrome();
    device.fakes.entitlement.setPurchaseFailure(code);

    await subscribeOnPaywall();

    expect(isPaywallOpen()).toBe(true);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('stays open without a message when the user cancels', async () => {
    const device = await openPaywallForChrome();
    device.fakes.entitlement.setPurchaseFailure('cancelled');

    await subscribeOnPaywall();

    expect(getSubscribeButton()).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('continues when a pending purchase is approved', async () => {
    const device = await openPaywallForChrome();
    device.fakes.entitlement.setPurchaseFailure('pending');
    await subscribeOnPaywall();

    await device.fakes.entitlement.setSubscription('annual');
    await setAppState('active');
    await waitForSheetToClose();

    expect(screen.getByRole('radio', { name: 'Chrome' })).toBeChecked();
  });
});

describe('Restore', () => {
  it('says when there is nothing to restore', async () => {
    await openPaywallForChrome();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No active subscription/);
  });

  it('continues for a prior subscriber', async () => {
    await openPaywallForChrome({ subscription: 'restorable' });

    await pressButton('Restore');
    await waitForSheetToClose();

    expect(screen.getByRole('radio', { name: 'Chrome' })).toBeChecked();
  });
});
