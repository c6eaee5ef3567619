import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidCalendars } from './android-calendars';

const WORK_CALENDAR = {
  id: '1',
  title: 'Work',
  color: '#8E24AA',
  isVisible: true,
  ownerAccount: 'owner@example.com',
  source: { name: 'owner@example.com' },
};

function createContext(eventOverrides = {}) {
  const event = {
    id: '42',
    calendarId: '1',
    title: 'Stand-up',
    startDate: '2027-01-12T09:00:00.000Z',
    allDay: false,
    status: 'confirmed',
    getAttendees: async () => [],
    ...eventOverrides,
  };
  const events = new FakeNativeRuntime();
  const clock = { startTimer: jest.fn() };
  const calendar = {
    getCalendars: async () => [WORK_CALENDAR, { ...WORK_CALENDAR, id: '2', isVisible: false }],
    listEvents: async () => [event],
    AttendeeStatus: { DECLINED: 'declined' },
    EventStatus: { CANCELED: 'canceled' },
  };
  const observerModule = { observeCalendars: jest.fn() };
  return {
    calendars: new AndroidCalendars({ calendar, observerModule, clock, events }),
    clock,
    events,
  };
}

async function readOccurrence(eventOverrides) {
  const [occurrence] = await createContext(eventOverrides).calendars.listOccurrences(['1'], 0, 1);
  return occurrence;
}

test('listCalendars omits a hidden calendar', async () => {
  expect(await createContext().calendars.listCalendars()).toEqual([
    { id: '1', title: 'Work', accountName: 'owner@example.com', color: '#8E24AA' },
  ]);
});

test('listOccurrences returns nothing when no calendar is selected', async () => {
  expect(await createContext().calendars.listOccurrences([], 0, 1)).toEqual([]);
});

test.each([
  { event: { startDate: '1970-01-01T00:01:00.000Z' }, expected: { startMs: 60_000 } },
  { event: { status: 'canceled' }, expected: { isCancelled: true } },
  { event: { title: null }, expected: { title: '' } },
])('an event with $event has $expected', async ({ event, expected }) => {
  expect(await readOccurrence(event)).toMatchObject(expected);
});

test.each([
  { email: 'Owner@Example.com', expected: true },
  { email: 'guest@example.com', expected: false },
])('isDeclined is $expected when $email declined', async ({ email, expected }) => {
  const getAttendees = async () => [{ email, status: 'declined' }];

  expect(await readOccurrence({ getAttendees })).toMatchObject({ isDeclined: expected });
});

test('a burst of provider changes is emitted once', () => {
  const { calendars, clock, events } = createContext();
  const listener = jest.fn();
  calendars.changes.subscribe(listener);

  events.emitEvent('calendarChanged');
  events.emitEvent('calendarChanged');
  clock.startTimer.mock.calls.forEach(([, callback]) => callback());

  expect(listener).toHaveBeenCalledTimes(1);
});
