import { createPairedContext } from '../../../test/create-test-context';
import { createReminderContext, listShownAlerts } from '../../../test/reminder-context';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../scheduler/durations';

const START_MS = Date.parse('2027-01-12T12:00+01:00');
const MEETING_ALERT = '2027-01-12T10:50Z Meeting';

async function createCalendarContext(eventFields = {}, options = {}) {
  const context = await createPairedContext(options);
  context.platform.calendars.addEvent({
    eventId: 'meeting',
    title: 'Meeting',
    startMs: START_MS,
    ...eventFields,
  });
  context.services.calendarSyncStore.updateSettings({ isEnabled: true, calendarIds: ['personal'] });
  await context.advanceClock();
  return context;
}

test('an event alerts at the chosen lead time', async () => {
  const context = await createCalendarContext();

  context.services.calendarSyncStore.updateSettings({ leadMinutes: 30 });
  await context.advanceClock(2 * HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T10:30Z Meeting']);
});

test('each occurrence of a recurring event alerts', async () => {
  const context = await createCalendarContext();
  const startMs = START_MS + DAY_MS;

  context.platform.calendars.addEvent({ eventId: 'meeting', title: 'Meeting', startMs });
  await context.advanceClock(2 * DAY_MS);

  expect(listShownAlerts(context)).toEqual([MEETING_ALERT, '2027-01-13T10:50Z Meeting']);
});

test.each([
  ['declined', { isDeclined: true }],
  ['cancelled', { isCancelled: true }],
  ['in another calendar', { calendarId: 'work' }],
  ['already under way', { startMs: START_MS - 2 * HOUR_MS }],
])('an event that is %s does not alert', async (_name, eventFields) => {
  const context = await createCalendarContext(eventFields);

  await context.advanceClock(2 * HOUR_MS);

  expect(listShownAlerts(context)).toEqual([]);
});

test('an event first seen within its lead time alerts at once', async () => {
  const context = await createCalendarContext({ startMs: Date.parse('2027-01-12T10:30+01:00') });

  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T09:24Z Meeting']);
});

test('a moved event alerts only at its new time', async () => {
  const context = await createCalendarContext();

  context.platform.calendars.updateEvent('meeting', { startMs: START_MS + HOUR_MS });
  await context.advanceClock(3 * HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T11:50Z Meeting']);
});

test('an event deleted while the process was dead does not alert', async () => {
  const context = await createCalendarContext();
  await context.platform.process.terminate();

  context.platform.calendars.deleteEvent('meeting');
  await context.restartProcess(86 * MINUTE_MS);
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual([]);
});

test('shortening the lead time after the alert does not repeat it', async () => {
  const context = await createCalendarContext();
  await context.advanceClock(88 * MINUTE_MS);

  context.services.calendarSyncStore.updateSettings({ leadMinutes: 5 });
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual([MEETING_ALERT]);
});

test.each([
  ['America/New_York', '2027-01-14T13:00Z'],
  ['Australia/Lord_Howe', '2027-01-13T21:00Z'],
])('an all-day event alerts at 08:00 on its date in %s', async (timeZoneId, expectedTime) => {
  const eventFields = { isAllDay: true, startMs: Date.parse('2027-01-14T00:00Z') };
  const context = await createCalendarContext(eventFields, { timeZoneId });

  await context.advanceClock(3 * DAY_MS);

  expect(listShownAlerts(context)).toEqual([`${expectedTime} Meeting`]);
});

test('syncing twice writes nothing', async () => {
  const { platform, services } = await createCalendarContext();
  const { writeCount } = platform.keyValueStorage;

  await services.calendarSyncStore.syncEvents();

  expect(platform.keyValueStorage.writeCount).toBe(writeCount);
});

test('revoking the permission removes the imported events', async () => {
  const context = await createCalendarContext();

  context.platform.permissions.setGranted('calendar', false);
  await context.advanceClock();

  expect(context.services.reminderStore.nextOccurrence).toBeNull();
});

test('imported events still alert while the calendar cannot be read', async () => {
  const context = await createCalendarContext();

  context.platform.calendars.providerState = 'failing';
  await context.advanceClock(2 * HOUR_MS);

  expect(listShownAlerts(context)).toEqual([MEETING_ALERT]);
});

test('a calendar that never answers does not block reminders', async () => {
  const context = await createReminderContext();
  context.platform.calendars.providerState = 'unresponsive';

  context.services.calendarSyncStore.updateSettings({ isEnabled: true });
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T10:00Z Stand-up']);
});
