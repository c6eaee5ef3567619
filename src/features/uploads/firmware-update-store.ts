import { z } from 'zod';

import type { BandConnection } from '../../band/band-connection';
import { compareFirmwareVersions } from '../../band/firmware-version';
import type { PairedBandStore } from '../../band/paired-band-store';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import type { ExpectedDisconnection } from './expected-disconnection';
import { listUploadKinds } from './upload-checks';
import type { UploadJob } from './upload-job';
import type { UploadJobStore } from './upload-job-store';

const VERSION_DEADLINE = ['firmware-version', 'timeout'] as const;
const VERSION_TIMEOUT_MS = 15 * MINUTE_MS;

interface FirmwareUpdateOptions {
  platform: Pick<PlatformAdapters, 'clock'>;
  database: Database;
  scheduler: Scheduler;
  bandConnection: BandConnection;
  pairedBandStore: PairedBandStore;
  jobStore: UploadJobStore;
  expectedDisconnection: ExpectedDisconnection;
}

/** What follows a firmware commit: the reboot, the version check and the resource file. */
export class FirmwareUpdateStore {
  private readonly pendingResource: RecordValue<{ bandId: string | null }>;

  constructor(private readonly options: FirmwareUpdateOptions) {
    const { database, scheduler, bandConnection } = options;
    this.pendingResource = database.openValue({
      name: 'pending-resource',
      schema: z.object({ bandId: z.string().nullable() }),
      defaultValue: { bandId: null },
    });
    scheduler.registerHandler(VERSION_DEADLINE[0], () => this.handleTimeout());
    bandConnection.events.subscribe((event) => {
      if (event.type === 'deviceInfo') this.verifyVersion(event.firmwareVersion);
    });
  }

  /** Whether this band's firmware comes with a separate resource file. */
  get hasResourceStep(): boolean {
    const { band } = this.options.pairedBandStore;
    return band !== null && listUploadKinds(band.modelId).includes('resource');
  }

  get isResourcePending(): boolean {
    return this.pendingResource.get().bandId === this.options.pairedBandStore.band?.id;
  }

  clearPendingResource(): void {
    this.pendingResource.reset();
  }

  /** Call this before the job is marked as committed, so that a committed job has its deadline. */
  prepareReboot(jobId: string): void {
    const { platform, scheduler, pairedBandStore, jobStore, expectedDisconnection } = this.options;
    scheduler.setDeadline(...VERSION_DEADLINE, platform.clock.getNowMs() + VERSION_TIMEOUT_MS);
    expectedDisconnection.startPeriod(VERSION_TIMEOUT_MS);
    const previousFirmwareVersion = pairedBandStore.band?.firmwareVersion ?? null;
    jobStore.updateJob(jobId, { previousFirmwareVersion });
    pairedBandStore.updateBand({ firmwareVersion: null });
  }

  /** A band may finish late, so the new version also corrects an earlier negative result. */
  private verifyVersion(reportedVersion: string): void {
    const { scheduler, jobStore } = this.options;
    const { job } = jobStore;
    if (!job) return;
    const hasNegativeResult =
      job.errorCode === 'version-unchanged' || job.errorCode === 'version-unconfirmed';
    if (!isAwaitingVersion(job) && !hasNegativeResult) return;
    if (isExpectedVersion(job, reportedVersion)) {
      if (this.hasResourceStep) this.pendingResource.update({ bandId: job.bandId });
      jobStore.updateJob(job.id, { state: 'done', errorCode: null });
    } else if (job.errorCode !== 'version-unchanged') {
      jobStore.failJob(job.id, 'version-unchanged');
    }
    scheduler.cancelDeadline(...VERSION_DEADLINE);
  }

  private handleTimeout(): void {
    const { jobStore } = this.options;
    const { job } = jobStore;
    if (job && isAwaitingVersion(job)) jobStore.failJob(job.id, 'version-unconfirmed');
  }
}

export function isAwaitingVersion(job: UploadJob): boolean {
  return job.kind === 'firmware' && job.state === 'uploading' && job.isCommitted;
}

/** For a file that states no version, any change of the band's version counts. */
function isExpectedVersion(job: UploadJob, reportedVersion: string): boolean {
  const { version, previousFirmwareVersion } = job;
  if (version !== null) return compareFirmwareVersions(reportedVersion, version) === 0;
  return previousFirmwareVersion !== null && reportedVersion !== previousFirmwareVersion;
}
