import type { Emitter } from '../../src/platform/emitter';
import type { BatteryStatus, PhoneStatus } from '../../src/platform/phone-status';
import type { FakeProcess } from './fake-process';

export class FakePhoneStatus implements PhoneStatus {
  readonly batteryChanges: Emitter<BatteryStatus>;
  /** True means that the screen is on and unlocked. */
  isInUse = false;
  private batteryStatus: BatteryStatus = { percent: 64, isCharging: false };

  constructor(process: FakeProcess) {
    this.batteryChanges = process.createEmitter();
  }

  setInUse(isInUse: boolean): void {
    this.isInUse = isInUse;
  }

  setBattery(percent: number, isCharging = false): void {
    this.batteryStatus = { percent, isCharging };
    this.batteryChanges.emit(this.batteryStatus);
  }

  getBatteryStatus(): BatteryStatus {
    return this.batteryStatus;
  }

  isScreenOn(): boolean {
    return this.isInUse;
  }

  isLocked(): boolean {
    return !this.isInUse;
  }
}
