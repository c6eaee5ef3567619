import type { Subscribable } from './emitter';

export interface BatteryStatus {
  percent: number;
  isCharging: boolean;
}

export interface PhoneStatus {
  /** Emits when the level or the charger state changes. Levels can skip values. */
  readonly batteryChanges: Subscribable<BatteryStatus>;
  getBatteryStatus(): BatteryStatus;
  isScreenOn(): boolean;
  isLocked(): boolean;
}
