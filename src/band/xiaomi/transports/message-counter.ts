import { BandError } from '../../band-error';
import { encodeUint16, joinBytes } from '../../bytes';
import { encryptCcm, type SessionKeys } from '../session-cipher';
import type { TransportHost } from './transport';

const MAX_COUNTER = 0xffff;

/** Numbers and encrypts the messages of both v1 transports. */
export class MessageCounter {
  private counter = 0;

  constructor(private readonly host: Pick<TransportHost, 'failSession'>) {}

  /** Returns the counter followed by the ciphertext. An exhausted counter ends the session. */
  encryptMessage(plaintext: Uint8Array, keys: SessionKeys): Uint8Array {
    if (this.counter === MAX_COUNTER) {
      const error = new BandError('disconnected', `Message counter reached ${MAX_COUNTER}`);
      this.host.failSession(error);
      throw error;
    }
    this.counter += 1;
    return joinBytes(encodeUint16(this.counter), encryptCcm(keys.phone, this.counter, plaintext));
  }
}
