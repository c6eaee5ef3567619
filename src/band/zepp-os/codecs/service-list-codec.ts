import type { ServiceCodec } from './service-codec';

const OPCODE_LIST = 0x04;

export const SERVICE_LIST_REQUEST = Uint8Array.of(0x03);

interface ServiceListMessage {
  type: 'service-list';
  services: { endpoint: number; isEncrypted: boolean }[];
}

export const SERVICE_LIST_CODEC: ServiceCodec<ServiceListMessage> = {
  endpoint: 0x0000,
  readMessage(opcode, reader) {
    if (opcode !== OPCODE_LIST) return undefined;
    const services = Array.from({ length: reader.readUint16() }, () => ({
      endpoint: reader.readUint16(),
      isEncrypted: reader.readUint8() === 1,
    }));
    return { type: 'service-list', services };
  },
};
