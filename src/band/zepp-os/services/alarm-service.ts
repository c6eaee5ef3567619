import type { Emitter } from '../../../platform/emitter';
import { ALARM_SLOT_COUNT, type BandAlarm, type BandAlarmSlot } from '../../band-adapter';
import type { BandEvent } from '../../band-event';
import {
  ALARM_CODEC,
  ALARM_LIST_REQUEST,
  encodeAlarm,
  encodeAlarmDeletion,
} from '../codecs/alarm-codec';
import type { ServiceChannel } from '../service-channel';

export class AlarmService {
  constructor(
    private readonly channel: ServiceChannel,
    events: Emitter<BandEvent>,
  ) {
    channel.subscribe(ALARM_CODEC, ({ type }) => {
      if (type !== 'alarms-changed') return;
      // The protocol answers a change report with a read.
      channel.sendResponse(ALARM_CODEC, ALARM_LIST_REQUEST);
      events.emit({ type: 'alarmsChanged' });
    });
  }

  async readAlarms(): Promise<BandAlarmSlot[]> {
    const list = await this.channel.sendRequest(ALARM_CODEC, ALARM_LIST_REQUEST, 'alarm-list');
    return list.alarms
      .filter(({ slotIndex }) => slotIndex < ALARM_SLOT_COUNT)
      .map((alarm) => ({ ...alarm, hasTime: true }));
  }

  setAlarm(alarm: BandAlarm): Promise<void> {
    return this.channel.sendCommand(ALARM_CODEC, encodeAlarm(alarm));
  }

  deleteAlarm(slotIndex: number): Promise<void> {
    return this.channel.sendDeletion(ALARM_CODEC, encodeAlarmDeletion(slotIndex));
  }
}
