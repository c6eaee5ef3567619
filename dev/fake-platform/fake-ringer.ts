import type { Clock } from '../../src/platform/clock';
import type { Ringer } from '../../src/platform/ringer';

export class FakeRinger implements Ringer {
  startCount = 0;
  private endsAtMs = -Infinity;

  constructor(private readonly clock: Pick<Clock, 'getNowMs'>) {}

  get isRinging(): boolean {
    return this.clock.getNowMs() < this.endsAtMs;
  }

  startRinging({ maxDurationMs }: { maxDurationMs: number }): void {
    this.startCount += 1;
    this.endsAtMs = this.clock.getNowMs() + maxDurationMs;
  }

  stopRinging(): void {
    this.endsAtMs = -Infinity;
  }
}
