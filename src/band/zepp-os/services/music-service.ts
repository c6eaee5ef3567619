import { Mutex } from 'async-mutex';

import type { Clock } from '../../../platform/clock';
import type { Emitter } from '../../../platform/emitter';
import type { MusicInfo } from '../../band-adapter';
import type { BandEvent } from '../../band-event';
import { MUSIC_SCREEN_DELAY_MS } from '../../huami-common/music-encoder';
import {
  encodeTrackUpdate,
  encodeVolumeUpdate,
  MUSIC_CODEC,
  type MusicMessage,
} from '../codecs/music-codec';
import type { ServiceChannel } from '../service-channel';

export class MusicService {
  private readonly mutex = new Mutex();
  private screenDelay: Promise<void> = Promise.resolve();
  private endScreenDelay: (() => void) | null = null;

  constructor(
    private readonly channel: ServiceChannel,
    private readonly clock: Pick<Clock, 'startTimer'>,
    private readonly events: Emitter<BandEvent>,
  ) {
    channel.subscribe(MUSIC_CODEC, (message) => this.handleMessage(message));
  }

  setMusicInfo({ nowPlaying, volumePercent }: MusicInfo): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.screenDelay;
      await this.channel.sendMessage(MUSIC_CODEC, encodeTrackUpdate(nowPlaying));
      await this.channel.sendMessage(MUSIC_CODEC, encodeVolumeUpdate(volumePercent));
    });
  }

  dispose(): void {
    this.endScreenDelay?.();
  }

  private handleMessage(message: MusicMessage): void {
    if (message.type === 'music-button') {
      this.events.emit({ type: 'musicKey', key: message.key });
      return;
    }
    if (message.isOpen) this.startScreenDelay();
    this.events.emit({ type: 'musicScreen', isOpen: message.isOpen });
  }

  private startScreenDelay(): void {
    this.endScreenDelay?.();
    this.screenDelay = new Promise((resolve) => {
      const cancelTimer = this.clock.startTimer(MUSIC_SCREEN_DELAY_MS, resolve);
      this.endScreenDelay = () => {
        cancelTimer();
        resolve();
      };
    });
  }
}
