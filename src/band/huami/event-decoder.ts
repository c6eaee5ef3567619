import type { BandBattery, BandEvent } from '../band-event';
import { parseBytes } from '../bytes';

export type DeviceEvent = BandEvent | { type: 'mtuReported'; mtu: number };

const EVENT_MTU = 0x16;
const EVENT_MUSIC = 0xfe;

const SINGLE_BYTE_EVENTS: Partial<Record<number, BandEvent>> = {
  0x04: { type: 'buttonPressed' },
  0x07: { type: 'callRejected' },
  0x08: { type: 'findPhone', isActive: true },
  0x09: { type: 'callSilenced' },
  0x0a: { type: 'alarmsChanged' },
  0x0f: { type: 'findPhone', isActive: false },
  0x1a: { type: 'alarmsChanged' },
};

const MUSIC_EVENTS: Partial<Record<number, BandEvent>> = {
  0x00: { type: 'musicKey', key: 'play' },
  0x01: { type: 'musicKey', key: 'pause' },
  0x03: { type: 'musicKey', key: 'next' },
  0x04: { type: 'musicKey', key: 'previous' },
  0x05: { type: 'musicKey', key: 'volumeUp' },
  0x06: { type: 'musicKey', key: 'volumeDown' },
  0xe0: { type: 'musicScreen', isOpen: true },
  0xe1: { type: 'musicScreen', isOpen: false },
};

/** Returns undefined for a truncated event, and for one that the app does not use. */
export function decodeDeviceEvent(bytes: Uint8Array): DeviceEvent | undefined {
  return parseBytes(bytes, (reader): DeviceEvent | undefined => {
    const eventCode = reader.readUint8();
    if (eventCode === EVENT_MTU) return { type: 'mtuReported', mtu: reader.readUint16() };
    if (eventCode === EVENT_MUSIC) return MUSIC_EVENTS[reader.readUint8()];
    return SINGLE_BYTE_EVENTS[eventCode];
  });
}

export function decodeBattery(bytes: Uint8Array): BandBattery | undefined {
  const [, batteryPercent, chargingState] = bytes;
  if (batteryPercent === undefined || chargingState === undefined) return undefined;
  return batteryPercent <= 100 ? { batteryPercent, isCharging: chargingState === 0x01 } : undefined;
}
