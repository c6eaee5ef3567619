import type { NotificationListenerModule } from '../../../../modules/notification-listener';
import type {
  MediaControlModule,
  NativeMediaSession,
  OwnMediaSessionModule,
} from '../../../../modules/phone-control';
import { Emitter } from '../../emitter';
import type { MediaControl, MediaKey, NowPlaying } from '../../media-control';
import type { NativeEvents } from '../runtime/native-event';

const PLAYBACK_STATE_PLAYING = 3;
const ADJUST_DIRECTIONS = { up: 1, down: -1 };

/** Values of `KeyEvent.KEYCODE_MEDIA_*` and `KEYCODE_HEADSETHOOK`. */
const KEY_CODES = { headsetHook: 79, playPause: 85, next: 87, previous: 88, play: 126, pause: 127 };

const MEDIA_KEYS_BY_CODE: Partial<Record<number, MediaKey>> = {
  [KEY_CODES.headsetHook]: 'playPause',
  [KEY_CODES.playPause]: 'playPause',
  [KEY_CODES.play]: 'playPause',
  [KEY_CODES.pause]: 'playPause',
  [KEY_CODES.next]: 'next',
  [KEY_CODES.previous]: 'previous',
};

interface MediaControlDependencies {
  controlModule: MediaControlModule;
  sessionModule: OwnMediaSessionModule;
  listenerModule: Pick<NotificationListenerModule, 'getComponentName' | 'isConnected'>;
  events: NativeEvents;
}

export class AndroidMediaControl implements MediaControl {
  readonly nowPlayingChanges = new Emitter();
  readonly sessionKeys = new Emitter<MediaKey>();
  private hasOwnSession = false;

  constructor(private readonly dependencies: MediaControlDependencies) {
    const { controlModule, listenerModule, events } = dependencies;
    events.subscribe('mediaSessionsChanged', () => this.nowPlayingChanges.emit());
    events.subscribe('mediaKeyReceived', ({ keyCode }) => {
      const key = MEDIA_KEYS_BY_CODE[keyCode];
      if (key) this.sessionKeys.emit(key);
    });
    // Android shows other apps' sessions only to a notification listener.
    events.subscribe('listenerStateChanged', () => {
      if (!listenerModule.isConnected()) return;
      controlModule.observeSessions(listenerModule.getComponentName());
    });
  }

  getNowPlaying(): NowPlaying | null {
    const session = this.findCurrentSession();
    if (!session) return null;
    return {
      track: session.title ?? '',
      artist: session.artist ?? '',
      album: session.album ?? '',
      isPlaying: isPlaying(session),
      positionSeconds: convertToSeconds(session.positionMs),
      durationSeconds: convertToSeconds(session.durationMs),
    };
  }

  sendMediaKey(key: MediaKey): void {
    const { controlModule } = this.dependencies;
    const session = this.findCurrentSession();
    if (session) controlModule.sendKeyToSession(session.packageId, KEY_CODES[key]);
    // The system can restart the last player, but it could also pick this app's own session.
    else if (!this.hasOwnSession) controlModule.sendKeyToSystem(KEY_CODES[key]);
  }

  getVolumePercent(): number {
    const { controlModule } = this.dependencies;
    return Math.round((100 * controlModule.getVolume()) / controlModule.getMaxVolume());
  }

  adjustVolume(direction: 'up' | 'down'): void {
    this.dependencies.controlModule.adjustVolume(ADJUST_DIRECTIONS[direction]);
  }

  startSession({ track, artist }: Pick<NowPlaying, 'track' | 'artist'>): void {
    this.hasOwnSession = true;
    this.dependencies.sessionModule.startSession(track, artist);
  }

  stopSession(): void {
    this.hasOwnSession = false;
    this.dependencies.sessionModule.stopSession();
  }

  private findCurrentSession(): NativeMediaSession | undefined {
    const sessions = this.dependencies.controlModule.listSessions();
    return sessions.find(isPlaying) ?? sessions[0];
  }
}

function isPlaying(session: NativeMediaSession): boolean {
  return session.playbackState === PLAYBACK_STATE_PLAYING;
}

/** Android reports an unknown position or duration as a negative number. */
function convertToSeconds(durationMs: number | null): number {
  return Math.floor(Math.max(0, durationMs ?? 0) / 1000);
}
