import { equalBytes } from '@noble/ciphers/utils.js';

import type { CancelTimer, Clock } from '../../platform/clock';
import { BandError, type BandErrorCode, toBandError } from '../band-error';
import {
  encodePhoneDescription,
  encodePhoneNonce,
  encodePhoneProof,
  type PhoneDescription,
} from './messages/auth-messages';
import type { Message, MessageOf } from './messages/decode-message';
import { deriveSessionKeys, encryptCcm, type SessionKeys } from './session-cipher';

export const NONCE_BYTES = 16;

const PROOF_BYTES = 32;
const RESPONSE_TIMEOUT_MS = 30_000;
const CONFIRMATION_TIMEOUT_MS = 120_000;

interface HandshakeOptions {
  authKey: Uint8Array;
  phoneNonce: Uint8Array;
  phone: PhoneDescription;
  clock: Pick<Clock, 'startTimer'>;
  /** What it means on this link that the band does not respond. */
  timeoutErrorCode: BandErrorCode;
  sendMessage: (plaintext: Uint8Array) => Promise<void>;
  onConfirmationRequested: () => void;
}

export function encodeProofMessage(keys: SessionKeys, phone: PhoneDescription): Uint8Array {
  const encryptedDescription = encryptCcm(keys.phone, 0, encodePhoneDescription(phone));
  return encodePhoneProof(keys.phoneProof, encryptedDescription);
}

/**
 * Mutual authentication. It handles each message synchronously, because the first encrypted frame
 * can arrive in the same read as the result.
 */
export class Handshake {
  /** Set when the band accepts the phone's proof. */
  acceptedKeys: SessionKeys | null = null;
  private derivedKeys: SessionKeys | null = null;
  private isAwaitingConfirmation = false;
  private cancelTimer: CancelTimer | null = null;
  private completion: { resolve: () => void; reject: (error: BandError) => void } | null = null;

  constructor(private readonly options: HandshakeOptions) {}

  run(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.completion = { resolve, reject };
      this.restartTimer(RESPONSE_TIMEOUT_MS, this.options.timeoutErrorCode);
      this.sendMessage(encodePhoneNonce(this.options.phoneNonce));
    });
  }

  handleMessage(message: Message): void {
    if (!this.completion) return;
    if (message.kind === 'bondConfirmation') this.handleConfirmationRequest();
    else if (message.kind === 'authChallenge') this.handleChallenge(message);
    else if (message.kind === 'authResult') this.handleResult(message.isAccepted);
    else if (message.kind === 'authError') {
      this.finish(new BandError('authentication-failed', `Auth error: code=${message.code}`));
    }
  }

  /** Settles `run`. Only the first call has an effect. */
  finish(error: BandError | null): void {
    this.cancelTimer?.();
    if (error) this.completion?.reject(error);
    else this.completion?.resolve();
    this.completion = null;
  }

  private handleConfirmationRequest(): void {
    if (this.isAwaitingConfirmation) return;
    this.isAwaitingConfirmation = true;
    this.restartTimer(CONFIRMATION_TIMEOUT_MS, 'timeout');
    this.options.onConfirmationRequested();
  }

  private handleChallenge({ bandNonce, bandProof }: MessageOf<'authChallenge'>): void {
    const isWellFormed = bandNonce.length === NONCE_BYTES && bandProof.length === PROOF_BYTES;
    if (this.derivedKeys || !isWellFormed) return;
    const { authKey, phoneNonce, phone } = this.options;
    const keys = deriveSessionKeys(authKey, phoneNonce, bandNonce);
    if (equalBytes(keys.bandProof, bandProof)) {
      this.derivedKeys = keys;
      this.sendMessage(encodeProofMessage(keys, phone));
    } else if (!this.isAwaitingConfirmation) {
      // While the band waits for a tap, its proof fails even with the correct key.
      this.finish(new BandError('wrong-key', 'bandProof does not match authKey'));
    }
  }

  private handleResult(isAccepted: boolean): void {
    if (!this.derivedKeys) return;
    if (isAccepted) this.acceptedKeys = this.derivedKeys;
    this.finish(isAccepted ? null : new BandError('authentication-failed', 'phoneProof refused'));
  }

  private sendMessage(plaintext: Uint8Array): void {
    this.options.sendMessage(plaintext).catch((error: unknown) => this.finish(toBandError(error)));
  }

  private restartTimer(timeoutMs: number, errorCode: BandErrorCode): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.startTimer(timeoutMs, () =>
      this.finish(new BandError(errorCode, `No handshake response: timeoutMs=${timeoutMs}`)),
    );
  }
}
