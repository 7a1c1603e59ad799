import { act, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Cassette } from './Cassette';
import { FlippingCassette } from './FlippingCassette';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const PROPS = {
  title: 'Night Drive',
  designId: 'classic-black',
  fontId: 'marker',
  stripeColor: '#FF5A36',
  width: 340,
  side: 'A',
  dedication: 'For Sam, from Alex',
  runtime: '43:12',
  progress: 0,
  isSpinning: false,
  isMotionReduced: false,
  accessibilityLabel: 'Night Drive, Side A',
};

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getStyle(testId) {
  return getAnimatedStyle(screen.getByTestId(testId, INCLUDE_HIDDEN));
}

function getHubDegrees(reel) {
  return parseFloat(getStyle(`${reel}Hub`).transform[0].rotate);
}

function getPackScale(reel) {
  return getStyle(`${reel}Pack`).transform[0].scale;
}

function getVisibleSides() {
  return ['A', 'B'].filter((side) => getStyle(`cassetteFace${side}`).opacity === 1);
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['Cassette', Cassette],
  ['FlippingCassette', FlippingCassette],
])('%s', (_, Component) => {
  it('is one image to screen readers', () => {
    render(<Component {...PROPS} />);

    expect(screen.getByRole('image', { name: 'Night Drive, Side A' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it('does not render while the reels spin', async () => {
    const onRender = jest.fn();
    render(
      <Profiler id="cassette" onRender={onRender}>
        <Component {...PROPS} isSpinning />
      </Profiler>
    );
    onRender.mockClear();

    await advanceTime(5000);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('leaves no animation running after unmount', async () => {
    render(<Component {...PROPS} isSpinning />);
    await advanceTime(500);

    screen.unmount();
    await advanceTime(100);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the reels', () => {
  it('turn counterclockwise, at speeds inverse to their pack radii', async () => {
    render(<Cassette {...PROPS} isSpinning />);

    await advanceTime(1000);

    expect(getHubDegrees('supply')).toBeLessThan(-100);
    expect(getHubDegrees('takeUp') / getHubDegrees('supply')).toBeCloseTo(24.7 / 10.85, 1);
  });

  it('stop at their current angle', async () => {
    render(<Cassette {...PROPS} isSpinning />);
    await advanceTime(1000);
    const expectedDegrees = getHubDegrees('supply');

    screen.rerender(<Cassette {...PROPS} />);
    await advanceTime(1000);

    expect(getHubDegrees('supply')).toBeCloseTo(expectedDegrees, -1);
  });

  it.each([
    ['counterclockwise', 0.8, -1],
    ['clockwise', 0.2, 1],
  ])('wind %s from progress 0.5 to %d', async (_, progress, expectedSign) => {
    render(<Cassette {...PROPS} progress={0.5} />);

    screen.rerender(<Cassette {...PROPS} progress={progress} />);
    await advanceTime(1000);

    expect(getHubDegrees('supply') * expectedSign).toBeGreaterThan(360);
  });

  it('resize their packs gradually', async () => {
    render(<Cassette {...PROPS} />);

    screen.rerender(<Cassette {...PROPS} progress={1} />);
    await advanceTime(450);

    expect(getPackScale('takeUp')).toBeCloseTo(0.7, 1);
  });

  it('resize at once and do not turn under reduced motion', async () => {
    render(<Cassette {...PROPS} isSpinning isMotionReduced />);

    screen.rerender(<Cassette {...PROPS} isSpinning isMotionReduced progress={1} />);
    await advanceTime(50);

    expect(getPackScale('takeUp')).toBe(1);
    expect(getHubDegrees('takeUp')).toBe(0);
  });
});

describe('a flip to Side B', () => {
  it.each([
    { elapsedMs: 100, isMotionReduced: false, expectedSide: 'A' },
    { elapsedMs: 700, isMotionReduced: false, expectedSide: 'B' },
    { elapsedMs: 50, isMotionReduced: true, expectedSide: 'B' },
  ])(
    'shows Side $expectedSide after $elapsedMs ms when isMotionReduced is $isMotionReduced',
    async ({ elapsedMs, isMotionReduced, expectedSide }) => {
      render(<FlippingCassette {...PROPS} isMotionReduced={isMotionReduced} />);

      screen.rerender(<FlippingCassette {...PROPS} isMotionReduced={isMotionReduced} side="B" />);
      await advanceTime(elapsedMs);

      expect(getVisibleSides()).toEqual([expectedSide]);
    }
  );

  it('keeps the runtime and progress of the outgoing face', async () => {
    render(<FlippingCassette {...PROPS} />);

    screen.rerender(<FlippingCassette {...PROPS} side="B" runtime="9:14" progress={1} />);
    await advanceTime(250);

    const outgoingFace = within(screen.getByTestId('cassetteFaceA', INCLUDE_HIDDEN));
    const supplyPack = outgoingFace.getByTestId('supplyPack', INCLUDE_HIDDEN);
    expect(outgoingFace.getByText('43:12', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(getAnimatedStyle(supplyPack).transform).toEqual([{ scale: 1 }]);
  });
});
