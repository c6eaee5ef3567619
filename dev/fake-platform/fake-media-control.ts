import type { Emitter } from '../../src/platform/emitter';
import type { MediaControl, MediaKey, NowPlaying } from '../../src/platform/media-control';
import type { FakeProcess } from './fake-process';

const VOLUME_STEP_PERCENT = 10;

export class FakeMediaControl implements MediaControl {
  readonly nowPlayingChanges: Emitter;
  readonly sessionKeys: Emitter<MediaKey>;
  readonly sentKeys: MediaKey[] = [];
  /** Null while the app has no media session. */
  sessionMetadata: Pick<NowPlaying, 'track' | 'artist'> | null = null;
  private nowPlaying: NowPlaying | null = null;
  private volumePercent = 50;

  constructor(process: FakeProcess) {
    this.nowPlayingChanges = process.createEmitter();
    this.sessionKeys = process.createEmitter();
  }

  setNowPlaying(nowPlaying: NowPlaying | null): void {
    this.nowPlaying = nowPlaying;
    this.nowPlayingChanges.emit();
  }

  getNowPlaying(): NowPlaying | null {
    return this.nowPlaying;
  }

  sendMediaKey(key: MediaKey): void {
    this.sentKeys.push(key);
    if (key === 'playPause' && this.nowPlaying) {
      this.setNowPlaying({ ...this.nowPlaying, isPlaying: !this.nowPlaying.isPlaying });
    }
  }

  getVolumePercent(): number {
    return this.volumePercent;
  }

  adjustVolume(direction: 'up' | 'down'): void {
    const change = direction === 'up' ? VOLUME_STEP_PERCENT : -VOLUME_STEP_PERCENT;
    this.volumePercent = Math.min(100, Math.max(0, this.volumePercent + change));
  }

  startSession(metadata: Pick<NowPlaying, 'track' | 'artist'>): void {
    this.sessionMetadata = metadata;
  }

  stopSession(): void {
    this.sessionMetadata = null;
  }
}
