import { Emitter } from '../../platform/emitter';
import { MINUTE_MS } from '../../scheduler/durations';
import { toLocalDateTime } from '../../scheduler/local-time';
import type {
  BandAdapter,
  BandAdapterContext,
  BandAlarm,
  BandAlarmSlot,
  MusicInfo,
  PhoneAlarm,
} from '../band-adapter';
import { createUnsupportedOperation } from '../band-error';
import type { BandBattery, BandEvent } from '../band-event';
import type { AlertReference, OutboundAlert } from '../outbound-alert';
import type { UploadControl, UploadPayload } from '../upload/upload-types';
import { AlarmClient } from './alarm-client';
import { AlertSender } from './alert-sender';
import { CallPatternClient } from './call-pattern-client';
import { EventMapper, toBandBattery } from './event-mapper';
import { IconServer } from './icon-server';
import { encodeSignalPhoneAlarm, PHONE_ALARM_ACTIONS } from './messages/alarm-messages';
import type { Message } from './messages/decode-message';
import { encodeCommand } from './messages/envelope';
import { encodeSetMusicInfo } from './messages/music-messages';
import {
  encodeAcknowledgeReply,
  isCallReference,
  REPLY_RESULTS,
} from './messages/notification-messages';
import { encodeSetTime, encodeStopFindPhone } from './messages/system-messages';
import { syncQuickReplies } from './quick-replies';
import type { LinkDriver } from './transports/select-transport';
import { Uploader } from './upload/uploader';
import { Vibrator } from './vibrator';
import { XiaomiConnection } from './xiaomi-connection';

/** Smart Band 8 and later. */
export class XiaomiAdapter implements BandAdapter {
  readonly events = new Emitter<BandEvent>();
  // The time zone of the band's own reminders is unconfirmed, so the phone schedules them.
  readonly readReminders = createUnsupportedOperation('readReminders');
  readonly setReminder = createUnsupportedOperation('setReminder');
  readonly deleteReminder = createUnsupportedOperation('deleteReminder');

  private readonly eventMapper = new EventMapper();
  private readonly connection: XiaomiConnection;
  private readonly alarmClient: AlarmClient;
  private readonly alertSender: AlertSender;
  private readonly callPatternClient: CallPatternClient;
  private readonly uploader: Uploader;
  private readonly vibrator: Vibrator;
  /** Resolves null if a start-up request failed. */
  private startupEvents: Promise<BandEvent[] | null> = Promise.resolve(null);

  constructor(
    driver: LinkDriver,
    private readonly context: BandAdapterContext,
  ) {
    const connection = new XiaomiConnection(driver, context, (event) => this.emitEvent(event));
    this.connection = connection;
    this.alarmClient = new AlarmClient(connection, context.state);
    this.callPatternClient = new CallPatternClient(connection, context);
    this.uploader = new Uploader(connection, driver);
    this.vibrator = new Vibrator(connection, context.model);
    const iconServer = new IconServer(connection, this.uploader, context.iconRenderer);
    this.alertSender = new AlertSender(
      connection,
      iconServer,
      this.vibrator,
      this.callPatternClient,
    );
    connection.messages.subscribe((message) => this.handleMessage(message));
  }

  async authenticate(): Promise<void> {
    await this.connection.authenticate();
    // A band restarts the handshake unless these requests follow it at once. An alert does not
    // wait for their responses, and `initialize` repeats them if they fail.
    this.startupEvents = this.sendStartupRequests().catch(() => null);
  }

  async initialize(): Promise<void> {
    const events = (await this.startupEvents) ?? (await this.sendStartupRequests());
    for (const event of events) this.emitEvent(event);
    // A band that stores no patterns may not answer, and the sync steps must not wait for that.
    this.connection.runDetached('load-patterns', this.callPatternClient.loadList());
  }

  restoreSettings(): Promise<void> {
    return this.callPatternClient.restoreOriginalPattern();
  }

  dispose(): void {
    this.connection.close();
  }

  sendAlert(alert: OutboundAlert): Promise<void> {
    return this.alertSender.sendAlert(alert);
  }

  removeAlert(reference: AlertReference): Promise<void> {
    return this.alertSender.removeAlert(reference);
  }

  setQuickReplies(replies: readonly string[]): Promise<void> {
    return syncQuickReplies(this.connection, replies);
  }

  readAlarms(): Promise<BandAlarmSlot[]> {
    return this.alarmClient.readAlarms();
  }

  setAlarm(alarm: BandAlarm): Promise<void> {
    return this.alarmClient.setAlarm(alarm);
  }

  deleteAlarm(slotIndex: number): Promise<void> {
    return this.alarmClient.deleteAlarm(slotIndex);
  }

  openAlarmScreen(alarm: PhoneAlarm): Promise<void> {
    const command = encodeSignalPhoneAlarm(PHONE_ALARM_ACTIONS.ring, alarm);
    return this.connection.sendCheckedCommand(command);
  }

  closeAlarmScreen(alarm: PhoneAlarm): Promise<void> {
    const command = encodeSignalPhoneAlarm(PHONE_ALARM_ACTIONS.dismiss, alarm);
    return this.connection.sendConfirmedCommand(command);
  }

  async setMusicInfo(musicInfo: MusicInfo): Promise<void> {
    this.eventMapper.volumePercent = musicInfo.volumePercent;
    await this.connection.sendCommand(encodeSetMusicInfo(musicInfo));
  }

  startFindBand(): Promise<void> {
    return this.vibrator.setFindBand(true);
  }

  stopFindBand(): Promise<void> {
    return this.vibrator.setFindBand(false);
  }

  stopFindPhone(): Promise<void> {
    return this.connection.sendCommand(encodeStopFindPhone());
  }

  async readBattery(): Promise<BandBattery> {
    const battery = await this.requestBattery();
    this.emitEvent({ type: 'battery', ...battery });
    return battery;
  }

  syncTime(): Promise<void> {
    const { clock, phoneInfo } = this.context;
    const nowMs = clock.getNowMs();
    const daylightOffsetMs = clock.getDaylightOffsetMs(nowMs);
    const command = encodeSetTime({
      localTime: toLocalDateTime(nowMs, clock),
      standardOffsetMinutes: (clock.getUtcOffsetMs(nowMs) - daylightOffsetMs) / MINUTE_MS,
      daylightOffsetMinutes: daylightOffsetMs / MINUTE_MS,
      zoneName: clock.getTimeZoneId(),
      is12Hour: !phoneInfo.getLocaleSettings().uses24HourClock,
    });
    return this.connection.sendCommand(command);
  }

  uploadFile(payload: UploadPayload, control: UploadControl): Promise<void> {
    return this.uploader.uploadFile(payload, control);
  }

  private async sendStartupRequests(): Promise<BandEvent[]> {
    const requests = [
      this.syncTime(),
      this.connection.sendRequest(encodeCommand('getDeviceInfo'), 'deviceInfo'),
      this.connection.sendCommand(encodeCommand('getDeviceState')),
      this.requestBattery(),
    ] as const;
    // A request that was still pending would take the response to its own repetition.
    await Promise.allSettled(requests);
    const [, deviceInfo, , battery] = await Promise.all(requests);
    const { firmwareVersion, modelNumber } = deviceInfo;
    return [
      { type: 'deviceInfo', firmwareVersion, hardwareVersion: modelNumber || null },
      { type: 'battery', ...battery },
    ];
  }

  private async requestBattery(): Promise<BandBattery> {
    return toBandBattery(await this.connection.sendRequest(encodeCommand('getBattery'), 'battery'));
  }

  private handleMessage(message: Message): void {
    const { connection } = this;
    if (message.kind === 'stateChange') connection.runDetached('read-battery', this.readBattery());
    if (message.kind === 'replyRequest') {
      const result = isCallReference(message.reference) ? REPLY_RESULTS.failed : REPLY_RESULTS.sent;
      const acknowledgement = connection.sendCommand(encodeAcknowledgeReply(result));
      connection.runDetached('acknowledge-reply', acknowledgement);
    }
    for (const event of this.eventMapper.mapMessage(message)) this.emitEvent(event);
  }

  /** A subscriber's exception must not reach the link's listener, or skip an acknowledgement. */
  private emitEvent(event: BandEvent): void {
    try {
      this.events.emit(event);
    } catch (error) {
      this.context.errorLog.logError('xiaomi:emit-event', error);
    }
  }
}
