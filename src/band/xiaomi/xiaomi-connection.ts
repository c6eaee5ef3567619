import { Emitter } from '../../platform/emitter';
import type { PhoneInfo } from '../../platform/phone-info';
import type { BandAdapterContext } from '../band-adapter';
import { BandError, toBandError } from '../band-error';
import type { BandEvent } from '../band-event';
import { ResponseWaiter } from '../response-waiter';
import { Handshake, NONCE_BYTES } from './handshake';
import type { PhoneDescription } from './messages/auth-messages';
import { decodeMessage, type Message, type MessageOf } from './messages/decode-message';
import { encodeCommand } from './messages/envelope';
import { FieldReader } from './messages/protobuf';
import type { SessionKeys } from './session-cipher';
import type { LinkDriver } from './transports/select-transport';
import type { Transport, TransportHost } from './transports/transport';

// Longer than the 6 s after which a v2 band repeats a lost frame.
const RESPONSE_TIMEOUT_MS = 10_000;
const STATUS_SUCCESS = 0;
const STATUS_UNSUPPORTED = 1;
const AUTH_RESPONSE_KINDS: readonly Message['kind'][] = ['authChallenge', 'authResult'];

/** An authenticated exchange of messages, on whichever transport the link offers. */
export class XiaomiConnection implements TransportHost {
  readonly clock: BandAdapterContext['clock'];
  readonly closures = new Emitter();
  /** Messages that answer no pending request. */
  readonly messages = new Emitter<Message>();
  private readonly waiter: ResponseWaiter<Message>;
  private transport: Transport | null = null;
  private handshake: Handshake | null = null;
  private isClosed = false;

  constructor(
    private readonly driver: LinkDriver,
    private readonly context: BandAdapterContext,
    private readonly emitEvent: (event: BandEvent) => void,
  ) {
    this.clock = context.clock;
    this.waiter = new ResponseWaiter(context.clock);
  }

  async authenticate(): Promise<void> {
    const { authKey, clock, model, phoneInfo, secureRandom } = this.context;
    if (!authKey) throw new BandError('key-required', `authKey is required: modelId=${model.id}`);
    const transport = await this.driver.selectTransport(this);
    this.assertOpen();
    this.transport = transport;
    await transport.start();
    this.assertOpen();
    this.handshake = new Handshake({
      authKey,
      clock,
      phoneNonce: secureRandom.getRandomBytes(NONCE_BYTES),
      phone: describePhone(phoneInfo),
      // Two apps can share a GATT link, and the band then answers only one of them.
      timeoutErrorCode: model.transport === 'gatt' ? 'official-app-conflict' : 'timeout',
      sendMessage: (plaintext) => transport.sendHandshakeMessage(plaintext),
      onConfirmationRequested: () => this.emitEvent({ type: 'confirmationRequested' }),
    });
    await this.handshake.run();
  }

  /** Resolves at the transport's acknowledgement, the only delivery signal for most commands. */
  async sendCommand(command: Uint8Array): Promise<void> {
    const { transport, keys } = this.getSession();
    await transport.sendMessage(command, keys);
  }

  /**
   * Resolves only when the band has received `command`. Without acknowledgements, the answer to a
   * later request proves that, and its absence ends the session.
   */
  async sendConfirmedCommand(command: Uint8Array): Promise<void> {
    const { transport } = this.getSession();
    await this.sendCommand(command);
    if (transport.hasAcknowledgements) return;
    try {
      await this.sendRequest(encodeCommand('getBattery'), 'battery');
    } catch (error) {
      const bandError = toBandError(error);
      if (bandError.code === 'timeout') this.failSession(bandError);
      if (this.isClosed) throw bandError;
    }
  }

  /**
   * Rejects if the band refuses `command`, which has no response when it succeeds. The band answers
   * in order, so a refusal precedes the response to a later request.
   */
  async sendCheckedCommand(command: Uint8Array): Promise<void> {
    const failures: MessageOf<'status'>[] = [];
    const unsubscribe = this.messages.subscribe((message) => {
      if (message.kind === 'status' && isFailureOf(command, message)) failures.push(message);
    });
    try {
      await this.sendCommand(command);
      await this.sendRequest(encodeCommand('getBattery'), 'battery');
    } finally {
      unsubscribe();
    }
    if (failures[0]) throw createStatusError(failures[0]);
  }

  /** Rejects if the band answers with a failure status in place of a `responseKind` message. */
  sendRequest<Kind extends Message['kind']>(
    command: Uint8Array,
    responseKind: Kind,
    timeoutMs = RESPONSE_TIMEOUT_MS,
  ): Promise<MessageOf<Kind>> {
    const response = this.waiter.waitForResponse({
      requestName: responseKind,
      timeoutMs,
      matchResponse: (message) =>
        message.kind === responseKind || isFailureOf(command, message) ? message : undefined,
      sendRequest: () => this.sendCommand(command),
    });
    return response.then((message) => {
      if (message.kind !== 'status') return message as MessageOf<Kind>;
      throw createStatusError(message);
    });
  }

  async sendUploadPart(part: Uint8Array): Promise<void> {
    const { transport, keys } = this.getSession();
    await transport.sendUploadPart(part, keys);
  }

  getUploadLimits(chunkSize: number): { maxPartBytes: number; windowSize: number } {
    const { transport } = this.getSession();
    const maxPartBytes = transport.getMaxPartBytes(chunkSize);
    return { maxPartBytes, windowSize: transport.uploadWindowSize };
  }

  /** Resolves null after `timeoutMs`, and rejects if the session closes first. */
  async waitForMessage(
    isExpected: (message: Message) => boolean,
    timeoutMs: number,
  ): Promise<Message | null> {
    try {
      const matchResponse = (message: Message) => (isExpected(message) ? message : undefined);
      return await this.waiter.waitForResponse({ requestName: 'none', timeoutMs, matchResponse });
    } catch (error) {
      if (toBandError(error).code === 'timeout') return null;
      throw error;
    }
  }

  /** Rejects, and releases its timer, if the session closes first. */
  async waitForDelay(delayMs: number): Promise<void> {
    await this.waitForMessage(() => false, delayMs);
  }

  /** Logs the failure of a task that nothing awaits, unless the end of the session caused it. */
  runDetached(operationName: string, task: Promise<unknown>): void {
    task.catch((error: unknown) => {
      if (!this.isClosed) this.context.errorLog.logError(`xiaomi:${operationName}`, error);
    });
  }

  close(error = new BandError('disconnected', 'Session closed')): void {
    this.isClosed = true;
    this.handshake?.finish(error);
    this.waiter.close();
    this.closures.emit();
  }

  getKeys(): SessionKeys | null {
    return this.handshake?.acceptedKeys ?? null;
  }

  deliverMessage(plaintext: Uint8Array, isRepeat: boolean): void {
    const message = decodeMessage(plaintext);
    if (!message || this.isClosed) return;
    if (!this.getKeys()) {
      this.handshake?.handleMessage(message);
      return;
    }
    if (this.waiter.deliverMessage(message) || isRepeat) return;
    if (AUTH_RESPONSE_KINDS.includes(message.kind)) {
      this.failSession(new BandError('official-app-conflict', `Unrequested ${message.kind}`));
    } else {
      this.messages.emit(message);
    }
  }

  failSession(error: BandError): void {
    if (this.isClosed) return;
    this.close(error);
    this.emitEvent({ type: 'sessionFailed', error });
  }

  private getSession(): { transport: Transport; keys: SessionKeys } {
    this.assertOpen();
    const { transport } = this;
    const keys = this.getKeys();
    if (!transport || !keys) throw new BandError('disconnected', 'Session is not authenticated');
    return { transport, keys };
  }

  private assertOpen(): void {
    if (this.isClosed) throw new BandError('disconnected', 'Session is closed');
  }
}

function describePhone(phoneInfo: PhoneInfo): PhoneDescription {
  const [languageTag = 'en'] = phoneInfo.getLocaleSettings().languageTags;
  const region = languageTag.slice(0, 2).toUpperCase();
  return { apiLevel: phoneInfo.apiLevel, phoneName: phoneInfo.modelName, region };
}

function createStatusError({ service, command, status }: MessageOf<'status'>): BandError {
  const code = status === STATUS_UNSUPPORTED ? 'unsupported-operation' : 'rejected';
  return new BandError(code, `Command failed: id=${service}/${command}, status=${status}`);
}

/** There is no request id: a status repeats the service and command numbers of its request. */
function isFailureOf(command: Uint8Array, message: Message): boolean {
  if (message.kind !== 'status' || message.status === STATUS_SUCCESS) return false;
  const envelope = new FieldReader(command);
  return message.service === envelope.getNumber(1) && message.command === envelope.getNumber(2);
}
