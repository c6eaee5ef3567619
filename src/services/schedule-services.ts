import { AlarmDeadlines } from '../features/alarms/alarm-deadlines';
import { AlarmStore } from '../features/alarms/alarm-store';
import { AlarmSync } from '../features/alarms/alarm-sync';
import { NapStore } from '../features/alarms/nap-store';
import { WakeSessionStore } from '../features/alarms/wake-session-store';
import { WakeUpStore } from '../features/alarms/wake-up-store';
import { CalendarSyncStore } from '../features/reminders/calendar-sync-store';
import { NativeReminderSync } from '../features/reminders/native-reminder-sync';
import { deliverDueReminder } from '../features/reminders/reminder-alerts';
import { ReminderSchedule } from '../features/reminders/reminder-schedule';
import { ReminderStore } from '../features/reminders/reminder-store';
import type { CoreServices } from './core-services';

export type ScheduleServices = ReturnType<typeof createScheduleServices>;

export function createScheduleServices(services: CoreServices) {
  return { ...createReminderServices(services), ...createAlarmServices(services) };
}

function createReminderServices(services: CoreServices) {
  const { platform, database, scheduler, reconciler } = services;
  const reminderSchedule = new ReminderSchedule(database, scheduler, platform.clock);
  const calendarSyncStore = new CalendarSyncStore({ ...services, reminderSchedule });
  const nativeReminderSync = new NativeReminderSync({ ...services, reminderSchedule });

  reminderSchedule.dueReminders.subscribe((dueReminder) => {
    const nowMs = platform.clock.getNowMs();
    deliverDueReminder(dueReminder, { ...services, nativeReminderSync, nowMs });
  });
  reconciler.addStep('reminders', () => reminderSchedule.reconcileSchedule());
  reconciler.addStep('calendar', () => calendarSyncStore.syncEvents());
  reconciler.addStep('native-reminders', () => nativeReminderSync.retryPendingSync());

  return {
    reminderStore: new ReminderStore(database, reminderSchedule, platform),
    calendarSyncStore,
    nativeReminderSync,
  };
}

function createAlarmServices(services: CoreServices) {
  const { database, scheduler, reconciler } = services;
  const { clock } = services.platform;
  const alarmSync = new AlarmSync(services);
  const alarmDeadlines = new AlarmDeadlines({ ...services, clock });
  const wakeSessionStore = new WakeSessionStore(services);
  const wakeUpStore = new WakeUpStore(database, scheduler, clock, wakeSessionStore);
  const napStore = new NapStore(database, scheduler, clock, wakeSessionStore);

  reconciler.addStep('alarm-sync', () => alarmSync.retryFailedSync());
  reconciler.addStep('alarm-deadlines', () => alarmDeadlines.reconcileDeadlines());
  reconciler.addStep('wake-up', () => wakeUpStore.reconcileDeadline());
  reconciler.addStep('wake-session', () => wakeSessionStore.reconcileSession());
  services.timeAdjustments.subscribe((offsetMs) => napStore.shiftNap(offsetMs));

  return {
    alarmStore: new AlarmStore({ ...services, clock, alarmSync }),
    wakeSessionStore,
    wakeUpStore,
    napStore,
  };
}
