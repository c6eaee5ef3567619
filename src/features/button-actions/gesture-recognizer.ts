import type { BandConnection } from '../../band/band-connection';
import type { MusicKey } from '../../band/band-event';
import type { Clock } from '../../platform/clock';
import { Emitter } from '../../platform/emitter';
import type { MediaKey } from '../../platform/media-control';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { WakeSessionStore } from '../alarms/wake-session-store';
import type { BindingStore } from './binding-store';
import { type Gesture, PRESS_GESTURES } from './gesture';
import { PressCounter } from './press-counter';

// Classic Huami and Xiaomi v1 frames have no sequence number, so a repeated frame can only be
// recognised by arriving sooner than a finger can press again.
const MIN_REPEAT_INTERVAL_MS = 60;

type InputKey = 'button' | MusicKey | MediaKey;

interface GestureRecognizerOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'mediaControl'>;
  bandConnection: BandConnection;
  bindingStore: BindingStore;
  wakeSessionStore: Pick<WakeSessionStore, 'isCapturingBandInput'>;
}

/** Turns the keys of the band, and of the relay media session, into gestures. */
export class GestureRecognizer {
  readonly gestures = new Emitter<Gesture>();
  readonly volumeKeys = new Emitter<'up' | 'down'>();
  private readonly bindingStore: BindingStore;
  private readonly clock: Clock;
  private readonly pressCounter: PressCounter;
  private lastInput: { key: InputKey; receivedAtMs: number } | null = null;

  constructor(options: GestureRecognizerOptions) {
    const { platform, bandConnection, bindingStore, wakeSessionStore } = options;
    this.bindingStore = bindingStore;
    this.clock = platform.clock;
    this.pressCounter = new PressCounter(this.clock, (count) => this.emitPressGesture(count));
    platform.mediaControl.sessionKeys.subscribe((key) => {
      if (bindingStore.isRelaySessionActive) this.handleKey(key);
    });
    bandConnection.events.subscribe((event) => {
      if (wakeSessionStore.isCapturingBandInput) return;
      if (event.type === 'buttonPressed') this.handleKey('button');
      if (event.type === 'musicKey') this.handleKey(event.key);
    });
    // The rest of an interrupted sequence is lost, so its count could select another action.
    bandConnection.disconnections.subscribe(() => this.pressCounter.resetCount());
  }

  private handleKey(key: InputKey): void {
    if (this.isDuplicateKey(key)) return;
    this.lastInput = { key, receivedAtMs: this.clock.getNowMs() };

    if (key === 'volumeUp') this.volumeKeys.emit('up');
    else if (key === 'volumeDown') this.volumeKeys.emit('down');
    else if (key === 'next') this.gestures.emit('musicNext');
    else if (key === 'previous') this.gestures.emit('musicPrevious');
    else if (this.bindingStore.hasMultiPressAction) this.pressCounter.addPress();
    else this.emitPressGesture(1);
  }

  private isDuplicateKey(key: InputKey): boolean {
    if (this.lastInput?.key !== key) return false;
    // The difference is negative after the system time is set back.
    return Math.abs(this.clock.getNowMs() - this.lastInput.receivedAtMs) < MIN_REPEAT_INTERVAL_MS;
  }

  /** More than three presses are no gesture: the button also pages through the band's screens. */
  private emitPressGesture(pressCount: number): void {
    const { bindingStore } = this;
    const isPlayKey =
      pressCount === 1 &&
      bindingStore.countsPlayKey &&
      !bindingStore.getActiveAction('singlePress');
    const gesture = isPlayKey ? 'musicPlay' : PRESS_GESTURES[pressCount - 1];
    if (gesture) this.gestures.emit(gesture);
  }
}
