import { hexToBytes } from '@noble/ciphers/utils.js';

import type { ReadableFile } from '../../platform/files';
import type { BandModelId } from '../band-models';
import { encodeCString, encodeUtf8 } from '../bytes';
import { decodeVersion } from '../huami-common/device-information';
import { findBytes, hasSignature } from '../upload/file-reader';
import type { UploadKind } from '../upload/upload-types';

export interface FileType {
  kind: UploadKind;
  typeCode: number;
  /** The version that the file itself states. */
  version: string | null;
}

interface SignatureRule extends Pick<FileType, 'kind' | 'typeCode'> {
  modelIds: readonly BandModelId[];
  matchHeader(header: Uint8Array, sizeBytes: number): boolean;
  /** The offset of a one-byte version. */
  versionOffset?: number;
}

const HEADER_BYTES = 384;

const FIRMWARE = { kind: 'firmware', typeCode: 0x00 } as const;
const FONT = { kind: 'font', typeCode: 0x01, versionOffset: 4 } as const;
const RESOURCE = { kind: 'resource', typeCode: 0x02, versionOffset: 5 } as const;
const COMPRESSED_RESOURCE = { kind: 'resource', typeCode: 0x82 } as const;
const WATCHFACE = { kind: 'watchface', typeCode: 0x08 } as const;

// Firmware has no header. These are bytes that all known images have at the same offset.
const MONOCHROME_FIRMWARE_SIGNATURE = hexToBytes('a368043b02dbc858d050fae70c34f3e7');
const COLOR_FIRMWARE_SIGNATURE = hexToBytes('310000000000000000009ce37d5c0004');

const VERSION_MARKER = encodeUtf8('V%d.%d.%d.%d\0\0\0\0');
const VERSION_BYTES = 8;
const STRING_ALIGNMENT = 4;

/** These models share one firmware signature, and each image contains its model's name. */
const NAMES_IN_FIRMWARE: Partial<Record<BandModelId, string>> = {
  'mi-band-4': 'Mi Smart Band 4',
  'mi-band-5': 'Mi Smart Band 5',
  'mi-band-6': 'Mi Smart Band 6',
};

function hasByte(header: Uint8Array, offset: number, values: readonly number[]): boolean {
  return values.some((value) => header[offset] === value);
}

/** The first rule that matches decides. */
const SIGNATURE_RULES: readonly SignatureRule[] = [
  {
    ...FONT,
    modelIds: ['mi-band-2'],
    matchHeader: (header) => hasSignature(header, 0, 'HMZK') && hasByte(header, 9, [0x00, 0xff]),
  },
  {
    ...FONT,
    modelIds: ['mi-band-3'],
    matchHeader: (header) => hasSignature(header, 0, 'HMZK') && hasByte(header, 9, [3, 4, 5]),
  },
  {
    ...RESOURCE,
    modelIds: ['mi-band-3'],
    matchHeader: (header, sizeBytes) => hasSignature(header, 0, 'HMRES') && sizeBytes <= 150_000,
  },
  {
    ...FIRMWARE,
    modelIds: ['mi-band-2'],
    matchHeader: (header) =>
      hasSignature(header, 336, MONOCHROME_FIRMWARE_SIGNATURE) && header[381] === 0xf8,
  },
  {
    ...FIRMWARE,
    modelIds: ['mi-band-3'],
    matchHeader: (header) =>
      hasSignature(header, 336, MONOCHROME_FIRMWARE_SIGNATURE) && header[381] === 0xf9,
  },
  {
    ...COMPRESSED_RESOURCE,
    modelIds: ['mi-band-4', 'mi-band-5'],
    matchHeader: (header) => hasSignature(header, 9, 'HMRES'),
    versionOffset: 14,
  },
  ...[9, 13].map((signatureOffset): SignatureRule => ({
    ...COMPRESSED_RESOURCE,
    modelIds: ['mi-band-4', 'mi-band-5', 'mi-band-6'],
    matchHeader: (header) => hasSignature(header, signatureOffset, 'NERES'),
    versionOffset: signatureOffset + 5,
  })),
  {
    ...FIRMWARE,
    modelIds: ['mi-band-4', 'mi-band-5', 'mi-band-6'],
    matchHeader: (header) => hasSignature(header, 16, COLOR_FIRMWARE_SIGNATURE),
  },
  {
    ...WATCHFACE,
    modelIds: ['mi-band-4'],
    matchHeader: (header) => hasSignature(header, 0, 'HMDIAL'),
  },
  {
    ...WATCHFACE,
    modelIds: ['mi-band-5', 'mi-band-6'],
    matchHeader: (header) => hasSignature(header, 0, 'UIHH') && hasByte(header, 4, [1, 2]),
  },
  {
    ...FONT,
    modelIds: ['mi-band-4', 'mi-band-5'],
    matchHeader: (header) => hasSignature(header, 0, 'NEZK') && hasByte(header, 10, [3, 6]),
  },
  {
    ...RESOURCE,
    modelIds: ['mi-band-4', 'mi-band-5'],
    matchHeader: (header) => hasSignature(header, 0, 'HMRES'),
  },
];

/** Other models have their resources inside the firmware. */
export function hasResourceFile(modelId: BandModelId): boolean {
  return SIGNATURE_RULES.some(
    (rule) => rule.kind === 'resource' && rule.modelIds.includes(modelId),
  );
}

/** Returns null if `file` has none of the signatures that the model accepts. */
export async function detectFileType(
  file: ReadableFile,
  modelId: BandModelId,
): Promise<FileType | null> {
  const header = await file.readBytes(0, HEADER_BYTES);
  const rule = SIGNATURE_RULES.find(
    (candidate) =>
      candidate.modelIds.includes(modelId) && candidate.matchHeader(header, file.sizeBytes),
  );
  if (!rule) return null;
  const { kind, typeCode, versionOffset } = rule;
  const modelName = NAMES_IN_FIRMWARE[modelId];
  if (kind === 'firmware' && modelName) {
    const nameOffset = await findBytes(file, encodeCString(modelName), STRING_ALIGNMENT);
    return nameOffset === null ? null : { kind, typeCode, version: await findVersion(file) };
  }
  const versionByte = versionOffset === undefined ? undefined : header[versionOffset];
  return { kind, typeCode, version: versionByte?.toString() ?? null };
}

async function findVersion(file: ReadableFile): Promise<string | null> {
  const markerOffset = await findBytes(file, VERSION_MARKER, STRING_ALIGNMENT);
  if (markerOffset === null) return null;
  return decodeVersion(await file.readBytes(markerOffset + VERSION_MARKER.length, VERSION_BYTES));
}
