import { setImmediate } from 'node:timers/promises';

import { AppHarness } from '../../dev/app-harness';
import { Emitter } from '../../src/platform/emitter';
import { DAY_MS } from '../../src/scheduler/durations';
import { createServices } from '../../src/services/create-services';
import { createTestPlatform } from '../create-test-context';
import { SeededRandom } from './seeded-random';
import { SoakReport } from './soak-report';

// Daylight saving starts two hours later.
const START_TIME = '2027-03-28T00:00:00+01:00';
const LINK_OPERATION_MS = 15;

/** The app on a phone that restarts it after a kill. Times are elapsed time, unless named otherwise. */
export class SoakPhone {
  /** Emits after each timer, when the work that it started has finished. */
  steps = new Emitter();
  terminations = new Emitter();
  processStarts = new Emitter();
  activeFaults = new Set();
  isTerminated = false;
  faultEndTimesMs = new Map();

  constructor(target, plan, seed) {
    this.target = target;
    this.plan = plan;
    this.durationMs = plan.dayCount * DAY_MS;
    this.isRelay = target.mode === 'relay';
    this.random = new SeededRandom(seed);
    this.report = new SoakReport(() => this.elapsedMs);
    this.platform = createTestPlatform({
      modelId: target.modelId,
      startTime: START_TIME,
      flushTasks: () => this.finishStep(),
    });
    this.clock = this.platform.clock;
    this.startUptimeMs = this.clock.getUptimeMs();
    this.band = this.platform.bluetooth.band;
    this.band.firmwareVersion = target.firmwareVersion ?? this.band.firmwareVersion;
    this.band.faults.operationDelayMs = LINK_OPERATION_MS;
  }

  get services() {
    return this.harness.services;
  }

  get elapsedMs() {
    return this.clock.getUptimeMs() - this.startUptimeMs;
  }

  /** The local date and time, as if it were UTC. */
  get wallClockMs() {
    const nowMs = this.clock.getNowMs();
    return nowMs + this.clock.getUtcOffsetMs(nowMs);
  }

  get isAppRunning() {
    return this.platform.process.isAlive && !this.isTerminated;
  }

  get isAppListening() {
    return this.isAppRunning && this.platform.notificationListener.isConnected();
  }

  async installApp() {
    this.harness = new AppHarness(this.platform);
    await this.harness.pairBand({ mode: this.target.mode });
  }

  startProcess() {
    this.isTerminated = false;
    this.harness.services = createServices(this.platform);
    this.processStarts.emit();
  }

  beginFault(name) {
    this.activeFaults.add(name);
  }

  endFault(name) {
    this.activeFaults.delete(name);
    this.faultEndTimesMs.set(name, this.elapsedMs);
  }

  /** The time since the last fault with one of `names` ended, or 0 while one is active. */
  getFaultFreeMs(names = [...this.activeFaults, ...this.faultEndTimesMs.keys()]) {
    if (names.some((name) => this.activeFaults.has(name))) return 0;
    const endTimesMs = names.map((name) => this.faultEndTimesMs.get(name) ?? -Infinity);
    return this.elapsedMs - Math.max(...endTimesMs);
  }

  runAfter(delayMs, callback) {
    return this.clock.startExternalTimer(delayMs, callback);
  }

  runEvery(intervalMs, callback) {
    this.runAfter(intervalMs, () => {
      this.runEvery(intervalMs, callback);
      callback();
    });
  }

  /** Calls `callback` at a random time in each of `count` equal parts of `durationMs`. */
  runAtRandomTimes(count, callback, durationMs = this.durationMs) {
    const scheduleCall = (index) => {
      if (index >= count) return;
      const dueAtMs = Math.floor(((index + this.random.getFraction()) * durationMs) / count);
      this.runAfter(dueAtMs - this.elapsedMs, () => {
        scheduleCall(index + 1);
        callback();
      });
    };
    scheduleCall(0);
  }

  async finishStep() {
    await setImmediate();
    const isKilled = !this.platform.process.isAlive && !this.isTerminated;
    if (isKilled) this.beginFault('downtime');
    this.steps.emit();
    if (!isKilled) return;
    this.isTerminated = true;
    await this.platform.process.terminate();
    this.terminations.emit();
  }
}
