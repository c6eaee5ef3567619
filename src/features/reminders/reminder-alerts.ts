import type { AlertQueue } from '../../alerts/alert-queue';
import { type AlertText, limitAlertText } from '../../alerts/format-alert';
import { MAX_TITLE_LENGTH } from '../../band/outbound-alert';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { Localization } from '../../i18n/localization';
import type { Emitter } from '../../platform/emitter';
import type { HistoryEvent } from '../history/history-event';
import { describeCalendarEvent } from './describe-reminder';
import type { NativeReminderSync } from './native-reminder-sync';
import type { DueReminder } from './reminder-schedule';
import { getOccurrenceId, MAX_LATENESS_MS } from './schedule-entry';

interface ReminderAlertOptions {
  alertQueue: AlertQueue;
  historyEvents: Emitter<HistoryEvent>;
  localization: Localization;
  nativeReminderSync: NativeReminderSync;
  nowMs: number;
}

/** A title that is too long for an alert's title goes into its body. */
export function formatReminderAlert(title: string, timeText: string): AlertText {
  const isTitleShort = title.length <= MAX_TITLE_LENGTH;
  return limitAlertText(
    isTitleShort ? { title, body: timeText } : { title: timeText, body: title },
  );
}

/**
 * Alerts for the latest occurrence unless it is too late, and records the others as missed. Skips
 * those that the band raised by itself. Idempotent while the alert waits in the queue.
 */
export function deliverDueReminder(
  { reminder, occurrences }: DueReminder,
  options: ReminderAlertOptions,
): void {
  const { alertQueue, historyEvents, localization, nativeReminderSync, nowMs } = options;
  const { formatters, t } = localization;
  const latest = occurrences.at(-1);
  const missed: { id: string; dueAtMs: number }[] = [];

  for (const occurrence of occurrences) {
    const id = getOccurrenceId(reminder, occurrence);
    if (nativeReminderSync.hasFiredOnBand(id) || alertQueue.isWaiting(id)) continue;
    if (occurrence !== latest || nowMs - occurrence.dueAtMs > MAX_LATENESS_MS) {
      missed.push({ id, dueAtMs: occurrence.dueAtMs });
      continue;
    }
    const isEvent = reminder.source === 'calendar';
    const timeText = isEvent
      ? describeCalendarEvent(reminder, formatters, t)
      : formatters.formatTime(occurrence.dueAtMs);
    alertQueue.enqueueAlert({
      id,
      kind: 'reminder',
      iconId: isEvent ? 'calendar' : 'alarm',
      vibration: VIBRATION_PRESETS.double,
      ...formatReminderAlert(reminder.title, timeText),
    });
  }

  const [firstMissed] = missed;
  if (!firstMissed) return;
  historyEvents.emit({
    type: 'reminderMissed',
    id: `missed/${firstMissed.id}`,
    title: reminder.title,
    scheduledAt: firstMissed.dueAtMs,
    missedCount: missed.length,
  });
}
