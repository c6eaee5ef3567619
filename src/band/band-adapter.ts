import type { Clock } from '../platform/clock';
import type { Subscribable } from '../platform/emitter';
import type { ErrorLog } from '../platform/error-log';
import type { IconRenderer } from '../platform/icon-renderer';
import type { NowPlaying } from '../platform/media-control';
import type { PhoneInfo } from '../platform/phone-info';
import type { SecureRandom } from '../platform/secure-random';
import type { BandBattery, BandEvent } from './band-event';
import type { BandModel } from './band-models';
import type { AlertReference, OutboundAlert } from './outbound-alert';
import type { UploadControl, UploadPayload } from './upload/upload-types';

/** Bands have more slots, which the app leaves to alarms that are created elsewhere. */
export const ALARM_SLOT_COUNT = 8;

export interface BandAlarm {
  /** From 0 to 7. */
  slotIndex: number;
  hour: number;
  minute: number;
  /** 0 means once. */
  weekdayMask: number;
  isEnabled: boolean;
  /** The band's own smart wake; ignored without the `smartWake` capability. */
  isSmart: boolean;
}

/** An occupied slot. Some bands report that a slot is in use, but not its time. */
export type BandAlarmSlot =
  ({ hasTime: true } & BandAlarm) | { hasTime: false; slotIndex: number; isEnabled: boolean };

/** Fires once, without the phone. */
export interface BandReminder {
  slotIndex: number;
  /** Epoch milliseconds, a whole number of seconds. */
  scheduledAt: number;
  title: string;
}

/** An alarm that is ringing on the phone. */
export interface PhoneAlarm {
  alarmId: number;
  startedAtMs: number;
  label: string;
}

export interface MusicInfo {
  nowPlaying: NowPlaying | null;
  volumePercent: number;
}

/**
 * One session with a band. Methods may be called concurrently, and a call alert never waits for
 * another alert's vibration or icon. Every method settles in bounded time, and rejects with
 * `unsupported-operation` if the band lacks the capability.
 */
export interface BandAdapter {
  readonly events: Subscribable<BandEvent>;
  /** The handshake, the MTU request and whatever else the protocol requires before an alert. */
  authenticate(): Promise<void>;
  /** The rest of the start-up. Sets the time, and emits `deviceInfo` and `battery`. */
  initialize(): Promise<void>;
  /** Undoes what the official app would not overwrite, before the app stops managing the band. */
  restoreSettings?(): Promise<void>;
  /** Cancels timers and rejects pending operations with `disconnected`. The link is already closed. */
  dispose(): void;

  /** Handles every AlertKind. The text already fits the band. */
  sendAlert(alert: OutboundAlert): Promise<void>;
  removeAlert(reference: AlertReference): Promise<void>;
  /** Writes nothing if the band already holds these replies. */
  setQuickReplies(replies: readonly string[]): Promise<void>;

  /** The occupied slots among 0 to 7. */
  readAlarms(): Promise<BandAlarmSlot[]>;
  setAlarm(alarm: BandAlarm): Promise<void>;
  deleteAlarm(slotIndex: number): Promise<void>;
  /** The band rings until `closeAlarmScreen`, or until the owner stops it, which it does not report. */
  openAlarmScreen(alarm: PhoneAlarm): Promise<void>;
  closeAlarmScreen(alarm: PhoneAlarm): Promise<void>;

  /** Includes reminders that the official app created. */
  readReminders(): Promise<{ slotCount: number; reminders: BandReminder[] }>;
  setReminder(reminder: BandReminder): Promise<void>;
  deleteReminder(slotIndex: number): Promise<void>;

  /** Includes any delay that the band needs after its music screen opens. */
  setMusicInfo(musicInfo: MusicInfo): Promise<void>;
  /** The band signals until `stopFindBand` or a `findBandStopped` event. */
  startFindBand(): Promise<void>;
  stopFindBand(): Promise<void>;
  /** Tells the band that the phone has been found. */
  stopFindPhone(): Promise<void>;
  /** Also emits a `battery` event. */
  readBattery(): Promise<BandBattery>;
  syncTime(): Promise<void>;
  /** Rejects with an UploadError or a BandError, and then never commits or reboots. */
  uploadFile(payload: UploadPayload, control: UploadControl): Promise<void>;
}

/** Strings that are kept with the Band record between connections. */
export interface AdapterState {
  getValue(key: string): string | undefined;
  setValue(key: string, value: string): void;
}

export interface BandAdapterContext {
  model: BandModel;
  /** 16 bytes, or null on a link that the official app authenticates. */
  authKey: Uint8Array | null;
  /** From the previous connection; null on the first one and after a firmware upload. */
  cachedFirmwareVersion: string | null;
  state: AdapterState;
  clock: Clock;
  errorLog: ErrorLog;
  iconRenderer: IconRenderer;
  phoneInfo: PhoneInfo;
  secureRandom: SecureRandom;
}

/**
 * The outer function runs while the link is being opened, which is the time for slow preparation
 * such as a key pair. The function that it returns runs when the link is up.
 */
export type BandAdapterFactory<Link> = (context: BandAdapterContext) => (link: Link) => BandAdapter;
