import fc from 'fast-check';

import { createFakeTimeZone } from '../../../dev/fake-platform/fake-time-zone';
import { buildReminder } from '../../../dev/samples/sample-reminders';
import { DAY_MS, MINUTE_MS } from '../../scheduler/durations';
import { listNextOccurrencesMs } from './recurrence';

const MINUTES_PER_DAY = 1_440;

/** Each zone's daylight-saving changes and two month ends, around which the cases are generated. */
const FOCUS_DATES = {
  'America/New_York': ['2027-03-14', '2027-11-07', '2027-02-28', '2028-02-29'],
  'Europe/Berlin': ['2027-03-28', '2027-10-31', '2027-02-28', '2027-04-30'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03', '2028-02-29', '2027-12-31'],
  'Asia/Kolkata': ['2027-02-28', '2027-04-30'],
};

// Clock changes happen at night, so half of the generated times are before 04:00.
const timeArbitrary = fc
  .oneof(
    fc.nat(MINUTES_PER_DAY - 1),
    fc.nat(15).map((quarterHour) => quarterHour * 15),
  )
  .map((minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16));

const intervalMinutesArbitrary = fc.integer({ min: 1, max: 720 });

const RULE_ARBITRARIES = {
  none: fc.constant({ type: 'none' }),
  daily: fc.constant({ type: 'daily' }),
  weekly: fc.record({ type: fc.constant('weekly'), weekdayMask: fc.integer({ min: 1, max: 127 }) }),
  monthly: fc.constant({ type: 'monthly' }),
  interval: fc.record({
    type: fc.constant('interval'),
    intervalMinutes: intervalMinutesArbitrary,
    activeHours: fc.constant(null),
  }),
  'interval with active hours': fc.record({
    type: fc.constant('interval'),
    intervalMinutes: intervalMinutesArbitrary,
    activeHours: fc
      .record({ startTime: timeArbitrary, endTime: timeArbitrary })
      .filter(({ startTime, endTime }) => startTime !== endTime),
  }),
};

function parseTimeMs(time) {
  return Date.parse(`1970-01-01T${time}Z`);
}

function isDateIncluded(rule, startWallMs, wallMs) {
  const date = new Date(wallMs);
  const monthLength = new Date(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0),
  ).getUTCDate();
  switch (rule.type) {
    case 'daily':
      return true;
    case 'weekly':
      return Boolean((rule.weekdayMask >> ((date.getUTCDay() + 6) % 7)) & 1);
    case 'monthly':
      return date.getUTCDate() === Math.min(new Date(startWallMs).getUTCDate(), monthLength);
    default:
      return Boolean(rule.activeHours) || wallMs === startWallMs;
  }
}

/**
 * The reference: steps through every minute, and visits each wall-clock minute once, at the first
 * instant that reaches or passes it. Uses none of the code under test.
 */
function scanOccurrencesMs(scheduledAt, rule, endMs, timeZone) {
  const { activeHours } = rule;
  const startWallMs = Date.parse(
    `${scheduledAt.slice(0, 11)}${activeHours?.startTime ?? scheduledAt.slice(11)}Z`,
  );
  const endTimeMs = activeHours ? parseTimeMs(activeHours.endTime) : null;
  const occurrencesMs = [];
  let wallMs = startWallMs;
  let originMs = null;
  for (let epochMs = startWallMs - DAY_MS; epochMs <= endMs; epochMs += MINUTE_MS) {
    let isDue =
      originMs !== null && (epochMs - originMs) % (rule.intervalMinutes * MINUTE_MS) === 0;
    const currentWallMs = epochMs + timeZone.getUtcOffsetMs(epochMs);
    for (; wallMs <= currentWallMs; wallMs += MINUTE_MS) {
      if (wallMs % DAY_MS === endTimeMs) originMs = null;
      if ((wallMs - startWallMs) % DAY_MS === 0 && isDateIncluded(rule, startWallMs, wallMs)) {
        isDue = true;
        if (rule.type === 'interval') originMs = epochMs;
      }
    }
    if (isDue) occurrencesMs.push(epochMs);
  }
  return occurrencesMs;
}

describe.each(Object.entries(FOCUS_DATES))('in %s', (timeZoneId, focusDates) => {
  const timeZone = createFakeTimeZone(timeZoneId);

  test.each(Object.keys(RULE_ARBITRARIES))('rule "%s" matches a minute scan', (ruleName) => {
    const caseArbitrary = fc.record({
      focusMs: fc.constantFrom(...focusDates).map(Date.parse),
      startDayOffset: fc.integer(
        ruleName === 'monthly' ? { min: -32, max: -28 } : { min: -2, max: 1 },
      ),
      afterOffsetMs: fc.integer({ min: -2 * DAY_MS, max: DAY_MS }),
      time: timeArbitrary,
      repeatRule: RULE_ARBITRARIES[ruleName],
    });

    fc.assert(
      fc.property(caseArbitrary, ({ focusMs, startDayOffset, afterOffsetMs, time, repeatRule }) => {
        const startDate = new Date(focusMs + startDayOffset * DAY_MS).toISOString().slice(0, 10);
        const scheduledAt = `${startDate}T${time}`;
        const afterMs = focusMs + afterOffsetMs;
        const endMs = focusMs + 3 * DAY_MS;
        const expected = scanOccurrencesMs(scheduledAt, repeatRule, endMs, timeZone).filter(
          (epochMs) => epochMs > afterMs,
        );
        const reminder = buildReminder({ scheduledAt, repeatRule });

        const actual = listNextOccurrencesMs(reminder, afterMs, expected.length + 1, timeZone);

        expect(actual.filter((epochMs) => epochMs <= endMs)).toEqual(expected);
      }),
      { seed: 20270112, numRuns: 100 },
    );
  });
});

test.each([
  {
    name: 'monthly on the 31st falls on the last day of a shorter month',
    scheduledAt: '2027-01-31T09:00',
    type: 'monthly',
    expected: ['2027-01-31T09:00+01:00', '2027-02-28T09:00+01:00', '2027-03-31T09:00+02:00'],
  },
  {
    name: 'a time that daylight saving skips moves to the first valid minute',
    scheduledAt: '2027-03-27T02:30',
    type: 'daily',
    expected: ['2027-03-27T02:30+01:00', '2027-03-28T03:00+02:00', '2027-03-29T02:30+02:00'],
  },
  {
    name: 'a time that daylight saving repeats occurs once',
    scheduledAt: '2027-10-30T02:30',
    type: 'daily',
    expected: ['2027-10-30T02:30+02:00', '2027-10-31T02:30+02:00', '2027-11-01T02:30+01:00'],
  },
])('$name', ({ scheduledAt, type, expected }) => {
  const reminder = buildReminder({ scheduledAt, repeatRule: { type } });

  const occurrencesMs = listNextOccurrencesMs(reminder, 0, 3, createFakeTimeZone('Europe/Berlin'));

  expect(occurrencesMs).toEqual(expected.map(Date.parse));
});
