import type { GattLink } from '../../platform/bluetooth';
import { Emitter } from '../../platform/emitter';
import {
  ALARM_SLOT_COUNT,
  type BandAdapter,
  type BandAdapterContext,
  type BandAlarm,
  type BandAlarmSlot,
  type MusicInfo,
} from '../band-adapter';
import { BandError, createUnsupportedOperation } from '../band-error';
import type { BandBattery, BandEvent } from '../band-event';
import type { CapabilityName } from '../band-models';
import type { KeyPair } from '../huami-2021/ecdh';
import { readHardwareVersion } from '../huami-common/device-information';
import { encodeTrack, encodeVolume, MUSIC_SCREEN_DELAY_MS } from '../huami-common/music-encoder';
import type { OutboundAlert } from '../outbound-alert';
import { SessionTimers } from '../session-timers';
import { UploadChannel } from '../upload/upload-channel';
import {
  UPLOAD_CAPABILITIES,
  type UploadControl,
  type UploadPayload,
} from '../upload/upload-types';
import { encodeAlarm, encodeAlarmDeletion } from './alarm-encoder';
import { AlarmReader } from './alarm-reader';
import { AlertSender } from './alert-sender';
import { Authenticator } from './authenticator';
import { BandFinder } from './band-finder';
import { CallScreen } from './call-screen';
import { CHUNKED_CHANNELS } from './chunked-framing';
import { decodeBattery } from './event-decoder';
import { EventRouter } from './event-router';
import { HuamiLink } from './huami-link';
import { getHuamiProfile } from './huami-profiles';
import type { HuamiSession } from './huami-session';
import { encodeTime } from './time-encoder';
import { uploadHuamiFile } from './upload-huami-file';
import { VibrationPlayer } from './vibration-player';

const ENABLE_CALLER_NAMES = Uint8Array.of(0x06, 0x10, 0x00, 0x00, 0x01);
const FIND_PHONE_STOP = Uint8Array.of(0x06, 0x14, 0x00, 0x01);

/** One session with a Mi Band 2, HRX, 3, 4, 5 or 6. */
export class HuamiAdapter implements BandAdapter {
  readonly events = new Emitter<BandEvent>();
  readonly removeAlert = createUnsupportedOperation('removeAlert');
  readonly setQuickReplies = createUnsupportedOperation('setQuickReplies');
  readonly openAlarmScreen = createUnsupportedOperation('openAlarmScreen');
  readonly closeAlarmScreen = createUnsupportedOperation('closeAlarmScreen');
  readonly readReminders = createUnsupportedOperation('readReminders');
  readonly setReminder = createUnsupportedOperation('setReminder');
  readonly deleteReminder = createUnsupportedOperation('deleteReminder');

  private readonly link: HuamiLink;
  private readonly session: HuamiSession;
  private readonly authenticator: Authenticator;
  private readonly vibrationPlayer: VibrationPlayer;
  private readonly alertSender: AlertSender;
  private readonly bandFinder: BandFinder;
  private readonly alarmReader: AlarmReader;
  private readonly uploadChannel: UploadChannel;
  private readonly eventRouter: EventRouter;

  constructor(gattLink: GattLink, context: BandAdapterContext, getKeyPair: () => KeyPair) {
    const { model, clock, errorLog } = context;
    this.link = new HuamiLink(gattLink);
    this.session = {
      model,
      profile: getHuamiProfile(model.id),
      link: this.link,
      timers: new SessionTimers(clock),
      events: this.events,
      clock,
      errorLog,
      firmwareVersion: context.cachedFirmwareVersion,
    };
    this.vibrationPlayer = new VibrationPlayer(this.session);
    const callScreen = new CallScreen(this.session, this.vibrationPlayer);
    this.authenticator = new Authenticator(this.session, context, getKeyPair);
    this.alertSender = new AlertSender(this.session, this.vibrationPlayer, callScreen);
    this.bandFinder = new BandFinder(this.session, callScreen);
    this.alarmReader = new AlarmReader(this.session);
    this.uploadChannel = new UploadChannel(gattLink, clock);
    this.eventRouter = new EventRouter(this.session, this.bandFinder, this.alarmReader);
  }

  async authenticate(): Promise<void> {
    await this.authenticator.authenticate();
    if (this.session.profile.canRaiseMtu) await this.link.raiseMtu();
  }

  async initialize(): Promise<void> {
    const { firmwareVersion, profile } = this.session;
    this.eventRouter.ensureSubscribed();
    const hardwareVersion = await readHardwareVersion(this.link.gattLink);
    if (firmwareVersion) this.events.emit({ type: 'deviceInfo', firmwareVersion, hardwareVersion });
    await this.syncTime();
    if (profile.alertFormat === 'icon-then-text') {
      await this.link.writeConfiguration(ENABLE_CALLER_NAMES);
    }
    await this.readBattery();
  }

  dispose(): void {
    this.events.removeAllListeners();
    this.session.timers.dispose();
    this.authenticator.dispose();
    this.alarmReader.dispose();
    this.uploadChannel.dispose();
  }

  async sendAlert(alert: OutboundAlert): Promise<void> {
    const isCallAlert = alert.kind === 'call' || alert.kind === 'callEnded';
    if (isCallAlert) await this.bandFinder.interruptSignal();
    await this.alertSender.sendAlert(alert);
    // A queued call rings before `initialize` runs, and its buttons must already work.
    if (alert.kind === 'call') this.eventRouter.ensureSubscribed();
  }

  async readAlarms(): Promise<BandAlarmSlot[]> {
    this.eventRouter.ensureSubscribed();
    const slots = await this.alarmReader.readSlots();
    return slots.filter((slot) => slot.slotIndex < ALARM_SLOT_COUNT);
  }

  setAlarm(alarm: BandAlarm): Promise<void> {
    return this.link.writeConfiguration(encodeAlarm(alarm, { isSnoozeEnabled: true }));
  }

  deleteAlarm(slotIndex: number): Promise<void> {
    return this.link.writeConfiguration(encodeAlarmDeletion(slotIndex));
  }

  async setMusicInfo({ nowPlaying, volumePercent }: MusicInfo): Promise<void> {
    const { link, timers } = this.session;
    this.assertCapability('musicInfo');
    const { musicScreenOpenedAtMs } = this.eventRouter;
    await timers.waitForRemainingDelay(musicScreenOpenedAtMs, MUSIC_SCREEN_DELAY_MS);
    await link.writeChunked(CHUNKED_CHANNELS.music, encodeTrack(nowPlaying));
    await link.writeChunked(CHUNKED_CHANNELS.music, encodeVolume(volumePercent));
  }

  startFindBand(): Promise<void> {
    return this.bandFinder.startSignal();
  }

  stopFindBand(): Promise<void> {
    return this.bandFinder.stopSignal();
  }

  async stopFindPhone(): Promise<void> {
    this.assertCapability('findPhone');
    if (this.link.canSendCommands) await this.link.writeConfiguration(FIND_PHONE_STOP);
  }

  async readBattery(): Promise<BandBattery> {
    const battery = decodeBattery(await this.link.read('battery'));
    if (!battery) throw new BandError('protocol-error', 'Battery record is malformed');
    this.events.emit({ type: 'battery', ...battery });
    return battery;
  }

  syncTime(): Promise<void> {
    const { clock } = this.session;
    return this.link.write('current-time', encodeTime(clock.getNowMs(), clock));
  }

  async uploadFile(payload: UploadPayload, control: UploadControl): Promise<void> {
    this.assertCapability(UPLOAD_CAPABILITIES[payload.kind]);
    await this.bandFinder.interruptSignal();
    this.vibrationPlayer.cancelPlayback();
    this.eventRouter.isUploadActive = true;
    try {
      await uploadHuamiFile(this.session, this.uploadChannel, payload, control);
    } finally {
      this.eventRouter.isUploadActive = false;
    }
  }

  private assertCapability(name: CapabilityName): void {
    if (this.session.model.capabilities[name]) return;
    throw new BandError('unsupported-operation', `Band lacks the capability: name=${name}`);
  }
}
