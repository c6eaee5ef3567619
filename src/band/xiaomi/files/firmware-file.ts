import { z } from 'zod';

import type { ReadableFile } from '../../../platform/files';
import type { BandModel, BandModelId } from '../../band-models';
import { encodeUtf8 } from '../../bytes';
import { FileFormatError } from '../../upload/file-format-error';
import { findBytes, sliceFile } from '../../upload/file-reader';
import { readJsonEntry } from '../../upload/read-json-entry';
import type { RecognizedFile } from '../../upload/upload-types';
import type { ZipArchive } from '../../upload/zip-archive';
import { LOCAL_HEADER_SIGNATURE } from '../../upload/zip-directory';
import { UPLOAD_TYPES } from '../messages/upload-messages';

export const SYSTEM_IMAGE_NAME = 'vela_ap.bin';

const MIN_FIRMWARE_BYTES = 1_000_000;
const MANIFEST_NAME = 'ota.json';

const MODEL_IDS_BY_PRODUCT_CODE = new Map<string, BandModelId>([
  ['m66', 'smart-band-8'],
  ['m69', 'smart-band-8-active'],
  ['n66', 'smart-band-9'],
  ['o66', 'smart-band-10'],
  ['q66', 'smart-band-11'],
]);

/** An edition such as `nfc` may follow the code. */
const MANIFEST_CODE_PATTERN = /^([a-z]\d\d)(?!\d)/;
const FILE_NAME_CODE_PATTERN = /miwear\.watch\.([a-z]\d\d)(?!\d)/;
const VERSION_PATTERN = /\d{1,5}(\.\d{1,5}){2,3}/;

const manifestSchema = z.object({
  magic_string: z.string().catch(''),
  sw_version: z.string().catch(''),
});

/** What a file's content says about itself. A value that it lacks is empty. */
interface FirmwareMetadata {
  productText: string;
  versionText: string;
}

/** A raw image, which embeds a ZIP archive. */
export async function inspectFirmwareImage(
  file: ReadableFile,
  versionText: string,
  model: BandModel,
): Promise<RecognizedFile> {
  assertFirmwareSize(file);
  const hasSystemImage = (await findBytes(file, encodeUtf8(SYSTEM_IMAGE_NAME))) !== null;
  if (!hasSystemImage || !(await hasTwoZipEntries(file))) {
    throw new FileFormatError('unknown-format', 'Firmware image has no embedded archive');
  }
  return describeFirmware(file, { productText: '', versionText }, model);
}

export async function inspectFirmwarePackage(
  file: ReadableFile,
  archive: ZipArchive,
  model: BandModel,
): Promise<RecognizedFile> {
  assertFirmwareSize(file);
  await archive.verifyEntries();
  const metadata = await readManifest(archive);
  return { ...describeFirmware(file, metadata, model), integrityCheck: 'verified' };
}

function assertFirmwareSize({ sizeBytes }: ReadableFile): void {
  if (sizeBytes < MIN_FIRMWARE_BYTES) {
    throw new FileFormatError('truncated', `Firmware is too small: sizeBytes=${sizeBytes}`);
  }
}

async function hasTwoZipEntries(file: ReadableFile): Promise<boolean> {
  const firstOffset = await findBytes(file, LOCAL_HEADER_SIGNATURE);
  if (firstOffset === null) return false;
  const remainder = sliceFile(file, firstOffset + 1, file.sizeBytes - firstOffset - 1);
  return (await findBytes(remainder, LOCAL_HEADER_SIGNATURE)) !== null;
}

async function readManifest(archive: ZipArchive): Promise<FirmwareMetadata> {
  if (!archive.findEntry(MANIFEST_NAME)) return { productText: '', versionText: '' };
  const manifest = await readJsonEntry(archive, MANIFEST_NAME, manifestSchema);
  return { productText: manifest.magic_string, versionText: manifest.sw_version };
}

function describeFirmware(
  file: ReadableFile,
  { productText, versionText }: FirmwareMetadata,
  model: BandModel,
): RecognizedFile {
  const version =
    (VERSION_PATTERN.exec(versionText) ?? VERSION_PATTERN.exec(file.name))?.[0] ?? null;
  const productCodes = [
    // A manifest that names its product in another form is for an unknown device.
    MANIFEST_CODE_PATTERN.exec(productText.toLowerCase())?.[1] ?? productText,
    FILE_NAME_CODE_PATTERN.exec(file.name.toLowerCase())?.[1] ?? '',
  ].filter((productCode) => productCode !== '');
  const typeCode = UPLOAD_TYPES.firmware;
  return {
    isRecognized: true,
    payload: { kind: 'firmware', file, typeCode, version, watchfaceId: null, versionCode: 0 },
    displayName: null,
    ...checkProductCodes(productCodes, productText !== '', model),
    integrityCheck: 'unverifiable',
    requiredFirmwareVersion: null,
  };
}

/** A file can be renamed, so its name may rule a model out but only its manifest establishes one. */
function checkProductCodes(
  productCodes: readonly string[],
  hasManifestProduct: boolean,
  model: BandModel,
): Pick<RecognizedFile, 'modelCheck' | 'targetModelId'> {
  const otherCode = productCodes.find((code) => MODEL_IDS_BY_PRODUCT_CODE.get(code) !== model.id);
  if (otherCode !== undefined) {
    return {
      modelCheck: 'mismatch',
      targetModelId: MODEL_IDS_BY_PRODUCT_CODE.get(otherCode) ?? null,
    };
  }
  return hasManifestProduct
    ? { modelCheck: 'match', targetModelId: model.id }
    : { modelCheck: 'uncertain', targetModelId: null };
}
