import { BandError } from '../../src/band/band-error';
import { BluetoothError } from '../../src/platform/bluetooth';
import { Emitter } from '../../src/platform/emitter';
import { HOUR_MS, MINUTE_MS } from '../../src/scheduler/durations';
import { KILL_PHASE_FRACTION } from './fault-injector';

const KILOBYTE = 1_024;
const LIMITS = {
  storageKilobytes: 8_192,
  recordKilobytes: 32,
  recordCount: 12_000,
  listenerCount: 100,
  wakeLockCount: 16,
};

// By then the last process has filled its caches.
const HEAP_BASELINE_FRACTION = KILL_PHASE_FRACTION + 0.1;

function measureHeapBytes() {
  globalThis.gc();
  return process.memoryUsage().heapUsed;
}

/** Checks the bounds on memory, storage, listeners and wake locks, and empties the fakes' logs. */
export class ResourceMonitor {
  previousRecordCount = 0;

  constructor(phone) {
    this.phone = phone;
    phone.steps.subscribe(() => {
      phone.report.checkLimit('Maximum: wake locks', this.wakeLockCount, LIMITS.wakeLockCount);
      this.drainLogs();
    });
    phone.runEvery(HOUR_MS, () => {
      this.checkStorage();
      this.checkListeners();
    });
    phone.runAfter(Math.round(phone.durationMs * HEAP_BASELINE_FRACTION), () => {
      this.baselineHeapBytes = measureHeapBytes();
    });
    phone.runAfter(phone.durationMs, () => this.checkHeap());
  }

  /** Each timer of the app holds a wake lock too. */
  get wakeLockCount() {
    const { backgroundRuntime, clock } = this.phone.platform;
    return backgroundRuntime.heldWakeLocks.size + clock.appTimerCount;
  }

  checkIdleState() {
    this.phone.report.checkLimit('Maximum: wake locks when idle', this.wakeLockCount, 0);
  }

  checkHeap() {
    const { plan, report } = this.phone;
    const growthKilobytes = Math.ceil((measureHeapBytes() - this.baselineHeapBytes) / KILOBYTE);
    report.checkLimit('Maximum: heap growth, kB', growthKilobytes, plan.maxHeapGrowthKilobytes);
  }

  drainLogs() {
    const { band, platform, report } = this.phone;
    band.state.playedPulses.length = 0;
    platform.phoneNotifications.postedNotifications.length = 0;
    platform.broadcasts.sentBroadcasts.length = 0;
    for (const { operationName, error } of platform.errorLog.entries.splice(0)) {
      const isLinkError = error instanceof BandError || error instanceof BluetoothError;
      if (isLinkError && this.phone.getFaultFreeMs() < MINUTE_MS) continue;
      report.addViolation('App logged an unexpected error', { operationName, error });
    }
    for (const description of band.state.protocolViolations.splice(0)) {
      // The app's answer to a corrupt frame can be invalid too.
      if (this.phone.getFaultFreeMs(['corrupt-frame']) < MINUTE_MS) continue;
      report.addViolation('Band refused a write', { description });
    }
  }

  checkStorage() {
    const { platform, report } = this.phone;
    const stores = [...platform.keyValueStorage.stores.values()];
    const sizes = stores.flatMap((store) => [...store.values()].map((text) => text.length));
    const totalKilobytes = Math.ceil(sizes.reduce((sum, size) => sum + size, 0) / KILOBYTE);
    const recordKilobytes = Math.ceil(Math.max(...sizes) / KILOBYTE);
    report.checkLimit('Maximum: storage, kB', totalKilobytes, LIMITS.storageKilobytes);
    report.checkLimit('Maximum: record size, kB', recordKilobytes, LIMITS.recordKilobytes);
    // A burst adds a record per post for a few seconds, whereas a leak shows in every sample.
    const retainedCount = Math.min(sizes.length, this.previousRecordCount);
    this.previousRecordCount = sizes.length;
    report.checkLimit(
      'Maximum: records in two consecutive hours',
      retainedCount,
      LIMITS.recordCount,
    );
  }

  /** Counts the subscriptions to the platform and to the services' own emitters. */
  checkListeners() {
    const { platform, services, report } = this.phone;
    const listenerCount = Object.values(services)
      .flatMap((service) => [service, ...Object.values(service)])
      .filter((value) => value instanceof Emitter)
      .reduce((sum, emitter) => sum + emitter.listenerCount, platform.process.listenerCount);
    report.checkLimit('Maximum: listeners', listenerCount, LIMITS.listenerCount);
  }
}
