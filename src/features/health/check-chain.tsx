import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, type IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Text } from '../../ui/text';
import { SPACING, type Tone, useTheme } from '../../ui/theme';
import type { HealthStatus } from './health-result';

const STATUS_APPEARANCES: Record<HealthStatus, { tone: Tone; icon: IconName | null }> = {
  passed: { tone: 'primary', icon: 'check-circle' },
  failed: { tone: 'red', icon: 'close-circle' },
  warning: { tone: 'amber', icon: 'alert-circle' },
  unknown: { tone: 'neutral', icon: 'minus-circle-outline' },
  running: { tone: 'blue', icon: null },
};

export interface CheckItem {
  icon: IconName;
  title: string;
  status: HealthStatus;
  message?: string;
  /** The first one is the fix. */
  actions?: ButtonAction[];
  /** Shown below the message. */
  content?: ReactNode;
}

/** Checks in order, joined by a line that is lit below each one that passed. */
export function CheckChain({ items }: { items: CheckItem[] }) {
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <CheckRow key={item.title} {...item} isLast={index === items.length - 1} />
      ))}
    </Card>
  );
}

function CheckRow(props: CheckItem & { isLast: boolean }) {
  const { title, status, message, actions = [], isLast } = props;
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { tone, icon: statusIcon } = STATUS_APPEARANCES[status];
  const color = tones[tone].foreground;
  const lineColor = status === 'passed' ? colors.primary : colors.raised;

  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        <IconBadge icon={props.icon} tone={tone} />
        {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </View>
      <View style={[styles.body, !isLast && styles.bodyBeforeRow]}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="rowTitle">{title}</Text>
            {message !== undefined && (
              <Text variant="caption" tone={status === 'passed' ? 'neutral' : tone}>
                {message}
              </Text>
            )}
          </View>
          <View accessible role="img" aria-label={t(`health.status.${status}`)} style={styles.mark}>
            {statusIcon ? (
              <Icon name={statusIcon} size={22} color={color} />
            ) : (
              <ActivityIndicator aria-hidden size={22} color={color} />
            )}
          </View>
        </View>
        {props.content}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                {...action}
                variant={index === 0 ? 'tonal' : 'text'}
                tone={tone === 'neutral' ? 'primary' : tone}
                isCompact
                style={styles.action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3 },
  row: { flexDirection: 'row', gap: 14 },
  markerColumn: { alignItems: 'center', gap: 3 },
  line: { flex: 1, width: 3, borderRadius: 2 },
  body: { flex: 1, gap: SPACING.smallGap },
  bodyBeforeRow: { paddingBottom: 18 },
  summary: { flexDirection: 'row', gap: SPACING.smallGap },
  texts: { flex: 1, minHeight: 40, justifyContent: 'center' },
  mark: { height: 40, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { paddingHorizontal: SPACING.screenMargin },
});
