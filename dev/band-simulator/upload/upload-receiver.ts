import { buf as computeSignedCrc32 } from 'crc-32';

import type { BandHardware, GattPort } from '../band-firmware';
import { buildPayload, type PayloadField } from '../build-payload';
import { UPLOAD_CONTROL_UUID, UPLOAD_STATUS } from './upload-profile';

const MIN_BATTERY_PERCENT = 10;
const TYPE_CODE_FIRMWARE = 0x00;
const OPCODE_REBOOT = 0x05;

export interface UploadReceiverOptions {
  hardware: BandHardware;
  port: GattPort;
  /** Runs at the commit of a complete file. An exception is a protocol violation. */
  installFile: (typeCode: number, bytes: Uint8Array) => void;
}

/** The part of the band's upload service that all procedures share. */
export abstract class UploadReceiver {
  protected fileBytes = new Uint8Array();
  protected receivedByteCount = 0;
  private typeCode = 0;
  private phase: 'idle' | 'announced' | 'receiving' | 'complete' | 'installed' = 'idle';

  constructor(private readonly options: UploadReceiverOptions) {}

  abstract handleControl(bytes: Uint8Array): void;

  handleData(bytes: Uint8Array): void {
    this.advancePhase('receiving', 'receiving');
    this.fileBytes.set(bytes, this.receivedByteCount);
    this.receivedByteCount += bytes.length;
  }

  protected sendReply(opcode: number, ...fields: PayloadField[]): void {
    this.options.port.notify(UPLOAD_CONTROL_UUID, buildPayload(0x10, opcode, ...fields));
  }

  /** Discards any unfinished upload. Returns the status of the reply. */
  protected acceptHeader(typeCode: number, sizeBytes: number): number {
    this.phase = 'idle';
    const { batteryPercent } = this.options.hardware.state;
    if (batteryPercent < MIN_BATTERY_PERCENT) return UPLOAD_STATUS.batteryLow;
    this.typeCode = typeCode;
    this.fileBytes = new Uint8Array(sizeBytes);
    this.receivedByteCount = 0;
    this.phase = 'announced';
    return UPLOAD_STATUS.success;
  }

  protected startData(): void {
    this.advancePhase('announced', 'receiving');
  }

  protected hasCrc32(expectedCrc32: number): boolean {
    return computeSignedCrc32(this.fileBytes) >>> 0 === expectedCrc32;
  }

  protected finishData(isChecksumValid: boolean): void {
    if (this.receivedByteCount !== this.fileBytes.length) {
      throw new Error(`Commit of incomplete data: receivedByteCount=${this.receivedByteCount}`);
    }
    this.advancePhase('receiving', isChecksumValid ? 'complete' : 'idle');
  }

  protected commitFile(): void {
    this.advancePhase('complete', 'installed');
    this.options.installFile(this.typeCode, this.fileBytes);
  }

  protected rebootBand(): void {
    this.advancePhase('installed', 'idle');
    if (this.typeCode !== TYPE_CODE_FIRMWARE) {
      throw new Error(`Reboot after a file that is not firmware: typeCode=${this.typeCode}`);
    }
    this.sendReply(OPCODE_REBOOT, UPLOAD_STATUS.success);
    this.options.hardware.reboot();
  }

  private advancePhase(expectedPhase: typeof this.phase, nextPhase: typeof this.phase): void {
    if (this.phase !== expectedPhase) {
      throw new Error(`Upload step is out of order: phase=${this.phase}, next=${nextPhase}`);
    }
    this.phase = nextPhase;
  }
}
