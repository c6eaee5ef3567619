import { md5 as md5Hash } from '@noble/hashes/legacy.js';
import { Mutex } from 'async-mutex';

import type { ReadableFile } from '../../../platform/files';
import { toBandError } from '../../band-error';
import { forEachChunk } from '../../upload/file-reader';
import { assertNotCancelled } from '../../upload/upload-cancellation';
import { UploadError } from '../../upload/upload-error';
import type { UploadControl, UploadPayload } from '../../upload/upload-types';
import { UPLOAD_TYPES } from '../messages/upload-messages';
import type { LinkDriver } from '../transports/select-transport';
import type { XiaomiConnection } from '../xiaomi-connection';
import { installPayload } from './install-procedures';
import type { UploadSource } from './part-encoder';
import { type TransferOptions, UploadTransfer } from './upload-transfer';

const ICON_CONTROL: UploadControl = {
  isCancelled: () => false,
  onProgress: () => undefined,
  onCommitStart: () => undefined,
};

/** Runs one upload at a time, icons included, as the band requires. */
export class Uploader {
  private readonly mutex = new Mutex();

  constructor(
    private readonly connection: XiaomiConnection,
    private readonly driver: LinkDriver,
  ) {}

  /** `prepareBitmap` offers the icon to the band, and resolves null if there is nothing to send. */
  uploadIcon(prepareBitmap: () => Promise<Uint8Array | null>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const bitmap = await prepareBitmap();
      if (!bitmap) return;
      const sizeBytes = bitmap.length;
      const source: UploadSource = {
        sizeBytes,
        readBytes: (offset, length) => Promise.resolve(bitmap.subarray(offset, offset + length)),
      };
      const description = { uploadType: UPLOAD_TYPES.icon, md5: md5Hash(bitmap), sizeBytes };
      await this.runTransfer(
        { source, description, control: ICON_CONTROL, resumedSize: 'whole' },
        (transfer) => transfer.sendFile(),
      );
    });
  }

  uploadFile(payload: UploadPayload, control: UploadControl): Promise<void> {
    const { connection, driver } = this;
    const { file, typeCode } = payload;
    return this.mutex.runExclusive(async () => {
      try {
        const md5 = await computeFileMd5(file, control);
        const description = { uploadType: typeCode, md5, sizeBytes: file.sizeBytes };
        await driver.requestPriority('high');
        await this.runTransfer(
          { source: file, description, control: createRetryControl(control), resumedSize: 'whole' },
          (transfer) => installPayload({ connection, transfer, payload, md5 }),
        );
      } catch (error) {
        throw error instanceof UploadError ? error : toBandError(error);
      } finally {
        await driver.requestPriority('balanced');
      }
    });
  }

  /** If the band refuses a resumed stream, repeats the procedure once with the other size field. */
  private async runTransfer(
    options: TransferOptions,
    runProcedure: (transfer: UploadTransfer) => Promise<void>,
  ): Promise<void> {
    const transfer = new UploadTransfer(this.connection, options);
    try {
      await runProcedure(transfer);
    } catch (error) {
      await transfer.cancel();
      const isRefused = error instanceof UploadError && error.code !== 'cancelled';
      if (!isRefused || !transfer.isResumed || options.resumedSize === 'remaining') throw error;
      await this.runTransfer({ ...options, resumedSize: 'remaining' }, runProcedure);
    } finally {
      transfer.dispose();
    }
  }
}

async function computeFileMd5(file: ReadableFile, control: UploadControl): Promise<Uint8Array> {
  const hash = md5Hash.create();
  await forEachChunk(file, (chunk) => {
    assertNotCancelled(control);
    hash.update(chunk);
  });
  return hash.digest();
}

/** Reports the start of the commit once, even if a repeated transfer reaches it again. */
function createRetryControl(control: UploadControl): UploadControl {
  let isCommitStarted = false;
  return {
    isCancelled: () => !isCommitStarted && control.isCancelled(),
    onProgress: (sentByteCount) => control.onProgress(sentByteCount),
    onCommitStart() {
      if (!isCommitStarted) control.onCommitStart();
      isCommitStarted = true;
    },
  };
}
