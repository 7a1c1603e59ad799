import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime } from './userActions';

function getFirstTransform(testId) {
  const [element] = screen.getAllByTestId(testId, { includeHiddenElements: true });
  return getAnimatedStyle(element).transform[0];
}

/** Whether the hubs of the first mounted cassette turn within the next moments. */
export async function areReelsSpinning() {
  await advanceTime(100);
  const { rotate } = getFirstTransform('supplyHub');
  await advanceTime(100);
  return getFirstTransform('supplyHub').rotate !== rotate;
}

/** The size of the first mounted cassette's unplayed tape pack, where 1 is a full one. */
export function getSupplyPackScale() {
  return getFirstTransform('supplyPack').scale;
}
