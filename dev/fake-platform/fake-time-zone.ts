import type { TimeZone } from '../../src/platform/clock';
import { MINUTE_MS } from '../../src/scheduler/durations';

// Every offset change falls on a quarter hour of UTC.
const CACHE_INTERVAL_MS = 15 * MINUTE_MS;

export function createFakeTimeZone(timeZoneId: string): TimeZone {
  // Needs no Intl, which the Hermes command-line VM lacks.
  if (timeZoneId === 'UTC') return { getUtcOffsetMs: () => 0 };
  const dateFormat = new Intl.DateTimeFormat('en', {
    timeZone: timeZoneId,
    timeZoneName: 'longOffset',
  });
  const cachedOffsetsMs = new Map<number, number>();

  function readOffsetMs(epochMs: number): number {
    const [, sign = '+', hours = '0', minutes = '0'] =
      /GMT([+-])(\d\d):(\d\d)/.exec(dateFormat.format(epochMs)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  }

  return {
    getUtcOffsetMs(epochMs) {
      const intervalIndex = Math.floor(epochMs / CACHE_INTERVAL_MS);
      const offsetMs = cachedOffsetsMs.get(intervalIndex) ?? readOffsetMs(epochMs);
      cachedOffsetsMs.set(intervalIndex, offsetMs);
      return offsetMs;
    },
  };
}
