import type { Subscribable } from './emitter';

export type MediaKey = 'next' | 'previous' | 'playPause';

export interface NowPlaying {
  track: string;
  artist: string;
  album: string;
  isPlaying: boolean;
  positionSeconds: number;
  durationSeconds: number;
}

export interface MediaControl {
  readonly nowPlayingChanges: Subscribable<void>;
  /** Keys sent to this app's own media session. */
  readonly sessionKeys: Subscribable<MediaKey>;
  /** The track of another app's player, or null if there is none. */
  getNowPlaying(): NowPlaying | null;
  /** Reaches another app's player, never this app's own session. */
  sendMediaKey(key: MediaKey): void;
  getVolumePercent(): number;
  adjustVolume(direction: 'up' | 'down'): void;
  /** Starts this app's own media session, or updates the text that it shows. */
  startSession(metadata: Pick<NowPlaying, 'track' | 'artist'>): void;
  stopSession(): void;
}
