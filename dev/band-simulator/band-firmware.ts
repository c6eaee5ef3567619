import type { MusicKey } from '../../src/band/band-event';
import type { BandModel } from '../../src/band/band-models';
import type { WriteType } from '../../src/platform/bluetooth';
import type { CancelTimer } from '../../src/platform/clock';
import type { BandState } from './band-state';

/** Something that happens on the band. A model with no such input ignores it. */
export type BandInput =
  | { type: 'pressButton' }
  | { type: 'pressMusicKey'; key: MusicKey }
  | { type: 'setMusicScreen'; isOpen: boolean }
  | { type: 'rejectCall' }
  | { type: 'silenceCall' }
  | { type: 'sendReply'; notificationId: number; text: string }
  | { type: 'dismissAlert'; notificationId: number }
  | { type: 'setFindPhone'; isActive: boolean }
  | { type: 'stopFindBand' }
  /** `BandState.alarms` was edited on the band. */
  | { type: 'reportAlarmEdit' }
  | { type: 'reportBattery' }
  /** The official app performs its own handshake on the open link. */
  | { type: 'connectOfficialApp' };

/** The parts of the simulated band that its firmware uses. */
export interface BandHardware {
  readonly model: BandModel;
  readonly state: BandState;
  readonly authKey: Uint8Array;
  readonly isOfficialAppConnected: boolean;
  firmwareVersion: string;
  getNowMs(): number;
  getUptimeMs(): number;
  getRandomBytes(byteCount: number): Uint8Array;
  /** The band's own timer: it holds no wake lock and survives the death of the app's process. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
  /** Drops the link after the pending notifications, and stays unreachable for a few seconds. */
  reboot(): void;
}

export interface CharacteristicProperties {
  writeType?: WriteType;
  isReadable?: boolean;
  canNotify?: boolean;
}

export interface GattPort {
  getMtu(): number;
  /** Delivered asynchronously and in order, if the phone has subscribed. */
  notify(uuid: string, bytes: Uint8Array): void;
}

export interface RfcommPort {
  send(bytes: Uint8Array): void;
}

/** The band's protocol state for one link. An exception from a write is a protocol violation. */
export interface FirmwareSession {
  handleInput(input: BandInput): void;
  dispose?(): void;
}

export interface GattSession extends FirmwareSession {
  readonly characteristics: Readonly<Record<string, CharacteristicProperties>>;
  readonly maxMtu: number;
  /** Throws a BluetoothError to refuse the read. */
  handleRead(uuid: string): Uint8Array;
  handleWrite(uuid: string, bytes: Uint8Array): void;
}

export interface RfcommSession extends FirmwareSession {
  handleBytes(bytes: Uint8Array): void;
}

/** One per simulated band, so it can keep protocol data, such as cached icons, between links. */
export interface BandFirmware {
  openGattSession?(port: GattPort): GattSession;
  openRfcommSession?(port: RfcommPort): RfcommSession;
}
