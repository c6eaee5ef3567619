import type { BandFirmware, BandHardware } from '../band-firmware';
import { FlashMemory } from './flash-memory';
import { ZeppOsSession } from './zepp-os-session';

export function createZeppOsFirmware(hardware: BandHardware): BandFirmware {
  const memory = new FlashMemory(hardware);
  return { openGattSession: (port) => new ZeppOsSession(hardware, memory, port) };
}
