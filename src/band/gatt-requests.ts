import { BluetoothError, type GattLink, type WriteType } from '../platform/bluetooth';
import { DEFAULT_MTU } from './gatt-profile';

/** Resolves with the granted MTU, or with the default one on a phone that refuses the request. */
export async function negotiateMtu(link: GattLink, requestedMtu: number): Promise<number> {
  try {
    return await link.requestMtu(requestedMtu);
  } catch (error) {
    if (error instanceof BluetoothError && error.code === 'operation-failed') return DEFAULT_MTU;
    throw error;
  }
}

/** The priority only affects speed, and a lost link fails the next write, so errors are ignored. */
export function requestPriority(link: GattLink, priority: 'balanced' | 'high'): Promise<void> {
  return link.requestPriority(priority).catch(() => undefined);
}

/** Uses `preferredType` unless the characteristic declares only the other write type. */
export function writeCharacteristic(
  link: GattLink,
  uuid: string,
  bytes: Uint8Array,
  preferredType: WriteType = 'without-response',
): Promise<void> {
  const declaredTypes = link.getWriteTypes(uuid);
  const writeType = declaredTypes.includes(preferredType) ? preferredType : declaredTypes[0];
  return link.write(uuid, bytes, writeType ?? preferredType);
}
