import { Mutex } from 'async-mutex';

import type { GattLink } from '../../platform/bluetooth';
import type { Clock } from '../../platform/clock';
import { Emitter, type Unsubscribe } from '../../platform/emitter';
import { BandError } from '../band-error';
import { createHuamiUuid, DEFAULT_MTU } from '../gatt-profile';
import { writeCharacteristic } from '../gatt-requests';
import { ResponseWaiter } from '../response-waiter';
import type { KeyPair } from './ecdh';
import { FrameDecoder } from './frame-decoder';
import { FrameEncoder } from './frame-encoder';
import {
  decodeHandshakeReply,
  HANDSHAKE_ENDPOINT,
  type HandshakeReply,
  runHandshake,
} from './handshake';
import type { OutgoingMessage, TransportMessage } from './transport-message';

const WRITE_UUID = createHuamiUuid('0016');
/** The band notifies its frames here, and the phone writes its acks here. */
const NOTIFY_UUID = createHuamiUuid('0017');

const RESPONSE_TIMEOUT_MS = 5_000;
const HANDSHAKE_STEP_TIMEOUT_MS = 20_000;

/** Exchanges messages with a band over one link: Mi Band 6 on newer firmware, and Zepp OS. */
export class Huami2021Transport {
  /** Messages that answer no pending request. */
  readonly messages = new Emitter<TransportMessage>();
  /** Emits `official-app-conflict` once, when another app has replaced the band's session key. */
  readonly failures = new Emitter<BandError>();

  private mtu = DEFAULT_MTU;
  private isDisposed = false;
  private conflictError: BandError | null = null;
  private unsubscribeFrames: Unsubscribe | null = null;
  private readonly encoder = new FrameEncoder();
  private readonly decoder = new FrameDecoder();
  private readonly sendMutex = new Mutex();
  private readonly responseWaiter: ResponseWaiter<TransportMessage>;

  constructor(
    private readonly link: GattLink,
    clock: Pick<Clock, 'startTimer'>,
  ) {
    this.responseWaiter = new ResponseWaiter(clock);
  }

  /** Throws `protocol-error` if the band lacks the transport's characteristics. */
  subscribe(): void {
    if (this.isDisposed) return;
    const missingUuid = [WRITE_UUID, NOTIFY_UUID].find(
      (uuid) => !this.link.hasCharacteristic(uuid),
    );
    if (missingUuid) {
      throw new BandError('protocol-error', `Characteristic is missing: uuid=${missingUuid}`);
    }
    this.unsubscribeFrames ??= this.link.subscribe(NOTIFY_UUID, (frame) => this.handleFrame(frame));
  }

  unsubscribe(): void {
    this.unsubscribeFrames?.();
    this.unsubscribeFrames = null;
  }

  /** Call this after `authenticate`: the band expects the handshake at the default MTU. */
  setMtu(mtu: number): void {
    this.mtu = mtu;
  }

  async authenticate(authKey: Uint8Array, keyPair: KeyPair): Promise<void> {
    const sendCommand = (payload: Uint8Array) => this.sendHandshakeCommand(payload);
    const secrets = await runHandshake(authKey, keyPair, sendCommand).finally(() => {
      // Beside another app's handshake, neither a success nor a refused key can be trusted.
      if (this.conflictError) throw this.conflictError;
    });
    this.encoder.startEncryption(secrets);
    this.decoder.sessionKey = secrets.sessionKey;
  }

  /** Resolves when every frame is written. The frames of two messages never interleave. */
  sendMessage(message: OutgoingMessage): Promise<void> {
    return this.sendMutex.runExclusive(async () => {
      for (const frame of this.encoder.encodeMessage(message, this.mtu)) {
        await writeCharacteristic(this.link, WRITE_UUID, frame);
      }
    });
  }

  /** `matchResponse` sees each payload on the same endpoint, and returns undefined to skip it. */
  sendRequest<Response>(
    message: OutgoingMessage,
    matchResponse: (payload: Uint8Array) => Response | undefined,
    timeoutMs = RESPONSE_TIMEOUT_MS,
  ): Promise<Response> {
    return this.responseWaiter.waitForResponse({
      requestName: `endpoint ${message.endpoint} opcode ${message.payload[0] ?? 0}`,
      timeoutMs,
      matchResponse: ({ endpoint, payload }) =>
        endpoint === message.endpoint ? matchResponse(payload) : undefined,
      sendRequest: () => this.sendMessage(message),
    });
  }

  /** Rejects pending and future requests with `disconnected`. */
  dispose(): void {
    this.isDisposed = true;
    this.unsubscribe();
    this.responseWaiter.close();
  }

  private sendHandshakeCommand(payload: Uint8Array): Promise<HandshakeReply> {
    const matchReply = (replyPayload: Uint8Array) => {
      const reply = decodeHandshakeReply(replyPayload);
      return reply?.command === payload[0] ? reply : undefined;
    };
    const message = { endpoint: HANDSHAKE_ENDPOINT, payload, isEncrypted: false };
    return this.sendRequest(message, matchReply, HANDSHAKE_STEP_TIMEOUT_MS);
  }

  private handleFrame(frame: Uint8Array): void {
    const { ack, message, hasKeyMismatch } = this.decoder.decodeFrame(frame);
    // The band does not wait for acks, and the link reports its own loss, so a failure is ignored.
    if (ack) writeCharacteristic(this.link, NOTIFY_UUID, ack).catch(() => undefined);
    if (hasKeyMismatch) this.reportConflict('Message is encrypted with another session key');
    if (!message || this.responseWaiter.deliverMessage(message)) return;

    if (message.endpoint !== HANDSHAKE_ENDPOINT) {
      this.messages.emit(message);
    } else if (decodeHandshakeReply(message.payload)) {
      this.reportConflict('Band answered a handshake that this app did not start');
    }
  }

  private reportConflict(description: string): void {
    if (this.conflictError) return;
    this.conflictError = new BandError('official-app-conflict', description);
    this.failures.emit(this.conflictError);
  }
}
