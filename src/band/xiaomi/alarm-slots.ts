import { z } from 'zod';

import type { AdapterState } from '../band-adapter';
import type { StoredAlarm } from './messages/alarm-messages';

const SLOT_MAP_KEY = 'alarmSlots';

const slotMapSchema = z.object({
  /** By slot index. Indexes above 7 hold the band's further alarms, which the app leaves alone. */
  alarmIds: z.array(z.int().nullable()),
  /** Stored before an alarm is created, so that it gets its slot even if the response is lost. */
  pendingAlarm: z.object({ slotIndex: z.int().min(0), hour: z.int(), minute: z.int() }).nullable(),
});

type SlotMap = z.infer<typeof slotMapSchema>;

/** A missing or damaged map loses no alarm: `assignSlots` then gives each one a free slot. */
export function loadSlotMap(state: AdapterState): SlotMap {
  try {
    return slotMapSchema.parse(JSON.parse(state.getValue(SLOT_MAP_KEY) ?? ''));
  } catch {
    return { alarmIds: [], pendingAlarm: null };
  }
}

export function saveSlotMap(state: AdapterState, slotMap: SlotMap): void {
  const text = JSON.stringify(slotMapSchema.parse(slotMap));
  if (text !== state.getValue(SLOT_MAP_KEY)) state.setValue(SLOT_MAP_KEY, text);
}

/** Returns the band's alarms by slot index. One that the map lacks takes the first free slot. */
export function assignSlots(
  alarms: readonly StoredAlarm[],
  { alarmIds, pendingAlarm }: SlotMap,
): (StoredAlarm | undefined)[] {
  const slots = alarmIds.map((alarmId) => alarms.find((alarm) => alarm.alarmId === alarmId));
  const listUnassignedAlarms = () => alarms.filter((alarm) => !slots.includes(alarm));
  if (pendingAlarm) {
    slots[pendingAlarm.slotIndex] ??= listUnassignedAlarms().find(
      ({ hour, minute }) => hour === pendingAlarm.hour && minute === pendingAlarm.minute,
    );
  }
  for (const alarm of listUnassignedAlarms()) {
    const freeIndex = slots.findIndex((slot) => slot === undefined);
    slots[freeIndex < 0 ? slots.length : freeIndex] = alarm;
  }
  return Array.from(slots);
}
