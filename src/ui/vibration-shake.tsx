import { type ReactNode, useEffect, useEffectEvent } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_DISTANCE = 2.5;
const SHAKE_STEP_MS = 35;

interface VibrationShakeProps {
  /** Durations that alternate between on and off. */
  pattern: readonly number[];
  /** The pattern plays each time that this changes to a value above 0. */
  playCount: number;
  children: ReactNode;
}

/** Shakes its child during each pulse. Reanimated skips the animation under reduced motion. */
export function VibrationShake({ pattern, playCount, children }: VibrationShakeProps) {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const playPattern = useEffectEvent(() => {
    const steps = pattern.flatMap((durationMs, index) => {
      if (index % 2 === 1) return [withTiming(0, { duration: durationMs })];
      return Array.from({ length: Math.ceil(durationMs / SHAKE_STEP_MS) }, (_, stepIndex) =>
        withTiming(stepIndex % 2 ? -SHAKE_DISTANCE : SHAKE_DISTANCE, { duration: SHAKE_STEP_MS }),
      );
    });
    offset.set(withSequence(...steps, withTiming(0, { duration: SHAKE_STEP_MS })));
  });
  useEffect(() => {
    if (playCount > 0) playPattern();
  }, [playCount]);

  return <Animated.View style={[{ flexGrow: 1 }, shakeStyle]}>{children}</Animated.View>;
}
