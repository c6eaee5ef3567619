import { equalBytes } from '@noble/ciphers/utils.js';

import {
  decryptCcm,
  deriveSessionKeys,
  type SessionKeys,
} from '../../../src/band/xiaomi/session-cipher';
import type { BandHardware, BandInput, FirmwareSession } from '../band-firmware';
import { ALARM_HANDLERS } from './alarm-commands';
import type { BandTransport, TransportClient } from './band-transport';
import type { BandMemory, CommandContext, CommandHandlers } from './command-context';
import { NOTIFICATION_HANDLERS } from './notification-commands';
import { reportInput } from './report-input';
import { createSystemHandlers } from './system-commands';
import { UploadCommands } from './upload-commands';
import { createVibrationHandlers } from './vibration-commands';
import { buildMessage, buildUnsupportedStatus, WireMessage } from './wire-message';

const NONCE_BYTES = 16;
const PLATFORM_ANDROID = 0;
const INITIAL_VOLUME_PERCENT = 50;

/** The band's handshake and command dispatch for one link, above any transport. */
export class MessageSession<Transport extends BandTransport>
  implements TransportClient, FirmwareSession
{
  readonly transport: Transport;
  /** The official app's handshake has replaced the keys, so the band ignores this app's writes. */
  isTakenOver = false;
  private readonly context: CommandContext;
  private readonly uploads: UploadCommands;
  private readonly handlers: CommandHandlers;
  private offeredKeys: SessionKeys | null = null;
  private keys: SessionKeys | null = null;

  constructor(
    private readonly hardware: BandHardware,
    memory: BandMemory,
    createTransport: (client: TransportClient) => Transport,
  ) {
    this.transport = createTransport(this);
    this.context = {
      hardware,
      memory,
      volumePercent: INITIAL_VOLUME_PERCENT,
      sendMessage: (commandId, ...payload) =>
        this.transport.sendMessage(buildMessage(commandId, ...payload), this.keys),
      sendUnsupportedStatus: (commandId) =>
        this.transport.sendMessage(buildUnsupportedStatus(commandId), this.keys),
    };
    this.uploads = new UploadCommands(this.context, this.transport);
    this.handlers = {
      ...ALARM_HANDLERS,
      ...NOTIFICATION_HANDLERS,
      ...createSystemHandlers(),
      ...createVibrationHandlers(hardware.model.id),
      ...this.uploads.handlers,
    };
  }

  get isAuthenticated(): boolean {
    return this.keys !== null;
  }

  requireKeys(): SessionKeys {
    if (!this.keys) throw new Error('Command precedes authentication');
    return this.keys;
  }

  handleMessage(plaintext: Uint8Array, isEncrypted: boolean): void {
    const envelope = new WireMessage(plaintext);
    const service = envelope.readNumber(1);
    const commandId = `${service}/${envelope.readNumber(2)}`;
    const [payload = new WireMessage()] = envelope.readMessages(service + 2);
    const handler = this.handlers[commandId];
    if (isEncrypted && handler) handler(payload, this.context);
    else if (!isEncrypted && commandId === '1/26') this.handlePhoneNonce(payload.readMessage(30));
    else if (!isEncrypted && commandId === '1/27') this.handlePhoneProof(payload.readMessage(32));
    else throw new Error(`Unexpected command: id=${commandId}, isEncrypted=${String(isEncrypted)}`);
  }

  handleUploadPart(part: Uint8Array): void {
    this.uploads.handlePart(part);
  }

  handleInput(input: BandInput): void {
    if (this.isTakenOver) return;
    if (input.type === 'connectOfficialApp') {
      this.isTakenOver = true;
      this.transport.answerOfficialApp?.();
      this.sendChallenge(this.hardware.getRandomBytes(NONCE_BYTES));
    } else if (this.keys) {
      reportInput(input, this.context);
    }
  }

  dispose(): void {
    this.transport.dispose?.();
    this.uploads.retainPartialUpload();
  }

  private handlePhoneNonce(fields: WireMessage): void {
    const phoneNonce = fields.readBytes(1);
    if (phoneNonce.length !== NONCE_BYTES) {
      throw new RangeError(
        `phoneNonce must be ${NONCE_BYTES} bytes, received ${phoneNonce.length}`,
      );
    }
    // A band that serves the official app acknowledges the write and does not answer it.
    if (!this.hardware.isOfficialAppConnected) this.sendChallenge(phoneNonce);
  }

  private sendChallenge(phoneNonce: Uint8Array): void {
    const bandNonce = this.hardware.getRandomBytes(NONCE_BYTES);
    this.keys = null;
    this.offeredKeys = deriveSessionKeys(this.hardware.authKey, phoneNonce, bandNonce);
    const proofField = [2, this.offeredKeys.bandProof] as const;
    this.context.sendMessage('1/26', [31, [[1, bandNonce], proofField]]);
  }

  private handlePhoneProof(fields: WireMessage): void {
    const keys = this.offeredKeys;
    if (!keys || !equalBytes(fields.readBytes(1), keys.phoneProof)) {
      this.context.sendMessage('1/27', [33, [[1, 0]]]);
      throw new Error('phoneProof mismatch');
    }
    const phoneInfo = decryptCcm(keys.phone, 0, fields.readBytes(2));
    if (!phoneInfo || new WireMessage(phoneInfo).readNumber(1) !== PLATFORM_ANDROID) {
      throw new Error('Phone info does not decrypt to the Android platform');
    }
    this.context.sendMessage('1/27', [33, [[1, 1]]]);
    this.keys = keys;
  }
}
