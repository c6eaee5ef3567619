import type * as ExpoHaptics from 'expo-haptics';
import type { Vibration } from 'react-native';

import { type ErrorLog, runDetached } from '../../error-log';
import type { HapticFeedback, Haptics } from '../../haptics';

export class AndroidHaptics implements Haptics {
  constructor(
    private readonly expoHaptics: typeof ExpoHaptics,
    private readonly vibration: Pick<typeof Vibration, 'vibrate'>,
    private readonly errorLog: ErrorLog,
  ) {}

  playFeedback(feedback: HapticFeedback): void {
    const { NotificationFeedbackType, notificationAsync, selectionAsync } = this.expoHaptics;
    const players: Record<HapticFeedback, () => Promise<void>> = {
      selection: selectionAsync,
      success: () => notificationAsync(NotificationFeedbackType.Success),
      error: () => notificationAsync(NotificationFeedbackType.Error),
    };
    runDetached(this.errorLog, 'haptic-feedback', players[feedback]());
  }

  playPattern(durationsMs: readonly number[]): void {
    // Android's pattern starts with a delay, and it throws if every duration is 0.
    if (durationsMs.some((durationMs) => durationMs > 0)) {
      this.vibration.vibrate([0, ...durationsMs]);
    }
  }
}
