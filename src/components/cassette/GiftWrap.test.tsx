import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';

import { GiftWrap } from './GiftWrap';
import { MotionLayer } from './MotionLayer';

const PROPS = {
  designId: 'love-letter',
  stripeColor: '#FF5A36',
  width: 340,
  toText: 'To: Sam',
  fromText: 'From: Alex',
  isMotionReduced: false,
};

function renderGiftWrap(progress, overrides = {}) {
  render(<GiftWrap {...PROPS} {...overrides} progress={makeMutable(progress)} />);
}

/** The first style belongs to the layer that contains all the others. */
function getLayerStyles() {
  return screen
    .UNSAFE_getAllByType(MotionLayer)
    .map((layer) => getAnimatedStyle(layer.findByType('View')));
}

function countMovedLayers() {
  return getLayerStyles().filter(
    ({ transform: [x, y] }) => x.translateX !== 0 || y.translateY !== 0
  ).length;
}

describe('GiftWrap', () => {
  it.each([
    [{}, ['To: Sam', 'From: Alex']],
    [{ toText: '' }, ['From: Alex']],
    [{ toText: '', fromText: '' }, []],
  ])('with %j writes %j on the tag', (overrides, expectedRows) => {
    renderGiftWrap(0, overrides);

    const rows = screen.queryAllByText(/./, { includeHiddenElements: true });
    expect(rows.map((row) => row.props.children)).toEqual(expectedRows);
  });

  it('is still at progress 0.3, so that the tag can be read', () => {
    renderGiftWrap(0.3);

    expect(countMovedLayers()).toBe(0);
  });

  it('is in motion at progress 0.6', () => {
    renderGiftWrap(0.6);

    expect(countMovedLayers()).toBeGreaterThan(0);
  });

  it('fades without moving under reduced motion', () => {
    renderGiftWrap(0.85, { isMotionReduced: true });

    expect(getLayerStyles()[0].opacity).toBe(0);
    expect(countMovedLayers()).toBe(0);
  });
});
