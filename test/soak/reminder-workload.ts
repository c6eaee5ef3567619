import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/scheduler/durations';
import { toLocalDateTime } from '../../src/scheduler/local-time';

// 02:30 does not exist on the day on which daylight saving starts.
const DAILY_REMINDER_HOURS = [2, 5, 8, 11, 14, 17, 20, 23];
const WAKE_UP_HOUR = 7;
const EVERY_DAY_MASK = 0x7f;

/** Creates one-time and daily reminders and a daily wake-up, and expects each occurrence once. */
export class ReminderWorkload {
  constructor(phone, oracle, faultInjector) {
    this.phone = phone;
    this.oracle = oracle;
    this.faultInjector = faultInjector;
  }

  scheduleReminders() {
    const { phone } = this;
    const { clock } = phone;
    const today = toLocalDateTime(clock.getNowMs(), clock);
    for (const hour of DAILY_REMINDER_HOURS) {
      const title = `Daily${String(hour).padStart(2, '0')}`;
      this.saveReminder(title, { ...today, hour, minute: 30 }, 'daily');
      this.expectEveryDay('Reminders', title, hour * HOUR_MS + 30 * MINUTE_MS);
    }
    phone.runAtRandomTimes(phone.plan.reminderCount, () => this.addOneTimeReminder());
    this.scheduleWakeUp();
  }

  scheduleWakeUp() {
    const { phone, oracle } = this;
    const { localization, wakeUpStore } = phone.services;
    const title = localization.t('alarms.ringing.wakeUp');
    const time = `0${WAKE_UP_HOUR}:00`;
    wakeUpStore.updateSettings({ isEnabled: true, time, weekdayMask: EVERY_DAY_MASK });
    this.expectEveryDay('Wake-ups', title, WAKE_UP_HOUR * HOUR_MS);
    phone.runEvery(7 * MINUTE_MS, () => {
      if (!phone.isAppRunning || !phone.services.wakeSessionStore.session) return;
      for (const wakeUp of oracle.findExpectations(title)) wakeUp.endedAtMs = phone.elapsedMs;
      phone.services.wakeSessionStore.stopSession();
    });
  }

  expectEveryDay(category, title, timeOfDayMs) {
    const { phone, oracle } = this;
    const firstEpochDay = Math.floor(phone.wallClockMs / DAY_MS);
    oracle.dailyTimesMs.set(title, timeOfDayMs);
    // The day after the workload has ended has its occurrences too.
    for (let dayIndex = 0; dayIndex <= phone.plan.dayCount; dayIndex += 1) {
      const token = `${title}/${firstEpochDay + dayIndex}`;
      oracle.addExpectation({ category, token, timeoutMs: (dayIndex + 2) * DAY_MS });
      phone.report.addCount(`${category}: all`);
    }
  }

  addOneTimeReminder() {
    const { phone, oracle, faultInjector } = this;
    const { clock, random } = phone;
    if (!phone.isAppRunning) return;
    const nowMs = clock.getNowMs();
    const delayMs = random.getInteger(1, 120) * MINUTE_MS - (nowMs % MINUTE_MS);
    const token = oracle.createToken();
    this.saveReminder(token, toLocalDateTime(nowMs + delayMs, clock), 'none');
    // The owner sees a save fail if the process dies before the reminder is stored.
    if (!phone.platform.keyValueStorage.stores.get('reminders').has(token)) return;

    oracle.addExpectation({ category: 'Reminders', token, timeoutMs: DAY_MS });
    phone.report.addCount('Reminders: all');
    if (random.getBoolean(0.3))
      phone.runAfter(delayMs - 1, () => faultInjector.injectRandomFault());
    phone.runAfter(DAY_MS, () => {
      if (phone.isAppRunning) phone.services.reminderStore.deleteReminder(token);
    });
  }

  saveReminder(title, scheduledAt, repeatType) {
    this.phone.services.reminderStore.saveReminder({
      id: title,
      source: 'custom',
      title,
      scheduledAt,
      repeatRule: { type: repeatType },
      isEnabled: true,
    });
  }
}
