import type { BandConnection } from '../../band/band-connection';
import type { Subscribable } from '../../platform/emitter';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { Gesture } from '../button-actions/gesture';
import type { AutomationStore } from './automation-store';

/** The action of an event is this app's package id followed by this suffix. */
export const EVENT_ACTION_SUFFIX = '.EVENT';

export const EVENT_NAMES = ['connected', 'disconnected', 'gesture', 'batteryLow'] as const;

interface EventSources {
  platform: Pick<PlatformAdapters, 'broadcasts' | 'buildInfo'>;
  automationStore: AutomationStore;
  bandConnection: BandConnection;
  gestures: Subscribable<Gesture>;
  lowBandBatteryEvents: Subscribable<{ batteryPercent: number }>;
}

/** Any app can receive these broadcasts, so they hold no message text, address or token. */
export function startAutomationEvents(sources: EventSources): void {
  const { platform, automationStore, bandConnection } = sources;

  function sendEvent(event: (typeof EVENT_NAMES)[number], extras?: Record<string, string>): void {
    if (!automationStore.settings.get().areEventsEnabled) return;
    // Relay mode cannot observe the link, and its keys may come from earbuds or a car.
    if (bandConnection.band?.mode === 'relay') return;
    platform.broadcasts.sendBroadcast({
      action: `${platform.buildInfo.packageId}${EVENT_ACTION_SUFFIX}`,
      packageId: null,
      dataUri: null,
      extras: { event, ...extras },
    });
  }

  bandConnection.connections.subscribe(() => sendEvent('connected'));
  bandConnection.disconnections.subscribe(() => sendEvent('disconnected'));
  sources.lowBandBatteryEvents.subscribe(({ batteryPercent }) =>
    sendEvent('batteryLow', { percent: String(batteryPercent) }),
  );
  sources.gestures.subscribe((gesture) => sendEvent('gesture', { gesture }));
}
