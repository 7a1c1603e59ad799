import { screen } from '@testing-library/react-native';

import { MIXTAPE_FILE_TYPE } from '@/constants/fileTypes';
import { buildIncompressibleTracks } from '@/tests/support/builders';
import { isPaywallOpen } from '@/tests/support/queries';
import { renderOpenTape } from '@/tests/support/renderApp';
import { getLastSharedFile } from '@/tests/support/testDevice';
import { doubleTapButton, pressButton } from '@/tests/support/userActions';

async function openShare({ subscription = 'none', ...tapeOptions } = {}) {
  const device = await renderOpenTape({ sideACount: 2, ...tapeOptions }, { subscription });
  await pressButton('Share');
  return device;
}

describe('options', () => {
  it('leaves only the text export enabled for an empty tape', async () => {
    await openShare({ sideACount: 0 });

    const enabledButtons = screen.getAllByRole('button', { disabled: false });

    expect(screen.getByRole('alert')).toHaveTextContent('Add a song first');
    expect(enabledButtons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Close',
      'Export tracklist text',
    ]);
  });

  it.each([
    { subscription: 'none', expectedCount: 3 },
    { subscription: 'annual', expectedCount: 0 },
  ])(
    'shows $expectedCount Premium badges with subscription $subscription',
    async ({ subscription, expectedCount }) => {
      await openShare({ subscription });

      expect(screen.queryAllByText('Premium')).toHaveLength(expectedCount);
    }
  );
});

describe('file', () => {
  it('is named after the title and has the document type', async () => {
    const device = await openShare({ title: 'AC/DC: vol. 2' });

    await pressButton('Send .mixtape file');

    expect(getLastSharedFile(device)).toMatchObject({
      name: 'AC DC vol 2.mixtape',
      type: MIXTAPE_FILE_TYPE,
    });
  });

  it.each([
    { subscription: 'none', watermark: true },
    { subscription: 'annual', watermark: false },
  ])(
    'has watermark $watermark with subscription $subscription',
    async ({ subscription, watermark }) => {
      const device = await openShare({ subscription });

      await pressButton('Send .mixtape file');

      expect(JSON.parse(getLastSharedFile(device).content.text)).toMatchObject({ watermark });
    }
  );

  it('opens one share sheet on a double tap', async () => {
    const { shareFile } = (await openShare()).services.sharing;
    shareFile.mockReturnValue(new Promise(() => undefined));

    await doubleTapButton('Send .mixtape file');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failure to share', async () => {
    const device = await openShare();
    device.services.sharing.shareFile.mockRejectedValue(new Error('disk full'));

    await pressButton('Send .mixtape file');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be shared/);
  });
});

describe('link', () => {
  it('is copied on its own', async () => {
    const { clipboard } = (await openShare({ subscription: 'annual' })).services;

    await pressButton('Copy link');

    expect(clipboard.writeText).toHaveBeenCalledWith(
      expect.stringMatching(/^dearside:\/\/unwrap\?payload=[\w-]+$/)
    );
  });

  it('is shared after the sentence that the file option offers to copy', async () => {
    const { clipboard, sharing } = (await openShare({ subscription: 'annual' })).services;
    await pressButton('Copy how to open it');
    const [sentence] = clipboard.writeText.mock.lastCall;

    await pressButton('Share link');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${sentence}\n\ndearside://`)
    );
  });

  it.each(['annual', 'none'])(
    'is refused above 8 KB with subscription %s',
    async (subscription) => {
      await openShare({ subscription, tracks: buildIncompressibleTracks() });

      await pressButton('Share link');

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Tape too long for a link — send the file instead'
      );
      expect(isPaywallOpen()).toBe(false);
    }
  );
});

describe('image', () => {
  it('is shared as a PNG file named after the title', async () => {
    const device = await openShare();
    await pressButton('Share as image');

    await pressButton('Share image');

    expect(getLastSharedFile(device)).toMatchObject({
      name: 'Late Night Drive.png',
      content: { uri: 'file:///tmp/capture.png' },
    });
  });

  it.each([
    { subscription: 'none', expectedCount: 1 },
    { subscription: 'annual', expectedCount: 0 },
  ])(
    'has $expectedCount watermark bands with subscription $subscription',
    async ({ subscription, expectedCount }) => {
      await openShare({ subscription });

      await pressButton('Share as image');

      expect(screen.queryAllByText('Made with Dearside')).toHaveLength(expectedCount);
    }
  );
});
