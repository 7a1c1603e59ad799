import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/src/artwork/paths';
import { useIsMotionReduced } from '@/src/hooks/useIsMotionReduced';

import { applyPan, applyScale, createFitZoom, type Zoom, type ZoomLimits } from './zoom';

type ZoomControls = {
  zoom: SharedValue<Zoom>;
  /** The scale after the last gesture or button press. */
  settledScale: number;
  gesture: ComposedGesture;
  animateScale(targetScale: number, focus: Point): void;
};

const ANIMATION_DURATION_MS = 220;
const DOUBLE_TAP_FACTOR = 2.5;
/** Above this multiple of the fitting scale, a double tap zooms out. */
const ZOOMED_IN_FACTOR = 1.2;

export function useZoom(limits: ZoomLimits): ZoomControls {
  const duration = useIsMotionReduced() ? 0 : ANIMATION_DURATION_MS;
  const zoom = useSharedValue(createFitZoom(limits));
  const [settledScale, setSettledScale] = useState(limits.fitScale);

  function animateScale(targetScale: number, focus: Point): void {
    'worklet';
    const target =
      targetScale === limits.fitScale
        ? createFitZoom(limits)
        : applyScale(zoom.get(), targetScale, focus, limits);
    zoom.set(withTiming(target, { duration }));
    scheduleOnRN(setSettledScale, target.scale);
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = zoom.get();
      zoom.set(applyScale(current, current.scale * scaleChange, { x: focalX, y: focalY }, limits));
    })
    .onEnd(() => scheduleOnRN(setSettledScale, zoom.get().scale));

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    // Activates before the drag that dismisses an iOS sheet.
    .minDistance(4)
    .onChange(({ changeX, changeY }) => {
      zoom.set(applyPan(zoom.get(), { x: changeX, y: changeY }, limits));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const isZoomedIn = zoom.get().scale > limits.fitScale * ZOOMED_IN_FACTOR;
      animateScale(limits.fitScale * (isZoomedIn ? 1 : DOUBLE_TAP_FACTOR), { x, y });
    });

  return { zoom, settledScale, gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animateScale };
}
