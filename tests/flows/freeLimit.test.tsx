import { screen } from '@testing-library/react-native';

import { buildTape, buildTapes } from '@/tests/support/builders';
import { selectMenuItem } from '@/tests/support/gestures';
import { getLibraryLabels, isPaywallOpen } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';
import { getStoredTapes } from '@/tests/support/testDevice';
import {
  doubleTapButton,
  enterText,
  openTape,
  pressButton,
  selectOption,
  subscribeOnPaywall,
  toggleCheckbox,
  waitForAutosave,
} from '@/tests/support/userActions';

describe('New Tape', () => {
  it.each([
    ['received', { origin: 'received' }],
    ['deleted', { deletedAt: new Date().toISOString() }],
  ])('does not count %s tapes', async (_name, options) => {
    await renderApp({ tapes: [...buildTapes(2), ...buildTapes(3, options)] });

    await pressButton('New Tape');

    expect(screen.getByRole('heading', { name: 'Untitled Mix' })).toBeOnTheScreen();
  });

  it('does not count a new tape that was discarded', async () => {
    await renderApp({ tapes: buildTapes(2) });
    await pressButton('New Tape');
    await pressButton('Back');

    await pressButton('New Tape');

    expect(screen.getByRole('heading', { name: 'Untitled Mix' })).toBeOnTheScreen();
  });

  it('opens one editor and no Paywall on a double tap at two tapes', async () => {
    await renderApp({ tapes: buildTapes(2) });

    await doubleTapButton('New Tape');
    await enterText('Title', 'Third');
    await pressButton('Back');

    expect(getLibraryLabels()).toHaveLength(3);
  });

  it('opens the editor by itself after subscribing', async () => {
    await renderApp({ tapes: buildTapes(3) });
    await pressButton('New Tape');

    await subscribeOnPaywall();

    expect(screen.getByRole('heading', { name: 'Untitled Mix' })).toBeOnTheScreen();
  });
});

describe('Duplicate', () => {
  it('opens the Paywall and makes no copy at the limit', async () => {
    const device = await renderApp({ tapes: buildTapes(3) });

    await selectMenuItem('Tape 1', 'Duplicate');
    await waitForAutosave();

    expect(isPaywallOpen()).toBe(true);
    expect(getStoredTapes(device)).toHaveLength(3);
  });

  async function duplicateBothOfTwoTapes() {
    await renderApp({ tapes: buildTapes(2) });
    await pressButton('Select');
    await toggleCheckbox('Tape 1');
    await toggleCheckbox('Tape 2');
    await pressButton('Duplicate (2)');
  }

  it('opens the Paywall when several copies would exceed the limit', async () => {
    await duplicateBothOfTwoTapes();

    expect(isPaywallOpen()).toBe(true);
  });

  it('makes every copy after subscribing', async () => {
    await duplicateBothOfTwoTapes();

    await subscribeOnPaywall();

    expect(getLibraryLabels()).toHaveLength(4);
  });

  it("replaces a locked design in a free user's copy and says so", async () => {
    const device = await renderApp({ tapes: buildTapes(1, { designId: 'gold-foil' }) });

    await selectMenuItem('Tape 1', 'Duplicate');
    await waitForAutosave();

    expect(getStoredTapes(device).map((tape) => tape.designId)).toEqual([
      'gold-foil',
      'classic-black',
    ]);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Copied in Classic Black/);
  });
});

describe('a received tape at the limit', () => {
  it.each([
    ['Make one back', () => pressButton('Make one back')],
    ['Duplicate', () => selectMenuItem('More', 'Duplicate')],
  ])('opens the Paywall on %s', async (_name, runAction) => {
    await renderApp({ tapes: [...buildTapes(3), buildTape({ origin: 'received' })] });
    await selectOption('Received');
    await openTape();

    await runAction();

    expect(isPaywallOpen()).toBe(true);
  });
});

describe('recovering two tapes', () => {
  it.each([
    { ownTapeCount: 1, origin: 'own', needsPremium: false },
    { ownTapeCount: 2, origin: 'own', needsPremium: true },
    { ownTapeCount: 4, origin: 'received', needsPremium: false },
  ])(
    'with origin $origin at $ownTapeCount own tapes needs Premium: $needsPremium',
    async ({ ownTapeCount, origin, needsPremium }) => {
      const deletedTapes = buildTapes(2, { origin, deletedAt: new Date().toISOString() });
      const device = await renderApp({ tapes: [...buildTapes(ownTapeCount), ...deletedTapes] });
      await pressButton('Recently Deleted');
      await toggleCheckbox('Tape 1');
      await toggleCheckbox('Tape 2');

      await pressButton('Recover (2)');
      await waitForAutosave();

      expect(isPaywallOpen()).toBe(needsPremium);
      expect(getStoredTapes(device).some((tape) => tape.deletedAt)).toBe(needsPremium);
    }
  );
});
