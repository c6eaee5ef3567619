import { BluetoothError, type GattLink } from '../../platform/bluetooth';
import { createStandardUuid } from './gatt-profile';

const FIRMWARE_REVISION_UUID = createStandardUuid('2a26');
const HARDWARE_REVISION_UUID = createStandardUuid('2a27');
const SOFTWARE_REVISION_UUID = createStandardUuid('2a28');

/** Extracts `1.0.6.20` from ASCII such as `V1.0.6.20`. Returns null if there is no version. */
export function decodeVersion(bytes: Uint8Array): string | null {
  return /\d+(\.\d+)+/.exec(String.fromCharCode(...bytes))?.[0] ?? null;
}

/** Most bands lack the firmware revision, and report their version as the software revision. */
export function readFirmwareVersion(link: GattLink): Promise<string | null> {
  const hasFirmwareRevision = link.hasCharacteristic(FIRMWARE_REVISION_UUID);
  return readVersion(link, hasFirmwareRevision ? FIRMWARE_REVISION_UUID : SOFTWARE_REVISION_UUID);
}

export function readHardwareVersion(link: GattLink): Promise<string | null> {
  return readVersion(link, HARDWARE_REVISION_UUID);
}

/** Resolves with null if the band lacks the characteristic or refuses the read. */
async function readVersion(link: GattLink, uuid: string): Promise<string | null> {
  if (!link.hasCharacteristic(uuid)) return null;
  try {
    return decodeVersion(await link.read(uuid));
  } catch (error) {
    const isRefused =
      error instanceof BluetoothError &&
      (error.code === 'read-not-permitted' || error.code === 'operation-failed');
    if (isRefused) return null;
    throw error;
  }
}
