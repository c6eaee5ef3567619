import { MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';
import {
  corruptFrames,
  disableBluetooth,
  dropLink,
  pickOutageMs,
  runAtLinkOperation,
  stallWrites,
} from './link-faults';

/** Kills end after this part of the run, because each one would hide a leak. */
export const KILL_PHASE_FRACTION = 2 / 3;

// A fault is skipped while another of its kind is active, so more are attempted than planned.
const ATTEMPT_FACTOR = 1.2;
const MAX_CLOCK_ERROR_MS = 90 * MINUTE_MS;
const TIME_ZONE_IDS = ['Europe/Berlin', 'Europe/London', 'Asia/Kolkata', 'Atlantic/Azores'];
const PERMISSION_NAMES = ['bluetooth', 'notificationAccess', 'phone', 'postNotifications'];

/** These define what the workload expects, and only the owner could enter them again. */
const SETTINGS_STORE_NAMES = [
  'alarms',
  'app-rules',
  'call-settings',
  'reminders',
  'wake-up-settings',
];

export class FaultInjector {
  clockErrorMs = 0;

  constructor(phone, oracle) {
    this.phone = phone;
    this.oracle = oracle;
    this.killPhaseMs = phone.durationMs * KILL_PHASE_FRACTION;
    this.otherFaults = [
      () => stallWrites(phone),
      () => corruptFrames(phone),
      () => disableBluetooth(phone),
      () => this.revokePermission(),
      () => this.changeClock(),
      () => this.changeTimeZone(),
      () => this.damageRecord(),
    ];
  }

  scheduleFaults() {
    const { phone } = this;
    const { linkDropCount, killCount, otherFaultCount } = phone.plan;
    phone.runAtRandomTimes(linkDropCount * ATTEMPT_FACTOR, () => dropLink(phone));
    phone.runAtRandomTimes(killCount * ATTEMPT_FACTOR, () => this.killProcess(), this.killPhaseMs);
    for (const fault of this.otherFaults) phone.runAtRandomTimes(otherFaultCount, fault);
    phone.terminations.subscribe(() => this.scheduleRestart());
  }

  /** Calls and reminders are too short to coincide often with a fault at a random time. */
  injectRandomFault() {
    const { phone } = this;
    const frequentFaults = [() => dropLink(phone), () => this.killProcess()];
    phone.random.pickItem(phone.random.getBoolean(0.6) ? frequentFaults : this.otherFaults)();
  }

  get canKillProcess() {
    return this.phone.isAppRunning && this.phone.elapsedMs < this.killPhaseMs;
  }

  killProcess() {
    const { platform, random } = this.phone;
    if (!this.canKillProcess) return;
    if (random.getBoolean(0.7)) {
      platform.keyValueStorage.remainingWritesBeforeKill = random.getInteger(0, 16);
      this.isStorageKillPending = true;
    } else {
      runAtLinkOperation(this.phone, () => (platform.process.isAlive = false));
    }
  }

  scheduleRestart() {
    const { phone } = this;
    const { platform, random, report } = phone;
    report.addCount('Faults: process kills');
    if (this.isStorageKillPending && platform.keyValueStorage.remainingWritesBeforeKill === null) {
      report.addCount('Faults: process kills at a storage write');
      this.isStorageKillPending = false;
    }
    phone.runAfter(pickOutageMs(random), () => {
      phone.endFault('downtime');
      phone.startProcess();
      if (random.getBoolean(0.1)) this.killProcess();
    });
  }

  /** Truncates one record, and kills the process so that its cached copy is gone too. */
  damageRecord() {
    const { platform, random, report } = this.phone;
    if (!this.canKillProcess) return;
    const stores = [...platform.keyValueStorage.stores].filter(
      ([name, { size }]) => size > 0 && ![...SETTINGS_STORE_NAMES, 'quarantine'].includes(name),
    );
    const [storeName, entries] = random.pickItem(stores);
    const [key, text] = random.pickItem([...entries]);
    // Bypasses the `set` method through which the oracle observes the app's writes.
    Map.prototype.set.call(entries, key, text.slice(0, text.length / 2));
    this.oracle.recordDamage(storeName, text);
    this.phone.endFault(`damage:${storeName}`);
    report.addCount('Faults: damaged records');
    platform.process.isAlive = false;
  }

  revokePermission() {
    const { phone } = this;
    const { platform, random, report } = phone;
    const name = random.pickItem(PERMISSION_NAMES);
    if (phone.activeFaults.has('permission')) return;
    phone.beginFault('permission');
    report.addCount('Faults: revoked permissions');
    platform.permissions.setGranted(name, false);
    phone.runAfter(pickOutageMs(random), () => {
      phone.endFault('permission');
      platform.permissions.setGranted(name, true);
    });
  }

  changeClock() {
    const { clock, random, report } = this.phone;
    const previousErrorMs = this.clockErrorMs;
    this.clockErrorMs = random.getBoolean(0.3)
      ? previousErrorMs + random.getInteger(-5 * SECOND_MS, 5 * SECOND_MS)
      : random.getInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
    this.phone.endFault('clock');
    report.addCount('Faults: clock changes');
    clock.setSystemTime(clock.getNowMs() + this.clockErrorMs - previousErrorMs);
  }

  changeTimeZone() {
    const { clock, random, report } = this.phone;
    this.phone.endFault('clock');
    report.addCount('Faults: time-zone changes');
    clock.setTimeZone(random.pickItem(TIME_ZONE_IDS.filter((id) => id !== clock.getTimeZoneId())));
  }
}
