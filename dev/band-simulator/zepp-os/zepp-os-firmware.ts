import type { BandFirmware, BandHardware } from '../band-firmware';

export function createZeppOsFirmware(_hardware: BandHardware): BandFirmware {
  return {};
}
