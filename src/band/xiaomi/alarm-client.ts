import { Mutex } from 'async-mutex';

import {
  type AdapterState,
  ALARM_SLOT_COUNT,
  type BandAlarm,
  type BandAlarmSlot,
} from '../band-adapter';
import { BandError } from '../band-error';
import { assignSlots, loadSlotMap, saveSlotMap } from './alarm-slots';
import {
  type AlarmSettings,
  encodeCreateAlarm,
  encodeDeleteAlarms,
  encodeEditAlarm,
  type StoredAlarm,
} from './messages/alarm-messages';
import { encodeCommand } from './messages/envelope';
import type { XiaomiConnection } from './xiaomi-connection';

const SCHEDULE_KEYS = ['hour', 'minute', 'weekdayMask', 'isEnabled'] as const;

function hasSameSchedule(stored: AlarmSettings | undefined, expected: AlarmSettings): boolean {
  return SCHEDULE_KEYS.every((key) => stored?.[key] === expected[key]);
}

/** Presents the band's list of alarms, whose ids the band assigns, as numbered slots. */
export class AlarmClient {
  private readonly mutex = new Mutex();

  constructor(
    private readonly connection: XiaomiConnection,
    private readonly state: AdapterState,
  ) {}

  async readAlarms(): Promise<BandAlarmSlot[]> {
    const slots = await this.mutex.runExclusive(() => this.readSlots());
    return slots.slice(0, ALARM_SLOT_COUNT).flatMap((alarm, slotIndex) => {
      if (!alarm) return [];
      const { hour, minute, weekdayMask, isEnabled, isSmart } = alarm;
      return { hasTime: true, slotIndex, hour, minute, weekdayMask, isEnabled, isSmart };
    });
  }

  setAlarm(alarm: BandAlarm): Promise<void> {
    const { slotIndex } = alarm;
    return this.mutex.runExclusive(async () => {
      const storedAlarm = (await this.readSlots())[slotIndex];
      if (hasSameSchedule(storedAlarm, alarm) && storedAlarm?.isSmart === alarm.isSmart) return;
      if (storedAlarm) {
        await this.connection.sendCommand(encodeEditAlarm({ ...storedAlarm, ...alarm }));
      } else {
        await this.createAlarm(alarm);
      }
      if (!hasSameSchedule((await this.readSlots())[slotIndex], alarm)) {
        throw new BandError('rejected', `Band did not store the alarm: slotIndex=${slotIndex}`);
      }
    });
  }

  deleteAlarm(slotIndex: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const storedAlarm = (await this.readSlots())[slotIndex];
      if (!storedAlarm) return;
      await this.connection.sendCommand(encodeDeleteAlarms([storedAlarm.alarmId]));
      if ((await this.readSlots())[slotIndex]?.alarmId === storedAlarm.alarmId) {
        throw new BandError('rejected', `Band did not delete the alarm: slotIndex=${slotIndex}`);
      }
    });
  }

  private async createAlarm(alarm: BandAlarm): Promise<void> {
    saveSlotMap(this.state, { ...loadSlotMap(this.state), pendingAlarm: alarm });
    const result = await this.connection.sendRequest(encodeCreateAlarm(alarm), 'alarmCreated');
    if (result.errorCode !== 0) {
      throw new BandError('rejected', `Band refused the alarm: errorCode=${result.errorCode}`);
    }
  }

  private async readSlots(): Promise<(StoredAlarm | undefined)[]> {
    const list = await this.connection.sendRequest(encodeCommand('getAlarms'), 'alarms');
    if (list.maxCount === 0) throw new BandError('unsupported-operation', 'Alarm maxCount is 0');
    const slots = assignSlots(list.alarms, loadSlotMap(this.state));
    const alarmIds = slots.map((alarm) => alarm?.alarmId ?? null);
    saveSlotMap(this.state, { alarmIds, pendingAlarm: null });
    return slots;
  }
}
