import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useFormatters } from '../../i18n/formatters-context';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { HERO_THEME, RADII, SPACING } from '../../ui/theme';
import { formatDistance } from './describe-profile';

const HEIGHT = 212;
const PIN_SIZE = 30;
const SCALE_RINGS_METERS = [100, 500, 5_000, 50_000, 500_000, 5_000_000];

/** The scale is logarithmic, so that every allowed radius is distinct and fits. */
function toDrawnRadius(meters: number): number {
  return 40 + 34 * Math.log10(meters / 100);
}

interface GeofenceIllustrationProps {
  radiusMeters: number;
  hasCenter: boolean;
  /** Shown in the top corner. */
  status: ReactNode;
}

export function GeofenceIllustration(props: GeofenceIllustrationProps) {
  const { radiusMeters, hasCenter, status } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { colors } = HERO_THEME;
  const color = hasCenter ? colors.primary : colors.mutedText;

  return (
    <HeroCard isInactive={!hasCenter} style={styles.card} contentStyle={styles.content}>
      <Svg aria-hidden width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Line x1="0%" x2="100%" y1="50%" y2="50%" stroke={colors.surface} />
        <Line x1="50%" x2="50%" y1="0%" y2="100%" stroke={colors.surface} />
        {SCALE_RINGS_METERS.map(toDrawnRadius).map((radius) => (
          <Circle key={radius} cx="50%" cy="50%" r={radius} fill="none" stroke={colors.surface} />
        ))}
        <Circle
          cx="50%"
          cy="50%"
          r={toDrawnRadius(radiusMeters)}
          fill={color}
          fillOpacity={0.14}
          stroke={color}
          strokeWidth={2}
          strokeDasharray={hasCenter ? undefined : [6, 6]}
        />
      </Svg>
      <View aria-hidden style={styles.center}>
        <Icon name={hasCenter ? 'map-marker' : 'map-marker-question-outline'} size={PIN_SIZE} />
        <Text variant="label" allowFontScaling={false}>
          {formatDistance(radiusMeters, formatters, t)}
        </Text>
      </View>
      <View aria-live="polite" style={styles.status}>
        {status}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.field },
  content: { height: HEIGHT, padding: 0 },
  // The tip of the pin is at the centre of the circle.
  center: { alignItems: 'center', marginTop: HEIGHT / 2 - PIN_SIZE + 2 },
  status: {
    position: 'absolute',
    inset: SPACING.smallGap,
    alignItems: 'flex-start',
  },
});
