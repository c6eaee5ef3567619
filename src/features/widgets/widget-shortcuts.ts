import { when } from 'mobx';

import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { WidgetShortcutId } from '../../platform/widgets';
import { MINUTE_MS } from '../../scheduler/durations';
import type { NapStore } from '../alarms/nap-store';
import type { WakeSessionStore } from '../alarms/wake-session-store';
import type { FindBandStore } from '../tools/find-band-store';
import { showStatusNotification } from '../tools/status-notification';
import type { TimerStore } from '../tools/timer-store';

export interface ShortcutServices {
  platform: PlatformAdapters;
  localization: Localization;
  findBandStore: FindBandStore;
  timerStore: TimerStore;
  napStore: NapStore;
  wakeSessionStore: WakeSessionStore;
}

interface Shortcut {
  id: WidgetShortcutId;
  label: string;
  isActive: boolean;
  handlePress: () => void;
}

/** The shortcuts in their current state. A press starts an idle tool and stops a running one. */
export function listShortcuts(services: ShortcutServices): Shortcut[] {
  return [getFindBandShortcut(services), getTimerShortcut(services), getNapShortcut(services)];
}

function getFindBandShortcut(services: ShortcutServices): Shortcut {
  const { findBandStore } = services;
  const { t } = services.localization;
  if (findBandStore.isActive) {
    const handlePress = () => findBandStore.stopFindBand();
    return { id: 'findBand', label: t('common.stop'), isActive: true, handlePress };
  }
  const label = t('tools.findBand.title');
  return { id: 'findBand', label, isActive: false, handlePress: () => startFindBand(services) };
}

/** A widget has no space for an error, so a phone notification reports it. */
function startFindBand({ platform, findBandStore, localization }: ShortcutServices): void {
  const { t } = localization;
  const reportFailure = () =>
    showStatusNotification(platform, t, {
      id: 'find-band',
      title: t('tools.findBand.title'),
      body: findBandStore.unavailableMessage ?? t('tools.findBand.failed'),
      timeoutMs: MINUTE_MS,
    });
  if (!findBandStore.startFindBand()) {
    reportFailure();
    return;
  }
  when(
    () => !findBandStore.isActive,
    () => {
      if (findBandStore.state === 'failed') reportFailure();
    },
  );
}

function getTimerShortcut({ timerStore, localization }: ShortcutServices): Shortcut {
  const { t, formatters } = localization;
  const { startedAtMs } = timerStore;
  if (startedAtMs === null) {
    const label = t('tools.timer.title');
    return { id: 'timer', label, isActive: false, handlePress: () => timerStore.startTimer() };
  }
  const label = t('widgets.timerSince', { time: formatters.formatTime(startedAtMs) });
  return { id: 'timer', label, isActive: true, handlePress: () => timerStore.stopTimer() };
}

function getNapShortcut({ napStore, wakeSessionStore, localization }: ShortcutServices): Shortcut {
  const { t, formatters } = localization;
  const { endsAtMs } = napStore;
  if (endsAtMs === null && wakeSessionStore.session?.reason !== 'nap') {
    const label = t('tools.nap');
    return { id: 'nap', label, isActive: false, handlePress: () => napStore.startNap() };
  }
  const label =
    endsAtMs === null
      ? t('common.stop')
      : t('widgets.napUntil', { time: formatters.formatTime(endsAtMs) });
  return { id: 'nap', label, isActive: true, handlePress: () => napStore.stopNap() };
}
