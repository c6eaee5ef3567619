import type { BackgroundRuntimeModule } from '../../../../modules/background-runtime';
import {
  type BackgroundRuntime,
  type ReconcileTrigger,
  type ReleaseWakeLock,
  runWithWakeLock,
} from '../../background-runtime';
import { Emitter, type Unsubscribe } from '../../emitter';
import { type ErrorLog, runDetached } from '../../error-log';
import { EventBacklog } from './event-backlog';
import type { NativeEvent, NativeEvents, NativeEventType, NativePayloads } from './native-event';

const DELIVERY_WAKE_LOCK_MS = 60_000;
const CALLBACK_WAKE_LOCK_MS = 10_000;
const MAX_BULK_EVENTS_PER_TASK = 8;

export interface CallbackRunner {
  /** Holds a wake lock over `callback` and the promise callbacks it triggers, and logs a throw. */
  runCallback(operationName: string, callback: () => void): void;
}

/** Drains the Kotlin event queue and hands each event to the adapters that subscribed to it. */
export class AndroidBackgroundRuntime implements BackgroundRuntime, NativeEvents, CallbackRunner {
  readonly reconcileTriggers = new Emitter<ReconcileTrigger>();
  private readonly events = new Emitter<NativeEvent>();
  private readonly backlog = new EventBacklog();
  private isDelivering = false;
  private lastLockId = 0;

  constructor(
    private readonly nativeModule: BackgroundRuntimeModule,
    private readonly errorLog: ErrorLog,
  ) {
    this.subscribe('boot', () => this.reconcileTriggers.emit('boot'));
    this.subscribe('foreground', () => this.reconcileTriggers.emit('foreground'));
    this.subscribe('listenerStateChanged', () => this.reconcileTriggers.emit('listener-state'));
  }

  acquireWakeLock(tag: string, timeoutMs: number): ReleaseWakeLock {
    this.lastLockId += 1;
    const lockId = this.lastLockId;
    this.nativeModule.acquireWakeLock(lockId, tag, timeoutMs);
    return () => this.nativeModule.releaseWakeLock(lockId);
  }

  runCallback(operationName: string, callback: () => void): void {
    const task = runWithWakeLock(this, operationName, CALLBACK_WAKE_LOCK_MS, () => {
      callback();
      return this.nativeModule.yieldToEventLoop();
    });
    runDetached(this.errorLog, operationName, task);
  }

  subscribe<Type extends NativeEventType>(
    type: Type,
    listener: (payload: NativePayloads[Type]) => void,
  ): Unsubscribe {
    return this.events.subscribe((event) => {
      if (event.type !== type) return;
      try {
        listener(event.payload as NativePayloads[Type]);
      } catch (error) {
        this.errorLog.logError(`native-event:${type}`, error);
      }
    });
  }

  startEventDelivery(): void {
    this.nativeModule.addListener('onEventsAvailable', () => this.requestDelivery());
    this.requestDelivery();
  }

  // A running delivery drains the queue again before it ends, so it needs no signal.
  private requestDelivery(): void {
    if (this.isDelivering) return;
    const task = runWithWakeLock(this, 'event-delivery', DELIVERY_WAKE_LOCK_MS, () =>
      this.deliverEvents(),
    );
    runDetached(this.errorLog, 'event-delivery', task);
  }

  private async deliverEvents(): Promise<void> {
    this.isDelivering = true;
    try {
      for (let batch = this.takeBatch(); batch.length > 0; batch = this.takeBatch()) {
        for (const event of batch) this.events.emit(event);
        await this.nativeModule.yieldToEventLoop();
      }
    } finally {
      this.isDelivering = false;
    }
  }

  private takeBatch(): NativeEvent[] {
    const drainedEvents = JSON.parse(this.nativeModule.drainEventsAsJson()) as NativeEvent[];
    for (const event of drainedEvents) this.backlog.addEvent(event);
    return this.backlog.takeBatch(MAX_BULK_EVENTS_PER_TASK);
  }
}
