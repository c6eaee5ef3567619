import type { CancelTimer } from '../../../platform/clock';
import { BandError, toBandError } from '../../band-error';
import type { TransportHost } from './transport';
import { encodeV2Frame, FRAME_TYPES, PHONE_LINK_PARAMETERS, SEQUENCE_MODULUS } from './v2-frame';

const MAX_TIMEOUT_COUNT = 3;
// The band sends one NACK for every frame that follows a lost one.
const REPEATED_NACK_INTERVAL_MS = 2_500;

interface QueuedPayload {
  payload: Uint8Array;
  resolve: () => void;
  reject: (error: BandError) => void;
}

interface InFlightFrame extends QueuedPayload {
  sequenceNumber: number;
}

/** Go-back-N delivery of v2 data frames. A waiting message overtakes waiting upload parts. */
export class V2Sender {
  windowSize = 1;
  private readonly queues = { message: [] as QueuedPayload[], upload: [] as QueuedPayload[] };
  private readonly inFlightFrames: InFlightFrame[] = [];
  private nextSequenceNumber = 0;
  private pendingWriteCount = 0;
  private timeoutCount = 0;
  private lastNack: { sequenceNumber: number; receivedAtMs: number } | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly host: TransportHost,
    private readonly writeFrame: (frame: Uint8Array) => Promise<void>,
  ) {
    host.closures.subscribe(() => this.rejectAll());
  }

  /** Resolves when the band acknowledges the frame. */
  sendPayload(queueName: 'message' | 'upload', payload: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      this.queues[queueName].push({ payload, resolve, reject });
      this.fillWindow();
    });
  }

  handleAck(sequenceNumber: number): void {
    this.releaseFrames(this.findFrameIndex(sequenceNumber) + 1);
    this.fillWindow();
  }

  /** `sequenceNumber` is the one that the band expects next. */
  handleNack(sequenceNumber: number): void {
    const nowMs = this.host.clock.getNowMs();
    const isRepeat =
      this.lastNack?.sequenceNumber === sequenceNumber &&
      Math.abs(nowMs - this.lastNack.receivedAtMs) < REPEATED_NACK_INTERVAL_MS;
    const receivedCount =
      sequenceNumber === this.nextSequenceNumber
        ? this.inFlightFrames.length
        : this.findFrameIndex(sequenceNumber);
    if (isRepeat || receivedCount < 0) return;
    this.lastNack = { sequenceNumber, receivedAtMs: nowMs };
    this.releaseFrames(receivedCount);
    this.retransmitFrames();
    this.fillWindow();
  }

  private findFrameIndex(sequenceNumber: number): number {
    return this.inFlightFrames.findIndex((frame) => frame.sequenceNumber === sequenceNumber);
  }

  private releaseFrames(frameCount: number): void {
    if (frameCount === 0) return;
    for (const frame of this.inFlightFrames.splice(0, frameCount)) frame.resolve();
    this.timeoutCount = 0;
    this.restartTimer();
  }

  private fillWindow(): void {
    while (this.inFlightFrames.length < this.windowSize) {
      const queuedPayload = this.queues.message.shift() ?? this.queues.upload.shift();
      if (!queuedPayload) return;
      const frame = { ...queuedPayload, sequenceNumber: this.nextSequenceNumber };
      this.nextSequenceNumber = (this.nextSequenceNumber + 1) % SEQUENCE_MODULUS;
      this.inFlightFrames.push(frame);
      void this.transmitFrame(frame);
    }
  }

  private retransmitFrames(): void {
    for (const frame of this.inFlightFrames) void this.transmitFrame(frame);
  }

  /** Never rejects: a failed write leaves the stream in an unknown state, and ends the session. */
  private async transmitFrame({ sequenceNumber, payload }: InFlightFrame): Promise<void> {
    this.pendingWriteCount += 1;
    this.restartTimer();
    try {
      await this.writeFrame(encodeV2Frame(FRAME_TYPES.data, sequenceNumber, payload));
    } catch (error) {
      this.host.failSession(toBandError(error));
    }
    this.pendingWriteCount -= 1;
    this.restartTimer();
  }

  /** The timer excludes writing, because a large frame can take longer than it at a small MTU. */
  private restartTimer(): void {
    this.cancelTimer?.();
    const isWaiting = this.inFlightFrames.length > 0 && this.pendingWriteCount === 0;
    this.cancelTimer = isWaiting
      ? this.host.clock.startTimer(PHONE_LINK_PARAMETERS.timeoutMs, () => this.handleTimeout())
      : null;
  }

  private handleTimeout(): void {
    this.timeoutCount += 1;
    if (this.timeoutCount < MAX_TIMEOUT_COUNT) {
      this.retransmitFrames();
    } else {
      const message = `Frame was not acknowledged: timeoutCount=${this.timeoutCount}`;
      this.host.failSession(new BandError('timeout', message));
    }
  }

  private rejectAll(): void {
    const error = new BandError('disconnected', 'Session closed before the acknowledgement');
    for (const entries of [this.inFlightFrames, this.queues.message, this.queues.upload]) {
      for (const entry of entries.splice(0)) entry.reject(error);
    }
    this.restartTimer();
  }
}
