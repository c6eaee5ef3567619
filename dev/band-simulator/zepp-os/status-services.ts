import { hex } from '@scure/base';

import { toLittleEndian } from '../build-payload';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

export const HARDWARE_VERSION = '0.91.1.2';

const SERIAL_NUMBER = 'SIMULATED0001';

export function createLinkService({ getMtu, sendMessage }: ServiceContext): SimulatedService {
  const sendMtu = () => sendMessage(0x02, toLittleEndian(getMtu() - 3, 2));
  const acceptPingResponse = () => undefined;
  return { commands: { 0x01: sendMtu, 0x04: acceptPingResponse } };
}

export function createBatteryService({ hardware, sendMessage }: ServiceContext): SimulatedService {
  function sendReport() {
    const { batteryPercent, isCharging } = hardware.state;
    const timestamps = new Uint8Array(16);
    const lastChargePercent = 100;
    sendMessage(0x04, 0x0f, batteryPercent, Number(isCharging), timestamps, lastChargePercent);
  }

  return {
    commands: { 0x03: sendReport },
    handleInput(input) {
      if (input.type === 'reportBattery') sendReport();
    },
  };
}

/** Vendor, product ID and product version. */
export function getPnpId({ model }: ServiceContext['hardware']): Uint8Array {
  return hex.decode(model.id === 'amazfit-band-7' ? '01570175000301' : '01570167000201');
}

export function createDeviceInfoService({
  hardware,
  sendMessage,
}: ServiceContext): SimulatedService {
  function sendReport() {
    const fieldMask = Uint8Array.of(0b11110, 0, 0, 0, 0, 0, 0, 0);
    const fields = [SERIAL_NUMBER, HARDWARE_VERSION, hardware.firmwareVersion, getPnpId(hardware)];
    sendMessage(0x02, STATUS_SUCCESS, fieldMask, ...fields);
  }

  return { commands: { 0x01: sendReport } };
}
