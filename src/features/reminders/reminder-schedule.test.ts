import { addManyReminders, buildReminder } from '../../../dev/samples/sample-reminders';
import { createPairedContext } from '../../../test/create-test-context';
import { createReminderContext, listShownAlerts } from '../../../test/reminder-context';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { REMINDERS } from './reminder';

const DAILY = { repeatRule: { type: 'daily' } };
const TIME_UNTIL_DUE_MS = 36 * MINUTE_MS;
const FIRST_ALERT = '2027-01-12T10:00Z Stand-up';

function recordHistoryEvents(context) {
  const events = [];
  context.services.historyEvents.subscribe((event) => events.push(event));
  return events;
}

test.each(['direct', 'relay'])('a one-time reminder alerts once in %s mode', async (mode) => {
  const context = await createReminderContext({}, { mode });

  await context.advanceClock(2 * DAY_MS);

  expect(listShownAlerts(context)).toEqual([FIRST_ALERT]);
});

test('a reminder that is switched off does not alert', async () => {
  const context = await createReminderContext();

  context.services.reminderStore.saveReminder(buildReminder({ isEnabled: false }));
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual([]);
});

test('a reminder is not muted by a pause', async () => {
  const context = await createReminderContext();
  context.services.pauseStore.pauseAlerts(null);

  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual([FIRST_ALERT]);
});

test('a deleted reminder does not alert', async () => {
  const context = await createReminderContext();

  context.services.reminderStore.deleteReminder('stand-up');
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual([]);
});

test('replacing the collection, as a restore does, replaces the schedule', async () => {
  const context = await createReminderContext();

  context.services.database
    .openCollection(REMINDERS)
    .replaceAll([buildReminder({ title: 'Restored' })]);
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T10:00Z Restored']);
});

test('a title longer than 32 characters reaches the band in full', async () => {
  const title = 'Take the blue recycling bin out to the street';
  const context = await createReminderContext({ title });

  await context.advanceClock(HOUR_MS);

  expect(context.band.state.receivedAlerts).toMatchObject([{ body: title }]);
});

describe('after downtime', () => {
  test.each([
    { lateMinutes: 10, expectedCount: 1 },
    { lateMinutes: 11, expectedCount: 0 },
  ])('$lateMinutes minutes late gives $expectedCount alerts', async (row) => {
    const context = await createReminderContext();

    await context.restartProcess(TIME_UNTIL_DUE_MS + row.lateMinutes * MINUTE_MS);
    await context.advanceClock(MINUTE_MS);

    expect(listShownAlerts(context)).toHaveLength(row.expectedCount);
  });

  test('older occurrences are reported as missed, with their count', async () => {
    const context = await createReminderContext(DAILY);
    const events = recordHistoryEvents(context);

    context.platform.clock.setSystemTime(context.nowMs + 3 * DAY_MS);

    expect(events).toMatchObject([
      { type: 'reminderMissed', scheduledAt: Date.parse('2027-01-12T10:00Z'), missedCount: 3 },
    ]);
  });
});

describe('when the process is killed', () => {
  test.each([0, 1, 2, 3, 4, 5, 6])('after write %i of firing, it alerts once', async (count) => {
    const context = await createReminderContext(DAILY);
    await context.advanceClock(TIME_UNTIL_DUE_MS - 1);
    context.platform.keyValueStorage.remainingWritesBeforeKill = count;
    await context.advanceClock(1);

    await context.restartProcess();
    await context.advanceClock(DAY_MS + MINUTE_MS);

    expect(listShownAlerts(context)).toEqual([FIRST_ALERT, '2027-01-13T10:00Z Stand-up']);
  });

  test.each([2, 3, 4, 5])('after write %i of an edit, the new time holds', async (count) => {
    const context = await createReminderContext({ scheduledAt: '2027-01-20T09:00' });
    context.platform.keyValueStorage.remainingWritesBeforeKill = count;
    context.services.reminderStore.saveReminder(buildReminder());
    context.platform.keyValueStorage.remainingWritesBeforeKill = null;

    await context.restartProcess();
    await context.advanceClock(HOUR_MS);

    expect(listShownAlerts(context)).toEqual([FIRST_ALERT]);
  });
});

test.each([
  ['reminder-schedule', 'stand-up'],
  ['reminder-summary', 'value'],
  ['deadlines', 'reminder/next'],
  ['reminders', 'earlier'],
])('a damaged record in %s does not stop an intact reminder', async (storeName, key) => {
  const context = await createReminderContext();
  context.services.reminderStore.saveReminder(
    buildReminder({ title: 'Earlier', scheduledAt: '2027-01-12T10:40' }),
  );
  context.platform.keyValueStorage.stores.get(storeName).set(key, '{');

  await context.restartProcess();
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toContain(FIRST_ALERT);
});

describe('when the clock is set', () => {
  test('back by an hour, an occurrence does not alert again', async () => {
    const context = await createReminderContext(DAILY);
    await context.advanceClock(HOUR_MS);

    context.platform.clock.setSystemTime(context.nowMs - HOUR_MS);
    await context.restartProcess();
    await context.advanceClock(2 * HOUR_MS);

    expect(listShownAlerts(context)).toEqual([FIRST_ALERT]);
  });

  test('a year ahead and then corrected, reminders resume', async () => {
    const context = await createReminderContext(DAILY);
    const correctMs = context.nowMs;

    context.platform.clock.setSystemTime(correctMs + 365 * DAY_MS);
    context.platform.clock.setSystemTime(correctMs);
    await context.advanceClock(HOUR_MS);

    expect(listShownAlerts(context)).toEqual([FIRST_ALERT]);
  });
});

describe('when the time zone changes', () => {
  test('while the process is dead, the wall-clock time holds', async () => {
    const context = await createReminderContext();
    await context.platform.process.terminate();

    context.platform.clock.setTimeZone('America/New_York');
    await context.restartProcess(TIME_UNTIL_DUE_MS);
    await context.advanceClock(8 * HOUR_MS);

    expect(listShownAlerts(context)).toEqual(['2027-01-12T16:00Z Stand-up']);
  });

  test('a wall-clock time that repeats alerts once', async () => {
    const context = await createReminderContext(DAILY);
    await context.advanceClock(HOUR_MS);

    context.platform.clock.setTimeZone('America/New_York');
    await context.advanceClock(30 * HOUR_MS);

    expect(listShownAlerts(context)).toEqual([FIRST_ALERT, '2027-01-13T16:00Z Stand-up']);
  });

  test('a wall-clock time that is skipped alerts at once', async () => {
    const context = await createReminderContext(DAILY);

    context.platform.clock.setTimeZone('Asia/Kolkata');
    await context.advanceClock(DAY_MS);

    expect(listShownAlerts(context)).toEqual([
      '2027-01-12T09:24Z Stand-up',
      '2027-01-13T05:30Z Stand-up',
    ]);
  });
});

describe('storage operations', () => {
  async function countOperations(reminderCount, performOperation) {
    const context = await createPairedContext({ modelId: 'smart-band-7' });
    addManyReminders(context, reminderCount);
    await context.advanceClock();
    const storage = context.platform.keyValueStorage;
    const countBefore = storage.readCount + storage.writeCount;
    await performOperation(context);
    await context.advanceClock();
    return storage.readCount + storage.writeCount - countBefore;
  }

  test.each([
    ['one edit', (context) => context.services.reminderStore.saveReminder(buildReminder())],
    ['start-up', (context) => context.restartProcess()],
  ])('of %s are the same for 10,000 reminders as for 100', async (_name, performOperation) => {
    const expectedCount = await countOperations(100, performOperation);

    expect(await countOperations(10_000, performOperation)).toBe(expectedCount);
  });
});

test('the list groups reminders by day, with inactive ones last', async () => {
  const { reminderStore } = (await createReminderContext()).services;
  reminderStore.saveReminder(buildReminder({ title: 'Off', isEnabled: false }));
  reminderStore.saveReminder(buildReminder({ title: 'Midnight', scheduledAt: '2027-01-13T00:00' }));
  reminderStore.saveReminder(buildReminder({ title: 'Late', scheduledAt: '2027-01-12T23:59' }));

  reminderStore.loadList();

  const layout = reminderStore.listItems.map(({ type, key }) => (type === 'header' ? '#' : key));
  expect(layout).toEqual(['#', 'stand-up', 'late', '#', 'midnight', '#', 'off']);
});

test('a reminder whose schedule entry was damaged alerts on time', async () => {
  const context = await createReminderContext();
  const entries = context.platform.keyValueStorage.stores.get('reminder-schedule');
  for (const key of entries.keys()) entries.set(key, '{');

  await context.restartProcess();
  await context.advanceClock(2 * HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T10:00Z Stand-up']);
});

test('a reminder with a damaged schedule entry is missed if a zone change skips it', async () => {
  const context = await createReminderContext();
  await context.platform.process.terminate();
  const entries = context.platform.keyValueStorage.stores.get('reminder-schedule');
  for (const key of entries.keys()) entries.set(key, '{');

  context.platform.clock.setTimeZone('Asia/Kolkata');
  await context.restartProcess();

  expect(context.services.historyStore.listItems()).toMatchObject([{ status: 'missed' }]);
});
