import { ecb } from '@noble/ciphers/aes.js';

import type { Clock } from '../../platform/clock';
import { BandError } from '../band-error';
import { joinBytes, parseBytes } from '../bytes';
import { ResponseWaiter, retryOnceAfterTimeout } from '../response-waiter';
import type { HuamiLink } from './huami-link';
import type { HuamiProfile } from './huami-profiles';

const REPLY_PREFIX = 0x10;
const OPCODE_MASK = 0x0f;
const OPCODE_CHALLENGE = 0x02;
const OPCODE_PROOF = 0x03;
const STATUS_SUCCESS = 0x01;
const WRONG_KEY_STATUSES = [0x04, 0x08];
const CHALLENGE_BYTES = 16;
const STEP_TIMEOUT_MS = 5_000;

interface AuthReply {
  status: number;
  challenge: Uint8Array;
}

/** Returns undefined unless `bytes` is a complete reply to `opcode`. */
export function decodeAuthReply(bytes: Uint8Array, opcode: number): AuthReply | undefined {
  return parseBytes(bytes, (reader) => {
    if (reader.readUint8() !== REPLY_PREFIX) return undefined;
    if ((reader.readUint8() & OPCODE_MASK) !== opcode) return undefined;
    const status = reader.readUint8();
    const hasChallenge = opcode === OPCODE_CHALLENGE && status === STATUS_SUCCESS;
    return { status, challenge: reader.readBytes(hasChallenge ? CHALLENGE_BYTES : 0) };
  });
}

/** Proves the key by encrypting a challenge. It never installs a key. */
export class ClassicHandshake {
  private readonly responseWaiter: ResponseWaiter<Uint8Array>;

  constructor(
    private readonly link: HuamiLink,
    private readonly profile: HuamiProfile,
    clock: Clock,
  ) {
    this.responseWaiter = new ResponseWaiter(clock);
  }

  subscribe(): void {
    this.link.subscribe('auth', (bytes) => this.responseWaiter.deliverMessage(bytes));
  }

  async authenticate(authKey: Uint8Array): Promise<void> {
    const { status: challengeStatus, challenge } = await this.requestChallenge();
    if (challengeStatus !== STATUS_SUCCESS) {
      throw new BandError('authentication-failed', `Challenge refused: status=${challengeStatus}`);
    }
    const proof = ecb(authKey, { disablePadding: true }).encrypt(challenge);
    const proofCommand = joinBytes(...this.profile.proofPrefix, proof);
    const { status } = await this.sendCommand(OPCODE_PROOF, proofCommand);
    if (status === STATUS_SUCCESS) return;
    const code = WRONG_KEY_STATUSES.includes(status) ? 'wrong-key' : 'authentication-failed';
    throw new BandError(code, `Proof refused: status=${status}`);
  }

  dispose(): void {
    this.responseWaiter.close();
  }

  private requestChallenge(): Promise<AuthReply> {
    const command = Uint8Array.from(this.profile.challengeCommand);
    return retryOnceAfterTimeout(() => this.sendCommand(OPCODE_CHALLENGE, command));
  }

  private sendCommand(opcode: number, command: Uint8Array): Promise<AuthReply> {
    return this.responseWaiter.waitForResponse({
      requestName: `auth opcode ${opcode}`,
      timeoutMs: STEP_TIMEOUT_MS,
      matchResponse: (bytes) => decodeAuthReply(bytes, opcode),
      sendRequest: () => this.link.write('auth', command),
    });
  }
}
