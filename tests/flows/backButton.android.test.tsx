import { screen } from '@testing-library/react-native';

import { buildShareLink, buildTapes } from '@/tests/support/builders';
import { renderApp, renderOpenTape, renderTrackSearch } from '@/tests/support/renderApp';
import { openSystemUrl, pressAndroidBack } from '@/tests/support/systemEvents';
import { enterText, pressButton, selectOption } from '@/tests/support/userActions';

it.each(['Select', 'Search tapes'])('leaves the Library mode that %s starts', async (name) => {
  await renderApp({ tapes: buildTapes(1) });
  await pressButton(name);

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'New Tape' })).toBeOnTheScreen();
});

it.each(['Add Tracks', 'Design', 'Share', 'Preview'])(
  'returns from %s to the editor',
  async (name) => {
    await renderOpenTape();
    await pressButton(name);

    await pressAndroidBack();

    expect(screen.getByLabelText('Liner notes')).toBeOnTheScreen();
  }
);

it('returns from the colour wheel to Design', async () => {
  await renderOpenTape();
  await pressButton('Design');
  await selectOption('Custom');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Design' })).toBeOnTheScreen();
});

it("returns from a playlist's songs to the playlists", async () => {
  await renderTrackSearch();
  await pressButton('Import from a playlist');
  await pressButton('Road Trip');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Next Summer' })).toBeOnTheScreen();
});

it('returns from a replacement search to the review', async () => {
  await renderTrackSearch();
  await pressButton('Paste a tracklist');
  await enterText('Tracklist', 'Toto - Africa');
  await pressButton('Find 1 song');
  await pressButton('Africa');

  await pressAndroidBack();

  expect(screen.getByText('1 of 1 song found')).toBeOnTheScreen();
});

it('asks before closing an unkept tape', async () => {
  const device = await renderApp();
  await openSystemUrl(buildShareLink());

  await pressAndroidBack();

  expect(device.services.alerts.current.title).toBe('Keep this tape?');
});
