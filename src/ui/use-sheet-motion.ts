import { useEffect, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from './theme';

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.quad) };
const DRAG_THRESHOLD = 4;
const DISMISS_HEIGHT_FRACTION = 0.3;
const DISMISS_VELOCITY = 800;
const REOPEN_DELAY_MS = 500;

/** Slides a sheet's panel in, out and with a drag. Reanimated skips slides under reduced motion. */
export function useSheetMotion(onClose: () => void) {
  const [panelHeight, setPanelHeight] = useState(useWindowDimensions().height);
  const hiddenFraction = useSharedValue(1);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * panelHeight }],
  }));

  useEffect(() => hiddenFraction.set(withTiming(0, TIMING)), [hiddenFraction]);

  const measurePanel = (event: LayoutChangeEvent) =>
    setPanelHeight(event.nativeEvent.layout.height);

  const dismissSheet = () => {
    const slideOut = withTiming(1, TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(onClose);
    });
    // The panel returns if `onClose` keeps the sheet visible.
    hiddenFraction.set(withSequence(slideOut, withDelay(REOPEN_DELAY_MS, withTiming(0, TIMING))));
  };

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => hiddenFraction.set(Math.max(0, translationY / panelHeight)))
    .onEnd(({ translationY, velocityY }) => {
      const isPastThreshold = translationY > panelHeight * DISMISS_HEIGHT_FRACTION;
      if (isPastThreshold || velocityY > DISMISS_VELOCITY) dismissSheet();
      else hiddenFraction.set(withTiming(0, TIMING));
    })
    .runOnJS(true);

  return { slideStyle, dragGesture, measurePanel, dismissSheet };
}
