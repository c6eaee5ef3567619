import type { BandMetadata, DiagnosticReport, Diagnostics } from '../../src/platform/diagnostics';

export class FakeDiagnostics implements Diagnostics {
  isAvailable = true;
  isEnabled = false;
  bandMetadata: BandMetadata | null = null;
  readonly sentReports: (DiagnosticReport | Error)[] = [];

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  setBandMetadata(metadata: BandMetadata): void {
    this.bandMetadata = metadata;
  }

  reportFailure(report: DiagnosticReport): void {
    if (this.isEnabled) this.sentReports.push(report);
  }

  reportRenderError(error: Error): void {
    if (this.isEnabled) this.sentReports.push(error);
  }
}
