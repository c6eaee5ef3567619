import { reaction } from 'mobx';

import type { BandTextStore } from '../../alerts/band-text-store';
import type { MusicInfo } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import type { BandEvent } from '../../band/band-event';
import { isSharedLink } from '../../band/band-record';
import type { BandSync } from '../../band/band-sync';
import type { Localization } from '../../i18n/localization';
import type { NowPlaying } from '../../platform/media-control';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { coalesceRuns } from '../../scheduler/coalesce-runs';
import type { BindingStore } from './binding-store';
import { buildActionsTrack } from './music-display';

interface MusicScreenSyncOptions {
  platform: PlatformAdapters;
  bandConnection: BandConnection;
  bandSync: BandSync;
  bandTextStore: BandTextStore;
  bindingStore: BindingStore;
  localization: Localization;
}

/** Keeps the band's music screen current while it is open, and writes nothing otherwise. */
export class MusicScreenSync {
  private isScreenOpen = false;
  private sentContentKey: string | null = null;
  private readonly runSync = coalesceRuns(() => this.sendMusicInfo());

  constructor(private readonly options: MusicScreenSyncOptions) {}

  startSync(): void {
    const { platform, bandConnection, bindingStore } = this.options;
    bandConnection.events.subscribe((event) => this.handleBandEvent(event));
    bandConnection.disconnections.subscribe(() => this.setScreenOpen(false));
    platform.mediaControl.nowPlayingChanges.subscribe(() => this.requestSync());
    reaction(
      () => bindingStore.activeBindings,
      () => this.requestSync(),
    );
  }

  private handleBandEvent(event: BandEvent): void {
    if (event.type === 'musicScreen') {
      this.setScreenOpen(event.isOpen);
    } else if (event.type === 'musicKey') {
      // A screen that was opened before the connection sends no `musicScreen` event.
      this.isScreenOpen = true;
      this.requestSync();
    }
  }

  private setScreenOpen(isOpen: boolean): void {
    this.isScreenOpen = isOpen;
    this.sentContentKey = null;
    this.requestSync();
  }

  private requestSync(): void {
    if (this.isScreenOpen) runBackgroundTask(this.options.platform, 'music-info', this.runSync);
  }

  private async sendMusicInfo(): Promise<void> {
    const musicInfo = this.buildMusicInfo();
    if (!musicInfo || getContentKey(musicInfo) === this.sentContentKey) return;
    this.sentContentKey = getContentKey(musicInfo);
    const isSent = await this.options.bandSync.runIfAvailable('music-info', (adapter) =>
      adapter.setMusicInfo(musicInfo),
    );
    if (!isSent) this.sentContentKey = null;
  }

  private buildMusicInfo(): MusicInfo | null {
    const { platform, bandConnection, bindingStore, localization } = this.options;
    const { band } = bandConnection;
    if (!band || !bandConnection.hasCapability('musicInfo')) return null;
    const nowPlaying = platform.mediaControl.getNowPlaying();
    const actionsTrack = buildActionsTrack(nowPlaying, bindingStore, localization);
    // On a shared link the official app sends the player's track.
    if (isSharedLink(band) && !actionsTrack) return null;
    const displayedTrack = actionsTrack ?? nowPlaying;
    return {
      nowPlaying: displayedTrack && this.encodeTrack(displayedTrack),
      volumePercent: platform.mediaControl.getVolumePercent(),
    };
  }

  private encodeTrack(nowPlaying: NowPlaying): NowPlaying {
    const encodeText = (body: string) =>
      this.options.bandTextStore.encodeText({ title: '', body }).body;
    return {
      ...nowPlaying,
      track: encodeText(nowPlaying.track),
      artist: encodeText(nowPlaying.artist),
      album: encodeText(nowPlaying.album),
    };
  }
}

/** Omits the position, which some players report every second. */
function getContentKey({ nowPlaying, volumePercent }: MusicInfo): string {
  return JSON.stringify({ ...nowPlaying, positionSeconds: null, volumePercent });
}
