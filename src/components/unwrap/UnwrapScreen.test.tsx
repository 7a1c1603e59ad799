import { screen } from '@testing-library/react-native';

import { readFixture } from '@/tests/support/fixtures';
import { selectMenuItem } from '@/tests/support/gestures';
import { getLibraryLabels } from '@/tests/support/queries';
import { areReelsSpinning } from '@/tests/support/reels';
import { renderApp } from '@/tests/support/renderApp';
import { receiveFile } from '@/tests/support/systemEvents';
import { getStoredTapes } from '@/tests/support/testDevice';
import { answerAlert, pressButton, waitForUnwrap } from '@/tests/support/userActions';

async function receiveWrappedTape(fileName = 'ten-tracks.mixtape') {
  const device = await renderApp();
  await receiveFile(device, readFixture(fileName));
  return device;
}

async function receiveUnwrappedTape(fileName) {
  const device = await receiveWrappedTape(fileName);
  await pressButton('Tap to skip');
  return device;
}

describe('animation', () => {
  it('starts with the tag showing and the tracklist hidden', async () => {
    await receiveWrappedTape();

    expect(screen.getByText('To: Sam', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('Paper Moons')).toBeNull();
  });

  it('ends with the reels spinning', async () => {
    await receiveWrappedTape();

    await waitForUnwrap();

    expect(await areReelsSpinning()).toBe(true);
  });
});

describe('content', () => {
  it.each([
    'From Alex',
    'For the long way home.\nWindows down.',
    'Paper Moons',
    'Made with Dearside',
  ])('shows %j', async (text) => {
    await receiveUnwrappedTape();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows no watermark band when the payload has none', async () => {
    await receiveUnwrappedTape('full-tape.mixtape');

    expect(screen.queryByText('Made with Dearside')).toBeNull();
  });

  it('shows song notes', async () => {
    await receiveUnwrappedTape('full-tape.mixtape');

    expect(screen.getByText('the night we missed the train')).toBeOnTheScreen();
  });

  it('shows markup as text', async () => {
    await receiveUnwrappedTape('full-tape.mixtape');

    expect(
      screen.getByRole('heading', { name: /^<i>AC\/DC & me: vol\. 2<\/i>/ })
    ).toBeOnTheScreen();
  });

  it('saves nothing and makes no request', async () => {
    const device = await receiveWrappedTape();

    await waitForUnwrap();

    expect(getStoredTapes(device)).toEqual([]);
    expect(device.fakes.streaming.requests).toEqual([]);
  });
});

describe('keeping', () => {
  async function keepSameTapeAgain(device) {
    await receiveFile(device, readFixture('ten-tracks.mixtape'));
    await pressButton('Tap to skip');
    await pressButton('Keep tape');
  }

  it.each(['Keep tape', 'Make playlist'])('stores a received tape on %s', async (name) => {
    const device = await receiveUnwrappedTape();

    await pressButton(name);

    expect(getStoredTapes(device)).toMatchObject([{ origin: 'received', watermark: true }]);
  });

  it('leads through the Tape Player View to the Received tab', async () => {
    await receiveUnwrappedTape();

    await pressButton('Keep tape');
    await pressButton('Back');

    expect(getLibraryLabels()).toEqual(['Late Night Drive, 10 songs · from Alex']);
  });

  it('does not store an identical tape twice', async () => {
    const device = await receiveUnwrappedTape();
    await pressButton('Keep tape');

    await keepSameTapeAgain(device);

    expect(getStoredTapes(device)).toHaveLength(1);
  });

  it('recovers an identical tape from Recently Deleted', async () => {
    const device = await receiveUnwrappedTape();
    await pressButton('Keep tape');
    await selectMenuItem('More', 'Delete');
    await answerAlert(device, 'Delete');

    await keepSameTapeAgain(device);

    expect(getStoredTapes(device).map((tape) => tape.deletedAt)).toEqual([undefined]);
  });

  it('deletes the Inbox copy once the tape is stored', async () => {
    const device = await receiveUnwrappedTape();

    await pressButton('Keep tape');

    expect(await device.services.files.listInboxFiles()).toEqual([]);
  });

  it('keeps the Inbox copy when the tape cannot be stored', async () => {
    const device = await receiveUnwrappedTape();
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Keep tape');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(await device.services.files.listInboxFiles()).toHaveLength(1);
  });
});

describe('closing an unkept tape', () => {
  it.each([
    { answer: 'Cancel', expected: { isOpen: true, storedCount: 0, inboxCount: 1 } },
    { answer: 'Discard', expected: { isOpen: false, storedCount: 0, inboxCount: 0 } },
    { answer: 'Keep tape', expected: { isOpen: false, storedCount: 1, inboxCount: 0 } },
  ])('asks first, and follows the answer $answer', async ({ answer, expected }) => {
    const device = await receiveUnwrappedTape();

    await pressButton('Close');
    await answerAlert(device, answer);

    expect({
      isOpen: screen.queryByText('A tape for you') !== null,
      storedCount: getStoredTapes(device).length,
      inboxCount: device.services.files.contents.size,
    }).toEqual(expected);
  });
});
