import type { BandFirmware, BandHardware } from '../band-firmware';
import { HuamiGattSession } from './huami-gatt-session';
import { SimulatedAlerts } from './simulated-alerts';
import { SimulatedVibration } from './simulated-vibration';

/** Mi Band 2, HRX, 3, 4, 5 and 6. */
export function createHuamiFirmware(hardware: BandHardware): BandFirmware {
  const vibration = new SimulatedVibration(hardware);
  const alerts = new SimulatedAlerts(hardware, vibration);
  return { openGattSession: (port) => new HuamiGattSession({ hardware, alerts, vibration }, port) };
}
