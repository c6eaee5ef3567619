import type { ServiceCodec } from './service-codec';

const OPCODE_CAPABILITIES = 0x02;
const OPCODE_FIND_BAND_ACK = 0x04;
const OPCODE_FIND_BAND_STOP = 0x07;
const OPCODE_FIND_PHONE_START = 0x11;
const OPCODE_FIND_PHONE_STOP = 0x13;
const OPCODE_FIND_PHONE_MODE = 0x15;

export const FIND_CAPABILITIES_REQUEST = Uint8Array.of(0x01);
export const FIND_BAND_START_REQUEST = Uint8Array.of(0x03);
export const FIND_BAND_STOP_REQUEST = Uint8Array.of(0x06);
export const FIND_PHONE_START_RESPONSE = Uint8Array.of(0x12, 0x01);
export const FIND_PHONE_STOP_REQUEST = Uint8Array.of(0x14);

export type FindMessage =
  | { type: 'capabilities'; version: number }
  | { type: 'find-band-ack' }
  | { type: 'find-band-stop' }
  | { type: 'find-phone-start' }
  | { type: 'find-phone-stop' }
  | { type: 'find-phone-mode'; shouldRing: boolean };

export const FIND_CODEC: ServiceCodec<FindMessage> = {
  endpoint: 0x001a,
  readMessage(opcode, reader) {
    switch (opcode) {
      case OPCODE_CAPABILITIES:
        reader.skipBytes(1);
        return { type: 'capabilities', version: reader.readUint8() };
      case OPCODE_FIND_BAND_ACK:
        return { type: 'find-band-ack' };
      case OPCODE_FIND_BAND_STOP:
        return { type: 'find-band-stop' };
      case OPCODE_FIND_PHONE_START:
        return { type: 'find-phone-start' };
      case OPCODE_FIND_PHONE_STOP:
        return { type: 'find-phone-stop' };
      case OPCODE_FIND_PHONE_MODE:
        return { type: 'find-phone-mode', shouldRing: reader.readUint8() === 1 };
      default:
        return undefined;
    }
  },
};
