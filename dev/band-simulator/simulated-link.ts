import { BluetoothError, type BluetoothLink, type WriteType } from '../../src/platform/bluetooth';
import { Emitter } from '../../src/platform/emitter';
import type { FakeClock } from '../fake-platform/fake-clock';
import type { FakeProcess } from '../fake-platform/fake-process';
import type { FirmwareSession } from './band-firmware';

export interface LinkOperation {
  type: 'write' | 'read' | 'subscribe' | 'requestMtu' | 'requestPriority';
  uuid?: string;
  bytes?: Uint8Array;
  writeType?: WriteType;
}

export interface LinkFaults {
  /** Each operation takes this long. */
  operationDelayMs: number;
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
    return execute();
  }

  protected handleWrittenBytes(handleBytes: () => void): void {
    try {
      handleBytes();
    } catch (error) {
      this.environment.recordViolation(String(error));
    }
  }

  protected deliverFrame(bytes: Uint8Array, deliver: (frame: Uint8Array) => void): void {
    const { faults, process } = this.environment;
    for (const frame of faults.transformFrame?.(bytes) ?? [bytes]) {
      void Promise.resolve().then(() => {
        if (this.isOpen && process.isAlive) deliver(frame);
      });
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

function createDisconnectedError(): BluetoothError {
  return new BluetoothError('disconnected', 'Simulated link is closed');
}
