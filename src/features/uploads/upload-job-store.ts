import { z } from 'zod';

import type { PairedBandStore } from '../../band/paired-band-store';
import type { ReadableFile } from '../../platform/files';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import { type FailureCode, type UploadJob, uploadJobSchema } from './upload-job';

/** Persists the latest UploadJob. A change to a job that has been replaced is ignored. */
export class UploadJobStore {
  private readonly value: RecordValue<{ job: UploadJob | null }>;

  constructor(
    database: Database,
    private readonly pairedBandStore: PairedBandStore,
    private readonly platform: Pick<PlatformAdapters, 'diagnostics' | 'secureRandom'>,
  ) {
    this.value = database.openValue({
      name: 'upload-job',
      schema: z.object({ job: uploadJobSchema.nullable() }),
      defaultValue: { job: null },
    });
  }

  /** Null if the latest job belongs to another band. */
  get job(): UploadJob | null {
    const { job } = this.value.get();
    return job?.bandId === this.pairedBandStore.band?.id ? job : null;
  }

  createJob(bandId: string, file: ReadableFile): UploadJob {
    const job: UploadJob = {
      id: this.platform.secureRandom.createUuid(),
      bandId,
      fileUri: file.uri,
      fileName: file.name,
      kind: null,
      version: null,
      sizeBytes: file.sizeBytes,
      progress: 0,
      state: 'validating',
      errorCode: null,
      isCommitted: false,
      previousFirmwareVersion: null,
    };
    this.value.update({ job });
    return job;
  }

  updateJob(jobId: string, changes: Partial<UploadJob>): void {
    if (this.job?.id === jobId) this.value.update({ job: { ...this.job, ...changes } });
  }

  failJob(jobId: string, errorCode: FailureCode): void {
    const { job } = this;
    const { band } = this.pairedBandStore;
    if (job?.id !== jobId || !band) return;
    this.updateJob(jobId, { state: 'failed', errorCode });
    this.platform.diagnostics.reportFailure({
      category: 'upload',
      errorCode,
      model: band.modelId,
      firmwareVersion: band.firmwareVersion ?? job.previousFirmwareVersion,
    });
  }

  removeJob(): void {
    this.value.reset();
  }
}
