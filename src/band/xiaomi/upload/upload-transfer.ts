import type { Unsubscribe } from '../../../platform/emitter';
import { BandError } from '../../band-error';
import { assertNotCancelled, beginCommit } from '../../upload/upload-cancellation';
import { UploadError, type UploadErrorCode } from '../../upload/upload-error';
import type { UploadControl } from '../../upload/upload-types';
import type { Message, MessageOf } from '../messages/decode-message';
import {
  encodeCancelUpload,
  encodeRequestUpload,
  type UploadDescription,
} from '../messages/upload-messages';
import type { XiaomiConnection } from '../xiaomi-connection';
import { PartEncoder, type UploadSource } from './part-encoder';

const PREPARATION_TIMEOUT_MS = 30_000;
const MIN_PART_BYTES = 32;
// Leaves room for the headers in a frame whose length field has 16 bits.
const MAX_CHUNK_SIZE = 64_512;

const STATUS_ERROR_CODES: Record<number, UploadErrorCode> = {
  1: 'band-busy',
  2: 'already-installed',
  3: 'storage-full',
  4: 'band-battery-low',
  5: 'version-not-newer',
  6: 'unsupported-file',
  7: 'storage-full',
};

const RESULT_KINDS: readonly Message['kind'][] = [
  'uploadAborted',
  'watchfaceInstalled',
  'firmwarePrepared',
];

type PreparationKind = 'watchfacePrepared' | 'firmwarePrepared' | 'uploadPrepared';

export interface TransferOptions {
  source: UploadSource;
  description: UploadDescription;
  control: UploadControl;
  /** What the size field of a resumed stream holds. The protocol's sources disagree on it. */
  resumedSize: 'whole' | 'remaining';
}

export function assertReadyStatus(status: number): void {
  if (status === 0) return;
  const code = STATUS_ERROR_CODES[status] ?? 'refused';
  throw new UploadError(code, `Band refused the upload: status=${status}`);
}

/** One attempt to transfer a file. There is no commit command: the last part installs the file. */
export class UploadTransfer {
  isResumed = false;
  private isRequested = false;
  private result: Message | null = null;
  /** Each resolves with the file offset that its acknowledgement confirms. */
  private readonly inFlightParts: Promise<number>[] = [];
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly connection: XiaomiConnection,
    private readonly options: TransferOptions,
  ) {
    // The result can arrive before the acknowledgement of the last part.
    this.unsubscribe = connection.messages.subscribe((message) => {
      if (RESULT_KINDS.includes(message.kind) && !this.isAborted) this.result = message;
    });
  }

  /** Resolves only if the band reports that it is ready. */
  async requestPreparation<Kind extends PreparationKind>(
    command: Uint8Array,
    responseKind: Kind,
  ): Promise<MessageOf<Kind>> {
    assertNotCancelled(this.options.control);
    const response = await this.connection.sendRequest(
      command,
      responseKind,
      PREPARATION_TIMEOUT_MS,
    );
    assertReadyStatus((response as MessageOf<PreparationKind>).status);
    return response;
  }

  async sendFile(): Promise<void> {
    const { source, control } = this.options;
    const { encoder, windowSize } = await this.requestUpload();
    await this.sendLeadingParts(encoder, windowSize);
    const lastPart = await encoder.readNextPart();
    this.assertNotAborted();
    this.result = null;
    beginCommit(control);
    await this.connection.sendUploadPart(lastPart);
    control.onProgress(source.sizeBytes);
  }

  /** Resolves null if the band reports nothing within `timeoutMs`. */
  async waitForResult(timeoutMs: number): Promise<Message | null> {
    const isResult = (message: Message) => RESULT_KINDS.includes(message.kind);
    this.result ??= await this.connection.waitForMessage(isResult, timeoutMs);
    this.assertNotAborted();
    return this.result;
  }

  /** Makes the band discard the parts that it has received. */
  async cancel(): Promise<void> {
    if (!this.isRequested) return;
    // A command overtakes upload parts, and no part may follow the cancellation.
    await Promise.allSettled(this.inFlightParts);
    const command = encodeCancelUpload(this.options.description);
    this.connection.runDetached('cancel-upload', this.connection.sendCommand(command));
  }

  dispose(): void {
    this.unsubscribe();
  }

  private get isAborted(): boolean {
    return this.result?.kind === 'uploadAborted';
  }

  private async requestUpload(): Promise<{ encoder: PartEncoder; windowSize: number }> {
    const { source, description, resumedSize } = this.options;
    const command = encodeRequestUpload(description);
    this.isRequested = true;
    const { resumeOffset, chunkSize } = await this.requestPreparation(command, 'uploadPrepared');
    this.isResumed = resumeOffset > 0;
    // An earlier message belongs to the previous transfer.
    this.result = null;
    const limits = this.connection.getUploadLimits(Math.min(chunkSize, MAX_CHUNK_SIZE));
    const { maxPartBytes, windowSize } = limits;
    if (maxPartBytes < MIN_PART_BYTES || resumeOffset > source.sizeBytes) {
      const values = `maxPartBytes=${maxPartBytes}, resumeOffset=${resumeOffset}`;
      throw new BandError('protocol-error', `Invalid upload parameters: ${values}`);
    }
    const declaredSizeBytes = source.sizeBytes - (resumedSize === 'remaining' ? resumeOffset : 0);
    const layout = { declaredSizeBytes, resumeOffset, maxPartBytes };
    return { encoder: new PartEncoder({ ...description, ...layout, source }), windowSize };
  }

  /** Resolves when every part but the last is acknowledged. Reads ahead while it waits. */
  private async sendLeadingParts(encoder: PartEncoder, windowSize: number): Promise<void> {
    const { control } = this.options;
    const { inFlightParts } = this;
    const awaitOldestPart = async () => {
      const fileOffset = await inFlightParts.shift();
      if (fileOffset !== undefined) control.onProgress(fileOffset);
    };
    for (let partIndex = 1; partIndex < encoder.partCount; partIndex += 1) {
      const part = await encoder.readNextPart();
      const { fileOffset } = encoder;
      if (inFlightParts.length === windowSize) await awaitOldestPart();
      this.assertNotAborted();
      assertNotCancelled(control);
      const acknowledgement = this.connection.sendUploadPart(part).then(() => fileOffset);
      // Marks the rejection as handled until `awaitOldestPart` reaches it.
      acknowledgement.catch(() => undefined);
      inFlightParts.push(acknowledgement);
    }
    while (inFlightParts.length > 0) await awaitOldestPart();
  }

  private assertNotAborted(): void {
    if (this.isAborted) throw new UploadError('refused', 'Band aborted the upload');
  }
}
