import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import type { InstalledApps } from '../../platform/installed-apps';
import { AppIcon } from '../../ui/app-icon';
import { Row } from '../../ui/row';
import { StatusPill } from '../../ui/status-pill';
import { Text } from '../../ui/text';
import { describeEntry, STATUS_TONES } from './describe-entry';
import type { HistoryItem } from './entry-status';

// Above this font scale the status pill would leave no room for the title, so it moves below it.
const MAX_INLINE_FONT_SCALE = 1.3;

interface HistoryRowProps extends HistoryItem {
  installedApps: InstalledApps;
  onPress?: (entryId: string) => void;
}

export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps) {
  const { entry, status, installedApps, onPress } = props;
  const { t } = useTranslation();
  const time = useFormatters().formatTime(entry.occurredAt);
  const { title, source, badge } = describeEntry(entry, t);
  const { occurrenceCount } = entry;
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const statusPill = (
    <StatusPill label={t(`history.status.${status}`)} tone={STATUS_TONES[status]} />
  );
  const caption =
    occurrenceCount > 1
      ? t('history.repeatedSourceAndTime', { source, time, occurrenceCount })
      : t('history.sourceAndTime', { source, time });
  const appIcon =
    !badge && entry.type === 'notification' ? (
      <AppIcon installedApps={installedApps} packageId={entry.notification.packageId} />
    ) : undefined;

  return (
    <Row
      title={title}
      subtitle={
        <View style={styles.subtitle}>
          <Text variant="caption" tone="neutral" numberOfLines={3}>
            {caption}
          </Text>
          {isStacked && statusPill}
        </View>
      }
      maxLineCount={1}
      {...badge}
      leading={appIcon}
      trailing={!isStacked && statusPill}
      onPress={onPress && (() => onPress(entry.id))}
    />
  );
});

const styles = StyleSheet.create({ subtitle: { alignItems: 'flex-start', gap: 4 } });
