import type { GattLink } from '../../../platform/bluetooth';
import type { Clock } from '../../../platform/clock';
import type { Huami2021Transport } from '../../huami-2021/huami-2021-transport';
import { readFirmwareVersion } from '../../huami-common/device-information';
import { uploadBlocks } from '../../upload/block-upload';
import { UploadChannel } from '../../upload/upload-channel';
import { UploadError } from '../../upload/upload-error';
import type { UploadControl, UploadPayload } from '../../upload/upload-types';
import {
  CURRENT_WATCHFACE_REQUEST,
  encodeWatchfaceSelection,
  WATCHFACE_CODEC,
  WATCHFACE_LIST_REQUEST,
} from '../codecs/watchface-codec';
import type { ServiceChannel } from '../service-channel';

// The meaning of these bytes is unknown. Gadgetbridge and zig-smart-band both send them.
const HEADER_SUFFIX = Uint8Array.of(0x00, 0xff);

export class UploadService {
  private readonly uploadChannel: UploadChannel;

  constructor(
    private readonly channel: ServiceChannel,
    private readonly transport: Huami2021Transport,
    private readonly link: GattLink,
    clock: Pick<Clock, 'startTimer'>,
  ) {
    this.uploadChannel = new UploadChannel(link, clock);
  }

  async uploadFile(payload: UploadPayload, control: UploadControl, mtu: number): Promise<void> {
    const { transport, uploadChannel } = this;
    // The band must send no transport frame during an upload.
    transport.unsubscribe();
    try {
      await uploadChannel.runUpload(() =>
        uploadBlocks(uploadChannel, { payload, control, mtu, headerSuffix: HEADER_SUFFIX }),
      );
    } catch (error) {
      // No abort command is known, so only a disconnection makes the band discard the transfer.
      if (error instanceof UploadError && error.code === 'cancelled') this.link.close();
      throw error;
    } finally {
      uploadChannel.unsubscribe();
      await this.resumeTransport();
    }
    if (payload.watchfaceId === null) return;
    // The file is installed by now, and the owner can also select it on the band.
    await this.selectWatchface(Number(payload.watchfaceId)).catch((error: unknown) =>
      this.channel.logFailure('select-watchface', error),
    );
  }

  dispose(): void {
    this.uploadChannel.dispose();
  }

  private async resumeTransport(): Promise<void> {
    try {
      this.transport.subscribe();
      // This read gives the subscription time to take effect.
      await readFirmwareVersion(this.link);
    } catch (error) {
      // The band may be rebooting, which must not change the upload's result.
      this.channel.logFailure('resume-transport', error);
    }
  }

  private async selectWatchface(watchfaceId: number): Promise<void> {
    const { channel } = this;
    const [list, current] = await Promise.all([
      channel.sendRequest(WATCHFACE_CODEC, WATCHFACE_LIST_REQUEST, 'watchface-list'),
      channel.sendRequest(WATCHFACE_CODEC, CURRENT_WATCHFACE_REQUEST, 'watchface-current'),
    ]);
    if (current.id !== watchfaceId && list.ids.includes(watchfaceId)) {
      await channel.sendCommand(WATCHFACE_CODEC, encodeWatchfaceSelection(watchfaceId));
    }
  }
}
