import { Mutex } from 'async-mutex';

import { SECOND_MS } from '../../../scheduler/durations';
import type { BandReminder } from '../../band-adapter';
import { BandError } from '../../band-error';
import {
  encodeReminder,
  encodeReminderDeletion,
  REMINDER_CAPABILITIES_REQUEST,
  REMINDER_CODEC,
  REMINDER_LIST_REQUEST,
} from '../codecs/reminder-codec';
import type { ServiceChannel } from '../service-channel';

const SUPPORTED_VERSION = 1;

export class ReminderService {
  private readonly writeMutex = new Mutex();

  constructor(private readonly channel: ServiceChannel) {}

  async readReminders(): Promise<{ slotCount: number; reminders: BandReminder[] }> {
    return { slotCount: await this.readSlotCount(), reminders: await this.readList() };
  }

  setReminder({ slotIndex, scheduledAt, title }: BandReminder): Promise<void> {
    const record = { slotIndex, unixSeconds: scheduledAt / SECOND_MS, text: title, weekdayMask: 0 };
    return this.writeMutex.runExclusive(async () => {
      // A slot must never be created twice, and the band may have freed it since the last read.
      const reminders = await this.readList();
      const isOccupied = reminders.some((reminder) => reminder.slotIndex === slotIndex);
      const command = encodeReminder(isOccupied ? 'update' : 'create', record);
      await this.channel.sendCommand(REMINDER_CODEC, command);
    });
  }

  deleteReminder(slotIndex: number): Promise<void> {
    return this.writeMutex.runExclusive(() =>
      this.channel.sendDeletion(REMINDER_CODEC, encodeReminderDeletion(slotIndex)),
    );
  }

  private async readList(): Promise<BandReminder[]> {
    const { channel } = this;
    const list = await channel.sendRequest(REMINDER_CODEC, REMINDER_LIST_REQUEST, 'reminder-list');
    return list.reminders.map(({ slotIndex, unixSeconds, text }) => ({
      slotIndex,
      scheduledAt: unixSeconds * SECOND_MS,
      title: text,
    }));
  }

  /** Not cached, because the response has no checksum. */
  private async readSlotCount(): Promise<number> {
    const { version, slotCount } = await this.channel.sendRequest(
      REMINDER_CODEC,
      REMINDER_CAPABILITIES_REQUEST,
      'capabilities',
    );
    if (version !== SUPPORTED_VERSION) {
      throw new BandError('unsupported-operation', `Unknown reminder service: version=${version}`);
    }
    return slotCount;
  }
}
