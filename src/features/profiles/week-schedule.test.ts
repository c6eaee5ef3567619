import fc from 'fast-check';

import { createFakeTimeZone } from '../../../dev/fake-platform/fake-time-zone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { listWeekSegments, selectScheduledProfile } from './week-schedule';

const SEED = 20_270_112;
// A weekly range that a daylight-saving change skips next occurs almost two weeks ahead.
const SCAN_DURATION_MS = 15 * DAY_MS;

const FOCUS_INSTANTS = [
  { timeZoneId: 'America/New_York', instant: '2027-03-14T07:00Z' },
  { timeZoneId: 'America/New_York', instant: '2027-11-07T06:00Z' },
  { timeZoneId: 'Europe/Berlin', instant: '2027-03-28T01:00Z' },
  { timeZoneId: 'Europe/Berlin', instant: '2027-10-31T01:00Z' },
  { timeZoneId: 'Australia/Lord_Howe', instant: '2027-04-03T15:00Z' },
  { timeZoneId: 'Australia/Lord_Howe', instant: '2027-10-02T15:30Z' },
  { timeZoneId: 'Asia/Kolkata', instant: '2027-01-31T18:30Z' },
];

function formatTime(hour, minute) {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

// Half of the times fall in the hours that a daylight-saving change skips or repeats.
const timeArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 0, max: 23 })),
    fc.oneof(fc.constantFrom(0, 30), fc.integer({ min: 0, max: 59 })),
  )
  .map(([hour, minute]) => formatTime(hour, minute));

const profileArbitrary = fc.record({
  weekdayMask: fc.oneof(fc.constant(0b100_0000), fc.integer({ min: 1, max: 127 })),
  timeRange: fc.option(
    fc
      .record({ startTime: timeArbitrary, endTime: timeArbitrary })
      .filter((range) => range.startTime !== range.endTime),
  ),
});

const offsetArbitrary = fc.oneof(
  fc.integer({ min: -3 * HOUR_MS, max: 3 * HOUR_MS }),
  fc.integer({ min: -8 * DAY_MS, max: DAY_MS }),
);

function findProfileAt(profiles, epochMs, timeZone) {
  const wallClock = new Date(epochMs + timeZone.getUtcOffsetMs(epochMs));
  const time = formatTime(wallClock.getUTCHours(), wallClock.getUTCMinutes());
  const todayBit = 1 << ((wallClock.getUTCDay() + 6) % 7);
  const yesterdayBit = 1 << ((wallClock.getUTCDay() + 5) % 7);
  const isMatching = ({ weekdayMask, timeRange }) => {
    if (!timeRange) return weekdayMask & todayBit;
    const { startTime, endTime } = timeRange;
    const hasStartedToday = weekdayMask & todayBit && time >= startTime;
    if (startTime < endTime) return hasStartedToday && time < endTime;
    return hasStartedToday || (weekdayMask & yesterdayBit && time < endTime);
  };
  return profiles.find(isMatching) ?? null;
}

function scanBoundaryMs(profiles, nowMs, timeZone) {
  const profile = findProfileAt(profiles, nowMs, timeZone);
  const startMs = nowMs - (nowMs % MINUTE_MS);
  for (let epochMs = startMs; epochMs < startMs + SCAN_DURATION_MS; epochMs += MINUTE_MS) {
    if (findProfileAt(profiles, epochMs, timeZone) !== profile) return epochMs;
  }
  return null;
}

describe.each(FOCUS_INSTANTS)('in $timeZoneId around $instant', ({ timeZoneId, instant }) => {
  const timeZone = createFakeTimeZone(timeZoneId);
  const profilesArbitrary = fc.array(profileArbitrary, { minLength: 1, maxLength: 4 });
  const nowArbitrary = offsetArbitrary.map((offsetMs) => Date.parse(instant) + offsetMs);
  const parameters = { seed: SEED, numRuns: 200 };

  test('the selected profile is the first that matches the wall clock', () => {
    const property = fc.property(profilesArbitrary, nowArbitrary, (profiles, nowMs) => {
      const { profile } = selectScheduledProfile(profiles, nowMs, timeZone);

      expect(profile).toBe(findProfileAt(profiles, nowMs, timeZone));
    });
    fc.assert(property, parameters);
  });

  test('endsAtMs is the first change that a minute scan finds', () => {
    const property = fc.property(profilesArbitrary, nowArbitrary, (profiles, nowMs) => {
      const { endsAtMs } = selectScheduledProfile(profiles, nowMs, timeZone);

      expect(endsAtMs).toBe(scanBoundaryMs(profiles, nowMs, timeZone));
    });
    fc.assert(property, parameters);
  });
});

test("listWeekSegments continues Sunday's overnight range on Monday", () => {
  const profile = { weekdayMask: 0b100_0000, timeRange: { startTime: '23:00', endTime: '01:00' } };

  const segments = listWeekSegments([profile]).filter((segment) => segment.profile);

  expect(segments).toMatchObject([
    { startMinute: 0, endMinute: 60 },
    { startMinute: 10_020, endMinute: 10_080 },
  ]);
});
