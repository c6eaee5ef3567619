import type { BandAlarm } from '../../src/band/band-adapter';
import { EVERY_DAY_MASK, WEEKEND_MASK, WORKDAYS_MASK } from '../../src/scheduler/weekdays';
import type { AppHarness } from '../app-harness';

export function addSampleAlarms({ services: { alarmStore } }: AppHarness): void {
  alarmStore.addAlarm({ time: '06:45', weekdayMask: WORKDAYS_MASK, smartWindowMinutes: 20 });
  alarmStore.addAlarm({ time: '08:30', weekdayMask: WEEKEND_MASK, isEnabled: false });
}

export function fillAlarmSlots({ services: { alarmStore } }: AppHarness): void {
  for (const slotIndex of alarmStore.freeSlotIndexes) {
    alarmStore.addAlarm({ time: `${12 + slotIndex}:15`, weekdayMask: EVERY_DAY_MASK });
  }
}

/** Creates or edits an alarm on the band itself, as its owner or the official app would. */
export function setAlarmOnBand({ band }: AppHarness, fields: Partial<BandAlarm> = {}): void {
  const { slotIndex = 0 } = fields;
  band.state.alarms.set(slotIndex, {
    slotIndex,
    hour: 5,
    minute: 30,
    weekdayMask: EVERY_DAY_MASK,
    isEnabled: true,
    isSmart: false,
    ...band.state.alarms.get(slotIndex),
    ...fields,
  });
  band.performInput({ type: 'reportAlarmEdit' });
}
