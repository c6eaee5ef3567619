import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import { deriveSharedPoint, generateKeyPair } from '../../../src/band/huami-2021/ecdh';
import { encryptAes } from '../../../src/band/huami-2021/message-cipher';
import type { BandHardware } from '../band-firmware';
import { PayloadParser } from '../payload-parser';

const COMMAND_EXCHANGE_KEYS = 0x04;
const COMMAND_PROVE_KEYS = 0x05;
const REPLY_PREFIX = 0x10;
const STATUS_SUCCESS = 0x01;
const STATUS_WRONG_KEY = 0x25;

export interface SimulatedSession {
  key: Uint8Array;
  phoneSequence: number;
  bandSequence: number;
}

/** The band's side of the ECDH handshake. Each method returns the payload that the band sends. */
export class SimulatedHandshake {
  /** Null until a client has proved that it holds the auth key. */
  session: SimulatedSession | null = null;
  private challenge: { nonce: Uint8Array; session: SimulatedSession } | null = null;

  constructor(private readonly hardware: BandHardware) {}

  handleCommand(payload: Uint8Array): Uint8Array {
    const parser = new PayloadParser(payload);
    const command = parser.readUint8();
    if (command === COMMAND_EXCHANGE_KEYS) return this.exchangeKeys(parser);
    if (command === COMMAND_PROVE_KEYS) return this.verifyProof(parser);
    throw new Error(`Unknown handshake command: command=${command}`);
  }

  /** The official app authenticates, which replaces the session key. */
  acceptOfficialApp(): Uint8Array {
    this.challenge = null;
    this.session = { key: this.hardware.getRandomBytes(16), phoneSequence: 0, bandSequence: 0 };
    return Uint8Array.of(REPLY_PREFIX, COMMAND_PROVE_KEYS, STATUS_SUCCESS);
  }

  private exchangeKeys(parser: PayloadParser): Uint8Array {
    parser.expectBytes(0x02, 0x00, 0x02);
    const phonePublicKey = parser.readBytes(48);
    parser.expectEnd();

    const keyPair = generateKeyPair(this.hardware);
    const sharedPoint = new PayloadParser(deriveSharedPoint(keyPair, phonePublicKey));
    const phoneSequence = sharedPoint.readUint32();
    const bandSequence = sharedPoint.readUint32();
    const key = this.hardware.authKey.map((byte) => byte ^ sharedPoint.readUint8());
    const nonce = this.hardware.getRandomBytes(16);
    this.session = null;
    this.challenge = { nonce, session: { key, phoneSequence, bandSequence } };
    const header = Uint8Array.of(REPLY_PREFIX, COMMAND_EXCHANGE_KEYS, STATUS_SUCCESS);
    return concatBytes(header, nonce, keyPair.publicKey);
  }

  private verifyProof(parser: PayloadParser): Uint8Array {
    const authKeyProof = parser.readBytes(16);
    const sessionKeyProof = parser.readBytes(16);
    parser.expectEnd();

    const { challenge } = this;
    this.challenge = null;
    const isValid =
      challenge !== null &&
      equalBytes(authKeyProof, encryptAes(this.hardware.authKey, challenge.nonce)) &&
      equalBytes(sessionKeyProof, encryptAes(challenge.session.key, challenge.nonce));
    if (isValid) this.session = challenge.session;
    const status = isValid ? STATUS_SUCCESS : STATUS_WRONG_KEY;
    return Uint8Array.of(REPLY_PREFIX, COMMAND_PROVE_KEYS, status);
  }
}
