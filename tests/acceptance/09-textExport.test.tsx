import { renderOpenTape } from '@/tests/support/renderApp';
import { getLastSharedFile } from '@/tests/support/testDevice';
import { pressButton } from '@/tests/support/userActions';

const TRACKLIST = `Late Night Drive

Side A
1. Ada Vale – Song A1
2. Ada Vale – Song A2

Side B
1. Ada Vale – Song B1`;

it.each([
  { subscription: 'none', expectedText: `${TRACKLIST}\n\nMade with Dearside` },
  { subscription: 'annual', expectedText: TRACKLIST },
])(
  'exports the tracklist with subscription $subscription',
  async ({ subscription, expectedText }) => {
    const device = await renderOpenTape({ sideACount: 2, sideBCount: 1 }, { subscription });

    await pressButton('Share');
    await pressButton('Export tracklist text');

    expect(getLastSharedFile(device).content.text).toBe(expectedText);
  }
);
