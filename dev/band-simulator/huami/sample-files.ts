import { hex } from '@scure/base';

import { BAND_MODELS, type BandModelId } from '../../../src/band/band-models';
import type { UploadKind } from '../../../src/band/upload/upload-types';
import { buildPayload, toLittleEndian } from '../build-payload';
import { SIMULATED_MODELS } from '../simulated-models';
import { computeCrc16 } from './crc16';
import { getGeneration } from './generation';

interface SampleFileOptions {
  sizeBytes?: number;
  /** The size of a watchface's only image. The default is the model's screen. */
  imageSize?: { widthPixels: number; heightPixels: number };
}

interface SampleRelease {
  version: string;
  firmwareCrc16: number;
  resourceCrc16?: number;
}

/** Bytes or ASCII text by file offset. */
type FileFields = Record<number, string | Uint8Array | number[]>;

/** By generation: the newest release in the app's table of known files. */
const SAMPLE_RELEASES: Partial<Record<number, SampleRelease>> = {
  2: { version: '1.0.1.81', firmwareCrc16: 0x7bd2 },
  3: { version: '2.4.0.32', firmwareCrc16: 0x475f },
  4: { version: '1.0.9.58', firmwareCrc16: 0x582a, resourceCrc16: 0xe242 },
  5: { version: '1.0.2.24', firmwareCrc16: 0x5c14, resourceCrc16: 0x596f },
  6: { version: '1.0.6.16', firmwareCrc16: 0x2011, resourceCrc16: 0x4bbf },
};

const textEncoder = new TextEncoder();

/**
 * Builds a synthetic file that passes the app's checks. Firmware and resources imitate the CRC of a
 * real release but hold only filler, so they must never be uploaded to a real band.
 */
export function buildHuamiSampleFile(
  modelId: BandModelId,
  kind: UploadKind,
  { sizeBytes = 20_000, imageSize = BAND_MODELS[modelId].screen }: SampleFileOptions = {},
): Uint8Array {
  const generation = getGeneration(modelId);
  const release = SAMPLE_RELEASES[generation];
  if (!release) throw new RangeError(`No sample release: modelId=${modelId}`);
  switch (kind) {
    case 'firmware': {
      const fields = listFirmwareFields(modelId, release.version);
      return buildFile(sizeBytes, fields, release.firmwareCrc16);
    }
    case 'resource': {
      const fields = { [generation >= 4 ? 13 : 0]: generation >= 4 ? 'NERES' : 'HMRES' };
      return buildFile(sizeBytes, fields, release.resourceCrc16);
    }
    case 'font':
      return buildFile(sizeBytes, listFontFields(generation));
    case 'watchface':
      return buildFile(sizeBytes, listWatchfaceFields(generation, imageSize));
  }
}

/** The simulated band reads its new version from the marker, on every model. */
function listFirmwareFields(modelId: BandModelId, version: string): FileFields {
  const generation = getGeneration(modelId);
  const versionField = { 512: `V%d.%d.%d.%d\0\0\0\0${version}` };
  if (generation >= 4) {
    const signature = hex.decode('310000000000000000009ce37d5c0004');
    return { 16: signature, 256: `${SIMULATED_MODELS[modelId].name}\0`, ...versionField };
  }
  const signature = hex.decode('a368043b02dbc858d050fae70c34f3e7');
  return { 336: signature, 381: [generation === 2 ? 0xf8 : 0xf9], ...versionField };
}

function listFontFields(generation: number): FileFields {
  if (generation >= 4) return { 0: 'NEZK', 4: [1], 10: [0x03] };
  return { 0: 'HMZK', 4: [1], 9: [generation === 2 ? 0x00 : 0x03] };
}

function listWatchfaceFields(
  generation: number,
  { widthPixels, heightPixels }: Required<SampleFileOptions>['imageSize'],
): FileFields {
  // Declares no parameters and one image.
  const index = Uint8Array.of(0x0a, 0x04, 0x08, 0x00, 0x10, 0x01);
  const offsetTable = toLittleEndian(0, 4);
  const dimensions = buildPayload(toLittleEndian(widthPixels, 2), toLittleEndian(heightPixels, 2));
  const imageHeader = buildPayload(textEncoder.encode('BM'), toLittleEndian(0x64, 2), dimensions);
  const content = buildPayload(toLittleEndian(index.length, 4), index, offsetTable, imageHeader);
  return generation === 4 ? { 0: 'HMDIAL', 36: content } : { 0: 'UIHH', 4: [1], 83: content };
}

function buildFile(sizeBytes: number, fields: FileFields, crc16?: number): Uint8Array {
  const bytes = Uint8Array.from({ length: sizeBytes }, (_, offset) => (offset * 7) % 251);
  for (const [offset, value] of Object.entries(fields)) {
    bytes.set(typeof value === 'string' ? textEncoder.encode(value) : value, Number(offset));
  }
  if (crc16 !== undefined) bytes.set(findCrcSuffix(bytes.subarray(0, -2), crc16), sizeBytes - 2);
  return bytes;
}

/** Exactly one two-byte suffix gives any content a chosen CRC-16. */
function findCrcSuffix(content: Uint8Array, expectedCrc16: number): Uint8Array {
  const contentCrc16 = computeCrc16(content);
  let suffixValue = 0;
  const getSuffix = () => Uint8Array.of(suffixValue, suffixValue >> 8);
  while (computeCrc16(getSuffix(), contentCrc16) !== expectedCrc16) suffixValue += 1;
  return getSuffix();
}
