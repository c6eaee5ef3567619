import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './button';
import { FadingView } from './fading-view';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADII, SPACING, type Tone, useTheme } from './theme';
import { useHasLargeText } from './use-has-large-text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function Banner(props: BannerProps) {
  const { message, title, tone = 'blue', action, secondaryAction } = props;
  const { foreground, container } = useTheme().tones[tone];
  const hasLargeText = useHasLargeText();
  const isWarning = tone === 'red' || tone === 'amber';
  const icon = props.icon ?? (isWarning ? 'alert-circle-outline' : 'information-outline');
  const actions = [action, secondaryAction].filter((item) => item !== undefined);

  return (
    <FadingView aria-live="polite" style={[styles.banner, { backgroundColor: container }]}>
      {!hasLargeText && <Icon name={icon} color={foreground} />}
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="rowTitle" tone={tone}>
            {title}
          </Text>
        )}
        <Text tone={tone} style={styles.message}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((item) => (
              <Button
                key={item.label}
                {...item}
                variant="text"
                tone={tone}
                isCompact
                style={styles.action}
              />
            ))}
          </View>
        )}
      </View>
    </FadingView>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADII.card,
    padding: SPACING.screenMargin,
    flexDirection: 'row',
    gap: SPACING.gap,
  },
  content: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 21 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10, marginBottom: -10 },
  action: { paddingHorizontal: 10 },
});
