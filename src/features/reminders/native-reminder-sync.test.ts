import { addManyReminders, buildReminder } from '../../../dev/samples/sample-reminders';
import { createPairedContext } from '../../../test/create-test-context';
import { createReminderContext, listShownAlerts } from '../../../test/reminder-context';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../scheduler/durations';

const BAND_OPTIONS = { modelId: 'smart-band-7' };
const DUE_AT_MS = Date.parse('2027-01-12T11:00+01:00');

function listAlertKinds({ band }) {
  return band.state.receivedAlerts.map(({ kind }) => kind);
}

function storeForeignReminder({ band }, slotIndex) {
  const reminder = { slotIndex, scheduledAt: DUE_AT_MS + 9 * DAY_MS, title: 'Official app' };
  band.state.reminders.set(slotIndex, reminder);
  return reminder;
}

test.each([true, false])('a native slot alerts once when isInRange is %s', async (isInRange) => {
  const context = await createReminderContext({}, BAND_OPTIONS);
  context.band.setInRange(isInRange);

  await context.advanceClock(38 * MINUTE_MS);
  context.band.setInRange(true);
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual(['nativeReminder']);
});

test('a native slot that fired while the process was dead is not sent again', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);

  await context.restartProcess(38 * MINUTE_MS);
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual(['nativeReminder']);
});

test('History is told of an occurrence that fired from a native slot', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);
  const events = [];
  context.services.historyEvents.subscribe((event) => events.push(event));

  await context.advanceClock(HOUR_MS);

  expect(events).toMatchObject([{ type: 'reminderFiredOnBand', scheduledAt: DUE_AT_MS }]);
});

test('slots are refilled, so each of 30 occurrences alerts once', async () => {
  const repeatRule = { type: 'interval', intervalMinutes: 60, activeHours: null };
  const context = await createReminderContext({ repeatRule }, BAND_OPTIONS);

  await context.advanceClock(30 * HOUR_MS);

  expect(listAlertKinds(context)).toEqual(Array(30).fill('nativeReminder'));
});

test('only the nearest 10 occurrences get a slot', async () => {
  const context = await createPairedContext(BAND_OPTIONS);

  addManyReminders(context, 30);
  await context.advanceClock();

  expect([...context.band.state.reminders.values()].map(({ title }) => title)).toEqual(
    Array.from({ length: 10 }, (_, index) => `Reminder ${index + 1}`),
  );
});

test('deleting a reminder whose title the band shortened frees its slot', async () => {
  const fields = { id: 'long', title: 'A title of more than 16 characters' };
  const context = await createReminderContext(fields, BAND_OPTIONS);

  context.services.reminderStore.deleteReminder('long');
  await context.advanceClock();

  expect(context.band.state.reminders.size).toBe(0);
});

test('a slot that another app has overwritten is left alone', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);
  const foreignReminder = storeForeignReminder(context, 0);

  context.services.reminderStore.deleteReminder('stand-up');
  await context.advanceClock();

  expect([...context.band.state.reminders.values()]).toEqual([foreignReminder]);
});

test('the phone sends the alert when no slot is free', async () => {
  const context = await createPairedContext(BAND_OPTIONS);
  for (let slotIndex = 0; slotIndex < 50; slotIndex += 1) storeForeignReminder(context, slotIndex);

  context.services.reminderStore.saveReminder(buildReminder());
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual(['notification']);
});

test('the phone sends the alert when the clock is set past a native slot', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);

  context.platform.clock.setSystemTime(DUE_AT_MS + 5 * MINUTE_MS);
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual(['notification']);
});

test('a native slot that is still ahead after the clock is set alerts once', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);

  context.platform.clock.setSystemTime(DUE_AT_MS - 5 * MINUTE_MS);
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual(['nativeReminder']);
});

test('a time-zone change moves the native slot', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);

  context.platform.clock.setTimeZone('America/New_York');
  await context.advanceClock(8 * HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T16:00Z Stand-up']);
});

test('a slot that fired out of range in the previous time zone does not alert again', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);
  context.band.setInRange(false);

  context.platform.clock.setTimeZone('America/New_York');
  await context.advanceClock(HOUR_MS);
  context.band.setInRange(true);
  await context.advanceClock(8 * HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T10:00Z Stand-up']);
});

test('a reconnection with nothing changed writes no slot', async () => {
  const context = await createReminderContext({ repeatRule: { type: 'daily' } }, BAND_OPTIONS);
  const writeSlot = jest.spyOn(context.band.state.reminders, 'set');
  const clearSlot = jest.spyOn(context.band.state.reminders, 'delete');

  await context.restartProcess(MINUTE_MS);

  expect([...writeSlot.mock.calls, ...clearSlot.mock.calls]).toEqual([]);
});

test.each([4, 5, 6, 7, 8])('a kill after write %i of saving leaves one slot', async (count) => {
  const context = await createPairedContext(BAND_OPTIONS);
  context.platform.keyValueStorage.remainingWritesBeforeKill = count;
  context.services.reminderStore.saveReminder(buildReminder());
  await context.advanceClock();
  context.platform.keyValueStorage.remainingWritesBeforeKill = null;

  await context.restartProcess();
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual(['nativeReminder']);
});

test('a slot that one damaged list omits is still cleared when its reminder is deleted', async () => {
  const context = await createReminderContext({ id: 'stand-up' }, BAND_OPTIONS);
  const readReminders = jest.spyOn(context.services.bandConnection.adapter, 'readReminders');
  readReminders.mockResolvedValueOnce({ slotCount: 50, reminders: [] });

  context.services.reminderStore.deleteReminder('stand-up');
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual([]);
});

test('the phone sends the alert when the clock was set past a slot during a downtime', async () => {
  const context = await createReminderContext({}, BAND_OPTIONS);
  await context.advanceClock(31 * MINUTE_MS);
  await context.platform.process.terminate();

  context.platform.clock.setSystemTime(DUE_AT_MS + 5 * MINUTE_MS);
  await context.restartProcess();
  await context.advanceClock(HOUR_MS);

  expect(listAlertKinds(context)).toEqual(['notification']);
});
