export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
  /** Vibrates the phone. Durations alternate between on and off, starting with on. */
  playPattern(durationsMs: readonly number[]): void;
}
