import type { AlertQueue } from '../../alerts/alert-queue';
import { type AlertText, limitAlertText } from '../../alerts/format-alert';
import type { AlertRequest } from '../../alerts/queued-alert';
import { MAX_TITLE_LENGTH } from '../../band/outbound-alert';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { Localization } from '../../i18n/localization';
import type { Emitter } from '../../platform/emitter';
import type { HistoryEvent } from '../history/history-event';
import { describeCalendarEvent } from './describe-reminder';
import type { NativeReminderSync } from './native-reminder-sync';
import type { Reminder } from './reminder';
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
 * Alerts for the latest occurrence unless it is too late, and records the others as missed, except
 * those that the band raised by itself. Idempotent while the alert waits in the queue.
 */
export function deliverDueReminder(
  { reminder, occurrences }: DueReminder,
  options: ReminderAlertOptions,
): void {
  const { alertQueue, historyEvents, localization, nativeReminderSync, nowMs } = options;
  const missedEvents: { id: string; title: string; scheduledAt: number }[] = [];

  for (const occurrence of occurrences) {
    const { dueAtMs } = occurrence;
    const id = getOccurrenceId(reminder, occurrence);
    const event = { id, title: reminder.title, scheduledAt: dueAtMs };
    if (nativeReminderSync.hasFiredOnBand(id)) {
      historyEvents.emit({ ...event, type: 'reminderFiredOnBand' });
    } else if (occurrence === occurrences.at(-1) && nowMs - dueAtMs <= MAX_LATENESS_MS) {
      alertQueue.enqueueAlert({ ...buildAlertRequest(reminder, dueAtMs, localization), id });
    } else if (!alertQueue.isWaiting(id)) {
      missedEvents.push({ ...event, id: `missed/${id}` });
    }
  }

  const [firstEvent] = missedEvents;
  if (firstEvent) {
    historyEvents.emit({ ...firstEvent, type: 'reminderMissed', missedCount: missedEvents.length });
  }
}

function buildAlertRequest(
  reminder: Reminder,
  dueAtMs: number,
  { formatters, t }: Localization,
): AlertRequest {
  const isEvent = reminder.source === 'calendar';
  const timeText = isEvent
    ? describeCalendarEvent(reminder, formatters, t)
    : formatters.formatTime(dueAtMs);
  return {
    kind: 'reminder',
    iconId: isEvent ? 'calendar' : 'alarm',
    vibration: VIBRATION_PRESETS.double,
    ...formatReminderAlert(reminder.title, timeText),
  };
}
