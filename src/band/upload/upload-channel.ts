import type { GattLink, WriteType } from '../../platform/bluetooth';
import type { Clock } from '../../platform/clock';
import type { Unsubscribe } from '../../platform/emitter';
import { BandError, throwBandError } from '../band-error';
import { joinBytes } from '../bytes';
import { createHuamiUuid } from '../gatt-profile';
import { requestPriority, writeCharacteristic } from '../gatt-requests';
import { readFirmwareVersion } from '../huami-common/device-information';
import { ResponseWaiter } from '../response-waiter';
import { UploadError, type UploadErrorCode } from './upload-error';

export const TYPE_CODE_FIRMWARE = 0x00;
export const COMMIT_TIMEOUT_MS = 120_000;

const CONTROL_UUID = createHuamiUuid('1531');
const DATA_UUID = createHuamiUuid('1532');

const REPLY_TIMEOUT_MS = 30_000;
const REPLY_PREFIX = 0x10;
const STATUS_SUCCESS = 0x01;
const OPCODE_REBOOT = 0x05;

const STATUS_ERROR_CODES: Partial<Record<number, UploadErrorCode>> = {
  0x21: 'band-busy',
  0x22: 'band-battery-low',
  0x47: 'storage-full',
  0x51: 'unsupported-file',
};

/** The upload service of Huami and Zepp OS bands. A reply is 10, the opcode, then its fields. */
export class UploadChannel {
  /** By opcode. A reply is kept, because it can arrive before the procedure waits for it. */
  private readonly latestReplies = new Map<number, Uint8Array>();
  private readonly responseWaiter: ResponseWaiter<number>;
  private unsubscribeReplies: Unsubscribe | null = null;

  constructor(
    private readonly link: GattLink,
    clock: Pick<Clock, 'startTimer'>,
  ) {
    this.responseWaiter = new ResponseWaiter(clock);
  }

  /** Runs `procedure` at high connection priority, with the band's replies subscribed. */
  async runUpload(procedure: () => Promise<void>): Promise<void> {
    if (!this.link.hasCharacteristic(CONTROL_UUID)) {
      throw new BandError('protocol-error', `Characteristic is missing: uuid=${CONTROL_UUID}`);
    }
    this.unsubscribeReplies ??= this.link.subscribe(CONTROL_UUID, (reply) =>
      this.storeReply(reply),
    );
    // This read gives the subscription time to take effect.
    await readFirmwareVersion(this.link).catch(throwBandError);
    await requestPriority(this.link, 'high');
    try {
      await procedure();
    } finally {
      await requestPriority(this.link, 'balanced');
    }
  }

  /** Not for a link shared with the official app, whose subscription would end too. */
  unsubscribe(): void {
    this.unsubscribeReplies?.();
    this.unsubscribeReplies = null;
  }

  /** Rejects pending and future waits with `disconnected`. */
  dispose(): void {
    this.responseWaiter.close();
  }

  /** Resolves with the fields after the status. Rejects with an UploadError for a failure status. */
  async sendCommand(
    opcode: number,
    parameters?: Uint8Array,
    timeoutMs?: number,
  ): Promise<Uint8Array> {
    await this.writeCommand(opcode, parameters);
    const fields = await this.waitForReply(opcode, timeoutMs);
    assertSuccessStatus(opcode, fields);
    return fields.subarray(1);
  }

  writeCommand(opcode: number, parameters: Uint8Array = new Uint8Array()): Promise<void> {
    this.discardReply(opcode);
    return this.writeBytes(CONTROL_UUID, joinBytes(opcode, parameters), 'with-response');
  }

  writeData(packet: Uint8Array): Promise<void> {
    return this.writeBytes(DATA_UUID, packet, 'without-response');
  }

  discardReply(opcode: number): void {
    this.latestReplies.delete(opcode);
  }

  /** Resolves with the fields of the latest reply to `opcode`, and waits if there is none yet. */
  async waitForReply(opcode: number, timeoutMs = REPLY_TIMEOUT_MS): Promise<Uint8Array> {
    const matchResponse = () => this.latestReplies.get(opcode);
    const requestName = `upload opcode ${opcode}`;
    return (
      matchResponse() ??
      this.responseWaiter.waitForResponse({ requestName, timeoutMs, matchResponse })
    );
  }

  /** Throws an UploadError if the band has already answered `opcode` with a failure status. */
  assertNotRefused(opcode: number): void {
    const fields = this.latestReplies.get(opcode);
    if (fields) assertSuccessStatus(opcode, fields);
  }

  /** The band may drop the link before it answers. */
  async rebootBand(): Promise<void> {
    try {
      await this.sendCommand(OPCODE_REBOOT);
    } catch (error) {
      if (!(error instanceof BandError && error.code === 'disconnected')) throw error;
    }
  }

  private storeReply(reply: Uint8Array): void {
    const [prefix, opcode, firstField] = reply;
    if (prefix !== REPLY_PREFIX || opcode === undefined || firstField === undefined) return;
    this.latestReplies.set(opcode, reply.subarray(2));
    this.responseWaiter.deliverMessage(opcode);
  }

  private writeBytes(uuid: string, bytes: Uint8Array, preferredType: WriteType): Promise<void> {
    return writeCharacteristic(this.link, uuid, bytes, preferredType).catch(throwBandError);
  }
}

function assertSuccessStatus(opcode: number, [status = 0]: Uint8Array): void {
  if (status === STATUS_SUCCESS) return;
  throw new UploadError(
    STATUS_ERROR_CODES[status] ?? 'refused',
    `Band refused an upload command: opcode=${opcode}, status=${status}`,
  );
}
