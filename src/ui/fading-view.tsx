import type { ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './theme';

const ENTERING = FadeIn.duration(MOTION_DURATION_MS);
const EXITING = FadeOut.duration(MOTION_DURATION_MS);

/** Fades when it is added to or removed from an open Screen or Sheet, unless motion is reduced. */
export function FadingView(props: ViewProps) {
  return <Animated.View entering={ENTERING} exiting={EXITING} {...props} />;
}
