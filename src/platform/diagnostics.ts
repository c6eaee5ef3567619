export interface BandMetadata {
  model: string | null;
  firmwareVersion: string | null;
}

export interface DiagnosticReport extends BandMetadata {
  category: 'pairing' | 'upload';
  errorCode: string;
}

export interface Diagnostics {
  /** False if the build has no reporting key. */
  readonly isAvailable: boolean;
  /** Nothing is collected or sent while disabled, queued reports included. */
  setEnabled(isEnabled: boolean): void;
  /** Attached to crash reports. */
  setBandMetadata(metadata: BandMetadata): void;
  reportFailure(report: DiagnosticReport): void;
  reportRenderError(error: Error): void;
}
