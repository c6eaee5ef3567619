import { BluetoothError, type BluetoothLink, type WriteType } from '../../src/platform/bluetooth';
import { Emitter } from '../../src/platform/emitter';
import { SECOND_MS } from '../../src/scheduler/durations';
import type { FakeClock } from '../fake-platform/fake-clock';
import type { FakeProcess } from '../fake-platform/fake-process';
import type { FirmwareSession } from './band-firmware';

export interface LinkOperation {
  type: 'write' | 'read' | 'subscribe' | 'requestMtu' | 'requestPriority';
  uuid?: string;
  bytes?: Uint8Array;
  writeType?: WriteType;
}

export interface LinkRate {
  bytesPerSecond: number;
  /** Delays each frame from the band, and each operation that waits for the band's response. */
  roundTripMs: number;
}

export interface LinkFaults {
  /** Each operation takes this long. */
  operationDelayMs: number;
  /** Null transfers everything at once. */
  linkRate: LinkRate | null;
  /** Operations never complete. */
  isUnresponsive: boolean;
  /** Replaces each frame from the band with any number of frames, to drop, repeat or corrupt it. */
  transformFrame: ((bytes: Uint8Array) => Uint8Array[]) | null;
}

export interface LinkEnvironment {
  clock: FakeClock;
  process: FakeProcess;
  faults: LinkFaults;
  /** Emits before the band handles the operation, so a listener can drop the link first. */
  operations: Emitter<LinkOperation>;
  recordViolation: (description: string) => void;
}

/** The behaviour that GATT and RFCOMM links share: faults, pending operations and closing. */
export abstract class SimulatedLink implements BluetoothLink {
  readonly closures = new Emitter();
  abstract readonly session: FirmwareSession;
  isOpen = true;
  /** No packet arrives in either direction, but the phone still reports the link as open. */
  isSignalLost = false;
  private readonly pendingRejections = new Set<(error: BluetoothError) => void>();

  constructor(protected readonly environment: LinkEnvironment) {}

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.session.dispose?.();
    if (!this.environment.process.isAlive) return;
    this.closures.emit();
    for (const reject of this.pendingRejections) reject(createDisconnectedError());
  }

  protected async runOperation<Result>(
    operation: LinkOperation,
    execute: () => Result,
  ): Promise<Result> {
    const { faults, operations, process } = this.environment;
    if (!process.isAlive) await this.waitForCompletion(null);
    this.assertOpen();
    operations.emit(operation);
    this.assertOpen();
    if (faults.isUnresponsive) await this.waitForCompletion(null);
    if (faults.operationDelayMs > 0) await this.waitForCompletion(faults.operationDelayMs);
    if (faults.linkRate) await this.waitForCompletion(getDurationMs(operation, faults.linkRate));
    if (!this.isSignalLost) return execute();
    if (!isBufferedWrite(operation)) await this.waitForCompletion(null);
    return undefined as Result;
  }

  protected handleWrittenBytes(handleBytes: () => void): void {
    try {
      handleBytes();
    } catch (error) {
      this.environment.recordViolation(String(error));
    }
  }

  protected deliverFrame(bytes: Uint8Array, deliver: (frame: Uint8Array) => void): void {
    const { clock, faults, process } = this.environment;
    if (this.isSignalLost) return;
    for (const frame of faults.transformFrame?.(bytes) ?? [bytes]) {
      const deliverIfOpen = () => {
        if (this.isOpen && process.isAlive) deliver(frame);
      };
      if (faults.linkRate) clock.startExternalTimer(faults.linkRate.roundTripMs, deliverIfOpen);
      else void Promise.resolve().then(deliverIfOpen);
    }
  }

  /** A null `delayMs` waits until the link closes. */
  private waitForCompletion(delayMs: number | null): Promise<void> {
    return new Promise((resolve, reject) => {
      this.pendingRejections.add(reject);
      if (delayMs === null) return;
      this.environment.clock.startExternalTimer(delayMs, () => {
        this.pendingRejections.delete(reject);
        if (this.isOpen) resolve();
      });
    });
  }

  private assertOpen(): void {
    if (!this.isOpen) throw createDisconnectedError();
  }
}

/** Android completes an unacknowledged write as soon as it has buffered the bytes. */
function isBufferedWrite(operation: LinkOperation): boolean {
  return operation.type === 'write' && operation.writeType !== 'with-response';
}

function getDurationMs(operation: LinkOperation, linkRate: LinkRate): number {
  const transferMs = ((operation.bytes?.length ?? 0) / linkRate.bytesPerSecond) * SECOND_MS;
  return isBufferedWrite(operation) ? transferMs : transferMs + linkRate.roundTripMs;
}

function createDisconnectedError(): BluetoothError {
  return new BluetoothError('disconnected', 'Simulated link is closed');
}
