import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { HERO_GRADIENTS, HERO_THEME, RADII, ThemeContext } from './theme';
import { useHasLargeText } from './use-has-large-text';
import { useIsRightToLeft } from './use-is-right-to-left';

interface HeroCardProps {
  /** Drawn at the card's end, from its top edge to its bottom edge: usually a BandIllustration. */
  illustration?: ReactNode;
  /** Omits the illustration with large text, which needs the full width. */
  isIllustrationDecorative?: boolean;
  /** Grey in place of green. */
  isInactive?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The dark gradient card. Components inside it get the hero theme. */
export function HeroCard(props: HeroCardProps) {
  const { isInactive, style, contentStyle, children } = props;
  const isIllustrationOmitted = useHasLargeText() && props.isIllustrationDecorative;
  const illustration = isIllustrationOmitted ? null : props.illustration;
  const gradientId = useId();
  const gradient = HERO_GRADIENTS[isInactive ? 'inactive' : 'active'];
  const illustrationCenter = useIsRightToLeft() ? '22%' : '78%';

  return (
    <ThemeContext value={HERO_THEME}>
      <View style={[styles.card, { backgroundColor: gradient.edge }, style]}>
        {/* On Android, an absolute child's percentage size would exclude the card's padding. */}
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <RadialGradient
                id={gradientId}
                cx={illustration && children ? illustrationCenter : '50%'}
                cy="50%"
                r="68%"
              >
                <Stop offset={0} stopColor={gradient.center} />
                <Stop offset={1} stopColor={gradient.edge} />
              </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        {children ? <View style={[styles.content, contentStyle]}>{children}</View> : null}
        {illustration ? (
          <View style={children ? styles.illustration : undefined}>{illustration}</View>
        ) : null}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.hero,
    overflow: 'hidden',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  content: { flex: 1, padding: 20 },
  illustration: { marginStart: -8, marginEnd: 24 },
});
