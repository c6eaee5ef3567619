import type { ServiceCodec } from './service-codec';

const OPCODE_MTU = 0x02;
const OPCODE_PING = 0x03;
const ATT_HEADER_BYTES = 3;

export const MTU_REQUEST = Uint8Array.of(0x01);
export const PING_RESPONSE = Uint8Array.of(0x04);

type LinkMessage = { type: 'mtu'; mtu: number } | { type: 'ping' };

export const LINK_CODEC: ServiceCodec<LinkMessage> = {
  endpoint: 0x0015,
  readMessage(opcode, reader) {
    if (opcode === OPCODE_MTU) return { type: 'mtu', mtu: reader.readUint16() + ATT_HEADER_BYTES };
    return opcode === OPCODE_PING ? { type: 'ping' } : undefined;
  },
};
