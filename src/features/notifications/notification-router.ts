import type { NotificationRemoval } from '../../platform/notification-listener';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { RawNotification } from '../../platform/raw-notification';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { type Classification, classifyNotification } from '../../rules/classify-notification';
import type { NotificationContent } from '../../rules/notification-content';
import type { AlarmMirror } from './alarm-mirror';
import type { AlertDispatcher } from './alert-dispatcher';
import type { AppRulesStore } from './app-rules-store';
import type { ContentForwarder } from './content-forwarder';
import type { DismissalSync } from './dismissal-sync';
import type { DuplicateFilter } from './duplicate-filter';
import type { NavigationForwarder } from './navigation-forwarder';
import type { SummaryFilter } from './summary-filter';
import type { UnseenNotificationReporter } from './unseen-notification-reporter';

interface NotificationRouterOptions {
  platform: Pick<PlatformAdapters, 'buildInfo' | 'clock' | 'notificationListener' | 'telephony'>;
  alarmMirror: AlarmMirror;
  alertDispatcher: AlertDispatcher;
  appRulesStore: AppRulesStore;
  callTracker: {
    handleRingingNotification(notification: ClassifiedNotification): void;
    handleNotificationEnd(key: string): void;
  };
  contentForwarder: ContentForwarder;
  dismissalSync: DismissalSync;
  duplicateFilter: DuplicateFilter;
  navigationForwarder: NavigationForwarder;
  summaryFilter: SummaryFilter;
  unseenReporter: UnseenNotificationReporter;
}

/** Classifies each event of the notification listener, and passes it to the part that handles it. */
export class NotificationRouter {
  constructor(private readonly options: NotificationRouterOptions) {
    const { postedNotifications, removedNotifications } = options.platform.notificationListener;
    postedNotifications.subscribe((raw) => {
      if (!this.isOwnNotification(raw)) this.routePost(raw);
    });
    removedNotifications.subscribe((removal) => {
      if (!this.isOwnNotification(removal)) this.routeRemoval(removal);
    });
  }

  /** Learns the apps and groups from the notifications that are on the phone, without alerting. */
  async loadActiveNotifications(): Promise<void> {
    const { platform, appRulesStore, duplicateFilter, summaryFilter } = this.options;
    const requestedAtMs = platform.clock.getNowMs();
    const activeNotifications = await platform.notificationListener.getActiveNotifications();
    const activeKeys = activeNotifications.map((raw) => raw.key);
    duplicateFilter.setActiveKeys(activeKeys, requestedAtMs);
    const contents: NotificationContent[] = [];
    for (const raw of activeNotifications) {
      if (this.isOwnNotification(raw)) continue;
      const classification = this.classify(raw);
      const { notification } =
        'content' in classification ? classification.content : classification;
      appRulesStore.registerApp(notification);
      summaryFilter.trackChild(raw);
      if (classification.type === 'content') contents.push(classification.content);
    }
    await this.options.unseenReporter.checkActiveContents(contents);
  }

  private routePost(raw: RawNotification): void {
    const { options } = this;
    const classification = this.classify(raw);
    // An answered call and a snoozed alarm are updates to the notification that was ringing.
    if (classification.type !== 'call') options.callTracker.handleNotificationEnd(raw.key);
    if (classification.type !== 'alarm') options.alarmMirror.stopAlarm(raw.key);

    switch (classification.type) {
      case 'call':
        options.callTracker.handleRingingNotification(classification.notification);
        break;
      case 'alarm':
        options.alarmMirror.startAlarm(classification.notification);
        break;
      case 'navigation':
        options.navigationForwarder.forwardDirections(classification.notification);
        break;
      case 'content':
        options.contentForwarder.forwardContent(classification.content);
        break;
      case 'summary':
        options.summaryFilter.holdSummary(raw, classification.content);
        break;
      case 'ignored':
        options.alertDispatcher.reportDrop(classification.notification, classification.code);
        break;
    }
    options.summaryFilter.trackChild(raw);
  }

  private routeRemoval({ key, packageId }: NotificationRemoval): void {
    const { options } = this;
    options.callTracker.handleNotificationEnd(key);
    options.alarmMirror.stopAlarm(key);
    options.navigationForwarder.handleRemoval(key, packageId);
    options.summaryFilter.handleRemoval(key);
    options.dismissalSync.handleRemoval(key, packageId);
  }

  private classify(raw: RawNotification): Classification {
    return classifyNotification(raw, this.options.platform.telephony.getDefaultDialerPackageId());
  }

  /** In relay mode every alert is a notification of this app, which would otherwise loop. */
  private isOwnNotification({ packageId }: { packageId: string }): boolean {
    return packageId === this.options.platform.buildInfo.packageId;
  }
}
