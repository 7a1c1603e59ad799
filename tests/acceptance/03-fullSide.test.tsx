import { screen } from '@testing-library/react-native';

import { renderOpenTape } from '@/tests/support/renderApp';
import { getStoredTitles } from '@/tests/support/testDevice';
import {
  pressButton,
  searchSongs,
  selectOption,
  waitForAutosave,
} from '@/tests/support/userActions';

it('blocks adding a search result to a side with 12 tracks', async () => {
  const device = await renderOpenTape({ sideACount: 12 }, { connectedServices: ['spotify'] });
  await pressButton('Add Tracks');
  await selectOption('Side A · 12/12');
  await searchSongs('midnight city');

  await pressButton(/^Midnight City/);
  await waitForAutosave();

  expect(screen.getByRole('alert')).toHaveTextContent('Side full — flip to the other side');
  expect(getStoredTitles(device, 'A')).toHaveLength(12);
  expect(getStoredTitles(device, 'B')).toEqual([]);
});
