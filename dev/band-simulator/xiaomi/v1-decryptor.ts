import { decryptCcm } from '../../../src/band/xiaomi/session-cipher';
import { PayloadParser } from '../payload-parser';
import type { TransportClient } from './band-transport';

/** Decrypts for both v1 transports, and rejects a bad tag or a reused counter. */
export class V1Decryptor {
  private lastCounter = 0;

  constructor(private readonly client: TransportClient) {}

  decryptMessage(body: Uint8Array): Uint8Array {
    const parser = new PayloadParser(body);
    const counter = parser.readUint16();
    if (counter <= this.lastCounter) {
      throw new Error(`counter must exceed ${this.lastCounter}, received ${counter}`);
    }
    const plaintext = this.decryptWithCounter(counter, parser.readBytes());
    this.lastCounter = counter;
    return plaintext;
  }

  decryptUploadPart(ciphertext: Uint8Array): Uint8Array {
    return this.decryptWithCounter(0, ciphertext);
  }

  private decryptWithCounter(counter: number, ciphertext: Uint8Array): Uint8Array {
    const plaintext = decryptCcm(this.client.requireKeys().phone, counter, ciphertext);
    if (!plaintext) throw new Error(`CCM tag mismatch: counter=${counter}`);
    return plaintext;
  }
}
