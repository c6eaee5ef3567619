import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { LoadingState } from '../../ui/empty-state';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme';
import {
  ALL_DAY_ALERT_TIME,
  type CalendarSyncStore,
  MAX_LEAD_MINUTES,
} from './calendar-sync-store';
import { describeLeadTime } from './describe-reminder';

const LEAD_MINUTES_OPTIONS = [0, 5, 10, 15, 30, MAX_LEAD_MINUTES];

interface StoreProps {
  calendarSyncStore: CalendarSyncStore;
}

export const CalendarSyncSheet = observer(function CalendarSyncSheet(
  props: StoreProps & { isVisible: boolean; onClose: () => void },
) {
  const { calendarSyncStore, isVisible, onClose } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const allDayTime = formatters.formatTimeOfDay(ALL_DAY_ALERT_TIME);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('reminders.calendar.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <CalendarFailureBanner calendarSyncStore={calendarSyncStore} />
      <CalendarList calendarSyncStore={calendarSyncStore} />
      <Card title={t('reminders.calendar.leadTime')}>
        <ChoiceChips
          label={t('reminders.calendar.leadTime')}
          options={LEAD_MINUTES_OPTIONS.map((value) => ({
            value,
            label: describeLeadTime(value, formatters, t),
          }))}
          value={calendarSyncStore.settings.leadMinutes}
          onChange={(leadMinutes) => calendarSyncStore.updateSettings({ leadMinutes })}
        />
        <Text variant="caption" tone="neutral">
          {t('reminders.calendar.allDayHint', { time: allDayTime })}
        </Text>
      </Card>
    </Sheet>
  );
});

export const CalendarFailureBanner = observer(function CalendarFailureBanner({
  calendarSyncStore,
}: StoreProps) {
  const { t } = useTranslation();
  if (!calendarSyncStore.isActive || !calendarSyncStore.hasFailed) return null;
  const action = { label: t('common.retry'), onPress: () => void calendarSyncStore.syncEvents() };

  return <Banner tone="red" message={t('reminders.calendar.failed')} action={action} />;
});

const CalendarList = observer(function CalendarList({ calendarSyncStore }: StoreProps) {
  const { t } = useTranslation();
  const { calendars, hasFailed, settings } = calendarSyncStore;
  if (!calendars)
    return hasFailed ? null : <LoadingState label={t('reminders.calendar.loading')} />;
  if (calendars.length === 0) return <Banner message={t('reminders.calendar.noCalendars')} />;

  return (
    <RowGroup>
      {calendars.map(({ id, title, accountName, color }) => (
        <ToggleRow
          key={id}
          role="checkbox"
          leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
          title={title}
          subtitle={accountName}
          maxLineCount={1}
          isOn={settings.calendarIds.includes(id)}
          onChange={(isSelected) => calendarSyncStore.setCalendarSelected(id, isSelected)}
        />
      ))}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  swatch: { width: 18, height: 18, borderRadius: RADII.pill },
});
