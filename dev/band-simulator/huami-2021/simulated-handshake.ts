import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import { deriveSharedPoint, generateKeyPair } from '../../../src/band/huami-2021/ecdh';
import { encryptAes } from '../../../src/band/huami-2021/message-cipher';
import type { BandHardware } from '../band-firmware';
import { PayloadReader } from '../huami-common/payload-reader';
import { assertBytes } from './payload-checks';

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
    const reader = new PayloadReader(payload);
    const command = reader.readUint(1);
    if (command === COMMAND_EXCHANGE_KEYS) return this.exchangeKeys(reader);
    if (command === COMMAND_PROVE_KEYS) return this.verifyProof(reader);
    throw new Error(`Unknown handshake command: command=${command}`);
  }

  /** The official app authenticates, which replaces the session key. */
  acceptOfficialApp(): Uint8Array {
    this.challenge = null;
    this.session = { key: this.hardware.getRandomBytes(16), phoneSequence: 0, bandSequence: 0 };
    return Uint8Array.of(REPLY_PREFIX, COMMAND_PROVE_KEYS, STATUS_SUCCESS);
  }

  private exchangeKeys(reader: PayloadReader): Uint8Array {
    assertBytes(reader, 0x02, 0x00, 0x02);
    const phonePublicKey = reader.readBytes(48);
    reader.assertEnd();

    const keyPair = generateKeyPair(this.hardware);
    const sharedPoint = new PayloadReader(deriveSharedPoint(keyPair, phonePublicKey));
    const phoneSequence = sharedPoint.readUint(4);
    const bandSequence = sharedPoint.readUint(4);
    const key = this.hardware.authKey.map((byte) => byte ^ sharedPoint.readUint(1));
    const nonce = this.hardware.getRandomBytes(16);
    this.session = null;
    this.challenge = { nonce, session: { key, phoneSequence, bandSequence } };
    const header = Uint8Array.of(REPLY_PREFIX, COMMAND_EXCHANGE_KEYS, STATUS_SUCCESS);
    return concatBytes(header, nonce, keyPair.publicKey);
  }

  private verifyProof(reader: PayloadReader): Uint8Array {
    const authKeyProof = reader.readBytes(16);
    const sessionKeyProof = reader.readBytes(16);
    reader.assertEnd();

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
