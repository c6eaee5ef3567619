import type { ReadableFile, TemporaryFiles } from '../../platform/files';
import type { BandModel, BandModelId, CapabilityName } from '../band-models';

export const MAX_FILE_BYTES = 128 * 1024 * 1024;
export const MAX_EXPANDED_BYTES = 256 * 1024 * 1024;

export const UPLOAD_KINDS = ['watchface', 'font', 'firmware', 'resource'] as const;

export type UploadKind = (typeof UPLOAD_KINDS)[number];

export const UPLOAD_CAPABILITIES: Record<UploadKind, CapabilityName> = {
  watchface: 'watchfaceUpload',
  font: 'fontUpload',
  firmware: 'firmwareUpload',
  resource: 'firmwareUpload',
};

/** The bytes to transfer, which may be an entry extracted from the file that the user picked. */
export interface UploadPayload {
  kind: UploadKind;
  file: ReadableFile;
  /** The protocol's code for this kind of file. */
  typeCode: number;
  version: string | null;
  watchfaceId: string | null;
  /** Xiaomi watchfaces only; otherwise 0. */
  versionCode: number;
}

export interface UploadControl {
  /** The adapter checks this before every write, up to the call of `onCommitStart`. */
  isCancelled(): boolean;
  onProgress(sentByteCount: number): void;
  /** Called synchronously after the last cancellation check, before the irreversible write. */
  onCommitStart(): void;
}

export interface RecognizedFile {
  isRecognized: true;
  payload: UploadPayload;
  displayName: string | null;
  /** `uncertain` means that the file fits the band but does not identify a model. */
  modelCheck: 'match' | 'mismatch' | 'uncertain';
  targetModelId: BandModelId | null;
  /** `verified` needs the file's own checksums, or an entry in the table of known files. */
  integrityCheck: 'verified' | 'failed' | 'unverifiable';
  /** A firmware version that must be installed before this file, if the band is older than it. */
  requiredFirmwareVersion: string | null;
}

export interface UnrecognizedFile {
  isRecognized: false;
  cause:
    | 'empty'
    | 'unknown-format'
    | 'truncated'
    | 'checksum-failed'
    | 'too-large'
    | 'expands-too-large';
}

export type FileInspection = RecognizedFile | UnrecognizedFile;

export interface InspectionContext {
  model: BandModel;
  firmwareVersion: string | null;
  hardwareVersion: string | null;
  sourceId: number | null;
  /** The caller deletes every file that the inspector creates. */
  temporaryFiles: TemporaryFiles;
}

/** Decides by content and reads in chunks. Malformed content is a result, never an exception. */
export type FileInspector = (
  file: ReadableFile,
  context: InspectionContext,
) => Promise<FileInspection>;
