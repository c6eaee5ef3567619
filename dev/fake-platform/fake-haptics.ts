import type { HapticFeedback, Haptics } from '../../src/platform/haptics';

export class FakeHaptics implements Haptics {
  lastFeedback: HapticFeedback | null = null;
  lastPattern: readonly number[] | null = null;

  playFeedback(feedback: HapticFeedback): void {
    this.lastFeedback = feedback;
  }

  playPattern(durationsMs: readonly number[]): void {
    this.lastPattern = durationsMs;
  }
}
