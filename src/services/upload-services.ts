import { reaction } from 'mobx';

import { describeProgress } from '../features/uploads/describe-upload';
import { ExpectedDisconnection } from '../features/uploads/expected-disconnection';
import { FirmwareUpdateStore } from '../features/uploads/firmware-update-store';
import { UploadJobStore } from '../features/uploads/upload-job-store';
import { UploadStore } from '../features/uploads/upload-store';
import type { CoreServices } from './core-services';

export type UploadServices = ReturnType<typeof createUploadServices>;

export function createUploadServices(services: CoreServices) {
  const { platform, database, scheduler, bandConnection, pairedBandStore, localization } = services;
  const options = {
    ...services,
    jobStore: new UploadJobStore(database, pairedBandStore, platform),
    expectedDisconnection: new ExpectedDisconnection(scheduler, platform.clock, bandConnection),
  };
  const firmwareUpdateStore = new FirmwareUpdateStore(options);
  const uploadStore = new UploadStore({ ...options, firmwareUpdateStore });
  services.reconciler.addStep('upload-job', () => uploadStore.recoverJob());

  const buildNotice = () => {
    const { job } = uploadStore;
    if (job?.state !== 'uploading' || job.kind === null) return null;
    const { percent, status } = describeProgress(uploadStore, localization);
    const title = localization.t(`uploads.kind.${job.kind}.sending`);
    return { title, body: status, progressPercent: percent };
  };
  reaction(buildNotice, (notice) => services.foregroundNoticeStore.setTaskNotice(notice), {
    fireImmediately: true,
  });

  return { uploadStore, firmwareUpdateStore };
}
