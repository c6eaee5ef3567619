import type { Clock } from '../../../platform/clock';
import type { Subscribable } from '../../../platform/emitter';
import type { BandError } from '../../band-error';
import { ResponseWaiter } from '../../response-waiter';
import type { SessionKeys } from '../session-cipher';

/** The connection, as a transport sees it. */
export interface TransportHost {
  readonly clock: Pick<Clock, 'getNowMs' | 'startTimer'>;
  /** Emits when the session ends. A transport then cancels its timers and rejects its sends. */
  readonly closures: Subscribable<void>;
  /** Null until the handshake succeeds. */
  getKeys(): SessionKeys | null;
  /** `isRepeat` marks a probable second copy, on a transport that cannot tell for certain. */
  deliverMessage(plaintext: Uint8Array, isRepeat: boolean): void;
  failSession(error: BandError): void;
}

/** Each send resolves when the band acknowledges it; on SPP v1, when it is written. */
export interface Transport {
  readonly hasAcknowledgements: boolean;
  /** The number of upload parts that may be unacknowledged at once. */
  readonly uploadWindowSize: number;
  /** Resolves when the handshake can begin. */
  start(): Promise<void>;
  sendHandshakeMessage(plaintext: Uint8Array): Promise<void>;
  sendMessage(plaintext: Uint8Array, keys: SessionKeys): Promise<void>;
  sendUploadPart(part: Uint8Array, keys: SessionKeys): Promise<void>;
  getMaxPartBytes(chunkSize: number): number;
}

export function createSessionWaiter<Message>(host: TransportHost): ResponseWaiter<Message> {
  const waiter = new ResponseWaiter<Message>(host.clock);
  host.closures.subscribe(() => waiter.close());
  return waiter;
}
