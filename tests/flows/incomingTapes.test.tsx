import { screen } from '@testing-library/react-native';

import { buildFileUnwrapPath } from '@/src/sharing/incomingUrl';
import { buildShareLink } from '@/tests/support/builders';
import { readFixture } from '@/tests/support/fixtures';
import { launchApp, renderApp, renderOpenTape } from '@/tests/support/renderApp';
import {
  launchAppWithUrl,
  openSystemUrl,
  receiveFile,
  writeDeviceFile,
} from '@/tests/support/systemEvents';
import { createTestDevice } from '@/tests/support/testDevice';
import { answerAlert, enterText, pressButton, waitForUnwrap } from '@/tests/support/userActions';

const TAPE_FILE = readFixture('ten-tracks.mixtape');
const CONTENT_URI = 'content://com.example.provider/document/primary%3ADownload%2F100%25';

async function expectUnwrappedTape(title = 'Late Night Drive') {
  await waitForUnwrap();
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep tape' })).toBeOnTheScreen();
}

async function discardOpenTape(device) {
  await pressButton('Close');
  await answerAlert(device, 'Discard');
}

describe('cold start', () => {
  it.each([
    ['an Inbox file', (device) => writeDeviceFile(device, TAPE_FILE)],
    ['a content URI', (device) => writeDeviceFile(device, TAPE_FILE, CONTENT_URI)],
    ['a link', () => buildShareLink()],
  ])('opens %s', async (_name, prepareUrl) => {
    const device = await createTestDevice();

    await launchAppWithUrl(device, prepareUrl(device));

    await expectUnwrappedTape();
  });

  it('opens the tape once, with the Library beneath it', async () => {
    const device = await createTestDevice();
    await launchAppWithUrl(device, writeDeviceFile(device, TAPE_FILE));

    await discardOpenTape(device);

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  it('opens a launch URL that reached the router too late', async () => {
    const device = await createTestDevice();
    device.services.links.getInitialUrl.mockResolvedValue(buildShareLink());

    await launchApp(device);

    await expectUnwrappedTape();
  });

  it('reopens a file that was unkept when the app was terminated', async () => {
    const device = await renderApp();
    await receiveFile(device, TAPE_FILE);

    await launchApp(device);

    await expectUnwrappedTape();
  });
});

describe('warm start', () => {
  it('opens a content URI without decoding it', async () => {
    const device = await renderApp();

    await receiveFile(device, TAPE_FILE, CONTENT_URI);

    await expectUnwrappedTape();
  });

  it('keeps an unkept tape open beneath a second one', async () => {
    const device = await renderApp();
    await openSystemUrl(buildShareLink({ title: 'First' }));

    await openSystemUrl(buildShareLink({ title: 'Second' }));
    await discardOpenTape(device);

    await expectUnwrappedTape('First');
  });

  it('opens the tape that is on top only once', async () => {
    const device = await renderApp();
    await openSystemUrl(buildShareLink());

    await openSystemUrl(buildShareLink());
    await discardOpenTape(device);

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  it('keeps the order of the open screens when a covered tape arrives again', async () => {
    const device = await renderApp();
    for (const title of ['First', 'Second', 'First']) {
      await openSystemUrl(buildShareLink({ title }));
    }

    await discardOpenTape(device);
    await discardOpenTape(device);

    await expectUnwrappedTape('First');
  });

  it('returns to the interrupted sheet after Keep tape', async () => {
    await renderOpenTape();
    await pressButton('Share');
    await openSystemUrl(buildShareLink());
    await waitForUnwrap();

    await pressButton('Keep tape');

    expect(screen.getByRole('heading', { name: 'Share' })).toBeOnTheScreen();
  });

  it('returns to the editor with its text intact', async () => {
    const device = await renderOpenTape();
    await enterText('Liner notes', 'Half a sente');

    await openSystemUrl(buildShareLink());
    await discardOpenTape(device);

    expect(screen.getByLabelText('Liner notes')).toHaveDisplayValue('Half a sente');
  });

  it.each(['dearside://paywall', 'dearside-auth://spotify?code=abc'])(
    'stays on the current screen for %s',
    async (url) => {
      await renderOpenTape();

      await openSystemUrl(url);

      expect(screen.getByLabelText('Liner notes')).toBeOnTheScreen();
    }
  );

  it('does not let a link name a file', async () => {
    const device = await renderApp();
    const fileUri = writeDeviceFile(device, 'not a tape');

    await openSystemUrl(`dearside:/${buildFileUnwrapPath(fileUri)}`);

    expect(device.services.files.readFile).not.toHaveBeenCalled();
  });
});

describe('Open a tape', () => {
  it('opens a picked file', async () => {
    const device = await renderApp();
    device.services.files.pickFile.mockResolvedValue(
      writeDeviceFile(device, TAPE_FILE, CONTENT_URI)
    );

    await pressButton('Open a tape');
    await pressButton('Open a tape file');

    await expectUnwrappedTape();
  });

  it('finds a link inside a copied message', async () => {
    const device = await renderApp();
    device.services.clipboard.readText.mockResolvedValue(`For you: ${buildShareLink()} Enjoy!`);

    await pressButton('Open a tape');
    await pressButton('Paste a tape link');

    await expectUnwrappedTape();
  });

  it('does not read the clipboard before the tap', async () => {
    const device = await renderApp();

    await pressButton('Open a tape');

    expect(device.services.clipboard.readText).not.toHaveBeenCalled();
  });

  it('says when the clipboard holds no link', async () => {
    await renderApp();

    await pressButton('Open a tape');
    await pressButton('Paste a tape link');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No tape link/);
  });
});

describe('bad input', () => {
  it.each([
    ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /not a tape/],
    ['a 50 MB file', Buffer.alloc(50_000_000), /too large/],
    ['a truncated file', TAPE_FILE.subarray(0, 500), /damaged or was cut short/],
    ['a newer format', '{"format":"mixtape","version":2}', /newer version/],
  ])('names the cause for %s', async (_name, content, expectedCause) => {
    const device = await renderApp();

    await receiveFile(device, content);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it.each([
    ['a truncated link', buildShareLink().slice(0, -10), /damaged or was cut short/],
    ['a file that cannot be read', CONTENT_URI, /couldn't be read/],
  ])('names the cause for %s', async (_name, url, expectedCause) => {
    await renderApp();

    await openSystemUrl(url);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });
});
