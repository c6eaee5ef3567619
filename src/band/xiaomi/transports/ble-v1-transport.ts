import { BandError } from '../../band-error';
import { encodeUint16, joinBytes } from '../../bytes';
import { encryptCcm, type SessionKeys } from '../session-cipher';
import { decodePacket } from './ble-v1-packet';
import { BleV1Receiver } from './ble-v1-receiver';
import { BleV1Sender } from './ble-v1-sender';
import { type GattPort, V1_UUIDS } from './gatt-port';
import { MessageCounter } from './message-counter';
import type { Transport, TransportHost } from './transport';

/** Four characteristics, each an independent stop-and-wait channel. */
export class BleV1Transport implements Transport {
  readonly hasAcknowledgements = true;
  readonly uploadWindowSize = 1;
  private readonly messageCounter: MessageCounter;
  private readonly messageSender: BleV1Sender;
  private readonly uploadSender: BleV1Sender | null;

  constructor(
    private readonly port: GattPort,
    private readonly host: TransportHost,
  ) {
    this.messageCounter = new MessageCounter(host);
    this.openReceiver(V1_UUIDS.fromBand);
    this.openReceiver(V1_UUIDS.activity);
    this.messageSender = this.openSender(V1_UUIDS.toBand);
    const canUpload = port.link.hasCharacteristic(V1_UUIDS.upload);
    this.uploadSender = canUpload ? this.openSender(V1_UUIDS.upload) : null;
  }

  start(): Promise<void> {
    return this.port.negotiateMtu();
  }

  sendHandshakeMessage(plaintext: Uint8Array): Promise<void> {
    return this.messageSender.sendBody({ isEncrypted: false, body: plaintext });
  }

  async sendMessage(plaintext: Uint8Array, keys: SessionKeys): Promise<void> {
    const body = this.messageCounter.encryptMessage(plaintext, keys);
    await this.messageSender.sendBody({ isEncrypted: true, body });
  }

  async sendUploadPart(part: Uint8Array, keys: SessionKeys): Promise<void> {
    if (!this.uploadSender) {
      throw new BandError('unsupported-operation', `No characteristic: uuid=${V1_UUIDS.upload}`);
    }
    // Only the single form has a counter prefix.
    const slicedBody = encryptCcm(keys.phone, 0, part);
    const body = joinBytes(encodeUint16(0), slicedBody);
    await this.uploadSender.sendBody({ isEncrypted: true, body, slicedBody });
  }

  getMaxPartBytes(chunkSize: number): number {
    return chunkSize;
  }

  private openSender(uuid: string): BleV1Sender {
    const sender = new BleV1Sender(this.port, uuid, this.host);
    this.port.link.subscribe(uuid, (bytes) => {
      const packet = decodePacket(bytes);
      if (packet?.type === 'status') sender.handlePacket(packet);
    });
    return sender;
  }

  private openReceiver(uuid: string): void {
    const { port, host } = this;
    const carriesMessages = uuid === V1_UUIDS.fromBand;
    const receiver = new BleV1Receiver({ port, uuid, host, carriesMessages });
    port.link.subscribe(uuid, (bytes) => {
      const packet = decodePacket(bytes);
      if (packet && packet.type !== 'status') receiver.handlePacket(packet);
    });
  }
}
