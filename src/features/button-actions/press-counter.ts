import type { CancelTimer, Clock } from '../../platform/clock';

/** Longer than the gap between two taps, because the link can delay an event. */
const SEQUENCE_TIMEOUT_MS = 1_000;

/** Counts presses until none has arrived for SEQUENCE_TIMEOUT_MS. */
export class PressCounter {
  private pressCount = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onSequenceEnd: (pressCount: number) => void,
  ) {}

  addPress(): void {
    this.cancelTimer?.();
    this.pressCount += 1;
    this.cancelTimer = this.clock.startTimer(SEQUENCE_TIMEOUT_MS, () => {
      const { pressCount } = this;
      this.resetCount();
      this.onSequenceEnd(pressCount);
    });
  }

  resetCount(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.pressCount = 0;
  }
}
