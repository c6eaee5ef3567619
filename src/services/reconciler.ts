import { runWithWakeLock } from '../platform/background-runtime';
import { runDetached } from '../platform/error-log';
import type { PlatformAdapters } from '../platform/platform-adapters';
import type { Scheduler } from '../scheduler/scheduler';

const STEP_WAKE_LOCK_MS = 30_000;

type ReconcileStep = () => void | Promise<void>;

/** Brings the app in line with the phone's state. Every step is idempotent. */
export class Reconciler {
  private readonly steps = new Map<string, ReconcileStep>();

  constructor(
    private readonly platform: PlatformAdapters,
    private readonly scheduler: Scheduler,
  ) {}

  /** Steps start in the order in which they were added. */
  addStep(name: string, step: ReconcileStep): void {
    this.steps.set(name, step);
  }

  /** Reconciles now, and on each wake alarm, boot, time change, Bluetooth change and app opening. */
  start(): void {
    const { backgroundRuntime, bluetooth, clock } = this.platform;
    const triggers = [
      backgroundRuntime.reconcileTriggers,
      bluetooth.enabledChanges,
      clock.timeChanges,
      clock.wakeAlarms,
    ];
    for (const trigger of triggers) trigger.subscribe(() => this.reconcileState());
    this.reconcileState();
  }

  /** Starts every step, then runs the due deadlines. A slow or failing step blocks no other. */
  reconcileState(): void {
    const { backgroundRuntime, errorLog } = this.platform;
    for (const [name, step] of this.steps) {
      const tag = `reconcile:${name}`;
      const task = runWithWakeLock(backgroundRuntime, tag, STEP_WAKE_LOCK_MS, async () => {
        await step();
      });
      runDetached(errorLog, tag, task);
    }
    this.scheduler.runDueDeadlines();
  }
}
