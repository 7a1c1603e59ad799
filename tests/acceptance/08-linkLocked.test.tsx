import { screen } from '@testing-library/react-native';

import { decodeShareLink } from '@/src/sharing/shareLink';
import { renderOpenTape } from '@/tests/support/renderApp';
import { pressButton, subscribeOnPaywall } from '@/tests/support/userActions';

async function shareLinkAsFreeUser() {
  const device = await renderOpenTape({ sideACount: 2 });
  await pressButton('Share');
  await pressButton('Share link, Premium');
  return device;
}

it('opens the Paywall and shares nothing for a free user', async () => {
  const device = await shareLinkAsFreeUser();

  expect(screen.getByRole('heading', { name: 'Dearside Premium' })).toBeOnTheScreen();
  expect(device.services.sharing.shareText).not.toHaveBeenCalled();
});

it('produces the link after subscribing, without a second tap', async () => {
  const device = await shareLinkAsFreeUser();

  await subscribeOnPaywall();

  const [message] = device.services.sharing.shareText.mock.lastCall;
  expect(decodeShareLink(message).value).toMatchObject({
    title: 'Late Night Drive',
    watermark: false,
  });
});
