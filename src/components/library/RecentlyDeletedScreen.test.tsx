import { screen } from '@testing-library/react-native';

import { buildTape } from '@/tests/support/builders';
import { getLibraryLabels } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';
import { setAppState } from '@/tests/support/systemEvents';
import { getStoredTapes } from '@/tests/support/testDevice';
import {
  answerAlert,
  pressButton,
  toggleCheckbox,
  waitForAutosave,
} from '@/tests/support/userActions';

const DAY_MS = 86_400_000;

function buildDeletedTape(daysAgo) {
  const deletedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return buildTape({ title: 'Old Mix', deletedAt });
}

async function selectDeletedTape() {
  const device = await renderApp({ tapes: [buildDeletedTape(0)] });
  await pressButton('Recently Deleted');
  await toggleCheckbox('Old Mix');
  return device;
}

it('shows the days that a tape has left', async () => {
  await renderApp({ tapes: [buildDeletedTape(29.5)] });

  await pressButton('Recently Deleted');

  expect(screen.getByRole('checkbox', { name: 'Old Mix, 1 day left' })).toBeOnTheScreen();
});

it('purges a tape at launch after 30 days', async () => {
  const device = await renderApp({ tapes: [buildDeletedTape(30)] });

  await waitForAutosave();

  expect(getStoredTapes(device)).toEqual([]);
});

it('purges a tape that expired while the app was in the background', async () => {
  const device = await renderApp({ tapes: [buildDeletedTape(29)] });
  jest.setSystemTime(Date.now() + DAY_MS);

  await setAppState('active');
  await waitForAutosave();

  expect(getStoredTapes(device)).toEqual([]);
});

it('returns a recovered tape to the Library', async () => {
  await selectDeletedTape();

  await pressButton('Recover (1)');
  await pressButton('Back');

  expect(getLibraryLabels()).toEqual(['Old Mix, 0 songs']);
});

it('removes a tape from the device on Delete Now', async () => {
  const device = await selectDeletedTape();

  await pressButton('Delete Now (1)');
  await answerAlert(device, 'Delete Now');
  await waitForAutosave();

  expect(screen.getByText('No deleted tapes')).toBeOnTheScreen();
  expect(getStoredTapes(device)).toEqual([]);
});
