import { screen } from '@testing-library/react-native';

import { scrollToListEnd } from '@/tests/support/gestures';
import { renderApp, renderTrackSearch } from '@/tests/support/renderApp';
import { getStoredTapes, getStoredTitles } from '@/tests/support/testDevice';
import {
  doubleTapButton,
  pressButton,
  toggleCheckbox,
  waitForAutosave,
  waitForSheetToClose,
} from '@/tests/support/userActions';

async function openPlaylist(name, tapeOptions, service = 'spotify') {
  const device = await renderTrackSearch(tapeOptions, { connectedServices: [service] });
  await pressButton('Import from a playlist');
  device.fakes.streaming.clearRequests();
  await pressButton(name);
  return device;
}

it('turns a 24-song playlist into a full tape in 6 taps, sign-in included', async () => {
  const device = await renderApp();
  const taps = [
    'Make your first tape',
    'Add Tracks',
    'Connect Spotify',
    'Import from a playlist',
    'Road Trip',
    'Add 24 songs',
  ];

  for (const name of taps) {
    await pressButton(name);
    await waitForSheetToClose();
  }

  expect(getStoredTapes(device)[0].tracks).toHaveLength(24);
  expect(screen.getByRole('heading', { name: 'Untitled Mix' })).toBeOnTheScreen();
});

it('adds the selected songs in playlist order', async () => {
  const device = await openPlaylist('Road Trip', { sideACount: 1 });

  await toggleCheckbox('Fast Car');
  await toggleCheckbox('Dreams');
  await pressButton('Add 2 songs');
  await waitForAutosave();

  expect(getStoredTitles(device, 'A')).toEqual(['Song A1', 'Dreams', 'Fast Car']);
});

it('adds the songs once on a double tap', async () => {
  const device = await openPlaylist('Road Trip', { sideACount: 1 });
  await toggleCheckbox('Dreams');

  await doubleTapButton('Add 1 song');
  await waitForAutosave();

  expect(getStoredTitles(device, 'A')).toEqual(['Song A1', 'Dreams']);
});

it('stops the selection at the number of free slots', async () => {
  await openPlaylist('Road Trip', { sideACount: 12, sideBCount: 11 });

  await toggleCheckbox('Dreams');

  expect(screen.getByRole('checkbox', { name: 'Fast Car' })).toBeDisabled();
});

describe.each(['spotify', 'appleMusic'])('on %s', (service) => {
  it('shows the first songs of a 2,000-song playlist after one request', async () => {
    const device = await openPlaylist('Everything I Love', {}, service);

    expect(screen.getByRole('checkbox', { name: 'Dreams' })).not.toBeChecked();
    expect(device.fakes.streaming.requests).toHaveLength(1);
  });

  it('requests the next page on scroll', async () => {
    const device = await openPlaylist('Everything I Love', {}, service);

    await scrollToListEnd();

    const { url } = device.fakes.streaming.requests[1];
    expect(Number(url.searchParams.get('offset'))).toBeGreaterThan(0);
  });

  it('shows an empty playlist as empty', async () => {
    await openPlaylist('Next Summer', {}, service);

    expect(screen.getByText('This playlist is empty')).toBeOnTheScreen();
  });
});

it.each(['Episode', 'Local file', 'Unavailable'])(
  'shows an item marked %s as unselectable',
  async (reason) => {
    await openPlaylist('Odds and Ends');

    expect(screen.getAllByText(reason)).not.toEqual([]);
    expect(screen.queryByRole('checkbox', { name: reason })).toBeNull();
  }
);

it('explains a failure to list the playlists', async () => {
  const device = await renderTrackSearch();
  device.fakes.streaming.enableFault('forbidden');

  await pressButton('Import from a playlist');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Spotify refused/);
});
