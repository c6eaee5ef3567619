import type { BandFirmware, BandHardware } from '../band-firmware';

export function createHuamiFirmware(_hardware: BandHardware): BandFirmware {
  return {};
}
