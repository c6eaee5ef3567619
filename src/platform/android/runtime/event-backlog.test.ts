import { EventBacklog } from './event-backlog';

const buildPost = (key, category = 'msg') => ({
  type: 'notificationPosted',
  payload: { key, category },
});
const buildRemoval = (key) => ({ type: 'notificationRemoved', payload: { key } });

function createBacklog(events) {
  const backlog = new EventBacklog();
  events.forEach((event) => backlog.addEvent(event));
  return backlog;
}

test.each([
  { name: 'call notification', event: buildPost('call', 'call') },
  { name: 'alarm notification', event: buildPost('alarm', 'alarm') },
  { name: 'call state', event: { type: 'callStateChanged', payload: {} } },
  { name: 'timer', event: { type: 'timer', payload: { timerId: 1 } } },
  { name: 'wake alarm', event: { type: 'wakeAlarm', payload: {} } },
])('the $name event overtakes 1,000 notifications', ({ event }) => {
  const burst = Array.from({ length: 1000 }, (_, index) => buildPost(`message-${index}`));

  expect(createBacklog([...burst, event]).takeBatch(8)).toEqual([event]);
});

test('the removal of a delivered call overtakes other notifications', () => {
  const backlog = createBacklog([buildPost('message'), buildPost('call', 'call')]);
  backlog.takeBatch(8);

  backlog.addEvent(buildRemoval('call'));

  expect(backlog.takeBatch(8)).toEqual([buildRemoval('call')]);
});

test('a call does not overtake earlier events of its own key', () => {
  const events = [
    buildPost('shared', 'service'),
    buildRemoval('shared'),
    buildPost('shared', 'call'),
  ];

  expect(createBacklog(events).takeBatch(8)).toEqual(events);
});

test('takeBatch returns the oldest notifications, up to maxBulkCount', () => {
  const events = [buildPost('first'), buildRemoval('first'), buildPost('second')];

  expect(createBacklog(events).takeBatch(2)).toEqual([events[0], events[1]]);
});
