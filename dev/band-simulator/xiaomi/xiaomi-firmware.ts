import type { BandFirmware, BandHardware } from '../band-firmware';

export function createXiaomiFirmware(_hardware: BandHardware): BandFirmware {
  return {};
}
