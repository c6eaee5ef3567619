import { type ByteReader, parseBytes } from '../../bytes';
import { findSourceId } from '../zepp-os-products';
import type { ServiceCodec } from './service-codec';

const OPCODE_REPORT = 0x02;
const STATUS_SUCCESS = 0x01;

const FIELD_OPAQUE = 0x01;
const FIELD_SERIAL_NUMBER = 0x02;
const FIELD_HARDWARE_VERSION = 0x04;
const FIELD_FIRMWARE_VERSION = 0x08;
const FIELD_PNP_ID = 0x10;
const PNP_VENDOR_BYTES = 3;

export const DEVICE_INFO_REQUEST = Uint8Array.of(0x01);

interface PnpId {
  productId: number;
  productVersion: number;
  sourceId: number | null;
}

interface DeviceInfoMessage extends Partial<PnpId> {
  type: 'device-info';
  serialNumber: string | null;
  hardwareVersion: string | null;
  firmwareVersion: string | null;
}

export const DEVICE_INFO_CODEC: ServiceCodec<DeviceInfoMessage> = {
  endpoint: 0x0043,
  readMessage(opcode, reader) {
    if (opcode !== OPCODE_REPORT || reader.readUint8() !== STATUS_SUCCESS) return undefined;
    // The mask has 64 bits, and no field of its upper half is known.
    const fieldMask = reader.readUint32();
    reader.skipBytes(4);
    if (fieldMask & FIELD_OPAQUE) reader.skipBytes(reader.readUint8());
    return {
      type: 'device-info',
      serialNumber: fieldMask & FIELD_SERIAL_NUMBER ? reader.readCString() : null,
      hardwareVersion: fieldMask & FIELD_HARDWARE_VERSION ? readVersion(reader) : null,
      firmwareVersion: fieldMask & FIELD_FIRMWARE_VERSION ? readVersion(reader) : null,
      ...(fieldMask & FIELD_PNP_ID ? decodePnpId(reader.readRemainingBytes()) : undefined),
    };
  },
};

/** Returns undefined if `bytes` is truncated. */
export function decodePnpId(bytes: Uint8Array): PnpId | undefined {
  return parseBytes(bytes, (reader) => {
    reader.skipBytes(PNP_VENDOR_BYTES);
    const productId = reader.readUint16();
    const productVersion = reader.readUint16();
    return { productId, productVersion, sourceId: findSourceId(productId, productVersion) };
  });
}

function readVersion(reader: ByteReader): string {
  return reader.readCString().replace(/^V/, '');
}
