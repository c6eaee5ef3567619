import { BAND_MODELS, type BandModelId } from '../../src/band/band-models';
import type { UploadKind } from '../../src/band/upload/upload-types';
import { listUploadKinds } from '../../src/features/uploads/upload-checks';
import type { ReadableFile } from '../../src/platform/files';
import { buildHuamiSampleFile } from '../band-simulator/huami/sample-files';
import { buildXiaomiFirmware, buildXiaomiWatchface } from '../band-simulator/xiaomi/sample-files';
import { buildZeppOsFirmware, buildZeppOsWatchface } from '../band-simulator/zepp-os/sample-files';
import { createMemoryFile } from '../fake-platform/fake-files';

// These files pass the app's checks but hold only filler. Never upload one to a real band.

export function buildSampleBytes(modelId: BandModelId, kind: UploadKind): Uint8Array {
  if (!listUploadKinds(modelId).includes(kind)) {
    throw new RangeError(`Model has no such file: modelId=${modelId}, kind=${kind}`);
  }
  if (BAND_MODELS[modelId].family === 'huami') return buildHuamiSampleFile(modelId, kind);
  switch (modelId) {
    case 'smart-band-7':
    case 'amazfit-band-7':
      return kind === 'firmware' ? buildZeppOsFirmware(modelId) : buildZeppOsWatchface(modelId);
    case 'smart-band-9':
    case 'smart-band-10':
    case 'smart-band-11':
      return kind === 'firmware' ? buildXiaomiFirmware(modelId) : buildXiaomiWatchface(modelId);
    default:
      return buildXiaomiWatchface(modelId);
  }
}

export function buildSampleFile(modelId: BandModelId, kind: UploadKind): ReadableFile {
  return createMemoryFile(`${modelId}-${kind}.bin`, buildSampleBytes(modelId, kind));
}

/** The sample with 16 bytes in its middle overwritten. */
export function buildDamagedFile(modelId: BandModelId, kind: UploadKind): ReadableFile {
  const bytes = buildSampleBytes(modelId, kind);
  const middleOffset = Math.floor(bytes.length / 2);
  return createMemoryFile(`damaged-${kind}.bin`, bytes.fill(0xff, middleOffset, middleOffset + 16));
}

/** The first 100 bytes of the sample. */
export function buildTruncatedFile(modelId: BandModelId, kind: UploadKind): ReadableFile {
  return createMemoryFile(`truncated-${kind}.bin`, buildSampleBytes(modelId, kind).slice(0, 100));
}

/** A file of zeros that takes no memory. */
export function buildZeroFile(name: string, sizeBytes: number): ReadableFile {
  const readBytes = (offset: number, length: number) =>
    Promise.resolve(new Uint8Array(Math.max(0, Math.min(length, sizeBytes - offset))));
  return { uri: `memory:///${name}`, name, sizeBytes, readBytes };
}
