import type { BandAlarm, BandAlarmSlot } from '../../band/band-adapter';
import { isValidBandAlarm } from './alarm';

/** `undefined` is an empty slot. */
export type SlotContent = BandAlarm | undefined;

type MergeAction =
  /** The phone and the band agree. */
  | 'none'
  /** The phone's version replaces the band's. */
  | 'write'
  /** The band's version replaces the phone's. */
  | 'import'
  /** The slot holds two unrelated alarms, so the phone's needs another slot. */
  | 'keepBoth';

const COMPARED_FIELDS = ['hour', 'minute', 'weekdayMask', 'isEnabled', 'isSmart'] as const;

export function isSameContent(left: SlotContent | 'unknown', right: SlotContent): boolean {
  return left !== 'unknown' && COMPARED_FIELDS.every((field) => left?.[field] === right?.[field]);
}

/** A slot with no reported time is taken to hold `expected`, the alarm last written to it. */
export function resolveSlotContent(
  slot: BandAlarmSlot | undefined,
  expected: SlotContent,
): SlotContent | 'unknown' {
  if (!slot) return undefined;
  if (slot.hasTime) return isValidBandAlarm(slot) ? slot : 'unknown';
  return expected ? { ...expected, isEnabled: slot.isEnabled } : 'unknown';
}

/** A three-way merge of one slot against `base`, its content at the last sync. */
export function selectMergeAction(
  phone: SlotContent,
  band: SlotContent | 'unknown',
  base: SlotContent,
): MergeAction {
  if (band === 'unknown') return 'keepBoth';
  if (isSameContent(band, phone)) return 'none';
  if (isSameContent(phone, base)) return 'import';
  return band && !base ? 'keepBoth' : 'write';
}
