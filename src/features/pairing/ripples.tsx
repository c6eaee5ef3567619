import { useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '../../ui/theme';

const CYCLE_DURATION_MS = 3_000;
const PHASE_OFFSETS = [0.08, 0.41, 0.74];
const INITIAL_SCALE = 0.45;

interface RipplesProps {
  /** The diameter at which a ripple has faded out. */
  size: number;
  isAnimated: boolean;
  /** The fill or border of each ripple. */
  rippleStyle: ViewStyle;
}

interface RippleProps {
  progress: SharedValue<number>;
  phaseOffset: number;
  style: ViewStyle;
}

function Ripple({ progress, phaseOffset, style }: RippleProps) {
  const phaseStyle = useAnimatedStyle(() => {
    const phase = (progress.get() + phaseOffset) % 1;
    const scale = INITIAL_SCALE + (1 - INITIAL_SCALE) * phase;
    return { opacity: 1 - phase ** 2, transform: [{ scale }] };
  });
  return <Animated.View style={[styles.ripple, style, phaseStyle]} />;
}

/** Concentric circles centred in the parent. They stand still under reduced motion. */
export function Ripples({ size, isAnimated, rippleStyle }: RipplesProps) {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isAnimated || isMotionReduced) return undefined;
    const cycle = withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [isAnimated, isMotionReduced, progress]);

  return (
    <View aria-hidden style={styles.container}>
      {PHASE_OFFSETS.map((phaseOffset) => (
        <Ripple
          key={phaseOffset}
          progress={progress}
          phaseOffset={phaseOffset}
          style={{ ...rippleStyle, width: size, height: size }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ripple: { position: 'absolute', borderRadius: RADII.pill },
});
