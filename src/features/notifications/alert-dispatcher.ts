import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import type { Translate } from '../../i18n/localization';
import { Emitter } from '../../platform/emitter';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import {
  createDecision,
  createStep,
  type DecisionEvent,
  type StepCode,
} from '../../rules/alert-decision';
import { buildAlertRequest } from '../../rules/build-alert-request';
import type { CallSettings } from '../../rules/call-settings';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { readText } from '../../rules/describe-notification';
import { evaluateRules } from '../../rules/evaluate-rules';
import type { ForwardingSettings } from '../../rules/forwarding-settings';
import type { ActiveProfile } from '../../rules/profile-overrides';
import type { RuleContext } from '../../rules/rule-context';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { RecordValue } from '../../storage/record-value';
import type { ContactsStore } from '../contacts/contacts-store';
import type { AppRulesStore } from './app-rules-store';
import type { PauseStore } from './pause-store';

const lastAlertSchema = z.object({ packageId: z.string(), alertedAtMs: z.number() });

export interface DispatchItem {
  /** Becomes the id of the decision and of its alert. */
  id: string;
  notification: ClassifiedNotification;
  isRepeatCall?: boolean;
}

interface AlertDispatcherOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'errorLog' | 'phoneStatus' | 'secureRandom'>;
  database: Database;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  profileStore: { readonly activeProfile: ActiveProfile | null };
  contactsStore: ContactsStore;
  appRulesStore: AppRulesStore;
  pauseStore: PauseStore;
  callSettings: RecordValue<CallSettings>;
  forwardingSettings: RecordValue<ForwardingSettings>;
  t: Translate;
}

/** Applies the owner's rules, reports each decision, and enqueues the alerts that are allowed. */
export class AlertDispatcher {
  readonly decisions = new Emitter<DecisionEvent>();
  private readonly lastAlerts: RecordCollection<z.infer<typeof lastAlertSchema>>;

  constructor(private readonly options: AlertDispatcherOptions) {
    this.lastAlerts = options.database.openCollection({
      name: 'last-app-alerts',
      schema: lastAlertSchema,
      getId: (lastAlert) => lastAlert.packageId,
    });
  }

  /** Reports a notification that is dropped before it reaches the rules. */
  reportDrop(
    notification: ClassifiedNotification,
    code: StepCode,
    id = this.options.platform.secureRandom.createUuid(),
  ): void {
    this.options.appRulesStore.registerApp(notification);
    const decision = createDecision([createStep(code, 'blocked')]);
    this.emitDecision({ id, notification, decision, alertId: null });
  }

  /** Reports the decision but enqueues nothing, so History lists an allowed item as interrupted. */
  reportUnseenItem({ id, notification }: DispatchItem): void {
    const decision = evaluateRules(notification, this.buildContext(notification, false));
    this.emitDecision({ id, notification, decision, alertId: null });
  }

  /**
   * Decides each of `items`, which belong to one chat. Those that are allowed become one alert with
   * the first one's id. Returns whether there is an alert.
   */
  dispatchItems(items: readonly DispatchItem[]): boolean {
    const results = items.map(({ id, notification, isRepeatCall = false }) => {
      const context = this.buildContext(notification, isRepeatCall);
      return { id, notification, context, decision: evaluateRules(notification, context) };
    });
    for (const { id, notification, decision } of results) {
      if (!decision.isAllowed) this.emitDecision({ id, notification, decision, alertId: null });
    }

    const allowedResults = results.filter(({ decision }) => decision.isAllowed);
    const [firstResult] = allowedResults;
    if (!firstResult) return false;
    const { id } = firstResult;
    const { notification, context, decision } =
      allowedResults.find((result) => result.context.contactRule?.isVip) ?? firstResult;
    const body = readText(allowedResults.map((result) => result.notification.body).join('\n'));
    const mergedNotification = { ...notification, body };
    this.emitDecision({ id, notification: mergedNotification, decision, alertId: id });
    this.enqueueAlert({ id, itemCount: allowedResults.length }, mergedNotification, context);
    return true;
  }

  private enqueueAlert(
    { id, itemCount }: { id: string; itemCount: number },
    notification: ClassifiedNotification,
    context: RuleContext,
  ) {
    const { platform, alertQueue, t } = this.options;
    const request = buildAlertRequest(notification, context, t('notifications.hiddenText'));
    alertQueue.enqueueAlert({ ...request, id, itemCount });
    if (request.kind === 'message' && context.appRule?.minIntervalSeconds) {
      const { packageId } = notification;
      this.lastAlerts.put({ packageId, alertedAtMs: platform.clock.getNowMs() });
    }
  }

  private buildContext(notification: ClassifiedNotification, isRepeatCall: boolean): RuleContext {
    const { options } = this;
    const { clock, phoneStatus } = options.platform;
    const { packageId, isCellular } = notification;
    const lastAlert = this.lastAlerts.get(packageId);
    options.appRulesStore.registerApp(notification);
    return {
      profile: options.profileStore.activeProfile,
      contactRule: options.contactsStore.findRule(notification),
      appRule: isCellular ? null : (options.appRulesStore.getRule(packageId) ?? null),
      callSettings: options.callSettings.get(),
      forwardingSettings: options.forwardingSettings.get(),
      isPaused: options.pauseStore.isPaused,
      isPhoneInUse: phoneStatus.isScreenOn() && !phoneStatus.isLocked(),
      isRelayMode: !options.bandConnection.hasCapability('cellularCalls'),
      isRepeatCall,
      // The absolute value keeps an app from staying muted after the system time was set back.
      elapsedSinceAlertMs: lastAlert ? Math.abs(clock.getNowMs() - lastAlert.alertedAtMs) : null,
    };
  }

  /** A failing listener must not prevent the alert. */
  private emitDecision(event: DecisionEvent): void {
    try {
      this.decisions.emit(event);
    } catch (error) {
      this.options.platform.errorLog.logError('decision-listener', error);
    }
  }
}
