import type { RingerModule } from '../../../../modules/phone-control';
import type { KeyValueStore } from '../../key-value-storage';
import type { Ringer } from '../../ringer';
import type { NativeEvents } from '../runtime/native-event';

const PREVIOUS_VOLUME_KEY = 'previous-alarm-volume';

export class AndroidRinger implements Ringer {
  constructor(
    private readonly nativeModule: RingerModule,
    private readonly store: KeyValueStore,
    events: NativeEvents,
  ) {
    events.subscribe('playbackTimedOut', () => this.restoreVolume());
    // The previous process may have died while it was ringing.
    this.restoreVolume();
  }

  startRinging(options: { maxDurationMs: number; volume: 'current' | 'maximum' }): void {
    this.restoreVolume();
    if (options.volume === 'maximum') {
      this.store.setString(PREVIOUS_VOLUME_KEY, String(this.nativeModule.getAlarmVolume()));
      this.nativeModule.setAlarmVolume(this.nativeModule.getMaxAlarmVolume());
    }
    this.nativeModule.startPlayback(options.maxDurationMs);
  }

  stopRinging(): void {
    this.nativeModule.stopPlayback();
    this.restoreVolume();
  }

  private restoreVolume(): void {
    const previousVolume = this.store.getString(PREVIOUS_VOLUME_KEY);
    if (previousVolume === undefined) return;
    this.nativeModule.setAlarmVolume(Number(previousVolume));
    this.store.removeKey(PREVIOUS_VOLUME_KEY);
  }
}
