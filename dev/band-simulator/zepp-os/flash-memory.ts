import type { VibrationPulse } from '../../../src/band/vibration-pattern';
import type { BandHardware } from '../band-firmware';
import { ReminderSchedule } from './reminder-schedule';

const FACTORY_WATCHFACE_ID = 1;

/** What a Zepp OS band keeps between links, beyond the protocol-independent BandState. */
export class FlashMemory {
  readonly iconAppIds = new Set<string>();
  readonly patternsByCategory = new Map<number, VibrationPulse[]>();
  readonly watchfaceIds = new Set([FACTORY_WATCHFACE_ID]);
  currentWatchfaceId = FACTORY_WATCHFACE_ID;
  readonly reminderSchedule: ReminderSchedule;

  constructor(hardware: BandHardware) {
    this.reminderSchedule = new ReminderSchedule(hardware);
  }
}
