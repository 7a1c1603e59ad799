import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { GiftWrap } from '@/src/components/cassette/GiftWrap';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { useContentWidth } from '@/src/hooks/useContentWidth';
import { useIsMotionReduced } from '@/src/hooks/useIsMotionReduced';
import type { SharePayload } from '@/src/sharing/sharePayload';

import type { UnwrapPhase } from './useUnwrapAnimation';

/** The gift starts this fraction of the window's height lower, near the middle of the screen. */
const START_OFFSET_RATIO = 0.22;

/** The part of `progress` during which the unwrapped cassette rises to the top. */
const RISE_RANGE = [0.8, 1];

type Props = {
  payload: SharePayload;
  progress: SharedValue<number>;
  phase: UnwrapPhase;
};

export function WrappedCassette({ payload, progress, phase }: Props): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const width = useContentWidth();
  const windowHeight = useWindowDimensions().height;
  const startOffset = isMotionReduced ? 0 : windowHeight * START_OFFSET_RATIO;
  const toLine = payload.toLine.trim();
  const fromLine = payload.fromLine.trim();

  const riseStyle = useAnimatedStyle(() => {
    const riseRatio = interpolate(progress.get(), RISE_RANGE, [0, 1], Extrapolation.CLAMP);
    return {
      transform: [{ translateY: startOffset * (1 - Easing.inOut(Easing.quad)(riseRatio)) }],
    };
  });

  return (
    <Animated.View style={[{ width, alignSelf: 'center' }, riseStyle]}>
      <TapeCassette tape={payload} width={width} isSpinning={phase !== 'wrapped'} />
      {phase !== 'revealed' && (
        <GiftWrap
          designId={payload.designId}
          stripeColor={payload.stripeColor}
          width={width}
          toText={toLine ? t('unwrap.tagTo', { toLine }) : t('unwrap.tagDefault')}
          fromText={fromLine && t('unwrap.tagFrom', { fromLine })}
          progress={progress}
          isMotionReduced={isMotionReduced}
        />
      )}
    </Animated.View>
  );
}
