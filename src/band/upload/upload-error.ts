export type UploadErrorCode =
  | 'cancelled'
  | 'band-battery-low'
  | 'band-busy'
  | 'storage-full'
  | 'already-installed'
  | 'version-not-newer'
  | 'unsupported-file'
  | 'verification-failed'
  | 'refused';

export class UploadError extends Error {
  override readonly name = 'UploadError';
  readonly code: UploadErrorCode;

  constructor(code: UploadErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
