import { action, makeObservable, observable } from 'mobx';

import { FileFormatError } from '../../band/upload/file-format-error';
import { runWithWakeLock } from '../../platform/background-runtime';
import type { ReadableFile } from '../../platform/files';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS } from '../../scheduler/durations';
import { readLogKey } from './read-log-key';

export const MAX_LOG_MEGABYTES = 200;
const MAX_LOG_BYTES = MAX_LOG_MEGABYTES * 1024 * 1024;
const IMPORT_WAKE_LOCK_MS = 5 * MINUTE_MS;

export type KeyImportErrorCode = 'too-large' | 'no-key' | 'unreadable';

type KeyImportResult =
  | { status: 'found'; authKeyHex: string }
  | { status: 'failed'; errorCode: KeyImportErrorCode }
  | { status: 'cancelled' };

/** Imports the auth key from a Mi Fitness log that the owner picks. */
export class KeyImportStore {
  /** Null while no import is running. */
  progressPercent: number | null = null;
  private isCancelled = false;

  constructor(
    private readonly platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'errorLog' | 'files'>,
  ) {
    makeObservable<this, 'setProgress'>(this, { progressPercent: observable, setProgress: action });
  }

  /** Shows the file picker. Never rejects. */
  async importKey(): Promise<KeyImportResult> {
    if (this.progressPercent !== null) return { status: 'cancelled' };
    this.isCancelled = false;
    this.setProgress(0);
    try {
      const file = await this.platform.files.pickFile();
      return file ? await this.consumeFile(file) : { status: 'cancelled' };
    } catch (error) {
      return this.classifyError(error);
    } finally {
      this.setProgress(null);
    }
  }

  cancelImport(): void {
    this.isCancelled = true;
  }

  /** Always deletes the temporary copy, because the log also holds account tokens. */
  private async consumeFile(file: ReadableFile): Promise<KeyImportResult> {
    const { backgroundRuntime, files } = this.platform;
    try {
      if (file.sizeBytes > MAX_LOG_BYTES) return { status: 'failed', errorCode: 'too-large' };
      const authKeyHex = await runWithWakeLock(
        backgroundRuntime,
        'key-import',
        IMPORT_WAKE_LOCK_MS,
        () => readLogKey(file, (fraction) => this.reportProgress(fraction)),
      );
      return authKeyHex
        ? { status: 'found', authKeyHex }
        : { status: 'failed', errorCode: 'no-key' };
    } finally {
      files.deleteTemporaryFile(file.uri);
    }
  }

  private classifyError(error: unknown): KeyImportResult {
    if (this.isCancelled) return { status: 'cancelled' };
    const isFormatError = error instanceof FileFormatError;
    if (!isFormatError) this.platform.errorLog.logError('key-import', error);
    const isTooLarge = isFormatError && error.code === 'expands-too-large';
    return { status: 'failed', errorCode: isTooLarge ? 'too-large' : 'unreadable' };
  }

  private reportProgress(fraction: number): void {
    if (this.isCancelled) throw new Error('Key import was cancelled');
    this.setProgress(Math.floor(fraction * 100));
  }

  private setProgress(progressPercent: number | null): void {
    this.progressPercent = progressPercent;
  }
}
