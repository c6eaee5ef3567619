import { BluetoothError, type GattLink, type WriteType } from '../../src/platform/bluetooth';
import { Emitter, type Unsubscribe } from '../../src/platform/emitter';
import type { GattPort, GattSession } from './band-firmware';
import { type LinkEnvironment, SimulatedLink } from './simulated-link';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

export class SimulatedGattLink extends SimulatedLink implements GattLink {
  readonly session: GattSession;
  priority: 'balanced' | 'high' = 'balanced';
  private mtu = DEFAULT_MTU;
  private readonly subscriptions = new Map<string, Emitter<Uint8Array>>();

  constructor(environment: LinkEnvironment, openSession: (port: GattPort) => GattSession) {
    super(environment);
    this.session = openSession({
      getMtu: () => this.mtu,
      notify: (uuid, bytes) => this.notify(uuid, bytes),
    });
  }

  /** Sends a notification from the band. */
  notify(uuid: string, bytes: Uint8Array): void {
    this.deliverFrame(bytes, (frame) => this.subscriptions.get(uuid)?.emit(frame));
  }

  hasCharacteristic(uuid: string): boolean {
    return uuid in this.session.characteristics;
  }

  getWriteTypes(uuid: string): WriteType[] {
    const writeType = this.session.characteristics[uuid]?.writeType;
    return writeType ? [writeType] : [];
  }

  requestMtu(mtu: number): Promise<number> {
    return this.runOperation({ type: 'requestMtu' }, () => {
      this.mtu = Math.min(mtu, this.session.maxMtu);
      return this.mtu;
    });
  }

  requestPriority(priority: 'balanced' | 'high'): Promise<void> {
    return this.runOperation({ type: 'requestPriority' }, () => {
      this.priority = priority;
    });
  }

  read(uuid: string): Promise<Uint8Array> {
    return this.runOperation({ type: 'read', uuid }, () => {
      if (!this.session.characteristics[uuid]?.isReadable) {
        this.refuseOperation(`Characteristic is not readable: uuid=${uuid}`);
      }
      return this.session.handleRead(uuid);
    });
  }

  write(uuid: string, bytes: Uint8Array, writeType: WriteType): Promise<void> {
    return this.runOperation({ type: 'write', uuid, bytes, writeType }, () => {
      if (!this.getWriteTypes(uuid).includes(writeType)) {
        this.refuseOperation(`Wrong write type: uuid=${uuid}, writeType=${writeType}`);
      }
      // Android turns a long write with response into several packets.
      const maxByteCount =
        writeType === 'with-response'
          ? MAX_ATTRIBUTE_BYTES
          : Math.min(this.mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
      if (bytes.length > maxByteCount) {
        this.refuseOperation(`Write exceeds ${maxByteCount} bytes: byteCount=${bytes.length}`);
      }
      this.handleWrittenBytes(() => this.session.handleWrite(uuid, bytes.slice()));
    });
  }

  subscribe(uuid: string, listener: (bytes: Uint8Array) => void): Unsubscribe {
    if (!this.session.characteristics[uuid]?.canNotify) {
      this.environment.recordViolation(`Characteristic does not notify: uuid=${uuid}`);
    }
    const emitter = this.subscriptions.get(uuid) ?? new Emitter<Uint8Array>();
    this.subscriptions.set(uuid, emitter);
    if (emitter.listenerCount === 0) this.environment.operations.emit({ type: 'subscribe', uuid });
    return emitter.subscribe(listener);
  }

  private refuseOperation(description: string): never {
    this.environment.recordViolation(description);
    throw new BluetoothError('operation-failed', description);
  }
}
