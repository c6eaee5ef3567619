import type {
  BackgroundRuntime,
  ReconcileTrigger,
  ReleaseWakeLock,
} from '../../src/platform/background-runtime';
import type { Emitter } from '../../src/platform/emitter';
import type { FakeProcess } from './fake-process';

export class FakeBackgroundRuntime implements BackgroundRuntime {
  readonly reconcileTriggers: Emitter<ReconcileTrigger>;
  /** Locks never time out here, so a missing release is visible. */
  readonly heldWakeLocks = new Set<{ tag: string }>();

  constructor(process: FakeProcess) {
    this.reconcileTriggers = process.createEmitter();
    process.terminations.subscribe(() => this.heldWakeLocks.clear());
  }

  acquireWakeLock(tag: string): ReleaseWakeLock {
    const wakeLock = { tag };
    this.heldWakeLocks.add(wakeLock);
    return () => {
      this.heldWakeLocks.delete(wakeLock);
    };
  }

  startEventDelivery(): void {
    // The fakes queue no events.
  }
}
