import { MINUTE_MS } from '../../src/scheduler/durations';
import { serializeTimeOfDay } from '../../src/scheduler/time-of-day';
import { RECOVERY_TIMEOUT_MS } from './classify-delivery';

const ALARM_EDITS_PER_DAY = 6;
const ALARM_COUNT = 3;
const EVERY_DAY_MASK = 0x7f;
const SLOT_RECORD_FAULTS = ['damage:band', 'damage:alarm-slot-states'];

// A failed synchronisation is repeated at the next watchdog alarm, at most 30 minutes later.
const SYNC_TIMEOUT_MS = 30 * MINUTE_MS + RECOVERY_TIMEOUT_MS;

/** Edits band alarms, and checks that the link, the alarms and the time recover after faults. */
export class BandStateWorkload {
  alarmTimes = [];
  editedAtMs = 0;
  comparedAtMs = 0;
  /** The times that edits have replaced since the last comparison. */
  replacedTimes = [];

  constructor(phone) {
    this.phone = phone;
  }

  scheduleEdits() {
    const { phone } = this;
    const { band, plan, random } = phone;
    for (let slotIndex = 0; slotIndex < ALARM_COUNT; slotIndex += 1) {
      const time = `1${slotIndex}:00`;
      const alarm = { slotIndex, time, weekdayMask: EVERY_DAY_MASK, smartWindowMinutes: 10 };
      phone.services.alarmStore.addAlarm(alarm);
      this.alarmTimes.push(time);
    }
    phone.runAtRandomTimes(plan.dayCount * ALARM_EDITS_PER_DAY, () => this.editAlarm());
    phone.runAtRandomTimes(plan.dayCount * 24, () => band.setBattery(random.getInteger(5, 100)));
    phone.processStarts.subscribe(() => this.ensurePaired());
    phone.runEvery(MINUTE_MS, () => this.checkBandState());
  }

  editAlarm() {
    const { phone } = this;
    const { platform, random } = phone;
    if (!phone.isAppRunning || platform.keyValueStorage.remainingWritesBeforeKill === 0) return;
    const alarm = random.pickItem(phone.services.alarmStore.alarms);
    const time = serializeTimeOfDay({
      hour: random.getInteger(0, 23),
      minute: random.getInteger(0, 59),
    });
    phone.services.alarmStore.updateAlarm(alarm.slotIndex, { time });
    this.alarmTimes[this.alarmTimes.indexOf(alarm.time)] = time;
    this.replacedTimes.push(alarm.time);
    this.editedAtMs = phone.elapsedMs;
    phone.report.addCount('Band alarms: edits');
  }

  /** After the band's record was damaged, the app asks the owner to pair again. */
  ensurePaired() {
    const { phone } = this;
    const { band, target } = phone;
    if (!phone.isAppRunning) return;
    if (phone.services.bandConnection.band) {
      if (phone.activeFaults.has('unpaired')) phone.endFault('unpaired');
      return;
    }
    phone.beginFault('unpaired');
    const { address: macAddress, name, authKey } = band;
    const { modelId, mode = 'direct' } = target;
    const checkAgain = () => phone.runAfter(MINUTE_MS, () => this.ensurePaired());
    phone.services.bandConnection
      .pairBand({ macAddress, name, modelId, mode, authKey })
      .then(checkAgain, checkAgain);
  }

  /**
   * Some bands do not report an alarm's time, so an app that has lost its record of their slots
   * cannot recognise its own alarms. It lists them for the owner. Returns whether there were any.
   */
  deleteUnreadableAlarms() {
    const { band, report, services } = this.phone;
    const { unreadableSlotIndexes } = services.alarmStore;
    const wasDamaged = this.phone.getFaultFreeMs(SLOT_RECORD_FAULTS) < Infinity;
    if (!wasDamaged || unreadableSlotIndexes.length === 0) return false;
    report.addCount('Exceptions: alarms copied after a damaged record');
    for (const slotIndex of unreadableSlotIndexes) band.state.alarms.delete(slotIndex);
    services.alarmStore.retrySync();
    return true;
  }

  /**
   * Without its record of the slots, the app cannot tell the old time of an unsynchronised edit
   * from an alarm that was set on the band, so it keeps both. Returns whether it kept any.
   */
  deleteReplacedAlarms() {
    const { phone } = this;
    const { alarmStore } = phone.services;
    const wasDamaged =
      phone.getFaultFreeMs(SLOT_RECORD_FAULTS) < phone.elapsedMs - this.comparedAtMs;
    const keptAlarms = alarmStore.alarms.filter(
      ({ time }) => this.replacedTimes.includes(time) && !this.alarmTimes.includes(time),
    );
    if (!wasDamaged || keptAlarms.length === 0) return false;
    phone.report.addCount('Exceptions: old alarm time kept after a damaged record');
    for (const { slotIndex } of keptAlarms) alarmStore.deleteAlarm(slotIndex);
    this.editedAtMs = phone.elapsedMs;
    return true;
  }

  checkBandState() {
    const { phone } = this;
    const { band, clock, report } = phone;
    if (phone.isRelay || phone.getFaultFreeMs() <= RECOVERY_TIMEOUT_MS) return;
    if (!band.isConnected) {
      const { errorCode } = phone.services.bandConnection;
      report.addViolation('Band was not reconnected', { errorCode });
      return;
    }
    const isRetryPending = phone.getFaultFreeMs(['corrupt-frame']) <= SYNC_TIMEOUT_MS;
    if (isRetryPending || phone.elapsedMs - this.editedAtMs < MINUTE_MS) return;

    if (this.deleteUnreadableAlarms() || this.deleteReplacedAlarms()) return;
    this.comparedAtMs = phone.elapsedMs;
    this.replacedTimes = [];
    report.addCount('Band alarms: comparisons with the band');
    const { alarms, utcOffsetMinutes } = band.state;
    const enabledAlarms = [...alarms.values()].filter((alarm) => alarm.isEnabled);
    const actualTimes = enabledAlarms.map(serializeTimeOfDay).sort().join();
    const expectedTimes = [...this.alarmTimes].sort().join();
    if (actualTimes !== expectedTimes) {
      report.addViolation('Band has the wrong alarms', { actualTimes, expectedTimes });
    }
    if (utcOffsetMinutes * MINUTE_MS !== clock.getUtcOffsetMs(clock.getNowMs())) {
      report.addViolation('Band has the wrong time zone', { utcOffsetMinutes });
    }
  }
}
