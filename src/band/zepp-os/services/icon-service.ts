import { Mutex } from 'async-mutex';

import type { Clock } from '../../../platform/clock';
import type { IconRenderer } from '../../../platform/icon-renderer';
import { awaitWithTimeout } from '../../../scheduler/timers';
import { BandError } from '../../band-error';
import { encodeRgb565 } from '../../pixel-encoding';
import { renderAlertIcon } from '../../render-alert-icon';
import {
  encodeTransferBlocks,
  encodeTransferOpen,
  FILE_TRANSFER_CAPABILITIES_REQUEST,
  FILE_TRANSFER_CODEC,
  TRANSFER_STATUS_SUCCESS,
  type TransferFile,
} from '../codecs/file-transfer-codec';
import { decodeIconAppId } from '../codecs/icon-app-id';
import { createIconFile, isSupportedIconRequest } from '../codecs/icon-file';
import {
  encodeIconDelivered,
  type IconRequest,
  NOTIFICATION_CODEC,
} from '../codecs/notification-codec';
import type { ServiceChannel } from '../service-channel';

const MAX_TRANSFER_VERSION = 2;
const MAX_PENDING_TRANSFERS = 8;
const RENDER_TIMEOUT_MS = 3_000;
const RGB565_BYTES_PER_PIXEL = 2;

/** Serves the band's icon requests through the file-transfer service, one at a time. */
export class IconService {
  private readonly mutex = new Mutex();
  private blockSize: number | null = null;
  private pendingTransferCount = 0;

  constructor(
    private readonly channel: ServiceChannel,
    private readonly iconRenderer: IconRenderer,
    private readonly clock: Pick<Clock, 'startTimer'>,
  ) {}

  /** Resolves with the block size. */
  async loadCapabilities(): Promise<number> {
    const { version, blockSize } = await this.channel.sendRequest(
      FILE_TRANSFER_CODEC,
      FILE_TRANSFER_CAPABILITIES_REQUEST,
      'capabilities',
    );
    if (version > MAX_TRANSFER_VERSION || blockSize === 0) {
      throw new BandError(
        'protocol-error',
        `Unsupported file-transfer service: version=${version}, blockSize=${blockSize}`,
      );
    }
    this.blockSize = blockSize;
    return blockSize;
  }

  async serveIcon(request: IconRequest): Promise<void> {
    const { appId, format, width, height } = request;
    if (!isSupportedIconRequest(request) || this.pendingTransferCount >= MAX_PENDING_TRANSFERS) {
      throw new BandError(
        'protocol-error',
        `Icon request refused: format=${format}, width=${width}, height=${height}, ` +
          `pendingTransferCount=${this.pendingTransferCount}`,
      );
    }
    this.pendingTransferCount += 1;
    try {
      await this.mutex.runExclusive(async () => {
        await this.transferFile(createIconFile(request, await this.renderPixels(request)));
        await this.channel.sendMessage(NOTIFICATION_CODEC, encodeIconDelivered(appId));
      });
    } catch (error) {
      // The capabilities have no checksum, and a wrong block size would fail every transfer.
      this.blockSize = null;
      throw error;
    } finally {
      this.pendingTransferCount -= 1;
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async renderPixels(request: IconRequest): Promise<Uint8Array> {
    try {
      const argbPixels = await awaitWithTimeout(
        this.clock,
        renderAlertIcon(this.iconRenderer, decodeIconAppId(request.appId), request),
        RENDER_TIMEOUT_MS,
        () => new BandError('timeout', `Icon rendering timed out: timeoutMs=${RENDER_TIMEOUT_MS}`),
      );
      return encodeRgb565(argbPixels);
    } catch (error) {
      // The band withholds the notification until it has an icon, so a black one is better than none.
      this.channel.logFailure('render-icon', error);
      return new Uint8Array(request.width * request.height * RGB565_BYTES_PER_PIXEL);
    }
  }

  private async transferFile(file: TransferFile): Promise<void> {
    // A band with a withheld notification may ask for its icon before the start-up has finished.
    const blockSize = this.blockSize ?? (await this.loadCapabilities());
    const { status, startOffset } = await this.channel.sendRequest(
      FILE_TRANSFER_CODEC,
      encodeTransferOpen(file),
      'open-result',
    );
    assertTransferSuccess(status);
    for (const block of encodeTransferBlocks(file.bytes, startOffset, blockSize)) {
      const result = await this.channel.sendRequest(FILE_TRANSFER_CODEC, block, 'block-result');
      assertTransferSuccess(result.status);
    }
  }
}

function assertTransferSuccess(status: number): void {
  if (status !== TRANSFER_STATUS_SUCCESS) {
    throw new BandError('rejected', `Icon transfer refused: status=${status}`);
  }
}
