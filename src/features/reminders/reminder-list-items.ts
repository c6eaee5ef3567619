import type { TimeZone } from '../../platform/clock';
import { addDays, toEpochMs, toLocalDateTime } from '../../scheduler/local-time';
import { CALENDAR_REMINDER_ID_PREFIX } from './reminder';
import type { ScheduleEntry } from './schedule-entry';

/** `dueAtMs` is null in the last group, which holds the reminders that are off or finished. */
export type ReminderListItem = { key: string; dueAtMs: number | null } & (
  { type: 'header' } | { type: 'reminder'; isFirst: boolean; isLast: boolean }
);

/** Groups `sortedEntries` by local day, without reading any reminder. */
export function buildReminderListItems(
  sortedEntries: readonly ScheduleEntry[],
  timeZone: TimeZone,
): ReminderListItem[] {
  const items: ReminderListItem[] = [];
  let groupEndMs = -Infinity;
  for (const { reminderId, pending } of sortedEntries) {
    if (!pending && reminderId.startsWith(CALENDAR_REMINDER_ID_PREFIX)) continue;
    const dueAtMs = pending?.dueAtMs ?? null;
    const isFirst = (dueAtMs ?? Number.MAX_VALUE) >= groupEndMs;
    const previousItem = items.at(-1);
    if (isFirst) {
      groupEndMs = dueAtMs === null ? Infinity : getEndOfDayMs(dueAtMs, timeZone);
      items.push({ type: 'header', key: `header/${groupEndMs}`, dueAtMs });
    } else if (previousItem?.type === 'reminder') {
      previousItem.isLast = false;
    }
    items.push({ type: 'reminder', key: reminderId, dueAtMs, isFirst, isLast: true });
  }
  return items;
}

function getEndOfDayMs(epochMs: number, timeZone: TimeZone): number {
  const nextDate = addDays(toLocalDateTime(epochMs, timeZone), 1);
  return toEpochMs(nextDate, { hour: 0, minute: 0 }, timeZone);
}
