import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { Row, RowGroupItem } from '../../ui/row';
import { Switch } from '../../ui/switch';
import { describeCalendarEvent, describeRecurrence } from './describe-reminder';
import { findNextOccurrenceMs } from './recurrence';
import type { CalendarReminder, CustomReminder } from './reminder';
import type { ReminderStore } from './reminder-store';

interface ReminderRowProps {
  reminderStore: ReminderStore;
  reminderId: string;
  dueAtMs: number | null;
  isFirst: boolean;
  isLast: boolean;
}

/** Reads its own reminder, so that an edit renders only this row again. */
export const ReminderRow = observer(function ReminderRow(props: ReminderRowProps) {
  const { reminderStore, reminderId, dueAtMs, isFirst, isLast } = props;
  const reminder = reminderStore.getReminder(reminderId);
  if (!reminder) return null;

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      {reminder.source === 'calendar' ? (
        <CalendarEventRow reminder={reminder} />
      ) : (
        <CustomReminderRow
          reminder={reminder}
          dueAtMs={dueAtMs}
          onToggle={(isEnabled) => reminderStore.saveReminder({ ...reminder, isEnabled })}
        />
      )}
    </RowGroupItem>
  );
});

function CalendarEventRow({ reminder }: { reminder: CalendarReminder }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const time = formatters.formatTime(reminder.alertAtMs);
  const detail = describeCalendarEvent(reminder, formatters, t);

  return (
    <Row
      icon="calendar-outline"
      tone="blue"
      title={reminder.title}
      subtitle={t('reminders.summary', { time, detail })}
      maxLineCount={2}
    />
  );
}

interface CustomReminderRowProps {
  reminder: CustomReminder;
  dueAtMs: number | null;
  onToggle: (isEnabled: boolean) => void;
}

function CustomReminderRow({ reminder, dueAtMs, onToggle }: CustomReminderRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const { clock } = formatters;
  const { id, title, scheduledAt, repeatRule, isEnabled } = reminder;
  const isOneTime = repeatRule.type === 'none';
  const isInactive = dueAtMs === null;
  const isFinished = isInactive && findNextOccurrenceMs(reminder, clock.getNowMs(), clock) === null;
  const time = isInactive
    ? formatters.formatTimeOfDay(scheduledAt)
    : formatters.formatTime(dueAtMs);
  const detail =
    isInactive && isOneTime
      ? formatters.formatDate(scheduledAt)
      : describeRecurrence(reminder, formatters, t);
  const hasTime = !isInactive || repeatRule.type !== 'interval';

  return (
    <Row
      icon={isOneTime ? 'bell-ring-outline' : 'repeat'}
      tone={isInactive ? 'neutral' : 'amber'}
      title={title}
      subtitle={hasTime ? t('reminders.summary', { time, detail }) : detail}
      maxLineCount={2}
      status={isFinished ? { label: t('reminders.finished'), tone: 'neutral' } : null}
      control={
        !isFinished && <Switch key={id} label={title} isOn={isEnabled} onChange={onToggle} />
      }
      onPress={() => router.navigate({ pathname: '/reminder/[id]', params: { id } })}
    />
  );
}
