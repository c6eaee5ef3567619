import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import { RADII, SPACING, type Tone, useTheme } from './theme';

interface SampleCard {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
}

/** Two tilted examples of what the list will hold, over a disc. */
export function CardsIllustration(props: { tone: Tone; cards: [SampleCard, SampleCard] }) {
  const { colors, tones, isDark } = useTheme();
  const backgroundColor = isDark ? colors.raised : colors.surface;

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.disc, { backgroundColor: tones[props.tone].container }]} />
      {props.cards.map(({ icon, tone, title, caption }, index) => (
        <View
          key={title}
          style={[styles.card, index === 0 ? styles.topCard : styles.lowCard, { backgroundColor }]}
        >
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.cardTexts}>
            <Text variant="rowTitle" numberOfLines={1} allowFontScaling={false}>
              {title}
            </Text>
            <Text variant="caption" tone="neutral" numberOfLines={1} allowFontScaling={false}>
              {caption}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** One large icon in two discs. */
export function IconIllustration({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { foreground, container } = useTheme().tones[tone];

  return (
    <View aria-hidden style={styles.iconIllustration}>
      <View style={[styles.outerDisc, { backgroundColor: container }]} />
      <View style={[styles.innerDisc, { backgroundColor: container }]}>
        <Icon name={icon} size={52} color={foreground} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** Also serves for a full-screen error, with the cause as `message` and a retry as `action`. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <Text variant="screenTitle" role="heading" isCentered style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="neutral" isCentered style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="tonal" style={styles.action} />}
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      <Text tone="neutral" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: 24,
  },
  text: { alignSelf: 'stretch' },
  action: { marginTop: SPACING.gap },
  illustration: {
    width: 280,
    height: 200,
    marginBottom: SPACING.screenMargin,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screenMargin,
  },
  disc: { position: 'absolute', width: 200, height: 200, borderRadius: RADII.pill },
  card: {
    width: 208,
    borderRadius: 20,
    padding: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    boxShadow: '0 8px 20px rgba(16, 24, 21, 0.14)',
  },
  topCard: { transform: [{ translateX: -34 }, { rotate: '-5deg' }] },
  lowCard: { transform: [{ translateX: 34 }, { rotate: '4deg' }] },
  cardTexts: { flex: 1 },
  iconIllustration: {
    width: 160,
    height: 160,
    marginBottom: SPACING.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerDisc: { position: 'absolute', inset: 0, borderRadius: RADII.pill, opacity: 0.45 },
  innerDisc: {
    width: 112,
    height: 112,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
