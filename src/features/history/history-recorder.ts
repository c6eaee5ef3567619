import type { DeliveryOutcome, QueuedAlert } from '../../alerts/queued-alert';
import { truncateToLength } from '../../band/text-truncation';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { type DecisionEvent, findBlockingStep, STEP_STAGES } from '../../rules/alert-decision';
import { MINUTE_MS } from '../../scheduler/durations';
import { toEpochDay, toLocalDateTime } from '../../scheduler/local-time';
import { STATUS_GROUPS } from './entry-status';
import { type HistoryEntry, removeMessageText } from './history-entry';
import type { HistoryEvent } from './history-event';
import type { HistoryLog } from './history-log';

const MAX_STORED_BODY_LENGTH = 500;

// Longer than the interval at which a ringing alarm repeats, and shorter than a snooze.
const ALARM_REPETITION_WINDOW_MS = 2 * MINUTE_MS;

function getAlarmAlias(sourceKey: string): string {
  return `alarm/${sourceKey}`;
}

/** Turns decisions, delivery outcomes and other events into entries of the log. */
export class HistoryRecorder {
  constructor(
    private readonly log: HistoryLog,
    private readonly platform: Pick<PlatformAdapters, 'clock' | 'secureRandom'>,
    private readonly settings: { readonly keepsMessageText: boolean },
  ) {}

  recordDecision(event: DecisionEvent): void {
    const { notification, decision, alertId } = event;
    const repeatedDropId = this.getRepeatedDropId(event);
    const id = repeatedDropId ?? event.id;
    const previousEntry = this.log.findEntry(id);
    const aliases = alertId === null ? [] : [alertId];
    if (notification.kind === 'alarm' && decision.isAllowed) {
      aliases.push(getAlarmAlias(notification.key));
    }
    const body = truncateToLength(notification.body, MAX_STORED_BODY_LENGTH);
    const entry: HistoryEntry = {
      type: 'notification',
      id,
      occurredAt: this.platform.clock.getNowMs(),
      occurrenceCount: repeatedDropId && previousEntry ? previousEntry.occurrenceCount + 1 : 1,
      alertId,
      outcome: previousEntry?.alertId === alertId ? previousEntry.outcome : null,
      notification: { ...notification, body },
      decision,
    };
    this.saveEntry(entry, aliases);
  }

  recordOutcome(alert: QueuedAlert, outcome: DeliveryOutcome): void {
    const { id, kind, title, body, sourceKey, createdAt: occurredAt } = alert;
    if (kind === 'wakePulse' || kind === 'callEnded') return;
    const entry = this.log.findEntry(id);
    if (entry) {
      this.saveEntry({ ...entry, outcome });
      return;
    }

    const alarmAlias = kind === 'alarm' ? getAlarmAlias(sourceKey ?? '') : null;
    const alarmEntry = alarmAlias === null ? undefined : this.log.findEntry(alarmAlias);
    if (alarmEntry && Math.abs(occurredAt - alarmEntry.occurredAt) <= ALARM_REPETITION_WINDOW_MS) {
      // An alarm counts as delivered if any of its repetitions was.
      const wasDelivered = alarmEntry.outcome && STATUS_GROUPS[alarmEntry.outcome] === 'sent';
      const alarmOutcome = wasDelivered ? alarmEntry.outcome : outcome;
      this.saveEntry({ ...alarmEntry, occurredAt, outcome: alarmOutcome });
      return;
    }

    const baseFields = { id, occurredAt, occurrenceCount: 1, alertId: id, outcome };
    this.saveEntry(
      { type: 'alert', ...baseFields, kind, title, body, sourceKey },
      alarmAlias === null ? [] : [alarmAlias],
    );
  }

  recordEvent(event: HistoryEvent): void {
    const { clock, secureRandom } = this.platform;
    const baseFields = { occurredAt: clock.getNowMs(), outcome: null };
    if (event.type === 'actionFinished') {
      const id = event.alertId ?? secureRandom.createUuid();
      this.saveEntry({ ...event, ...baseFields, id, occurrenceCount: 1 });
    } else {
      const id = `missed/${event.id}`;
      const occurrenceCount = event.missedCount;
      this.saveEntry({ ...event, ...baseFields, id, occurrenceCount, alertId: null });
    }
  }

  /** The drops of one notification, for one reason and on one day, share an id. */
  private getRepeatedDropId({ notification, decision }: DecisionEvent): string | null {
    const code = findBlockingStep(decision)?.code;
    if (code === undefined) return null;
    if (STEP_STAGES[code] !== 'structure' && code !== 'duplicate' && code !== 'update') return null;
    const { clock } = this.platform;
    const epochDay = toEpochDay(toLocalDateTime(clock.getNowMs(), clock));
    return `drop/${epochDay}/${code}/${notification.key}`;
  }

  private saveEntry(entry: HistoryEntry, aliases?: readonly string[]): void {
    this.log.putEntry(this.settings.keepsMessageText ? entry : removeMessageText(entry), aliases);
  }
}
