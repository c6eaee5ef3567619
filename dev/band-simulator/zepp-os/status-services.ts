import { toLittleEndian } from '../huami-2021/build-payload';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

export const HARDWARE_VERSION = '0.91.1.2';

const SERIAL_NUMBER = 'SIMULATED0001';

export function createLinkService({ getMtu, send }: ServiceContext): SimulatedService {
  const sendMtu = () => send(0x02, toLittleEndian(getMtu() - 3, 2));
  const acceptPingResponse = () => undefined;
  return { commands: { 0x01: sendMtu, 0x04: acceptPingResponse } };
}

export function createBatteryService({ hardware, send }: ServiceContext): SimulatedService {
  function sendReport() {
    const { batteryPercent, isCharging } = hardware.state;
    const timestamps = new Uint8Array(16);
    const lastChargePercent = 100;
    send(0x04, 0x0f, batteryPercent, Number(isCharging), timestamps, lastChargePercent);
  }

  return {
    commands: { 0x03: sendReport },
    handleInput(input) {
      if (input.type === 'reportBattery') sendReport();
    },
  };
}

export function createDeviceInfoService({ hardware, send }: ServiceContext): SimulatedService {
  function sendReport() {
    const fieldMask = Uint8Array.of(0b1110, 0, 0, 0, 0, 0, 0, 0);
    const fields = [SERIAL_NUMBER, HARDWARE_VERSION, hardware.firmwareVersion];
    send(0x02, STATUS_SUCCESS, fieldMask, ...fields);
  }

  return { commands: { 0x01: sendReport } };
}
