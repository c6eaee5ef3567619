import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import type { InstalledApps } from '../../platform/installed-apps';
import { AppIcon } from '../../ui/app-icon';
import { IconBadge } from '../../ui/icon-badge';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { describeEntry, STATUS_TONES } from './describe-entry';
import type { HistoryItem } from './entry-status';

interface HistoryRowProps extends HistoryItem {
  installedApps: InstalledApps;
  /** Adds the start of the message, which tells search results from one chat apart. */
  showsBody?: boolean;
  onPress?: (entryId: string) => void;
}

export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps) {
  const { entry, status, installedApps, onPress } = props;
  const { t } = useTranslation();
  const time = useFormatters().formatTime(entry.occurredAt);
  const { title, body, source, badge } = describeEntry(entry, t);
  const isTitleWrapped = useHasLargeText() || !onPress;
  const { occurrenceCount } = entry;
  const caption =
    occurrenceCount > 1
      ? t('history.repeatedSourceAndTime', { source, time, occurrenceCount })
      : t('history.sourceAndTime', { source, time });
  const appIcon =
    entry.type === 'notification' ? (
      <AppIcon installedApps={installedApps} packageId={entry.notification.packageId} />
    ) : undefined;

  return (
    <Row
      title={title}
      subtitle={
        <>
          {props.showsBody && body !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {body}
            </Text>
          )}
          <Text variant="caption" tone="neutral" numberOfLines={3}>
            {caption}
          </Text>
        </>
      }
      maxLineCount={isTitleWrapped ? 3 : 1}
      leading={badge ? <IconBadge {...badge} /> : appIcon}
      status={{ label: t(`history.status.${status}`), tone: STATUS_TONES[status] }}
      onPress={onPress && (() => onPress(entry.id))}
    />
  );
});
