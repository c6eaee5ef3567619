import { z } from 'zod';

import type { ReadableFile } from '../../../platform/files';
import type { BandModelId } from '../../band-models';
import { decodeUtf8, encodeCString } from '../../bytes';
import { findBytes } from '../../upload/file-reader';
import { findJsonEntry } from '../../upload/read-json-entry';
import type { InspectionContext, RecognizedFile, UploadPayload } from '../../upload/upload-types';
import type { ZipArchive } from '../../upload/zip-archive';
import { ZEPP_OS_PRODUCTS } from '../zepp-os-products';

/** In order of precedence. */
const IMAGE_ENTRY_NAMES = ['META/firmware.bin', 'META/firmware_sign.bin', 'firmware.bin'];

const IMAGE_VERSION_OFFSET = 10;
const MAX_VERSION_BYTES = 20;

const firmwareInfoSchema = z.object({ fw_info: z.array(z.unknown()) });
const firmwareItemSchema = z.object({
  name: z.literal('firmware'),
  version: z.string().min(1).max(MAX_VERSION_BYTES),
});

/** Resolves with null if `archive` holds no firmware image. The caller has verified its entries. */
export async function inspectFirmware(
  archive: ZipArchive,
  upload: Pick<UploadPayload, 'file' | 'typeCode'>,
  { model, temporaryFiles }: InspectionContext,
): Promise<RecognizedFile | null> {
  const [imageEntry] = IMAGE_ENTRY_NAMES.flatMap((name) => archive.findEntry(name) ?? []);
  if (!imageEntry) return null;
  const image = await archive.extractEntry(imageEntry, temporaryFiles);
  const version = (await readListedVersion(archive)) ?? (await readImageVersion(image));
  const targetModelId = await identifyModel(image);
  const identifiedCheck = targetModelId === model.id ? 'match' : 'mismatch';
  return {
    isRecognized: true,
    payload: { ...upload, kind: 'firmware', version, watchfaceId: null, versionCode: 0 },
    displayName: null,
    modelCheck: targetModelId === null ? 'uncertain' : identifiedCheck,
    targetModelId,
    integrityCheck: 'verified',
    requiredFirmwareVersion: null,
  };
}

/** An image that names no known model, or more than one, does not identify its target. */
async function identifyModel(image: ReadableFile): Promise<BandModelId | null> {
  let targetModelId: BandModelId | null = null;
  for (const { modelId, firmwareName } of ZEPP_OS_PRODUCTS) {
    // The terminator distinguishes "Xiaomi Smart Band 7" from "Xiaomi Smart Band 7 Pro".
    if ((await findBytes(image, encodeCString(firmwareName))) === null) continue;
    if (targetModelId !== null) return null;
    targetModelId = modelId;
  }
  return targetModelId;
}

async function readListedVersion(archive: ZipArchive): Promise<string | null> {
  const info = await findJsonEntry(archive, 'META/fw_info', firmwareInfoSchema);
  const items = info?.fw_info.flatMap((item) => firmwareItemSchema.safeParse(item).data ?? []);
  return items?.[0]?.version ?? null;
}

async function readImageVersion(image: ReadableFile): Promise<string | null> {
  const text = decodeUtf8(await image.readBytes(IMAGE_VERSION_OFFSET, MAX_VERSION_BYTES));
  return /^([\d.]+)\0/.exec(text)?.[1] ?? null;
}
