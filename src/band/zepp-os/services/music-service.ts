import { Mutex } from 'async-mutex';

import type { Clock } from '../../../platform/clock';
import type { Emitter } from '../../../platform/emitter';
import type { MusicInfo } from '../../band-adapter';
import type { BandEvent } from '../../band-event';
import { MUSIC_SCREEN_DELAY_MS } from '../../huami-common/music-encoder';
import { SessionTimers } from '../../session-timers';
import {
  encodeTrackUpdate,
  encodeVolumeUpdate,
  MUSIC_CODEC,
  type MusicMessage,
} from '../codecs/music-codec';
import type { ServiceChannel } from '../service-channel';

export class MusicService {
  private readonly mutex = new Mutex();
  private readonly timers: SessionTimers;
  private screenOpenedAtMs = -Infinity;

  constructor(
    private readonly channel: ServiceChannel,
    private readonly clock: Pick<Clock, 'getUptimeMs' | 'startTimer'>,
    private readonly events: Emitter<BandEvent>,
  ) {
    this.timers = new SessionTimers(clock);
    channel.subscribe(MUSIC_CODEC, (message) => this.handleMessage(message));
  }

  setMusicInfo({ nowPlaying, volumePercent }: MusicInfo): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.timers.waitForRemainingDelay(this.screenOpenedAtMs, MUSIC_SCREEN_DELAY_MS);
      await this.channel.sendMessage(MUSIC_CODEC, encodeTrackUpdate(nowPlaying));
      await this.channel.sendMessage(MUSIC_CODEC, encodeVolumeUpdate(volumePercent));
    });
  }

  dispose(): void {
    this.timers.dispose();
  }

  private handleMessage(message: MusicMessage): void {
    if (message.type === 'music-button') {
      this.events.emit({ type: 'musicKey', key: message.key });
      return;
    }
    if (message.isOpen) this.screenOpenedAtMs = this.clock.getUptimeMs();
    this.events.emit({ type: 'musicScreen', isOpen: message.isOpen });
  }
}
