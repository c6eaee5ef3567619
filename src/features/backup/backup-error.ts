export type BackupErrorCode =
  | 'empty'
  | 'too-large'
  | 'not-utf8'
  | 'not-a-backup'
  | 'newer-version'
  | 'damaged'
  | 'invalid-value';

/** The message is for logs: it never contains any of the file's content. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}
