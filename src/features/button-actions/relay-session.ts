import { autorun } from 'mobx';

import type { Localization } from '../../i18n/localization';
import type { MediaControl } from '../../platform/media-control';
import type { BindingStore } from './binding-store';
import { buildActionsTrack } from './music-display';

/** In relay mode, holds the media session to which the official app sends the band's keys. */
export function manageRelaySession(
  mediaControl: MediaControl,
  bindingStore: BindingStore,
  localization: Localization,
): void {
  let sessionMetadata: { track: string; artist: string } | null = null;

  function updateSession(): void {
    if (!bindingStore.isRelaySessionActive) {
      if (sessionMetadata) mediaControl.stopSession();
      sessionMetadata = null;
      return;
    }
    const nowPlaying = mediaControl.getNowPlaying();
    const displayedTrack = buildActionsTrack(nowPlaying, bindingStore, localization) ?? nowPlaying;
    const track = displayedTrack?.track ?? localization.t('navigation.buttonActions');
    const artist = displayedTrack?.artist ?? '';
    if (sessionMetadata?.track === track && sessionMetadata.artist === artist) return;
    sessionMetadata = { track, artist };
    mediaControl.startSession(sessionMetadata);
  }

  autorun(updateSession);
  mediaControl.nowPlayingChanges.subscribe(updateSession);
}
