import type { AlertQueue } from '../../alerts/alert-queue';
import type { DeliveredAlerts } from '../../alerts/delivered-alerts';
import type { BandConnection } from '../../band/band-connection';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { findLiveSource } from '../../rules/find-live-source';
import type { ForwardingSettings } from '../../rules/forwarding-settings';
import type { RecordValue } from '../../storage/record-value';
import type { ContentForwarder } from './content-forwarder';
import type { DuplicateFilter } from './duplicate-filter';

interface DismissalSyncOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'errorLog' | 'notificationListener'>;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  contentForwarder: ContentForwarder;
  deliveredAlerts: DeliveredAlerts;
  duplicateFilter: DuplicateFilter;
  forwardingSettings: RecordValue<ForwardingSettings>;
}

/** Carries a dismissal from the phone to the band, and from the band to the phone. */
export class DismissalSync {
  constructor(private readonly options: DismissalSyncOptions) {
    const { platform, bandConnection, forwardingSettings } = options;
    bandConnection.events.subscribe((event) => {
      if (event.type !== 'alertDismissed' || !forwardingSettings.get().dismissOnPhone) return;
      runBackgroundTask(platform, 'dismiss-on-phone', () =>
        this.dismissOnPhone(event.notificationId),
      );
    });
  }

  handleRemoval(key: string, packageId: string): void {
    const { alertQueue, contentForwarder, duplicateFilter } = this.options;
    const state = duplicateFilter.getState(key);
    if (!state) return;
    const droppedAlerts = state.sourceKeys.flatMap((sourceKey) =>
      alertQueue.dropWaitingAlerts(sourceKey),
    );
    for (const sourceKey of state.sourceKeys) this.dismissOnBand(sourceKey);
    duplicateFilter.markRemoved(key);
    if (droppedAlerts.length === 0) return;
    // An app that recreates this notification would otherwise lose the messages as duplicates.
    const queuedItemCount = droppedAlerts.reduce((count, alert) => count + alert.itemCount, 0);
    const heldItemCount = contentForwarder.dropHeldItems(key);
    duplicateFilter.markItemsUnseen(key, packageId, queuedItemCount + heldItemCount);
  }

  private dismissOnBand(sourceKey: string): void {
    const { platform, deliveredAlerts, forwardingSettings } = this.options;
    if (forwardingSettings.get().dismissOnBand) {
      runBackgroundTask(platform, 'dismiss-on-band', () =>
        deliveredAlerts.removeFromBand(sourceKey),
      );
    } else {
      deliveredAlerts.releaseSource(sourceKey);
    }
  }

  private async dismissOnPhone(notificationId: number): Promise<void> {
    const { notificationListener } = this.options.platform;
    const sourceKey = this.options.deliveredAlerts.findAlert(notificationId)?.sourceKey;
    if (!sourceKey) return;
    const source = findLiveSource(await notificationListener.getActiveNotifications(), sourceKey);
    if (source) notificationListener.dismissNotification(source.key);
  }
}
