import { ctr } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { strToU8, zipSync } from 'fflate';

import { BAND_MODELS, type BandModelId } from '../../../src/band/band-models';

// These files have a valid structure and meaningless content. Never upload one to a real band.

/** Each version is newer than the simulated model's factory firmware. */
const FIRMWARE_TARGETS = {
  'smart-band-9': { productCode: 'n66', version: '3.1.32' },
  'smart-band-10': { productCode: 'o66', version: '3.3.10' },
  'smart-band-11': { productCode: 'q66', version: '4.2.6' },
};

type FirmwareModelId = keyof typeof FIRMWARE_TARGETS;

/** The smallest size that passes as firmware. */
const SYSTEM_IMAGE_BYTES = 1_000_000;
const PREVIEW_OFFSET = 0xa8;

interface WatchfaceOptions {
  watchfaceId?: string;
  name?: string;
  /** At least 176. The default spans several upload parts. */
  sizeBytes?: number;
  /** The default is the model's screen size. */
  previewSize?: { widthPixels: number; heightPixels: number };
}

/** Version 1.2.0. */
export function buildXiaomiWatchface(
  modelId: BandModelId,
  options: WatchfaceOptions = {},
): Uint8Array {
  const { watchfaceId = '266240005', name = 'Aurora', sizeBytes = 20_000 } = options;
  const { widthPixels, heightPixels } = options.previewSize ?? BAND_MODELS[modelId].screen;
  const bytes = createFiller(sizeBytes).fill(0, 0, PREVIEW_OFFSET);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  bytes.set([0x5a, 0xa5, 0x34, 0x12]);
  view.setUint32(0x04, 0x010200, true);
  view.setUint32(0x20, PREVIEW_OFFSET, true);
  bytes.set(strToU8(watchfaceId), 0x28);
  bytes.set(strToU8(name), 0x68);
  view.setUint16(PREVIEW_OFFSET + 4, widthPixels, true);
  view.setUint16(PREVIEW_OFFSET + 6, heightPixels, true);
  return bytes;
}

/** An update package whose manifest names the model and the version. */
export function buildXiaomiFirmware(
  modelId: FirmwareModelId,
  { version = FIRMWARE_TARGETS[modelId].version } = {},
): Uint8Array {
  const manifest = { magic_string: FIRMWARE_TARGETS[modelId].productCode, sw_version: version };
  return buildXiaomiArchive({
    'ota.json': strToU8(JSON.stringify(manifest)),
    'vela_ap.bin': createFiller(SYSTEM_IMAGE_BYTES),
  });
}

/** A raw image, which does not identify its model. */
export function buildXiaomiFirmwareImage(modelId: FirmwareModelId): Uint8Array {
  const header = new Uint8Array(36);
  header.set([0x60, 0x5a, 0x5a, 0x7e, ...strToU8(FIRMWARE_TARGETS[modelId].version)]);
  return concatBytes(header, buildXiaomiFirmware(modelId));
}

export function buildXiaomiArchive(entries: Record<string, Uint8Array>): Uint8Array {
  return zipSync(entries, { level: 0, mtime: '2025-01-01T12:00:00' });
}

/** Deterministic bytes with no period, so that a misplaced part changes the file. */
function createFiller(byteCount: number): Uint8Array {
  return ctr(new Uint8Array(16), new Uint8Array(16)).encrypt(new Uint8Array(byteCount));
}
