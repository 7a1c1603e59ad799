import { screen } from '@testing-library/react-native';

import { renderOpenTape, renderTrackSearch } from '@/tests/support/renderApp';
import { loadFullTapeTracks } from '@/tests/support/streamingHarness';
import { getLastSharedFile, getStoredTapes, getStoredTitles } from '@/tests/support/testDevice';
import {
  answerAlert,
  enterText,
  pressButton,
  searchSongs,
  waitForAutosave,
} from '@/tests/support/userActions';

async function enterTracklist(text, tapeOptions) {
  const device = await renderTrackSearch(tapeOptions);
  await pressButton('Paste a tracklist');
  await enterText('Tracklist', text);
  return device;
}

it('pastes a text export back with the same songs on the same sides', async () => {
  const catalogTracks = (await loadFullTapeTracks('spotify')).slice(0, 15);
  const tracks = catalogTracks.map((track, index) => ({ ...track, side: index < 3 ? 'A' : 'B' }));
  const sender = await renderOpenTape({ tracks });
  await pressButton('Share');
  await pressButton('Export tracklist text');

  const device = await enterTracklist(getLastSharedFile(sender).content.text);
  await pressButton('Find 15 songs');
  await pressButton('Add 15 songs');
  await waitForAutosave();

  const expectedTracks = tracks.map(({ side, serviceTrackId }) => ({ side, serviceTrackId }));
  expect(getStoredTapes(device)[0].tracks).toMatchObject(expectedTracks);
});

it('adds nothing before the user confirms', async () => {
  const device = await enterTracklist('Toto - Africa');

  await pressButton('Find 1 song');
  await waitForAutosave();

  expect(screen.getByText('1 of 1 song found')).toBeOnTheScreen();
  expect(getStoredTitles(device, 'A')).toEqual([]);
});

it('returns to the editor with a replacement that the user searched for', async () => {
  await enterTracklist('Toto - Africa');
  await pressButton('Find 1 song');

  await pressButton('Africa');
  await searchSongs('lovely day');
  await pressButton('Lovely Day');
  await pressButton('Add 1 song');

  expect(screen.getByRole('heading', { name: 'Late Night Drive' })).toBeOnTheScreen();
  expect(screen.getByText('Lovely Day')).toBeOnTheScreen();
});

it('fills the field from the clipboard', async () => {
  const device = await enterTracklist('');
  device.services.clipboard.readText.mockResolvedValue('Toto - Africa');

  await pressButton('Paste');

  expect(screen.getByLabelText('Tracklist')).toHaveDisplayValue('Toto - Africa');
});

it('refuses more than 200 lines', async () => {
  await enterTracklist('Toto - Africa\n'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This list has 201 lines. Shorten it to 200 or fewer.'
  );
  expect(screen.getByRole('button', { name: /^Find/ })).toBeDisabled();
});

it('says before searching that there are more lines than free slots', async () => {
  await enterTracklist('Toto - Africa\n'.repeat(3), { sideACount: 12, sideBCount: 10 });

  expect(screen.getByRole('alert')).toHaveTextContent(/3 songs, but the tape has room for 2/);
});

it('keeps the text when the user cancels closing the sheet', async () => {
  const device = await enterTracklist('Toto - Africa');

  await pressButton('Close');
  await answerAlert(device, 'Cancel');

  expect(screen.getByLabelText('Tracklist')).toHaveDisplayValue('Toto - Africa');
});

it('marks the songs that will not fit', async () => {
  await enterTracklist('Toto - Africa\nM83 - Midnight City', { sideACount: 12, sideBCount: 11 });

  await pressButton('Find 2 songs');

  expect(screen.getByRole('button', { name: /Won't fit/ })).toHaveAccessibleName(/^Midnight City/);
});

it('explains a list that has only links', async () => {
  await enterTracklist('https://open.spotify.com/playlist/abc');

  expect(screen.getByRole('alert')).toHaveTextContent(/^No song names/);
});
