import type { BandBattery, BandEvent } from '../band-event';
import { parseBytes } from '../bytes';
import { MUSIC_KEYS_BY_CODE } from '../huami-common/music-keys';

export type DeviceEvent = BandEvent | { type: 'mtuReported'; mtu: number };

const EVENT_MTU = 0x16;
const EVENT_MUSIC = 0xfe;
const MUSIC_SCREEN_OPENED = 0xe0;
const MUSIC_SCREEN_CLOSED = 0xe1;

const SINGLE_BYTE_EVENTS: Partial<Record<number, BandEvent>> = {
  0x04: { type: 'buttonPressed' },
  0x07: { type: 'callRejected' },
  0x08: { type: 'findPhone', isActive: true },
  0x09: { type: 'callSilenced' },
  0x0a: { type: 'alarmsChanged' },
  0x0f: { type: 'findPhone', isActive: false },
  0x1a: { type: 'alarmsChanged' },
};

function decodeMusicEvent(code: number): BandEvent | undefined {
  if (code === MUSIC_SCREEN_OPENED) return { type: 'musicScreen', isOpen: true };
  if (code === MUSIC_SCREEN_CLOSED) return { type: 'musicScreen', isOpen: false };
  const key = MUSIC_KEYS_BY_CODE[code];
  return key && { type: 'musicKey', key };
}

/** Returns undefined for a truncated event, and for one that the app does not use. */
export function decodeDeviceEvent(bytes: Uint8Array): DeviceEvent | undefined {
  return parseBytes(bytes, (reader): DeviceEvent | undefined => {
    const eventCode = reader.readUint8();
    if (eventCode === EVENT_MTU) return { type: 'mtuReported', mtu: reader.readUint16() };
    if (eventCode === EVENT_MUSIC) return decodeMusicEvent(reader.readUint8());
    return SINGLE_BYTE_EVENTS[eventCode];
  });
}

export function decodeBattery(bytes: Uint8Array): BandBattery | undefined {
  const [, batteryPercent, chargingState] = bytes;
  if (batteryPercent === undefined || chargingState === undefined) return undefined;
  return batteryPercent <= 100 ? { batteryPercent, isCharging: chargingState === 0x01 } : undefined;
}
