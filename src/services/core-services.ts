import { AlertQueue } from '../alerts/alert-queue';
import { BandTextStore } from '../alerts/band-text-store';
import { DeliveredAlerts } from '../alerts/delivered-alerts';
import { BandConnection } from '../band/band-connection';
import { BandSync } from '../band/band-sync';
import { startBandTimeSync } from '../band/band-time-sync';
import { PairedBandStore } from '../band/paired-band-store';
import type { HistoryEvent } from '../features/history/history-event';
import { ForegroundNoticeStore } from '../features/home/foreground-notice-store';
import { PermissionsStore } from '../features/permissions/permissions-store';
import { PhoneRingStore } from '../features/tools/phone-ring-store';
import { Localization } from '../i18n/localization';
import { Emitter } from '../platform/emitter';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { Scheduler } from '../scheduler/scheduler';
import { SystemTimeMonitor } from '../scheduler/system-time-monitor';
import { Database } from '../storage/database';
import { Reconciler } from './reconciler';

export type CoreServices = ReturnType<typeof createCoreServices>;

/** What every feature builds on: storage, time, text, the band and its alert queue. */
export function createCoreServices(platform: PlatformAdapters) {
  const database = new Database(platform.keyValueStorage);
  const scheduler = new Scheduler(database, platform.clock, platform.errorLog);
  const systemTimeMonitor = new SystemTimeMonitor(database, platform.clock);
  const reconciler = new Reconciler(platform, scheduler);
  const localization = new Localization(database, platform);
  const { t } = localization;
  const permissionsStore = new PermissionsStore(platform.permissions, () =>
    reconciler.reconcileState(),
  );

  const pairedBandStore = new PairedBandStore(database, platform.secureStorage);
  const bandConnection = new BandConnection({
    platform,
    pairedBandStore,
    scheduler,
    getRelayChannelName: () => t('band.relayChannelName'),
  });
  const bandSync = new BandSync(bandConnection, platform.errorLog);
  startBandTimeSync(bandSync, scheduler, platform.clock);

  const bandTextStore = new BandTextStore(database, bandConnection);
  const alertQueue = new AlertQueue({
    platform,
    database,
    scheduler,
    bandConnection,
    bandSync,
    bandTextStore,
    t,
  });
  const deliveredAlerts = new DeliveredAlerts(database, alertQueue, bandConnection, bandSync);
  const foregroundNoticeStore = new ForegroundNoticeStore({
    platform,
    bandConnection,
    permissionsStore,
    localization,
  });

  reconciler.addStep('system-time', () => systemTimeMonitor.checkSystemTime());
  reconciler.addStep('permissions', () => permissionsStore.refreshPermissions());
  reconciler.addStep('locale', () => localization.refreshLocaleSettings());
  reconciler.addStep('foreground-service', () => foregroundNoticeStore.applyNotice());
  reconciler.addStep('alert-expiry', () => alertQueue.expireAlerts());
  reconciler.addStep('band-connection', () => bandConnection.ensureConnected());
  reconciler.addStep('band-sync', () => bandSync.retryFailedSteps());

  return {
    platform,
    database,
    scheduler,
    timeAdjustments: systemTimeMonitor.adjustments,
    reconciler,
    localization,
    permissionsStore,
    pairedBandStore,
    bandConnection,
    bandSync,
    bandTextStore,
    alertQueue,
    deliveredAlerts,
    foregroundNoticeStore,
    phoneRingStore: new PhoneRingStore(platform, t),
    historyEvents: new Emitter<HistoryEvent>(),
  };
}
