import type { GattLink } from '../../platform/bluetooth';
import type { Emitter } from '../../platform/emitter';
import type { BandAdapterContext } from '../band-adapter';
import type { BandEvent } from '../band-event';
import type { Huami2021Transport } from '../huami-2021/huami-2021-transport';
import { ServiceChannel } from './service-channel';
import { AlarmService } from './services/alarm-service';
import { AlertService } from './services/alert-service';
import { DeviceService } from './services/device-service';
import { FindService } from './services/find-service';
import { IconService } from './services/icon-service';
import { LinkService } from './services/link-service';
import { MusicService } from './services/music-service';
import { QuickReplyService } from './services/quick-reply-service';
import { ReminderService } from './services/reminder-service';
import { UploadService } from './services/upload-service';

export type ZeppOsServices = ReturnType<typeof createZeppOsServices>;

export function createZeppOsServices(
  transport: Huami2021Transport,
  link: GattLink,
  { clock, errorLog, iconRenderer }: BandAdapterContext,
  events: Emitter<BandEvent>,
) {
  const channel = new ServiceChannel(transport, errorLog);
  const icons = new IconService(channel, iconRenderer, clock);
  return {
    channel,
    icons,
    alarms: new AlarmService(channel, events),
    alerts: new AlertService(channel, link, icons, events),
    device: new DeviceService(channel, link, clock, events),
    find: new FindService(channel, clock, events),
    link: new LinkService(channel, transport, link),
    music: new MusicService(channel, clock, events),
    quickReplies: new QuickReplyService(channel),
    reminders: new ReminderService(channel),
    uploads: new UploadService(channel, transport, link, clock),
  };
}
