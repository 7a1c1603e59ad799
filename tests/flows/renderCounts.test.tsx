import { buildTapes } from '@/tests/support/builders';
import { areReelsSpinning } from '@/tests/support/reels';
import { renderApp, renderOpenTape } from '@/tests/support/renderApp';
import {
  countKeystrokeRenders,
  countMountedCassettes,
  countRendersDuring,
} from '@/tests/support/renderCounts';

it('renders nothing while the reels spin', async () => {
  await renderOpenTape({ sideACount: 5 });

  expect(await countRendersDuring(2000)).toBe(0);
  expect(await areReelsSpinning()).toBe(true);
});

it.each([
  { field: 'Liner notes', expectedCounts: { trackRows: 0, libraryCells: 0 } },
  { field: 'Title', expectedCounts: { trackRows: 0, libraryCells: 1 } },
])('re-renders only what shows the $field on a keystroke', async ({ field, expectedCounts }) => {
  await renderOpenTape({ sideACount: 5 });

  expect(await countKeystrokeRenders(field)).toEqual(expectedCounts);
});

it('mounts at most 30 cassettes for a Library of 500 tapes', async () => {
  await renderApp({ tapes: buildTapes(500) });

  expect(await countMountedCassettes()).toBeLessThanOrEqual(30);
});
