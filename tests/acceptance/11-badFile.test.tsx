import { screen } from '@testing-library/react-native';

import { readFixture } from '@/tests/support/fixtures';
import { renderApp } from '@/tests/support/renderApp';
import { receiveFile } from '@/tests/support/systemEvents';
import { getStoredTapes } from '@/tests/support/testDevice';
import { waitForAutosave } from '@/tests/support/userActions';

it('rejects a file with 13 tracks on one side and saves nothing', async () => {
  const device = await renderApp();

  await receiveFile(device, readFixture('thirteen-on-side-a.mixtape'));
  await waitForAutosave();

  expect(screen.getByText("This tape couldn't be opened")).toBeOnTheScreen();
  expect(screen.getByText(/too many songs/)).toBeOnTheScreen();
  expect(getStoredTapes(device)).toEqual([]);
});
