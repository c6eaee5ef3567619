import { EventEmitter } from 'node:events';

/** Replaces AndroidBackgroundRuntime in the tests of the adapters that depend on it. */
export class FakeNativeRuntime {
  readonly callbackNames = [];
  heldWakeLockCount = 0;
  private readonly events = new EventEmitter();

  emitEvent(type, payload = {}) {
    this.events.emit(type, payload);
  }

  subscribe(type, listener) {
    this.events.on(type, listener);
    return () => this.events.off(type, listener);
  }

  runCallback(operationName, callback) {
    this.callbackNames.push(operationName);
    callback();
  }

  acquireWakeLock() {
    this.heldWakeLockCount += 1;
    return () => (this.heldWakeLockCount -= 1);
  }
}
