import type { NativeBattery, PhoneStatusModule } from '../../../../modules/phone-control';
import { Emitter } from '../../emitter';
import type { BatteryStatus, PhoneStatus } from '../../phone-status';
import type { NativeEvents } from '../runtime/native-event';

export class AndroidPhoneStatus implements PhoneStatus {
  readonly batteryChanges = new Emitter<BatteryStatus>();

  constructor(
    private readonly nativeModule: PhoneStatusModule,
    events: NativeEvents,
  ) {
    events.subscribe('batteryChanged', (battery) =>
      this.batteryChanges.emit(convertBattery(battery)),
    );
  }

  getBatteryStatus(): BatteryStatus {
    return convertBattery(this.nativeModule.getBattery());
  }

  isScreenOn(): boolean {
    return this.nativeModule.isScreenOn();
  }

  isLocked(): boolean {
    return this.nativeModule.isLocked();
  }
}

function convertBattery({ level, scale, plugType }: NativeBattery): BatteryStatus {
  return { percent: Math.round((100 * level) / scale), isCharging: plugType !== 0 };
}
