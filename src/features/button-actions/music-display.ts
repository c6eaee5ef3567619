import type { Localization } from '../../i18n/localization';
import type { NowPlaying } from '../../platform/media-control';
import type { BindingStore } from './binding-store';
import { getActionName } from './describe-action';

/**
 * Returns a paused track whose title names the bound actions, or null if music is playing or
 * nothing is bound. A band that is told that there is no player may hide its music keys.
 */
export function buildActionsTrack(
  nowPlaying: NowPlaying | null,
  bindingStore: BindingStore,
  { t, formatters }: Localization,
): NowPlaying | null {
  const labels = bindingStore.activeBindings.map(({ gesture, action }) =>
    t(`buttonActions.bandLabels.${gesture}`, { action: getActionName(action, t) }),
  );
  if (nowPlaying?.isPlaying || labels.length === 0) return null;
  return {
    track: formatters.formatList(labels),
    artist: t('navigation.buttonActions'),
    album: '',
    isPlaying: false,
    positionSeconds: 0,
    durationSeconds: 0,
  };
}
