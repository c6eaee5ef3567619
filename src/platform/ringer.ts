export interface Ringer {
  /** Loops the alarm sound, also in silent mode, for at most `maxDurationMs`. */
  startRinging(options: { maxDurationMs: number; volume: 'current' | 'maximum' }): void;
  /** Also restores the alarm volume. */
  stopRinging(): void;
}
