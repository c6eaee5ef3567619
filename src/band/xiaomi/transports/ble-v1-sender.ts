import { Mutex } from 'async-mutex';

import { BandError, toBandError } from '../../band-error';
import { splitBytes } from '../../bytes';
import type { ResponseWaiter } from '../../response-waiter';
import {
  encodeAnnouncement,
  encodeSingle,
  encodeSlice,
  SINGLE_HEADER_BYTES,
  SLICE_HEADER_BYTES,
  type StatusPacket,
} from './ble-v1-packet';
import type { GattPort } from './gatt-port';
import { createSessionWaiter, type TransportHost } from './transport';

const STATUS_TIMEOUT_MS = 5_000;
const MAX_SLICE_ROUND_COUNT = 5;

interface OutboundBody {
  isEncrypted: boolean;
  body: Uint8Array;
  /** Replaces `body` if that does not fit in one write. */
  slicedBody?: Uint8Array;
}

/** The stop-and-wait sending side of one characteristic. */
export class BleV1Sender {
  private readonly mutex = new Mutex();
  private readonly waiter: ResponseWaiter<StatusPacket>;

  constructor(
    private readonly port: GattPort,
    private readonly uuid: string,
    private readonly host: TransportHost,
  ) {
    this.waiter = createSessionWaiter(host);
  }

  handlePacket(packet: StatusPacket): void {
    this.waiter.deliverMessage(packet);
  }

  sendBody({ isEncrypted, body, slicedBody = body }: OutboundBody): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        if (SINGLE_HEADER_BYTES + body.length <= this.port.maxWriteBytes) {
          await this.exchangePacket(encodeSingle(body, isEncrypted), ['accepted']);
        } else {
          await this.sendSlices(slicedBody, isEncrypted);
        }
      } catch (error) {
        // The band's keys, counter or channel state may now differ, and only a new link resets them.
        const bandError = toBandError(error);
        this.host.failSession(bandError);
        throw bandError;
      }
    });
  }

  private async sendSlices(body: Uint8Array, isEncrypted: boolean): Promise<void> {
    const slices = splitBytes(body, this.port.maxWriteBytes - SLICE_HEADER_BYTES).map(
      (data, index) => encodeSlice(index + 1, data),
    );
    await this.exchangePacket(encodeAnnouncement(slices.length, isEncrypted), ['ready']);
    let missingSlices = slices;
    for (let round = 1; round <= MAX_SLICE_ROUND_COUNT; round += 1) {
      const lastSlice = missingSlices.at(-1);
      if (!lastSlice) break;
      for (const slice of missingSlices.slice(0, -1)) await this.port.writePacket(this.uuid, slice);
      const { status, sliceIndexes } = await this.exchangePacket(lastSlice, ['complete', 'resend']);
      if (status === 'complete') return;
      missingSlices = slices.filter((_, index) => sliceIndexes.includes(index + 1));
    }
    throw new BandError('protocol-error', `Slices were not accepted: sliceCount=${slices.length}`);
  }

  private async exchangePacket(
    packet: Uint8Array,
    expectedStatuses: readonly StatusPacket['status'][],
  ): Promise<StatusPacket> {
    const response = await this.waiter.waitForResponse({
      requestName: `write uuid=${this.uuid}`,
      timeoutMs: STATUS_TIMEOUT_MS,
      matchResponse: (candidate) =>
        [...expectedStatuses, 'rejected'].includes(candidate.status) ? candidate : undefined,
      sendRequest: () => this.port.writePacket(this.uuid, packet),
    });
    if (response.status === 'rejected') {
      throw new BandError('rejected', `Band rejected a message: uuid=${this.uuid}`);
    }
    return response;
  }
}
