import type { BandBattery } from '../../band-event';
import type { ServiceCodec } from './service-codec';

const OPCODE_REPORT = 0x04;

export const BATTERY_REQUEST = Uint8Array.of(0x03);

export const BATTERY_CODEC: ServiceCodec<{ type: 'battery' } & BandBattery> = {
  endpoint: 0x0029,
  readMessage(opcode, reader) {
    if (opcode !== OPCODE_REPORT) return undefined;
    reader.skipBytes(1);
    const batteryPercent = reader.readUint8();
    const isCharging = reader.readUint8() === 1;
    return batteryPercent <= 100 ? { type: 'battery', batteryPercent, isCharging } : undefined;
  },
};
