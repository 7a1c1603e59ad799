import { memo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FULL_PACK_RADIUS, HUB_CENTERS, WINDOW, type Reel } from '@/src/artwork/cassette/geometry';
import { FULL_PACK_DRAWING, HUB_DRAWING } from '@/src/artwork/cassette/reels';
import type { Drawing } from '@/src/artwork/drawing';

import { DrawingSvg } from './DrawingSvg';
import { getFrameStyle } from './layout';
import type { ReelMotion } from './types';
import { useReelAnimation } from './useReelAnimation';

type AnimatedReelProps = ReelMotion & { reel: Reel; scale: number };

/**
 * A tape pack and its hub, positioned within the window. Only view transforms are animated, since
 * Android redraws a whole SVG when any of its attributes changes.
 */
export const AnimatedReel = memo(function AnimatedReel({
  reel,
  scale,
  ...motion
}: AnimatedReelProps): ReactElement {
  const { packRadius, spinDegrees, windDegrees } = useReelAnimation(reel, motion);
  const packStyle = useAnimatedStyle(() => ({
    transform: [{ scale: packRadius.get() / FULL_PACK_RADIUS }],
  }));
  const hubStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${spinDegrees.get() + windDegrees.get()}deg` }],
  }));

  function centerOnHub({ bounds }: Drawing): ViewStyle {
    const { x, y } = HUB_CENTERS[reel];
    return getFrameStyle(
      { ...bounds, x: bounds.x + x - WINDOW.x, y: bounds.y + y - WINDOW.y },
      scale
    );
  }

  return (
    <>
      <Animated.View testID={`${reel}Pack`} style={[centerOnHub(FULL_PACK_DRAWING), packStyle]}>
        <DrawingSvg drawing={FULL_PACK_DRAWING} />
      </Animated.View>
      <Animated.View testID={`${reel}Hub`} style={[centerOnHub(HUB_DRAWING), hubStyle]}>
        <DrawingSvg drawing={HUB_DRAWING} />
      </Animated.View>
    </>
  );
});
