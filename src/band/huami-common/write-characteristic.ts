import type { GattLink } from '../../platform/bluetooth';

/** Writes without response if the characteristic offers that, and otherwise with response. */
export function writeCharacteristic(
  link: GattLink,
  uuid: string,
  bytes: Uint8Array,
): Promise<void> {
  const canOmitResponse = link.getWriteTypes(uuid).includes('without-response');
  return link.write(uuid, bytes, canOmitResponse ? 'without-response' : 'with-response');
}
