import { screen } from '@testing-library/react-native';

import { getTopList, scrollToListEnd } from '@/tests/support/gestures';
import { renderOpenTape, renderTrackSearch } from '@/tests/support/renderApp';
import { getStoredTitles } from '@/tests/support/testDevice';
import {
  advanceTime,
  answerAlert,
  enterText,
  pressButton,
  searchSongs,
  selectOption,
  setOnline,
  waitForAutosave,
  waitForSheetToClose,
} from '@/tests/support/userActions';

function getResults() {
  return screen.queryAllByLabelText(/, \d+:\d\d, /);
}

describe('opening', () => {
  it('continues from Connect Services once a service is connected', async () => {
    await renderOpenTape();
    await pressButton('Add Tracks');

    await pressButton('Connect Apple Music');
    await waitForSheetToClose();

    expect(screen.getByPlaceholderText('Search Apple Music')).toBeOnTheScreen();
  });

  it('accepts either service when it was opened offline with none connected', async () => {
    const device = await renderOpenTape();
    await setOnline(device, false);
    await pressButton('Add Tracks');
    await setOnline(device, true);

    await pressButton('Connect Services');
    await pressButton('Connect Apple Music');

    expect(screen.getByPlaceholderText('Search Apple Music')).toBeOnTheScreen();
  });

  it('targets the first side with a free slot', async () => {
    await renderTrackSearch({ sideACount: 12 });

    expect(screen.getByRole('radio', { name: 'Side B · 0/12' })).toBeChecked();
  });

  it("targets the side of the editor's Add row", async () => {
    await renderOpenTape({}, { connectedServices: ['spotify'] });

    await pressButton('Add to Side B');

    expect(screen.getByRole('radio', { name: 'Side B · 0/12' })).toBeChecked();
  });

  it('does not offer a disconnected service', async () => {
    await renderTrackSearch();

    expect(screen.queryByRole('radio', { name: 'Apple Music' })).toBeNull();
  });
});

describe('searching', () => {
  it('sends one request 300 ms after the last keystroke', async () => {
    const { requests } = (await renderTrackSearch()).fakes.streaming;

    await enterText('Search songs', 'dre');
    await advanceTime(299);
    await searchSongs('dreams');

    expect(requests.map(({ url }) => url.searchParams.get('q'))).toEqual(['dreams']);
  });

  it('never replaces later results with a slow earlier response', async () => {
    const device = await renderTrackSearch();
    device.fakes.streaming.enableFault('rateLimited', { count: 1, retryAfterSeconds: 2 });
    await searchSongs('wonderwall');

    await searchSongs('midnight city');
    await advanceTime(3000);

    expect(screen.getByText('Midnight City')).toBeOnTheScreen();
    expect(screen.queryByText('Wonderwall')).toBeNull();
  });

  it('loads more results on scroll', async () => {
    await renderTrackSearch();
    await searchSongs('the');

    await scrollToListEnd();

    expect(getTopList().props.data).toHaveLength(20);
  });

  it('shows the results and the mark of the service that is switched to', async () => {
    await renderTrackSearch({}, { connectedServices: ['spotify', 'appleMusic'] });
    await searchSongs('purple rain');

    await selectOption('Apple Music');

    expect(screen.getByText('Prince')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'From Apple Music' })).toBeOnTheScreen();
  });

  it('says when nothing is found', async () => {
    await renderTrackSearch();

    await searchSongs('zzzz');

    expect(screen.getByText('No songs found')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  async function addSong(title) {
    await searchSongs(title);
    await pressButton(title);
  }

  it('stays open to add several songs, each to the chosen side', async () => {
    const device = await renderTrackSearch();

    await addSong('Midnight City');
    await selectOption('Side B · 0/12');
    await addSong('Lovely Day');
    await waitForAutosave();

    expect(getStoredTitles(device, 'A')).toEqual(['Midnight City']);
    expect(getStoredTitles(device, 'B')).toEqual(['Lovely Day']);
  });

  it('marks a song that is on the tape', async () => {
    await renderTrackSearch();

    await addSong('Midnight City');

    expect(screen.getByRole('button', { name: /^Midnight City.*On Side A$/ })).toBeOnTheScreen();
  });

  it.each([
    { answer: 'Cancel', expectedOption: 'Side A · 1/12' },
    { answer: 'Add again', expectedOption: 'Side A · 2/12' },
  ])(
    'shows $expectedOption when a repeat is answered with $answer',
    async ({ answer, expectedOption }) => {
      const device = await renderTrackSearch();
      await addSong('Midnight City');

      await pressButton('Midnight City');
      await answerAlert(device, answer);

      expect(screen.getByRole('radio', { name: expectedOption })).toBeOnTheScreen();
    }
  );

  it('says "Tape full" after the 24th song', async () => {
    await renderTrackSearch({ sideACount: 12, sideBCount: 11 });

    await addSong('Midnight City');

    expect(screen.getByRole('alert')).toHaveTextContent('Tape full');
  });
});

describe('failures', () => {
  it.each([
    { fault: 'forbidden', expectedMessage: /^Spotify refused/ },
    { fault: 'accountNotAllowlisted', expectedMessage: /hasn't approved this account/ },
    { fault: 'rateLimited', expectedMessage: 'Spotify is busy. Try again in 14 hours.' },
    { fault: 'serverError', expectedMessage: /^Spotify is having trouble/ },
    { fault: 'timeout', expectedMessage: /^No connection/ },
  ])('explains $fault', async ({ fault, expectedMessage }) => {
    const device = await renderTrackSearch();
    device.fakes.streaming.enableFault(fault, { retryAfterSeconds: 48_925 });

    await searchSongs('dreams');
    await advanceTime(10_000);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('repeats the search on Try again', async () => {
    const device = await renderTrackSearch();
    device.fakes.streaming.enableFault('forbidden', { count: 1 });
    await searchSongs('midnight city');

    await pressButton('Try again');

    expect(getResults()).toHaveLength(1);
  });

  it('searches by itself when the connection returns', async () => {
    const device = await renderTrackSearch();
    await setOnline(device, false);
    await searchSongs('midnight city');

    await setOnline(device, true);

    expect(getResults()).toHaveLength(1);
  });

  it('routes an expired sign-in through Connect Services and back to the results', async () => {
    const device = await renderTrackSearch();
    device.fakes.streaming.enableFault('revokedAuthorization');
    await searchSongs('midnight city');

    await pressButton('Reconnect Spotify');
    await waitForSheetToClose();

    expect(getResults()).toHaveLength(1);
  });
});
