import { act, screen } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';

import { buildTape, buildTapes } from '@/tests/support/builders';
import { selectMenuItem } from '@/tests/support/gestures';
import { getLibraryLabels } from '@/tests/support/queries';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestDevice, getStoredTapes } from '@/tests/support/testDevice';
import {
  answerAlert,
  enterText,
  openTape,
  pressButton,
  selectOption,
  toggleCheckbox,
  waitForAutosave,
} from '@/tests/support/userActions';

const RECEIVED_TAPE = buildTape({ title: 'Gift', origin: 'received', fromLine: 'Zoë' });

describe('grid', () => {
  it('lists own tapes newest first with their song counts', async () => {
    await renderApp({ tapes: [...buildTapes(2, { sideACount: 1 }), RECEIVED_TAPE] });

    expect(getLibraryLabels()).toEqual(['Tape 2, 1 song', 'Tape 1, 1 song']);
  });

  it('lists received tapes with their sender on the Received tab', async () => {
    await renderApp({ tapes: [buildTape(), RECEIVED_TAPE] });

    await selectOption('Received');

    expect(getLibraryLabels()).toEqual(['Gift, 0 songs · from Zoë']);
  });

  it('starts on the Received tab when there are only received tapes', async () => {
    await renderApp({ tapes: [RECEIVED_TAPE] });

    expect(screen.getByRole('radio', { name: 'Received' })).toBeChecked();
  });

  it.each([
    { width: 1024, expectedColumnCount: 5 },
    { width: 320, expectedColumnCount: 2 },
  ])('has $expectedColumnCount columns at $width pt', async ({ width, expectedColumnCount }) => {
    await renderApp({ tapes: buildTapes(1) });

    await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));

    expect(screen.UNSAFE_getByType(FlatList).props.numColumns).toBe(expectedColumnCount);
  });
});

describe('long-press menu', () => {
  it('duplicates a tape', async () => {
    await renderApp({ tapes: buildTapes(1, { sideACount: 2 }) });

    await selectMenuItem('Tape 1', 'Duplicate');

    expect(getLibraryLabels()).toEqual(['Tape 1, 2 songs', 'Tape 1, 2 songs']);
  });

  it.each([
    { answer: 'Delete', expectedCount: 0 },
    { answer: 'Cancel', expectedCount: 1 },
  ])(
    'leaves $expectedCount tapes when Delete is answered with $answer',
    async ({ answer, expectedCount }) => {
      const device = await renderApp({ tapes: buildTapes(1) });

      await selectMenuItem('Tape 1', 'Delete');
      await answerAlert(device, answer);

      expect(getLibraryLabels()).toHaveLength(expectedCount);
    }
  );
});

describe('search', () => {
  it('finds tapes on both tabs', async () => {
    const ownTapes = buildTapes(1, { toLine: 'ZOE' });
    await renderApp({ tapes: [...ownTapes, buildTape(), RECEIVED_TAPE] });

    await pressButton('Search tapes');
    await enterText('Search tapes', 'zoe');

    expect(getLibraryLabels()).toEqual(['Gift, 0 songs · from Zoë', 'Tape 1, 0 songs']);
  });

  it('says when nothing matches', async () => {
    await renderApp({ tapes: buildTapes(1) });

    await pressButton('Search tapes');
    await enterText('Search tapes', 'polka');

    expect(screen.getByText('No tapes found')).toBeOnTheScreen();
  });
});

describe('select mode', () => {
  async function selectTwoOfThreeTapes() {
    const device = await renderApp({ tapes: buildTapes(3), subscription: 'annual' });
    await pressButton('Select');
    await toggleCheckbox('Tape 1');
    await toggleCheckbox('Tape 3');
    return device;
  }

  it('deletes the selected tapes', async () => {
    const device = await selectTwoOfThreeTapes();

    await pressButton('Delete (2)');
    await answerAlert(device, 'Delete');

    expect(getLibraryLabels()).toEqual(['Tape 2, 0 songs']);
  });

  it('duplicates the selected tapes', async () => {
    const device = await selectTwoOfThreeTapes();

    await pressButton('Duplicate (2)');
    await waitForAutosave();

    expect(getStoredTapes(device)).toHaveLength(5);
  });
});

describe('storage failures', () => {
  async function launchWithUnreadableRecord() {
    const device = await createTestDevice({ tapes: [buildTape()] });
    device.services.storage.items.set('tape:damaged', '{"title":');
    await launchApp(device);
    return device;
  }

  it('reports an unreadable tape beside the others', async () => {
    await launchWithUnreadableRecord();

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 tape couldn't be read/);
    expect(getLibraryLabels()).toHaveLength(1);
  });

  it('leaves an unreadable record untouched when another tape is saved', async () => {
    const device = await launchWithUnreadableRecord();

    await openTape();
    await enterText('To', 'Sam');
    await waitForAutosave();

    expect(device.services.storage.items.get('tape:damaged')).toBe('{"title":');
  });

  it('loads the tapes on Try again after the storage failed at launch', async () => {
    const device = await createTestDevice({ tapes: [buildTape()] });
    jest.spyOn(device.services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
    await launchApp(device);

    await pressButton('Try again');

    expect(getLibraryLabels()).toHaveLength(1);
  });
});
