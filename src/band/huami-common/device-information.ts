import { BluetoothError, type GattLink } from '../../platform/bluetooth';
import { decodeUtf8 } from '../bytes';
import { createStandardUuid } from '../gatt-profile';

const FIRMWARE_REVISION_UUID = createStandardUuid('2a26');
const HARDWARE_REVISION_UUID = createStandardUuid('2a27');
const SOFTWARE_REVISION_UUID = createStandardUuid('2a28');

/** Extracts `1.0.6.20` from ASCII such as `V1.0.6.20`. Returns null if there is no version. */
export function decodeVersion(bytes: Uint8Array): string | null {
  return /\d+(\.\d+)+/.exec(decodeUtf8(bytes))?.[0] ?? null;
}

export function readFirmwareVersion(link: GattLink): Promise<string | null> {
  return readVersion(link, selectVersionUuid(link));
}

export function readHardwareVersion(link: GattLink): Promise<string | null> {
  return readVersion(link, HARDWARE_REVISION_UUID);
}

/**
 * A write without response resolves when Android has buffered it, even if the band has left range.
 * The link delivers in order, so the answer to a later read, or its refusal, proves the receipt.
 */
export async function confirmWrites(link: GattLink): Promise<void> {
  const uuid = selectVersionUuid(link);
  if (!link.hasCharacteristic(uuid)) return;
  try {
    await link.read(uuid);
  } catch (error) {
    // Android also reports `operation-failed` for a read on a link that is being lost.
    if (!(error instanceof BluetoothError && error.code === 'read-not-permitted')) throw error;
  }
}

/** Most bands lack the firmware revision, and report their version as the software revision. */
function selectVersionUuid(link: GattLink): string {
  const hasFirmwareRevision = link.hasCharacteristic(FIRMWARE_REVISION_UUID);
  return hasFirmwareRevision ? FIRMWARE_REVISION_UUID : SOFTWARE_REVISION_UUID;
}

async function readVersion(link: GattLink, uuid: string): Promise<string | null> {
  const bytes = await readOptionalValue(link, uuid);
  return bytes && decodeVersion(bytes);
}

/** Resolves with null if the band lacks the characteristic or refuses the read. */
export async function readOptionalValue(link: GattLink, uuid: string): Promise<Uint8Array | null> {
  if (!link.hasCharacteristic(uuid)) return null;
  try {
    return await link.read(uuid);
  } catch (error) {
    const isRefused =
      error instanceof BluetoothError &&
      (error.code === 'read-not-permitted' || error.code === 'operation-failed');
    if (isRefused) return null;
    throw error;
  }
}
