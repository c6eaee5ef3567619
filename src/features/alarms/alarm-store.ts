import { transaction } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import type { Clock } from '../../platform/clock';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import { type Alarm, ALARM_SLOT_INDEXES, ALARMS, findNextRingMs } from './alarm';
import type { AlarmSync } from './alarm-sync';

export type AlarmSyncStatus =
  /** No band is paired, or it cannot store our alarms. */
  | 'unavailable'
  | 'synced'
  | 'syncing'
  /** Changes wait for the band. */
  | 'waiting'
  /** An alarm has no slot until the owner agrees to overwrite one. */
  | 'blocked'
  | 'failed';

type AlarmFields = Pick<Alarm, 'time'> & Partial<Alarm>;

const ALARM_DEFAULTS = {
  weekdayMask: 0,
  isEnabled: true,
  smartWindowMinutes: 0,
  usesBandSmartWake: false,
};

interface AlarmStoreOptions {
  database: Database;
  clock: Clock;
  bandConnection: BandConnection;
  bandSync: BandSync;
  alarmSync: AlarmSync;
}

/** The band's alarms as the screens read and edit them. */
export class AlarmStore {
  private readonly collection: RecordCollection<Alarm>;

  constructor(private readonly options: AlarmStoreOptions) {
    this.collection = options.database.openCollection(ALARMS);
  }

  /** In order of time of day. */
  get alarms(): Alarm[] {
    return this.collection
      .getAll()
      .sort(
        (left, right) => left.time.localeCompare(right.time) || left.slotIndex - right.slotIndex,
      );
  }

  /** Slots that the band reports as in use, but whose alarm the phone cannot read. */
  get unreadableSlotIndexes(): number[] {
    return ALARM_SLOT_INDEXES.filter((index) => this.isSlotForeign(index) && !this.getAlarm(index));
  }

  get freeSlotIndexes(): number[] {
    return ALARM_SLOT_INDEXES.filter(
      (index) => !this.isSlotForeign(index) && !this.getAlarm(index),
    );
  }

  get syncStatus(): AlarmSyncStatus {
    const { bandConnection, bandSync, alarmSync } = this.options;
    if (!bandConnection.band || !bandConnection.hasCapability('alarms')) return 'unavailable';
    const unsyncedIndexes = ALARM_SLOT_INDEXES.filter((index) => !this.isSlotSynced(index));
    if (alarmSync.slotStates.hasReadPairedBand) {
      if (unsyncedIndexes.length === 0) return 'synced';
      if (unsyncedIndexes.every((index) => this.isSlotForeign(index))) return 'blocked';
    }
    if (!bandSync.availableAdapter) return 'waiting';
    return alarmSync.hasFailed && !alarmSync.isSyncing ? 'failed' : 'syncing';
  }

  /** When the earliest enabled alarm that the band lacks should ring, or null if it has them all. */
  findNextUnsyncedRingMs(nowMs: number): number | null {
    if (this.syncStatus === 'syncing') return null;
    const ringTimesMs = this.alarms
      .filter((alarm) => alarm.isEnabled && !this.isSlotSynced(alarm.slotIndex))
      .map((alarm) => findNextRingMs(alarm, nowMs, this.options.clock));
    return ringTimesMs.length > 0 ? Math.min(...ringTimesMs) : null;
  }

  getAlarm(slotIndex: number): Alarm | undefined {
    return this.collection.get(String(slotIndex));
  }

  isSlotSynced(slotIndex: number): boolean {
    return this.options.alarmSync.isSlotSynced(slotIndex);
  }

  /** Whether the band has another alarm in this slot, which only `overwriteSlot` replaces. */
  isSlotForeign(slotIndex: number): boolean {
    return this.options.alarmSync.slotStates.isForeign(slotIndex);
  }

  /** Prefers `fields.slotIndex`. Returns the slot that was used, or null if none is free. */
  addAlarm(fields: AlarmFields): number | null {
    const { freeSlotIndexes } = this;
    const slotIndex =
      freeSlotIndexes.find((index) => index === fields.slotIndex) ?? freeSlotIndexes[0];
    if (slotIndex === undefined) return null;
    this.collection.put({ ...ALARM_DEFAULTS, ...fields, slotIndex });
    return slotIndex;
  }

  overwriteSlot(slotIndex: number, fields: AlarmFields): void {
    transaction(() => {
      this.collection.put({ ...ALARM_DEFAULTS, ...fields, slotIndex });
      this.options.alarmSync.slotStates.setState({ slotIndex, status: 'claimed' });
    });
  }

  updateAlarm(slotIndex: number, changes: Partial<Alarm>): void {
    const alarm = this.getAlarm(slotIndex);
    if (alarm) this.collection.put({ ...alarm, ...changes, slotIndex });
  }

  deleteAlarm(slotIndex: number): void {
    this.collection.remove(String(slotIndex));
  }

  retrySync(): Promise<void> {
    return this.options.alarmSync.syncBand();
  }
}
