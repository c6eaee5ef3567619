import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SECOND_MS } from '../scheduler/durations';
import { Button } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import type { Tone } from './theme';
import { useHasLargeText } from './use-has-large-text';

interface RunningTimerRowProps {
  icon: IconName;
  tone: Tone;
  /** The elapsed or remaining time. */
  durationMs: number;
  caption: string;
  onStop: () => void;
}

/** `17:42`, or `1:17:42` from one hour. */
export function formatTimerFigure(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3_600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function RunningTimerRow({ icon, tone, durationMs, caption, onStop }: RunningTimerRowProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.row}>
      {!hasLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="smallFigure" role="timer">
          {formatTimerFigure(durationMs)}
        </Text>
        <Text variant="caption" tone="neutral">
          {caption}
        </Text>
      </View>
      <Button label={t('common.stop')} variant="tonal" isCompact onPress={onStop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
