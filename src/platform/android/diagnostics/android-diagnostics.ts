import type { Client, Config, Event } from '@bugsnag/expo';

import type { BandMetadata, DiagnosticReport, Diagnostics } from '../../diagnostics';
import { redactEvent } from './redact-event';

export interface BugsnagLibrary {
  startClient(config: Config): Pick<Client, 'notify'>;
  deleteQueuedReports(): void;
}

/** Carries a report through `notify`. Bugsnag shows `name` as the error class. */
class ReportedFailure extends Error {
  readonly report: DiagnosticReport;

  constructor(report: DiagnosticReport) {
    super();
    this.name = `${report.category}-${report.errorCode}`;
    this.report = report;
  }
}

export class AndroidDiagnostics implements Diagnostics {
  readonly isAvailable: boolean;
  private client: Pick<Client, 'notify'> | null = null;
  private isEnabled = false;
  private bandMetadata: BandMetadata = { model: null, firmwareVersion: null };

  constructor(
    private readonly library: BugsnagLibrary,
    private readonly apiKey: string | null,
  ) {
    this.isAvailable = apiKey !== null;
  }

  setEnabled(isEnabled: boolean): void {
    if (this.apiKey === null) return;
    this.isEnabled = isEnabled;
    if (!isEnabled) {
      this.library.deleteQueuedReports();
      return;
    }
    // A client cannot be stopped, so `onError` discards its events while disabled.
    this.client ??= this.library.startClient({
      apiKey: this.apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      logger: null,
      onError: (event) => this.prepareEvent(event),
    });
  }

  setBandMetadata(metadata: BandMetadata): void {
    this.bandMetadata = metadata;
  }

  reportFailure(report: DiagnosticReport): void {
    this.sendError(new ReportedFailure(report));
  }

  reportRenderError(error: Error): void {
    this.sendError(error);
  }

  private sendError(error: Error): void {
    this.client?.notify(error, undefined, () => {
      // A request that fails after the owner switched off has just been queued for a retry.
      if (!this.isEnabled) this.library.deleteQueuedReports();
    });
  }

  /** Returns whether Bugsnag may send `event`. */
  private prepareEvent(event: Event): boolean {
    if (!this.isEnabled) return false;
    const error: unknown = event.originalError;
    const isFailure = error instanceof ReportedFailure;
    redactEvent(event, isFailure ? error.report : this.bandMetadata);
    // All failures have the same top frame, by which Bugsnag would group them.
    if (isFailure) event.groupingHash = event.errors[0]?.errorClass;
    return true;
  }
}
