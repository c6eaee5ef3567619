import { CallAlerts } from '../features/calls/call-alerts';
import { CallControls } from '../features/calls/call-controls';
import { CallTracker } from '../features/calls/call-tracker';
import { startTestCallTimeout } from '../features/calls/test-call';
import { ContactsStore } from '../features/contacts/contacts-store';
import { AlarmMirror } from '../features/notifications/alarm-mirror';
import { AlarmScreenStore } from '../features/notifications/alarm-screen-store';
import { AlertDispatcher } from '../features/notifications/alert-dispatcher';
import { AppRulesStore } from '../features/notifications/app-rules-store';
import { ContentForwarder } from '../features/notifications/content-forwarder';
import { DismissalSync } from '../features/notifications/dismissal-sync';
import { DuplicateFilter } from '../features/notifications/duplicate-filter';
import { ListenerWatchdog } from '../features/notifications/listener-watchdog';
import { NavigationForwarder } from '../features/notifications/navigation-forwarder';
import { NotificationRouter } from '../features/notifications/notification-router';
import { PauseStore } from '../features/notifications/pause-store';
import { SummaryFilter } from '../features/notifications/summary-filter';
import { UnseenNotificationReporter } from '../features/notifications/unseen-notification-reporter';
import { QuickRepliesStore } from '../features/quick-replies/quick-replies-store';
import { startReplySender } from '../features/quick-replies/reply-sender';
import { CALL_SETTINGS } from '../rules/call-settings';
import { FORWARDING_SETTINGS } from '../rules/forwarding-settings';
import type { CoreServices } from './core-services';
import type { ProfileServices } from './profile-services';

export type NotificationServices = ReturnType<typeof createNotificationServices>;

/** The owner's rules, and the path from a notification or call through them to the alert queue. */
export function createNotificationServices(services: CoreServices & ProfileServices) {
  const { platform, database, scheduler } = services;
  const { t } = services.localization;
  const forwardingSettings = database.openValue(FORWARDING_SETTINGS);
  const stores = {
    forwardingSettings,
    callSettings: database.openValue(CALL_SETTINGS),
    alarmScreenStore: new AlarmScreenStore({ ...services, forwardingSettings }),
    appRulesStore: new AppRulesStore(database, forwardingSettings),
    contactsStore: new ContactsStore(database, platform.phoneInfo),
    pauseStore: new PauseStore(database, scheduler, platform.clock),
    quickRepliesStore: new QuickRepliesStore(services),
  };
  const alertDispatcher = new AlertDispatcher({ ...services, ...stores, t });

  const callTracker = startCallTracking({ ...services, alertDispatcher });
  startNotificationRouting({ ...services, ...stores, alertDispatcher, callTracker });
  startReplySender({ ...services, t });
  services.timeAdjustments.subscribe((offsetMs) => stores.pauseStore.shiftPause(offsetMs));

  return { ...stores, decisions: alertDispatcher.decisions };
}

function startCallTracking(services: CoreServices & { alertDispatcher: AlertDispatcher }) {
  const { t } = services.localization;
  const callSettings = services.database.openValue(CALL_SETTINGS);
  const callAlerts = new CallAlerts({ ...services, callSettings });
  const callTracker = new CallTracker({ ...services, callAlerts, t });
  const callControls = new CallControls({ ...services, callAlerts, t });
  startTestCallTimeout({ ...services, callAlerts });

  services.reconciler.addStep('calls', () => callTracker.reconcileCalls());
  services.reconciler.addStep('ringer-mode', () => callControls.restoreRingerMode());
  return callTracker;
}

interface RoutingServices extends CoreServices {
  alarmScreenStore: AlarmScreenStore;
  alertDispatcher: AlertDispatcher;
  appRulesStore: AppRulesStore;
  callTracker: CallTracker;
}

function startNotificationRouting(services: RoutingServices): void {
  const { platform, database, reconciler } = services;
  const forwardingSettings = database.openValue(FORWARDING_SETTINGS);
  const duplicateFilter = new DuplicateFilter(database, platform.clock);
  const contentForwarder = new ContentForwarder({ ...services, duplicateFilter });
  const alarmMirror = new AlarmMirror(services);
  const router = new NotificationRouter({
    ...services,
    alarmMirror,
    contentForwarder,
    duplicateFilter,
    dismissalSync: new DismissalSync({
      ...services,
      contentForwarder,
      duplicateFilter,
      forwardingSettings,
    }),
    navigationForwarder: new NavigationForwarder(services),
    summaryFilter: new SummaryFilter({ ...services, contentForwarder }),
    unseenReporter: new UnseenNotificationReporter({ ...services, duplicateFilter }),
  });
  const listenerWatchdog = new ListenerWatchdog(platform, () => router.loadActiveNotifications());

  reconciler.addStep('pending-posts', () => contentForwarder.resumePendingPosts());
  reconciler.addStep('phone-alarms', () => alarmMirror.reconcileAlarms());
  reconciler.addStep('notification-listener', () => listenerWatchdog.ensureConnected());
}
