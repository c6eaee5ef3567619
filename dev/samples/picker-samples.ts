import { strToU8 } from 'fflate';
import { reaction } from 'mobx';

import type { BandModelId } from '../../src/band/band-models';
import { listUploadKinds } from '../../src/features/uploads/upload-checks';
import type { ReadableFile } from '../../src/platform/files';
import type { AppHarness } from '../app-harness';
import { SIMULATED_AUTH_KEY_HEX } from '../band-simulator/simulated-models';
import { createMemoryFile } from '../fake-platform/fake-files';
import { buildMiFitnessLog } from './sample-pairing';
import {
  buildDamagedFile,
  buildSampleFile,
  buildTruncatedFile,
  buildZeroFile,
} from './sample-upload-files';

const UPLOAD_OPERATION_DELAY_MS = 60;

export function buildKeyLogFile(): ReadableFile {
  return createMemoryFile('XiaomiFit.main.log', strToU8(buildMiFitnessLog(SIMULATED_AUTH_KEY_HEX)));
}

export function buildAcceptedFiles(modelId: BandModelId): ReadableFile[] {
  return listUploadKinds(modelId).map((kind) => buildSampleFile(modelId, kind));
}

export function buildRefusedFiles(modelId: BandModelId): ReadableFile[] {
  const kinds = listUploadKinds(modelId);
  return [
    buildSampleFile(modelId === 'mi-band-4' ? 'mi-band-5' : 'mi-band-4', 'firmware'),
    buildSampleFile(modelId === 'smart-band-7' ? 'amazfit-band-7' : 'smart-band-7', 'watchface'),
    ...(kinds.includes('firmware') ? [buildDamagedFile(modelId, 'firmware')] : []),
    ...(kinds.includes('watchface') ? [buildTruncatedFile(modelId, 'watchface')] : []),
    buildZeroFile('empty.bin', 0),
    buildZeroFile('unknown-format.bin', 2_400_000),
    buildZeroFile('too-large.bin', 200 * 1024 * 1024),
  ];
}

/** The file that the screen at `routePath` asks for. */
function selectDefaultFile(harness: AppHarness, routePath: string): ReadableFile | null {
  if (routePath.startsWith('/pair')) return buildKeyLogFile();
  if (routePath.startsWith('/uploads')) {
    const modelId = harness.band.model.id;
    const [kind] = listUploadKinds(modelId);
    const { isResourcePending } = harness.services.firmwareUpdateStore;
    return kind ? buildSampleFile(modelId, isResourcePending ? 'resource' : kind) : null;
  }
  const sharedFile = harness.platform.files.sharedFiles.at(-1);
  return sharedFile ? createMemoryFile(sharedFile.name, strToU8(sharedFile.text)) : null;
}

/** Gives the picker a default for each screen, and makes an upload take long enough to watch. */
export function setUpSampleFiles(harness: AppHarness): void {
  harness.platform.files.getDefaultFile = () => selectDefaultFile(harness, location.pathname);
  let previousDelayMs = 0;
  reaction(
    () => harness.services.bandSync.isLinkReserved,
    (isUploading) => {
      const { faults } = harness.band;
      if (isUploading) previousDelayMs = faults.operationDelayMs;
      const minDelayMs = isUploading ? UPLOAD_OPERATION_DELAY_MS : 0;
      faults.operationDelayMs = Math.max(previousDelayMs, minDelayMs);
    },
  );
}
