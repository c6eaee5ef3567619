import { when } from 'mobx';

import type { UploadKind } from '../../src/band/upload/upload-types';
import type { ReadableFile } from '../../src/platform/files';
import { MINUTE_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { buildSampleFile } from './sample-upload-files';

/** A kind stands for the simulated model's sample of that kind. */
type FileChoice = UploadKind | ReadableFile;

export async function chooseFile(harness: AppHarness, choice: FileChoice): Promise<void> {
  harness.platform.files.nextPickedFile =
    typeof choice === 'string' ? buildSampleFile(harness.band.model.id, choice) : choice;
  await harness.awaitTask(harness.services.uploadStore.chooseFile());
  harness.platform.files.nextPickedFile = undefined;
}

/** Confirms and uploads the chosen file, and waits long enough for a reboot. */
export async function installChosenFile(harness: AppHarness): Promise<void> {
  const { uploadStore } = harness.services;
  uploadStore.confirmFile();
  await harness.awaitTask(uploadStore.startUpload());
  await harness.advanceClock(MINUTE_MS);
}

export async function installFile(harness: AppHarness, choice: FileChoice): Promise<void> {
  await chooseFile(harness, choice);
  await installChosenFile(harness);
}

/** Starts an upload on a slow link, and advances the clock only as far as `phase`. */
export async function uploadUntil(
  harness: AppHarness,
  choice: FileChoice,
  phase: 'partly-sent' | 'committed' | 'rebooting',
): Promise<void> {
  const { uploadStore } = harness.services;
  await chooseFile(harness, choice);
  harness.band.faults.operationDelayMs = 400;
  uploadStore.confirmFile();
  void uploadStore.startUpload();
  const predicates = {
    'partly-sent': () => (uploadStore.attempt?.progress.fraction ?? 0) >= 0.4,
    committed: () => uploadStore.job?.isCommitted === true,
    rebooting: () => uploadStore.attempt === null,
  };
  await harness.awaitTask(when(predicates[phase]));
}
