import {
  type AlertDecision,
  createDecision,
  createStep,
  type DecisionStep,
} from './alert-decision';
import { getCallType } from './call-settings';
import type { ClassifiedNotification } from './classified-notification';
import { evaluateMutes } from './evaluate-mutes';
import type { RuleContext } from './rule-context';

/** Applies the profile, the contact rule, the switches of the source, and then the mutes. */
export function evaluateRules(
  notification: ClassifiedNotification,
  context: RuleContext,
): AlertDecision {
  const { profile, contactRule } = context;
  const steps: DecisionStep[] = [];
  if (profile) steps.push(createStep('profileActive', 'passed', profile.name));
  if (contactRule) steps.push(createStep('contact', 'passed', contactRule.displayName));
  steps.push(...evaluateSwitches(notification, context));

  const decision = createDecision(steps);
  if (!decision.isAllowed) return decision;
  return createDecision([...steps, ...evaluateMutes(notification, context)]);
}

function evaluateSwitches(
  notification: ClassifiedNotification,
  context: RuleContext,
): DecisionStep[] {
  const { forwardNavigation, forwardAssistant, mirrorClockAlarms } = context.forwardingSettings;
  if (notification.kind === 'navigation') return [createToolStep(forwardNavigation)];
  if (notification.kind === 'assistant') return [createToolStep(forwardAssistant)];
  if (notification.kind === 'alarm') return [createToolStep(mirrorClockAlarms)];

  const callType = getCallType(notification);
  if (!callType) return evaluateAppSwitch(context);
  if (callType === 'incoming' && context.isRelayMode) return [createStep('relayCall', 'blocked')];
  if (!context.callSettings[callType].isEnabled) return [createStep('callsOff', 'blocked')];
  return [createStep('callsOn', 'passed'), ...evaluateAppSwitch(context)];
}

function createToolStep(isEnabled: boolean): DecisionStep {
  return isEnabled ? createStep('toolOn', 'passed') : createStep('toolOff', 'blocked');
}

function evaluateAppSwitch({ profile, appRule }: RuleContext): DecisionStep[] {
  if (!appRule) return [];
  if (profile) {
    const isEnabledByProfile = profile.overrides.appStates[appRule.packageId];
    if (isEnabledByProfile === true) return [createStep('profileAppOn', 'passed', profile.name)];
    if (isEnabledByProfile === false) return [createStep('profileAppOff', 'blocked', profile.name)];
  }
  if (appRule.isEnabled) return [createStep('appOn', 'passed', appRule.label)];
  return [createStep('appOff', 'blocked', appRule.label)];
}
