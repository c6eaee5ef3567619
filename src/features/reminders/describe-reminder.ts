import type { Formatters } from '../../i18n/formatters';
import type { Translate } from '../../i18n/localization';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Recurrence } from './recurrence';
import type { CalendarReminder } from './reminder';

export function describeRecurrence(
  { scheduledAt, repeatRule }: Recurrence,
  formatters: Formatters,
  t: Translate,
): string {
  switch (repeatRule.type) {
    case 'none':
      return t('common.once');
    case 'daily':
      return t('common.everyDay');
    case 'weekly':
      return formatters.formatWeekdayMask(repeatRule.weekdayMask);
    case 'monthly':
      return t('reminders.monthlyOnDay', { day: scheduledAt.day });
    case 'interval':
      return t('reminders.everyInterval', {
        duration: formatters.formatDuration(repeatRule.intervalMinutes * MINUTE_MS),
      });
  }
}

export function describeLeadTime(
  leadMinutes: number,
  formatters: Formatters,
  t: Translate,
): string {
  if (leadMinutes === 0) return t('reminders.calendar.leadAtStart');
  const duration = formatters.formatDuration(leadMinutes * MINUTE_MS);
  return t('reminders.calendar.leadBefore', { duration });
}

export function describeCalendarEvent(
  { isAllDay, startMs }: CalendarReminder,
  formatters: Formatters,
  t: Translate,
): string {
  if (isAllDay) return t('reminders.calendar.allDay');
  return t('reminders.calendar.startsAt', { time: formatters.formatTime(startMs) });
}
