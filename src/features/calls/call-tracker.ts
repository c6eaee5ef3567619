import type { Translate } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import type { CallState } from '../../platform/telephony';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { getCallPhase } from '../../rules/classify-call';
import { getDndState } from '../../rules/describe-notification';
import { SECOND_MS } from '../../scheduler/durations';
import type { AlertDispatcher } from '../notifications/alert-dispatcher';
import { type ActiveCall, isStopped } from './active-call';
import type { CallAlerts } from './call-alerts';

// Some internet calls also change the phone state, at about the time of their notification.
const VOIP_MERGE_WINDOW_MS = 3 * SECOND_MS;
const SYSTEM_PHONE_PACKAGE_ID = 'com.android.phone';

interface CallTrackerOptions {
  platform: PlatformAdapters;
  alertDispatcher: AlertDispatcher;
  callAlerts: CallAlerts;
  t: Translate;
}

/** Merges the phone state and the call notifications, so that each call is one ActiveCall. */
export class CallTracker {
  constructor(private readonly options: CallTrackerOptions) {
    options.platform.telephony.callStateChanges.subscribe(({ state, phoneNumber }) => {
      if (state === 'ringing') this.handlePhoneRinging(phoneNumber);
      else this.handlePhoneEnd(state);
    });
  }

  handleRingingNotification(notification: ClassifiedNotification): void {
    const call = this.findCallOfNotification(notification) ?? this.createCall(notification);
    const phoneNumber = call.notification.phoneNumber ?? notification.phoneNumber;
    const title = notification.title || call.notification.title;
    this.options.callAlerts.saveCall({
      ...call,
      notification: { ...notification, phoneNumber, title },
      notificationKey: notification.key,
      isCallerResolved: true,
    });
  }

  /** Does nothing unless `key` is a ringing call's notification. */
  handleNotificationEnd(key: string): void {
    const { callAlerts, platform } = this.options;
    const call = this.findCall(({ notificationKey }) => notificationKey === key);
    if (!call) return;
    // A dialer also removes its notification when it shows the ringing call on the full screen.
    const isCellularCall = call.hasPhoneState && call.notification.isCellular;
    if (isCellularCall && platform.telephony.getCallState() === 'ringing') {
      callAlerts.saveCall({ ...call, notificationKey: null });
    } else {
      callAlerts.endCall(call);
    }
  }

  /** Ends the calls whose ending was missed, as after a kill. */
  async reconcileCalls(): Promise<void> {
    const { callAlerts, platform } = this.options;
    const state = platform.telephony.getCallState();
    if (state !== 'ringing') this.handlePhoneEnd(null);

    const keys = callAlerts.listCalls().flatMap((call) => call.notificationKey ?? []);
    if (keys.length > 0) {
      const notifications = await platform.notificationListener.getActiveNotifications();
      const ringingNotifications = notifications.filter((raw) => getCallPhase(raw) === 'ringing');
      for (const key of keys) {
        if (!ringingNotifications.some((raw) => raw.key === key)) this.handleNotificationEnd(key);
      }
    }
    callAlerts.advanceCalls();
  }

  /** `phoneNumber` is null if this broadcast has none, and empty if the number is withheld. */
  private handlePhoneRinging(phoneNumber: string | null): void {
    const { callAlerts, platform, t } = this.options;
    const call = this.findCallOfPhoneState() ?? this.createCall(this.describePhoneCall());
    const notification = { ...call.notification };
    if (phoneNumber) notification.phoneNumber = phoneNumber;
    if (phoneNumber !== null && !call.isCallerResolved) {
      notification.title = phoneNumber || t('calls.alert.withheld');
    }
    const isCallerResolved = call.isCallerResolved || phoneNumber === '';
    callAlerts.saveCall({ ...call, notification, isCallerResolved, hasPhoneState: true });
    if (phoneNumber && !isCallerResolved) {
      runBackgroundTask(platform, 'caller-name', () => this.resolveCaller(call.id, phoneNumber));
    }
  }

  private async resolveCaller(callId: string, phoneNumber: string): Promise<void> {
    const senderName = await this.options.platform.contacts.findNameByNumber(phoneNumber);
    const call = this.findCall(({ id }) => id === callId);
    if (!call || call.isCallerResolved) return;
    const notification = { ...call.notification, senderName, title: senderName ?? phoneNumber };
    this.options.callAlerts.saveCall({ ...call, notification, isCallerResolved: true });
  }

  /** `state` is null if the change itself was missed. */
  private handlePhoneEnd(state: CallState | null): void {
    const { alertDispatcher, callAlerts, platform, t } = this.options;
    const call = this.findCall(({ hasPhoneState }) => hasPhoneState);
    if (!call) return;
    if (call.notificationKey === null) callAlerts.endCall(call);
    else callAlerts.stopCall({ ...call, hasPhoneState: false }, 'stopped');

    // The phone state cannot tell a missed call from one declined on the phone, so it decides
    // only when the dialer's missed-call notification cannot be read.
    const isUnanswered = state === 'idle' && call.status !== 'rejected';
    if (isUnanswered && !platform.notificationListener.isConnected()) {
      const body = t('calls.alert.missed');
      const notification = { ...call.notification, kind: 'missedCall' as const, body };
      alertDispatcher.dispatchItems([{ id: `${call.id}-missed`, notification }]);
    }
  }

  private findCallOfNotification(notification: ClassifiedNotification): ActiveCall | undefined {
    const { key, packageId, title, isCellular } = notification;
    return (
      this.findCall((call) => call.notificationKey === key) ??
      this.findCall((call) => {
        if (call.notificationKey === null) return isCellular || this.isRecent(call);
        const isSameApp = call.notification.packageId === packageId;
        return isSameApp && call.notification.title === title && !isStopped(call);
      })
    );
  }

  private findCallOfPhoneState(): ActiveCall | undefined {
    return (
      this.findCall((call) => call.hasPhoneState) ??
      this.findCall(
        (call) => !isStopped(call) && (call.notification.isCellular || this.isRecent(call)),
      )
    );
  }

  private findCall(predicate: (call: ActiveCall) => boolean): ActiveCall | undefined {
    return this.options.callAlerts.listCalls().find(predicate);
  }

  private isRecent(call: ActiveCall): boolean {
    return this.options.platform.clock.getNowMs() - call.startedAtMs <= VOIP_MERGE_WINDOW_MS;
  }

  private createCall(notification: ClassifiedNotification): ActiveCall {
    const { clock, secureRandom } = this.options.platform;
    return {
      id: secureRandom.createUuid(),
      notification,
      notificationKey: null,
      hasPhoneState: false,
      isCallerResolved: false,
      startedAtMs: clock.getNowMs(),
      status: 'waiting',
    };
  }

  private describePhoneCall(): ClassifiedNotification {
    const { platform, t } = this.options;
    const interruptionFilter = platform.notificationListener.getInterruptionFilter();
    return {
      key: 'phone-state',
      packageId: platform.telephony.getDefaultDialerPackageId() ?? SYSTEM_PHONE_PACKAGE_ID,
      appLabel: t('calls.alert.phoneApp'),
      kind: 'call',
      title: t('calls.alert.unknownCaller'),
      body: t('calls.alert.incoming'),
      senderName: null,
      phoneNumber: null,
      chatName: null,
      isGroup: false,
      isCellular: true,
      hasReplyAction: false,
      // Only the dialer's notification tells whether do-not-disturb lets this caller through.
      dndState: getDndState({ interruptionFilter, matchesInterruptionFilter: false }),
      postedAt: platform.clock.getNowMs(),
    };
  }
}
