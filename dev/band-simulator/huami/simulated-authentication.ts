import { ecb } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';

import type { BandHardware } from '../band-firmware';
import { buildPayload } from '../build-payload';
import { PayloadParser } from '../payload-parser';
import { getGeneration } from './generation';

const STATUS_SUCCESS = 0x01;
const STATUS_TRANSPORT_REQUIRED = 0x07;

/** The band's side of the classic handshake, for one link. */
export class SimulatedAuthentication {
  isAuthenticated = false;
  private challenge: Uint8Array | null = null;

  constructor(
    private readonly hardware: BandHardware,
    private readonly requiresTransport: boolean,
  ) {}

  /** Returns the reply. */
  handleCommand(bytes: Uint8Array): Uint8Array {
    const generation = getGeneration(this.hardware.model.id);
    const hasServerKey = generation >= 4;
    const parser = new PayloadParser(bytes);
    const opcode = parser.readUint8();
    parser.expectBytes(generation === 2 ? 0x08 : 0x00);

    if (opcode === (hasServerKey ? 0x82 : 0x02)) {
      if (hasServerKey) parser.expectBytes(0x02, 0x01, 0x00);
      parser.expectEnd();
      this.challenge = this.hardware.getRandomBytes(16);
      return buildPayload(0x10, opcode, STATUS_SUCCESS, this.challenge);
    }
    if (opcode === (hasServerKey ? 0x83 : 0x03)) {
      if (this.requiresTransport) return buildPayload(0x10, opcode, STATUS_TRANSPORT_REQUIRED);
      this.isAuthenticated = this.verifyProof(parser.readBytes());
      const wrongKeyStatus = hasServerKey ? 0x08 : 0x04;
      return buildPayload(0x10, opcode, this.isAuthenticated ? STATUS_SUCCESS : wrongKeyStatus);
    }
    throw new Error(`Unknown auth command: opcode=${opcode}`);
  }

  private verifyProof(proof: Uint8Array): boolean {
    const { challenge } = this;
    if (!challenge) throw new Error('Proof without a challenge');
    this.challenge = null;
    const cipher = ecb(this.hardware.authKey, { disablePadding: true });
    return equalBytes(proof, cipher.encrypt(challenge));
  }
}
