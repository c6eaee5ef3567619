import { action, compareStructural, makeObservable, observable, reaction, runInAction } from 'mobx';

import type { BandAdapter, BandAlarmSlot } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import { BandError } from '../../band/band-error';
import type { BandSync } from '../../band/band-sync';
import { runWithWakeLock } from '../../platform/background-runtime';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { coalesceRuns } from '../../scheduler/coalesce-runs';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import { type Alarm, ALARM_SLOT_INDEXES, ALARMS, fromBandAlarm, toBandAlarm } from './alarm';
import {
  isSameContent,
  resolveSlotContent,
  selectMergeAction,
  type SlotContent,
} from './alarm-merge';
import { AlarmSlotStates } from './alarm-slot-states';

const TASK_NAME = 'alarms';

interface AlarmSyncOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'errorLog'>;
  database: Database;
  bandConnection: BandConnection;
  bandSync: BandSync;
}

interface UnsyncedSlot {
  slotIndex: number;
  /** The phone's version. */
  content: SlotContent;
  isForeign: boolean;
}

function findSlot(slots: BandAlarmSlot[], slotIndex: number): BandAlarmSlot | undefined {
  return slots.find((slot) => slot.slotIndex === slotIndex);
}

/** Reads the band's alarm slots, imports its changes, writes the phone's, and verifies them. */
export class AlarmSync {
  isSyncing = false;
  hasFailed = false;
  readonly slotStates: AlarmSlotStates;
  private readonly alarms: RecordCollection<Alarm>;

  readonly syncBand = coalesceRuns(async () => {
    const { platform, bandConnection, bandSync } = this.options;
    if (!bandConnection.hasCapability('alarms') || !bandSync.availableAdapter) return;
    runInAction(() => (this.isSyncing = true));
    const isSynced = await runWithWakeLock(platform.backgroundRuntime, TASK_NAME, MINUTE_MS, () =>
      bandSync.runIfAvailable(TASK_NAME, (adapter) => this.syncSlots(adapter)),
    );
    runInAction(() => {
      this.isSyncing = false;
      this.hasFailed = !isSynced && bandSync.availableAdapter !== null;
    });
  });

  constructor(private readonly options: AlarmSyncOptions) {
    const { platform, database, bandConnection, bandSync } = options;
    this.alarms = database.openCollection(ALARMS);
    this.slotStates = new AlarmSlotStates(database, bandConnection);
    makeObservable<this, 'mergeSlots' | 'verifyWrites'>(this, {
      isSyncing: observable,
      hasFailed: observable,
      mergeSlots: action,
      verifyWrites: action,
    });
    const startSync = () => runDetached(platform.errorLog, TASK_NAME, this.syncBand());
    bandSync.addSyncStep(TASK_NAME, this.syncBand);
    bandConnection.events.subscribe(({ type }) => {
      if (type === 'alarmsChanged') startSync();
    });
    // A restore can put an alarm in a foreign slot, and only a sync moves it to a free one.
    reaction(
      () => this.listUnsyncedSlots(),
      (unsyncedSlots) => {
        if (unsyncedSlots.length > 0) startSync();
      },
      { equals: compareStructural },
    );
  }

  /** Observable. Whether the band is known to hold the phone's version of the slot. */
  isSlotSynced(slotIndex: number): boolean {
    const { status, base } = this.slotStates.getState(slotIndex);
    return status !== 'claimed' && isSameContent(this.getPhoneContent(slotIndex), base);
  }

  async retryFailedSync(): Promise<void> {
    if (this.hasFailed) await this.syncBand();
  }

  private async syncSlots(adapter: BandAdapter): Promise<void> {
    this.mergeSlots(await this.readSlots(adapter));
    const writes = this.listUnsyncedSlots().filter(({ isForeign }) => !isForeign);
    if (writes.length === 0) return;
    for (const { slotIndex, content } of writes) {
      this.slotStates.setState({ slotIndex, status: 'claimed' });
      await (content ? adapter.setAlarm(content) : adapter.deleteAlarm(slotIndex));
    }
    this.verifyWrites(writes, await adapter.readAlarms());
  }

  /** Most replies have no checksum, so a change on the band is imported only if it is read twice. */
  private async readSlots(adapter: BandAdapter): Promise<BandAlarmSlot[]> {
    const bandSlots = await adapter.readAlarms();
    const isUnchanged = ALARM_SLOT_INDEXES.every((slotIndex) => {
      const { base } = this.slotStates.getState(slotIndex);
      const content = resolveSlotContent(findSlot(bandSlots, slotIndex), base);
      if (this.slotStates.isForeign(slotIndex)) return content === 'unknown';
      return isSameContent(content, base);
    });
    if (isUnchanged || compareStructural(bandSlots, await adapter.readAlarms())) return bandSlots;
    throw new BandError('protocol-error', 'Two consecutive alarm reads differ');
  }

  private verifyWrites(writes: UnsyncedSlot[], bandSlots: BandAlarmSlot[]): void {
    const rejectedIndexes: number[] = [];
    for (const { slotIndex, content } of writes) {
      if (isSameContent(resolveSlotContent(findSlot(bandSlots, slotIndex), content), content)) {
        this.slotStates.setState({ slotIndex, status: 'known', base: content });
      } else {
        rejectedIndexes.push(slotIndex);
      }
    }
    if (rejectedIndexes.length > 0) {
      throw new BandError(
        'rejected',
        `Alarm was not stored: slotIndexes=${rejectedIndexes.join()}`,
      );
    }
  }

  private mergeSlots(bandSlots: BandAlarmSlot[]): void {
    this.slotStates.adoptPairing(bandSlots);
    for (const slotIndex of ALARM_SLOT_INDEXES) {
      const { status, base } = this.slotStates.getState(slotIndex);
      const bandSlot = findSlot(bandSlots, slotIndex);
      const band = resolveSlotContent(bandSlot, base);
      const mergeAction = selectMergeAction(this.getPhoneContent(slotIndex), band, base);
      if (mergeAction === 'write' || (status === 'claimed' && mergeAction !== 'none')) continue;

      const isBlocked = mergeAction === 'keepBoth' && !this.vacateSlot(slotIndex, bandSlots);
      if (band === 'unknown' || isBlocked) {
        this.slotStates.setState({ slotIndex, status: 'foreign' });
        continue;
      }
      if (mergeAction !== 'none') this.importContent(slotIndex, band);
      this.slotStates.setState({ slotIndex, status: 'known', base: band });
    }
  }

  /** Moves the phone's alarm, if there is one, to a free slot. Returns false if none is free. */
  private vacateSlot(slotIndex: number, bandSlots: BandAlarmSlot[]): boolean {
    const alarm = this.alarms.get(String(slotIndex));
    if (!alarm) return true;
    const freeSlotIndex = ALARM_SLOT_INDEXES.find(
      (index) => !findSlot(bandSlots, index) && !this.alarms.get(String(index)),
    );
    if (freeSlotIndex === undefined) return false;
    this.slotStates.setState({ slotIndex: freeSlotIndex, status: 'known' });
    this.alarms.put({ ...alarm, slotIndex: freeSlotIndex });
    this.alarms.remove(String(slotIndex));
    return true;
  }

  private importContent(slotIndex: number, content: SlotContent): void {
    const id = String(slotIndex);
    const smartWindowMinutes = this.alarms.get(id)?.smartWindowMinutes ?? 0;
    if (content) this.alarms.put(fromBandAlarm(content, smartWindowMinutes));
    else this.alarms.remove(id);
  }

  private listUnsyncedSlots(): UnsyncedSlot[] {
    const slotIndexes = ALARM_SLOT_INDEXES.filter((slotIndex) => !this.isSlotSynced(slotIndex));
    return slotIndexes.map((slotIndex) => ({
      slotIndex,
      content: this.getPhoneContent(slotIndex),
      isForeign: this.slotStates.isForeign(slotIndex),
    }));
  }

  private getPhoneContent(slotIndex: number): SlotContent {
    const alarm = this.alarms.get(String(slotIndex));
    return alarm && toBandAlarm(alarm, this.options.bandConnection.hasCapability('smartWake'));
  }
}
