import type { GattLink } from '../../platform/bluetooth';
import { Emitter } from '../../platform/emitter';
import type {
  BandAdapter,
  BandAdapterContext,
  BandAlarm,
  BandAlarmSlot,
  BandReminder,
  MusicInfo,
} from '../band-adapter';
import { BandError, createUnsupportedOperation } from '../band-error';
import type { BandBattery, BandEvent } from '../band-event';
import type { KeyPair } from '../huami-2021/ecdh';
import { Huami2021Transport } from '../huami-2021/huami-2021-transport';
import { readFirmwareVersion } from '../huami-common/device-information';
import type { AlertReference, OutboundAlert } from '../outbound-alert';
import type { UploadControl, UploadPayload } from '../upload/upload-types';
import { createZeppOsServices, type ZeppOsServices } from './create-zepp-os-services';

export class ZeppOsAdapter implements BandAdapter {
  readonly events = new Emitter<BandEvent>();
  readonly openAlarmScreen = createUnsupportedOperation('openAlarmScreen');
  readonly closeAlarmScreen = createUnsupportedOperation('closeAlarmScreen');

  private readonly transport: Huami2021Transport;
  private readonly services: ZeppOsServices;

  constructor(
    private readonly link: GattLink,
    private readonly context: BandAdapterContext,
    private readonly keyPair: KeyPair,
  ) {
    this.transport = new Huami2021Transport(link, context.clock);
    this.transport.failures.subscribe((error) =>
      this.events.emit({ type: 'sessionFailed', error }),
    );
    this.services = createZeppOsServices(this.transport, link, context, this.events);
  }

  async authenticate(): Promise<void> {
    const { context, services, transport } = this;
    if (!context.authKey) throw new BandError('key-required', 'Zepp OS requires authKey');
    transport.subscribe();
    // This read gives the subscription time to take effect.
    await readFirmwareVersion(this.link);
    await transport.authenticate(context.authKey, this.keyPair);
    await services.link.raiseMtu();
    await services.channel.loadServiceList();
    await Promise.all([services.alerts.checkCapabilities(), services.icons.loadCapabilities()]);
  }

  async initialize(): Promise<void> {
    const { channel, device } = this.services;
    await channel.verifyServiceList();
    // Started together, so that the failure of one does not skip the others.
    await Promise.all([device.syncTime(), device.reportDeviceInfo(), device.readBattery()]);
  }

  dispose(): void {
    this.transport.dispose();
    this.services.find.cancelRepeat();
    this.services.music.dispose();
    this.services.uploads.dispose();
  }

  sendAlert(alert: OutboundAlert): Promise<void> {
    return this.services.alerts.sendAlert(alert);
  }

  removeAlert({ notificationId }: AlertReference): Promise<void> {
    return this.services.alerts.removeAlert(notificationId);
  }

  setQuickReplies(replies: readonly string[]): Promise<void> {
    return this.services.quickReplies.setQuickReplies(replies);
  }

  readAlarms(): Promise<BandAlarmSlot[]> {
    return this.services.alarms.readAlarms();
  }

  setAlarm(alarm: BandAlarm): Promise<void> {
    return this.services.alarms.setAlarm(alarm);
  }

  deleteAlarm(slotIndex: number): Promise<void> {
    return this.services.alarms.deleteAlarm(slotIndex);
  }

  readReminders(): Promise<{ slotCount: number; reminders: BandReminder[] }> {
    return this.services.reminders.readReminders();
  }

  setReminder(reminder: BandReminder): Promise<void> {
    return this.services.reminders.setReminder(reminder);
  }

  deleteReminder(slotIndex: number): Promise<void> {
    return this.services.reminders.deleteReminder(slotIndex);
  }

  setMusicInfo(musicInfo: MusicInfo): Promise<void> {
    return this.services.music.setMusicInfo(musicInfo);
  }

  startFindBand(): Promise<void> {
    return this.services.find.startFindBand();
  }

  stopFindBand(): Promise<void> {
    return this.services.find.stopFindBand();
  }

  stopFindPhone(): Promise<void> {
    return this.services.find.stopFindPhone();
  }

  readBattery(): Promise<BandBattery> {
    return this.services.device.readBattery();
  }

  syncTime(): Promise<void> {
    return this.services.device.syncTime();
  }

  async uploadFile(payload: UploadPayload, control: UploadControl): Promise<void> {
    const { find, icons, link, uploads } = this.services;
    // The caller keeps its own traffic off the link. These two start inside the adapter.
    find.cancelRepeat();
    await icons.waitUntilIdle();
    await uploads.uploadFile(payload, control, link.mtu);
  }
}
