import { renderApp } from '@/tests/support/renderApp';
import { receiveFile } from '@/tests/support/systemEvents';
import { getCreatedPlaylists, getLastSharedFile } from '@/tests/support/testDevice';
import {
  enterText,
  pressButton,
  searchSongs,
  waitForSheetToClose,
  waitForUnwrap,
} from '@/tests/support/userActions';

async function makeAndSendTape() {
  const maker = await renderApp();
  await pressButton('Make your first tape');
  await enterText('Title', 'For Sam');
  await pressButton('Add Tracks');
  await pressButton('Connect Spotify');
  await waitForSheetToClose();
  await searchSongs('midnight city');
  await pressButton('Midnight City');
  await pressButton('Close');
  await pressButton('Share');
  await pressButton('Send .mixtape file');
  return maker;
}

async function receiveAndExportTape(file) {
  const recipient = await renderApp();
  await receiveFile(recipient, file.content.text);
  await waitForUnwrap();
  await pressButton('Make playlist');
  await pressButton('Apple Music');
  await pressButton('Connect Apple Music');
  await waitForSheetToClose();
  await pressButton('Create playlist');
  return recipient;
}

it("turns a new user's Spotify tape into another new user's Apple Music playlist", async () => {
  const maker = await makeAndSendTape();

  const recipient = await receiveAndExportTape(getLastSharedFile(maker));

  expect(getCreatedPlaylists(recipient)).toEqual([
    { service: 'appleMusic', name: 'For Sam', titles: ['Midnight City'] },
  ]);
});

it("requests only Spotify's and Apple's hosts", async () => {
  const globalFetch = jest.spyOn(globalThis, 'fetch');

  const maker = await makeAndSendTape();
  const recipient = await receiveAndExportTape(getLastSharedFile(maker));

  const requests = [maker, recipient].flatMap((device) => device.fakes.streaming.requests);
  expect(new Set(requests.map(({ url }) => url.host))).toEqual(
    new Set(['accounts.spotify.com', 'api.spotify.com', 'api.music.apple.com'])
  );
  expect(globalFetch).not.toHaveBeenCalled();
});
