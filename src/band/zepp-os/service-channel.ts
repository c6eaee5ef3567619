import type { ErrorLog } from '../../platform/error-log';
import { BandError, logBandError } from '../band-error';
import { ByteReader } from '../bytes';
import type { Huami2021Transport } from '../huami-2021/huami-2021-transport';
import type { OutgoingMessage } from '../huami-2021/transport-message';
import { decodeAck, decodeMessage, type ServiceCodec } from './codecs/service-codec';
import { SERVICE_LIST_CODEC, SERVICE_LIST_REQUEST } from './codecs/service-list-codec';

const STATUS_SUCCESS = 0x01;
const STATUS_NOT_FOUND = 0x02;

/**
 * Addresses the band's services, with the encryption that its service list demands for each. The
 * list is read again before a service is refused as unlisted, since a damaged list can omit it.
 */
export class ServiceChannel {
  private readonly encryptionByEndpoint = new Map([[SERVICE_LIST_CODEC.endpoint, false]]);

  constructor(
    private readonly transport: Huami2021Transport,
    private readonly errorLog: ErrorLog,
  ) {}

  async loadServiceList(): Promise<void> {
    const list = await this.sendRequest(SERVICE_LIST_CODEC, SERVICE_LIST_REQUEST, 'service-list');
    for (const { endpoint, isEncrypted } of list.services) {
      this.encryptionByEndpoint.set(endpoint, isEncrypted);
    }
  }

  /** The list has no checksum, and a wrong entry would disable its service for the session. */
  async verifyServiceList(): Promise<void> {
    const previousList = new Map(this.encryptionByEndpoint);
    await this.loadServiceList();
    const isUnchanged = [...this.encryptionByEndpoint].every(
      ([endpoint, isEncrypted]) => previousList.get(endpoint) === isEncrypted,
    );
    if (!isUnchanged) await this.loadServiceList();
  }

  hasService({ endpoint }: ServiceCodec): boolean {
    return this.encryptionByEndpoint.has(endpoint);
  }

  /** `listener` receives the service's valid messages that answer no pending request. */
  subscribe<Message>(codec: ServiceCodec<Message>, listener: (message: Message) => void): void {
    this.transport.messages.subscribe(({ endpoint, payload }) => {
      const message = endpoint === codec.endpoint ? decodeMessage(codec, payload) : undefined;
      try {
        if (message !== undefined) listener(message);
      } catch (error) {
        this.errorLog.logError('zepp-os:message', error);
      }
    });
  }

  async sendMessage(codec: ServiceCodec, payload: Uint8Array): Promise<void> {
    if (!this.hasService(codec)) await this.loadServiceList();
    await this.transport.sendMessage(this.createMessage(codec, payload));
  }

  /** Answers a message from the band. Nothing awaits the write, so its failure is logged. */
  sendResponse(codec: ServiceCodec, payload: Uint8Array): void {
    this.sendMessage(codec, payload).catch((error: unknown) => this.logFailure('response', error));
  }

  async sendRequest<Message extends { type: string }, Type extends Message['type']>(
    codec: ServiceCodec<Message>,
    payload: Uint8Array,
    responseType: Type,
  ): Promise<Extract<Message, { type: Type }>> {
    if (!this.hasService(codec)) await this.loadServiceList();
    const isResponse = (message?: Message): message is Extract<Message, { type: Type }> =>
      message?.type === responseType;
    return this.transport.sendRequest(this.createMessage(codec, payload), (responsePayload) => {
      const message = decodeMessage(codec, responsePayload);
      return isResponse(message) ? message : undefined;
    });
  }

  /** Awaits the ack, whose opcode is that of the command plus one. */
  async sendCommand(
    codec: ServiceCodec,
    payload: Uint8Array,
    acceptedStatuses = [STATUS_SUCCESS],
  ): Promise<void> {
    if (!this.hasService(codec)) await this.loadServiceList();
    const opcode = new ByteReader(payload).readUint8();
    const matchAck = (responsePayload: Uint8Array) => {
      const ack = decodeAck(responsePayload);
      return ack?.opcode === opcode + 1 ? ack.status : undefined;
    };
    const status = await this.transport.sendRequest(this.createMessage(codec, payload), matchAck);
    if (!acceptedStatuses.includes(status)) {
      throw new BandError(
        'rejected',
        `Command refused: endpoint=${codec.endpoint}, opcode=${opcode}, status=${status}`,
      );
    }
  }

  /** Like `sendCommand`, but also succeeds if the record does not exist. */
  sendDeletion(codec: ServiceCodec, payload: Uint8Array): Promise<void> {
    return this.sendCommand(codec, payload, [STATUS_SUCCESS, STATUS_NOT_FOUND]);
  }

  logFailure(operationName: string, error: unknown): void {
    logBandError(this.errorLog, `zepp-os:${operationName}`, error);
  }

  private createMessage({ endpoint }: ServiceCodec, payload: Uint8Array): OutgoingMessage {
    const isEncrypted = this.encryptionByEndpoint.get(endpoint);
    if (isEncrypted === undefined) {
      throw new BandError('unsupported-operation', `Service is not listed: endpoint=${endpoint}`);
    }
    return { endpoint, payload, isEncrypted };
  }
}
