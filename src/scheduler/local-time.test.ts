import { createFakeTimeZone } from '../../dev/fake-platform/fake-time-zone';
import { addDays, findNextOffsetChange, toEpochMs, toLocalDateTime } from './local-time';

test.each([
  ['an ordinary time', 'Asia/Kolkata', [2027, 1, 12, 9, 0], '2027-01-12T03:30Z'],
  ['a skipped time', 'Europe/Berlin', [2027, 3, 28, 2, 30], '2027-03-28T01:00Z'],
  ['a repeated time', 'America/New_York', [2027, 11, 7, 1, 30], '2027-11-07T05:30Z'],
  ['a time in a half-hour gap', 'Australia/Lord_Howe', [2027, 10, 3, 2, 15], '2027-10-02T15:30Z'],
])('toEpochMs resolves %s in %s', (_, zoneId, [year, month, day, hour, minute], expected) => {
  const epochMs = toEpochMs({ year, month, day }, { hour, minute }, createFakeTimeZone(zoneId));

  expect(epochMs).toBe(Date.parse(expected));
});

test('toLocalDateTime takes the date and weekday from the local side of midnight', () => {
  const timeZone = createFakeTimeZone('America/New_York');

  const dateTime = toLocalDateTime(Date.parse('2027-01-11T03:00Z'), timeZone);

  expect(dateTime).toMatchObject({ day: 10, hour: 22, weekdayIndex: 6 });
});

test('addDays crosses the end of a year', () => {
  expect(addDays({ year: 2027, month: 12, day: 31 }, 1)).toEqual({ year: 2028, month: 1, day: 1 });
});

test.each([
  ['Europe/Berlin', Date.parse('2027-03-28T01:00Z')],
  ['Asia/Kolkata', null],
])('findNextOffsetChange in %s returns %s', (zoneId, expected) => {
  expect(findNextOffsetChange(Date.parse('2027-01-12'), createFakeTimeZone(zoneId))).toBe(expected);
});
