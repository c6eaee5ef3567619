import { equalBytes } from '@noble/ciphers/utils.js';

import type { CancelTimer } from '../../../platform/clock';
import { toBandError } from '../../band-error';
import { joinBytes } from '../../bytes';
import { decryptCcm } from '../session-cipher';
import {
  type DataPacket,
  encodeSingleAccepted,
  encodeSliceStatus,
  SINGLE_HEADER_BYTES,
  SLICE_HEADER_BYTES,
} from './ble-v1-packet';
import type { GattPort } from './gatt-port';
import type { TransportHost } from './transport';

const SLICE_TIMEOUT_MS = 5_000;
const MAX_RESEND_REQUEST_COUNT = 3;
// Holds the protocol's largest message, 16 KiB, at the minimum MTU.
const MAX_SLICE_COUNT = 1024;

interface PartialMessage {
  isEncrypted: boolean;
  slices: (Uint8Array | null)[];
  resendRequestCount: number;
}

interface ReceiverOptions {
  port: GattPort;
  uuid: string;
  host: TransportHost;
  /** False for a channel whose content is acknowledged and discarded. */
  carriesMessages: boolean;
}

/** The stop-and-wait receiving side of one characteristic. */
export class BleV1Receiver {
  private partialMessage: PartialMessage | null = null;
  private unacknowledgedBody: Uint8Array | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: ReceiverOptions) {
    options.host.closures.subscribe(() => this.setPartialMessage(null));
  }

  handlePacket(packet: DataPacket): void {
    if (packet.type === 'single') {
      this.acceptBody(packet.body, packet.isEncrypted, encodeSingleAccepted());
    } else if (packet.type === 'announcement') {
      this.handleAnnouncement(packet.sliceCount, packet.isEncrypted);
    } else {
      this.handleSlice(packet.sliceIndex, packet.data);
    }
  }

  private handleAnnouncement(sliceCount: number, isEncrypted: boolean): void {
    if (sliceCount === 0 || sliceCount > MAX_SLICE_COUNT) {
      void this.writeStatus(encodeSliceStatus('rejected'));
      return;
    }
    const slices = Array.from({ length: sliceCount }, () => null);
    this.setPartialMessage({ isEncrypted, slices, resendRequestCount: 0 });
    void this.writeStatus(encodeSliceStatus('ready'));
  }

  private handleSlice(sliceIndex: number, data: Uint8Array): void {
    const message = this.partialMessage;
    if (message?.slices[sliceIndex - 1] !== null) return;
    const { slices, isEncrypted } = message;
    slices[sliceIndex - 1] = data;
    if (slices.every((slice) => slice !== null)) {
      this.setPartialMessage(null);
      this.acceptBody(joinBytes(...slices), isEncrypted, encodeSliceStatus('complete'));
    } else {
      this.setPartialMessage(message);
    }
  }

  /** Also restarts the wait for the next slice. */
  private setPartialMessage(message: PartialMessage | null): void {
    const { clock } = this.options.host;
    this.partialMessage = message;
    this.cancelTimer?.();
    this.cancelTimer =
      message && clock.startTimer(SLICE_TIMEOUT_MS, () => this.requestMissingSlices(message));
  }

  private requestMissingSlices(message: PartialMessage): void {
    if (message.resendRequestCount === MAX_RESEND_REQUEST_COUNT) {
      this.setPartialMessage(null);
      void this.writeStatus(encodeSliceStatus('rejected'));
      return;
    }
    const { maxWriteBytes } = this.options.port;
    const maxIndexCount = Math.floor((maxWriteBytes - SINGLE_HEADER_BYTES) / SLICE_HEADER_BYTES);
    const missingIndexes = message.slices.flatMap((slice, index) => (slice ? [] : [index + 1]));
    this.setPartialMessage({ ...message, resendRequestCount: message.resendRequestCount + 1 });
    void this.writeStatus(encodeSliceStatus('resend', missingIndexes.slice(0, maxIndexCount)));
  }

  /**
   * Messages from the band have no counter, so two equal key presses have equal bytes. But the band
   * sends its next message only after the acknowledgement, so an earlier copy is a repeat.
   */
  private acceptBody(body: Uint8Array, isEncrypted: boolean, acknowledgement: Uint8Array): void {
    const { host, carriesMessages } = this.options;
    const isRepeat = this.unacknowledgedBody !== null && equalBytes(this.unacknowledgedBody, body);
    this.unacknowledgedBody = body;
    void this.writeStatus(acknowledgement).then(() => {
      if (this.unacknowledgedBody === body) this.unacknowledgedBody = null;
    });
    if (!carriesMessages) return;
    const keys = host.getKeys();
    const plaintext = isEncrypted ? keys && decryptCcm(keys.band, 0, body) : body;
    if (plaintext) host.deliverMessage(plaintext, isRepeat);
  }

  /** Never rejects: a failed write ends the session. */
  private writeStatus(packet: Uint8Array): Promise<void> {
    const { port, uuid, host } = this.options;
    return port
      .writePacket(uuid, packet)
      .catch((error: unknown) => host.failSession(toBandError(error)));
  }
}
