import { strFromU8, unzipSync } from 'fflate';
import { z } from 'zod';

import type { BandHardware } from '../band-firmware';
import { PayloadParser } from '../payload-parser';
import type { FlashMemory } from './flash-memory';

const TYPE_FIRMWARE = 0x00;
const TYPE_WATCHFACE = 0x08;
const TYPE_FIRMWARE_CONTAINER = 0xfd;

const CONTAINER_HEADER_BYTES = 32;
const IMAGE_VERSION_OFFSET = 10;

const watchfaceManifestSchema = z.object({
  app: z.object({ appType: z.literal('watchface'), appId: z.coerce.number() }),
});

export function installFile(
  hardware: BandHardware,
  memory: FlashMemory,
  typeCode: number,
  bytes: Uint8Array,
): void {
  if (typeCode === TYPE_WATCHFACE) {
    memory.watchfaceIds.add(readWatchfaceId(bytes));
  } else if (typeCode === TYPE_FIRMWARE) {
    installFirmware(hardware, bytes);
  } else if (typeCode === TYPE_FIRMWARE_CONTAINER) {
    installFirmware(hardware, extractFirmwareZip(bytes));
    // The phone sends no reboot command for a container.
    hardware.reboot();
  } else {
    throw new Error(`Unknown upload type: typeCode=${typeCode}`);
  }
  const kind = typeCode === TYPE_WATCHFACE ? 'watchface' : 'firmware';
  hardware.state.installedFiles.push({ kind, bytes });
}

function readWatchfaceId(zipBytes: Uint8Array): number {
  const manifestText = new TextDecoder().decode(unzipSync(zipBytes)['app.json']);
  return watchfaceManifestSchema.parse(JSON.parse(manifestText)).app.appId;
}

function installFirmware(hardware: BandHardware, zipBytes: Uint8Array): void {
  const entries = Object.entries(unzipSync(zipBytes));
  const image = entries.find(([name]) => /^(META\/)?firmware(_sign)?\.bin$/.test(name))?.[1];
  const imageText = image ? strFromU8(image, true) : '';
  if (!imageText.includes(`${hardware.model.displayName}\0`)) {
    throw new Error(`Firmware is for another model: modelId=${hardware.model.id}`);
  }
  const version = /^[\d.]+/.exec(imageText.slice(IMAGE_VERSION_OFFSET))?.[0];
  if (version) hardware.firmwareVersion = version;
}

/** Entry layout: 01, type, u32 size, u32 CRC-32, data. */
function extractFirmwareZip(containerBytes: Uint8Array): Uint8Array {
  const parser = new PayloadParser(containerBytes.subarray(CONTAINER_HEADER_BYTES));
  for (;;) {
    parser.expectBytes(0x01);
    const entryType = parser.readUint8();
    const sizeBytes = parser.readUint32();
    parser.readUint32();
    const data = parser.readBytes(sizeBytes);
    if (entryType === TYPE_FIRMWARE) return data;
  }
}
