import type { Clock } from '../../platform/clock';
import type { DecisionStep } from '../../rules/alert-decision';
import type { AppRule } from '../../rules/app-rule';
import { type CallSettings, getCallType } from '../../rules/call-settings';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { listAppRuleMutes } from '../../rules/evaluate-mutes';
import type { ForwardingSettings } from '../../rules/forwarding-settings';
import { findKeyword, includesName } from '../../rules/text-matching';
import type { RecordValue } from '../../storage/record-value';
import type { AppRulesStore } from '../notifications/app-rules-store';
import type { PauseStore } from '../notifications/pause-store';
import type { NotificationEntry } from './history-entry';
import { combineFixes, createUpdateFix, type HistoryFix } from './history-fix';

export interface FixStores {
  appRulesStore: AppRulesStore;
  pauseStore: PauseStore;
  callSettings: RecordValue<CallSettings>;
  forwardingSettings: RecordValue<ForwardingSettings>;
  platform: { clock: Clock };
}

/** `resolved` means that the blocking setting has already changed; null that no fix exists. */
type FixResult = HistoryFix | 'resolved' | null;

/**
 * The change that reverses the outcome for the next notification like `entry`. For a muted entry
 * it lifts every blocked step; if one of them has no fix, the others would change nothing.
 */
export function findFix(
  { notification, decision }: NotificationEntry,
  stores: FixStores,
): FixResult {
  if (decision.isAllowed) return findMuteFix(notification, decision.steps, stores);
  const blockedSteps = decision.steps.filter((step) => step.result === 'blocked');
  const rule = stores.appRulesStore.getRule(notification.packageId);
  // Evaluation stops at an app that is off, so `decision` omits the filters that would apply next.
  if (rule && blockedSteps[0]?.code === 'appOff' && !getCallType(notification)) {
    blockedSteps.push(...listAppRuleMutes({ ...notification, dndState: 'off' }, rule, null));
  }
  const results = blockedSteps.map((step) => findStepFix(step, notification, stores));
  if (results.includes(null)) return null;
  return combineFixes(results.filter((result) => result !== null && result !== 'resolved'));
}

function findMuteFix(
  notification: ClassifiedNotification,
  steps: readonly DecisionStep[],
  { appRulesStore }: FixStores,
): FixResult {
  const { packageId, chatName } = notification;
  const rule = appRulesStore.getRule(packageId);
  const codes = steps.map((step) => step.code);
  if (!rule || getCallType(notification) || codes.includes('vip')) return null;
  if (chatName !== null) {
    if (includesName(rule.mutedChats, chatName)) return null;
    return createChatFix(appRulesStore, rule, chatName, 'muted');
  }
  if (!rule.isEnabled || !codes.includes('appOn')) return null;
  return createUpdateFix('disableApp', toRuleValue(appRulesStore, rule), { isEnabled: false });
}

function findStepFix(
  step: DecisionStep,
  notification: ClassifiedNotification,
  stores: FixStores,
): FixResult {
  const { callSettings, forwardingSettings } = stores;
  const callType = getCallType(notification);
  if (step.code === 'paused') return createResumeFix(stores);
  if (step.code === 'phoneInUse') {
    return createUpdateFix('allowSimilar', forwardingSettings, { skipWhilePhoneInUse: false });
  }
  if (step.code === 'toolOff') {
    return createUpdateFix('allowSimilar', forwardingSettings, getToolSwitch(notification));
  }
  if (callType && step.code === 'dnd') {
    return createUpdateFix('ignoreDnd', callSettings, { muteInDnd: false });
  }
  if (callType && step.code === 'callsOff') {
    const callRule = { ...callSettings.get()[callType], isEnabled: true };
    return createUpdateFix('allowSimilar', callSettings, { [callType]: callRule });
  }
  return findAppRuleFix(step, notification, stores.appRulesStore);
}

function findAppRuleFix(
  step: DecisionStep,
  { packageId, chatName, isGroup, title, body }: ClassifiedNotification,
  store: AppRulesStore,
): FixResult {
  const rule = store.getRule(packageId);
  if (!rule) return null;
  const ruleValue = toRuleValue(store, rule);
  switch (step.code) {
    case 'appOff':
      return createUpdateFix('enableApp', ruleValue, { isEnabled: true });
    case 'dnd':
      return createUpdateFix('ignoreDnd', ruleValue, { muteInDnd: false });
    case 'minInterval':
      return createUpdateFix('removeInterval', ruleValue, { minIntervalSeconds: 0 });
    case 'keyword': {
      const text = [title, body, step.detail].join('\n');
      const muteKeywords = rule.muteKeywords.filter((keyword) => !findKeyword(text, [keyword]));
      return createUpdateFix('unmuteKeyword', ruleValue, { muteKeywords });
    }
    case 'chatMuted':
    case 'group':
    case 'profileGroup': {
      if (chatName === null) return null;
      const isLifted =
        step.code === 'chatMuted'
          ? !includesName(rule.mutedChats, chatName)
          : includesName(rule.allowedChats, chatName) ||
            (step.code === 'group' && !rule.muteGroups);
      if (isLifted) return 'resolved';
      return createChatFix(store, rule, chatName, isGroup ? 'allowed' : 'default');
    }
    default:
      return null;
  }
}

function getToolSwitch({ kind }: ClassifiedNotification): Partial<ForwardingSettings> {
  if (kind === 'navigation') return { forwardNavigation: true };
  return kind === 'assistant' ? { forwardAssistant: true } : { mirrorClockAlarms: true };
}

function toRuleValue(store: AppRulesStore, rule: AppRule) {
  return {
    get: () => rule,
    update: (changes: Partial<AppRule>) => store.updateRule(rule.packageId, changes),
  };
}

function createChatFix(
  store: AppRulesStore,
  { packageId, mutedChats, allowedChats }: AppRule,
  chatName: string,
  state: 'muted' | 'allowed' | 'default',
): HistoryFix {
  return {
    code: state === 'muted' ? 'muteChat' : 'allowChat',
    applyFix: () => store.setChatState(packageId, chatName, state),
    undoFix: () => store.updateRule(packageId, { mutedChats, allowedChats }),
  };
}

function createResumeFix({ pauseStore, platform }: FixStores): FixResult {
  const { isPaused, pausedUntilMs } = pauseStore;
  if (!isPaused) return 'resolved';
  const getRemainingMs = () =>
    pausedUntilMs === null ? null : pausedUntilMs - platform.clock.getNowMs();
  return {
    code: 'resumeAlerts',
    applyFix: () => pauseStore.resumeAlerts(),
    undoFix: () => pauseStore.pauseAlerts(getRemainingMs()),
  };
}
