import type { DeliveryOutcome, QueuedAlert } from '../../alerts/queued-alert';
import { truncateToLength } from '../../band/text-truncation';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { type DecisionEvent, findBlockingStep, STEP_STAGES } from '../../rules/alert-decision';
import { toEpochDay, toLocalDateTime } from '../../scheduler/local-time';
import { TEST_CALL_SOURCE_KEY } from '../calls/test-call';
import { type HistoryEntry, removeMessageText } from './history-entry';
import type { HistoryEvent } from './history-event';
import type { HistoryLog } from './history-log';

const MAX_STORED_BODY_LENGTH = 500;

/** Turns decisions, delivery outcomes and other events into entries of the log. */
export class HistoryRecorder {
  constructor(
    private readonly log: HistoryLog,
    private readonly platform: Pick<PlatformAdapters, 'clock' | 'secureRandom'>,
    private readonly settings: { readonly keepsMessageText: boolean },
  ) {}

  recordDecision(event: DecisionEvent): void {
    const { notification, decision } = event;
    const repeatedDropId = this.getRepeatedDropId(event);
    const id = event.alertId ?? repeatedDropId ?? event.id;
    const previousEntry = this.log.findEntry(id);
    // After a kill, a delivered notification can be decided again, with another result.
    if (previousEntry?.outcome) return;
    const body = truncateToLength(notification.body, MAX_STORED_BODY_LENGTH);
    this.saveEntry({
      type: 'notification',
      id,
      occurredAt: this.platform.clock.getNowMs(),
      occurrenceCount: repeatedDropId && previousEntry ? previousEntry.occurrenceCount + 1 : 1,
      outcome: null,
      notification: { ...notification, body },
      decision,
    });
  }

  recordOutcome(alert: QueuedAlert, outcome: DeliveryOutcome): void {
    const { id, kind, title, body, createdAt: occurredAt } = alert;
    // A ringing alarm repeats as wake pulses, so it has one entry.
    if (kind === 'wakePulse' || kind === 'callEnded') return;
    const ownEntry = {
      type: 'alert',
      id,
      occurredAt,
      occurrenceCount: 1,
      kind: alert.sourceKey === TEST_CALL_SOURCE_KEY ? 'status' : kind,
      title,
      body,
    } as const;
    this.saveEntry({ ...(this.log.findEntry(id) ?? ownEntry), outcome });
  }

  recordEvent(event: HistoryEvent): void {
    const { clock, secureRandom } = this.platform;
    const defaults = { occurredAt: clock.getNowMs(), occurrenceCount: 1, outcome: null };
    if (event.type === 'actionFinished') {
      this.saveEntry({ ...event, ...defaults, id: event.alertId ?? secureRandom.createUuid() });
      return;
    }
    const id = `${event.type}/${event.id}`;
    if (event.type === 'reminderMissed') {
      this.saveEntry({ ...event, ...defaults, id, occurrenceCount: event.missedCount });
    } else {
      this.saveEntry({ ...event, ...defaults, id, occurredAt: event.scheduledAt });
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

  private saveEntry(entry: HistoryEntry): void {
    this.log.putEntry(this.settings.keepsMessageText ? entry : removeMessageText(entry));
  }
}
