import { screen } from '@testing-library/react-native';

import { renderOpenTape } from '@/tests/support/renderApp';
import { findCatalogTracks } from '@/tests/support/streamingHarness';
import { getCreatedPlaylists, getStoredTapes } from '@/tests/support/testDevice';
import {
  advanceTime,
  answerAlert,
  doubleTapButton,
  pressButton,
  searchSongs,
  setOnline,
  waitForAutosave,
  waitForSheetToClose,
} from '@/tests/support/userActions';

/** Apple Music has only a karaoke version of "Riptide", and nothing like "Five Past Nine". */
const TITLES_WITH_TWO_MISSING = ['Dreams', 'Riptide', 'Five Past Nine', 'Africa'];

async function openExport(titles, deviceOptions) {
  const device = await renderOpenTape(
    { origin: 'received', tracks: await findCatalogTracks('spotify', titles) },
    { connectedServices: ['appleMusic', 'spotify'], ...deviceOptions }
  );
  await pressButton('Make playlist');
  return device;
}

async function openAppleMusicReview(titles = TITLES_WITH_TWO_MISSING) {
  const device = await openExport(titles);
  await pressButton('Apple Music');
  return device;
}

function getPlaylistTitles(device) {
  return getCreatedPlaylists(device).map((playlist) => playlist.titles);
}

describe('matching', () => {
  it('starts by itself after the chosen service is connected', async () => {
    await openExport(['Dreams'], { connectedServices: [] });

    await pressButton('Apple Music');
    await pressButton('Connect Apple Music');
    await waitForSheetToClose();

    expect(screen.getByText('1 of 1 song found')).toBeOnTheScreen();
  });

  it('shows determinate progress', async () => {
    await openExport(TITLES_WITH_TWO_MISSING, { latencyMs: 1000 });

    await pressButton('Apple Music');
    await advanceTime(1000);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 2, max: 4 });
  });

  it('sends no further request after Cancel', async () => {
    const device = await openExport(TITLES_WITH_TWO_MISSING, { latencyMs: 1000 });
    await pressButton('Apple Music');

    await pressButton('Cancel');
    await advanceTime(3000);

    expect(device.fakes.streaming.requests).toHaveLength(1);
  });

  it('reports a lost connection, and not missing songs', async () => {
    const device = await openExport(['Dreams']);
    await setOnline(device, false);

    await pressButton('Apple Music');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
    expect(screen.queryByText('Not found')).toBeNull();
  });

  it('repeats only the unfinished lookups on Try again', async () => {
    const { streaming } = (await openExport(['Dreams', 'Landslide'])).fakes;
    streaming.enableFault('forbidden', { route: /search/, count: 1 });
    await pressButton('Apple Music');
    streaming.clearRequests();

    await pressButton('Try again');

    expect(screen.getByText('2 of 2 songs found')).toBeOnTheScreen();
    expect(streaming.requests).toHaveLength(1);
  });
});

describe('review', () => {
  it('lists the unmatched tracks before anything is created', async () => {
    const device = await openAppleMusicReview();

    expect(screen.getByText('2 of 4 songs found')).toBeOnTheScreen();
    expect(screen.getByText('Vance Joy – Riptide')).toBeOnTheScreen();
    expect(getCreatedPlaylists(device)).toEqual([]);
  });

  it('skips every unmatched track with one tap', async () => {
    const device = await openAppleMusicReview();

    await pressButton('Skip all 2 missing songs');
    await pressButton('Create playlist');

    expect(getPlaylistTitles(device)).toEqual([['Dreams', 'Africa']]);
  });

  it("puts an accepted suggestion at its track's position", async () => {
    const device = await openAppleMusicReview();

    await pressButton('Use this for Vance Joy – Riptide');
    await pressButton(/^Skip .*Five Past Nine/);
    await pressButton('Create playlist');

    expect(getPlaylistTitles(device)).toEqual([
      ['Dreams', expect.stringMatching(/^Riptide/), 'Africa'],
    ]);
  });

  it('uses a song that the user searched for', async () => {
    const device = await openAppleMusicReview(['Riptide']);

    await pressButton('Search for Vance Joy – Riptide');
    await searchSongs('lovely day');
    await pressButton('Lovely Day');
    await pressButton('Create playlist');

    expect(getPlaylistTitles(device)).toEqual([['Lovely Day']]);
  });

  it('replaces a match in the playlist and leaves the tape unchanged', async () => {
    const device = await openAppleMusicReview(['Dreams']);
    const expectedTapes = getStoredTapes(device);

    await pressButton('Dreams');
    await pressButton('Dreams (Live)');
    await pressButton('Create playlist');
    await waitForAutosave();

    expect(device.fakes.streaming.createdPlaylists[0].entries).toMatchObject([{ version: 'Live' }]);
    expect(getStoredTapes(device)).toEqual(expectedTapes);
  });

  it('offers no playlist when nothing matches', async () => {
    await openAppleMusicReview(['Five Past Nine']);

    await pressButton(/^Skip .*Five Past Nine/);

    expect(screen.getByRole('button', { name: 'Create playlist' })).toBeDisabled();
  });

  it('keeps a chosen song when the user cancels going back', async () => {
    const device = await openAppleMusicReview();
    await pressButton('Use this for Vance Joy – Riptide');

    await pressButton('Back');
    await answerAlert(device, 'Cancel');

    expect(screen.getByText('3 of 4 songs found')).toBeOnTheScreen();
  });
});

describe('creation', () => {
  it('creates one playlist on a double tap', async () => {
    const device = await openAppleMusicReview(['Dreams']);

    await doubleTapButton('Create playlist');

    expect(getPlaylistTitles(device)).toEqual([['Dreams']]);
  });

  it('reuses the playlist when the user retries after a failure', async () => {
    const device = await openExport(['Dreams', 'Africa']);
    await pressButton('Spotify');
    device.fakes.streaming.enableFault('serverError', { route: /POST .*items/, count: 1 });
    await pressButton('Create playlist');

    await pressButton('Try again');

    expect(getPlaylistTitles(device)).toEqual([['Dreams', 'Africa']]);
  });

  it('retries without a delay after an attempt that was made offline', async () => {
    const device = await openAppleMusicReview(['Dreams']);
    await setOnline(device, false);
    await pressButton('Create playlist');
    await setOnline(device, true);

    await pressButton('Try again');

    expect(getPlaylistTitles(device)).toEqual([['Dreams']]);
  });

  it('explains a missing Apple Music subscription', async () => {
    const device = await openAppleMusicReview(['Dreams']);
    device.fakes.streaming.enableFault('noSubscription');

    await pressButton('Create playlist');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs an Apple Music subscription/);
  });

  it('opens the playlist on the web when the Spotify app is not installed', async () => {
    const { openUrl } = (await openExport(['Dreams'])).services.links;
    await pressButton('Spotify');
    await pressButton('Create playlist');
    openUrl.mockRejectedValueOnce(new Error('no app handles spotify:'));

    await pressButton('Open in app');

    expect(openUrl).toHaveBeenLastCalledWith(
      expect.stringContaining('https://open.spotify.com/playlist/')
    );
  });
});
