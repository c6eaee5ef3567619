import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import type { Clock } from '../../platform/clock';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import { type Alarm, ALARMS, findNextRingMs } from './alarm';
import { getSmartWindowPattern, WAKE_LEVEL_COUNT } from './wake-patterns';

const PULSE_KIND = 'smart-window-pulse';
const SWITCH_OFF_KIND = 'one-time-alarm-off';

// Switching off writes the slot, which must not happen before the band has rung.
const SWITCH_OFF_DELAY_MS = MINUTE_MS;

interface AlarmDeadlinesOptions {
  database: Database;
  scheduler: Scheduler;
  clock: Clock;
  bandConnection: BandConnection;
  alertQueue: AlertQueue;
}

/** The phone's part in a band alarm: smart-window pulses before it, and ending a one-time alarm. */
export class AlarmDeadlines {
  private readonly alarms: RecordCollection<Alarm>;

  constructor(private readonly options: AlarmDeadlinesOptions) {
    const { database, scheduler } = options;
    this.alarms = database.openCollection(ALARMS);
    this.alarms.changes.subscribe(({ id }) => {
      this.schedulePulse(id);
      this.scheduleSwitchOff(id);
    });
    scheduler.registerHandler(PULSE_KIND, ({ key }) => {
      this.sendPulse(key);
      this.schedulePulse(key);
    });
    scheduler.registerHandler(SWITCH_OFF_KIND, ({ key }) => {
      const alarm = this.alarms.get(key);
      if (alarm?.weekdayMask === 0) this.alarms.put({ ...alarm, isEnabled: false });
    });
  }

  /** Follows clock and time-zone changes. Keeps the deadlines of alarms whose time has come. */
  reconcileDeadlines(): void {
    const { scheduler, clock } = this.options;
    const nowMs = clock.getNowMs();
    for (const id of this.alarms.getIds()) {
      const pulseAtMs = scheduler.getDueAtMs(PULSE_KIND, id) ?? Infinity;
      const switchOffAtMs = scheduler.getDueAtMs(SWITCH_OFF_KIND, id) ?? Infinity;
      if (pulseAtMs > nowMs) this.schedulePulse(id);
      if (switchOffAtMs - SWITCH_OFF_DELAY_MS > nowMs) this.scheduleSwitchOff(id);
    }
  }

  private scheduleSwitchOff(id: string): void {
    const { scheduler, clock } = this.options;
    const alarm = this.alarms.get(id);
    if (alarm?.isEnabled && alarm.weekdayMask === 0) {
      const ringMs = findNextRingMs(alarm, clock.getNowMs(), clock);
      scheduler.setDeadline(SWITCH_OFF_KIND, id, ringMs + SWITCH_OFF_DELAY_MS);
    } else {
      scheduler.cancelDeadline(SWITCH_OFF_KIND, id);
    }
  }

  private schedulePulse(id: string): void {
    const { scheduler, clock } = this.options;
    const alarm = this.findAlarmWithWindow(id);
    if (!alarm) {
      scheduler.cancelDeadline(PULSE_KIND, id);
      return;
    }
    const nowMs = clock.getNowMs();
    const ringMs = findNextRingMs(alarm, nowMs, clock);
    const followingWindowMs =
      findNextRingMs(alarm, ringMs, clock) - alarm.smartWindowMinutes * MINUTE_MS;
    const pulseAtMs = listPulseTimesMs(alarm, ringMs).find((timeMs) => timeMs > nowMs);
    scheduler.setDeadline(PULSE_KIND, id, pulseAtMs ?? followingWindowMs);
  }

  /** Sends nothing outside the window, as after a downtime. */
  private sendPulse(id: string): void {
    const { alertQueue, clock } = this.options;
    const alarm = this.findAlarmWithWindow(id);
    if (!alarm) return;
    const nowMs = clock.getNowMs();
    const ringMs = findNextRingMs(alarm, nowMs, clock);
    const level = listPulseTimesMs(alarm, ringMs).filter((timeMs) => timeMs <= nowMs).length - 1;
    if (level < 0) return;
    alertQueue.enqueueAlert({
      id: `${PULSE_KIND}/${id}/${ringMs}/${level}`,
      kind: 'wakePulse',
      vibration: getSmartWindowPattern(level),
    });
  }

  private findAlarmWithWindow(id: string): Alarm | undefined {
    const { bandConnection } = this.options;
    const alarm = this.alarms.get(id);
    if (!alarm?.isEnabled || alarm.smartWindowMinutes === 0) return undefined;
    if (!bandConnection.hasCapability('alarms')) return undefined;
    return alarm.usesBandSmartWake && bandConnection.hasCapability('smartWake') ? undefined : alarm;
  }
}

/** One pulse per level, evenly spaced from the start of the window. */
function listPulseTimesMs(alarm: Alarm, ringMs: number): number[] {
  const windowMs = alarm.smartWindowMinutes * MINUTE_MS;
  return Array.from(
    { length: WAKE_LEVEL_COUNT },
    (_, level) => ringMs - windowMs + (level * windowMs) / WAKE_LEVEL_COUNT,
  );
}
