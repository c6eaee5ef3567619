import { SECOND_MS } from '../scheduler/durations';
import { createStep, type DecisionStep, type StepCode } from './alert-decision';
import type { AppRule } from './app-rule';
import { getCallType } from './call-settings';
import type { ClassifiedNotification } from './classified-notification';
import type { RuleContext } from './rule-context';
import { findKeyword, findWholeWord, includesName } from './text-matching';

/** Lists every mute that applies, followed by the exceptions that lift any of them. */
export function evaluateMutes(
  notification: ClassifiedNotification,
  context: RuleContext,
): DecisionStep[] {
  const mutes = listMutes(notification, context);
  const exemption = findExemption(notification, context);
  if (exemption) return [...mutes.map(bypassMute), exemption];
  if (mutes.length === 0) return [createStep('noMutes', 'passed')];

  const exceptions = mutes.map((mute) => findException(mute.code, notification, context.appRule));
  const muteSteps = mutes.map((mute, index) => (exceptions[index] ? bypassMute(mute) : mute));
  const exception = exceptions.find((step) => step !== null);
  return exception ? [...muteSteps, exception] : muteSteps;
}

function bypassMute(mute: DecisionStep): DecisionStep {
  return { ...mute, result: 'bypassed' };
}

function createMute(code: StepCode, detail: string | null = null): DecisionStep {
  return createStep(code, 'blocked', detail);
}

function listMutes(notification: ClassifiedNotification, context: RuleContext): DecisionStep[] {
  // The owner set these for a specific time, so nothing mutes them.
  if (notification.kind === 'alarm' || notification.kind === 'assistant') return [];
  const mutes = context.isPaused ? [createMute('paused')] : [];
  // A route is usually followed with the screen on, and often with do-not-disturb on.
  if (notification.kind === 'navigation') return mutes;

  const listSourceMutes = getCallType(notification) ? listCallMutes : listAppMutes;
  mutes.push(...listSourceMutes(notification, context));
  // A ringing call turns the screen on by itself.
  const isPhoneInUse = context.isPhoneInUse && notification.kind !== 'call';
  if (isPhoneInUse && context.forwardingSettings.skipWhilePhoneInUse) {
    mutes.push(createMute('phoneInUse'));
  }
  return mutes;
}

function listCallMutes(
  { dndState }: ClassifiedNotification,
  { profile, callSettings }: RuleContext,
): DecisionStep[] {
  const mutes: DecisionStep[] = [];
  if (profile?.overrides.muteMode === 'vipOnly') {
    mutes.push(createMute('profileMute', profile.name));
  }
  if (callSettings.muteInDnd && dndState !== 'off') mutes.push(createMute('dnd'));
  return mutes;
}

function listAppMutes(
  notification: ClassifiedNotification,
  { profile, appRule, elapsedSinceAlertMs }: RuleContext,
): DecisionStep[] {
  const mutes: DecisionStep[] = [];
  if (profile && profile.overrides.muteMode !== 'none') {
    mutes.push(createMute('profileMute', profile.name));
  }
  if (profile?.overrides.muteGroups && notification.isGroup) {
    mutes.push(createMute('profileGroup', profile.name));
  }
  if (appRule) mutes.push(...listAppRuleMutes(notification, appRule, elapsedSinceAlertMs));
  return mutes;
}

export function listAppRuleMutes(
  { title, body, chatName, isGroup, dndState }: ClassifiedNotification,
  appRule: AppRule,
  elapsedSinceAlertMs: number | null,
): DecisionStep[] {
  const text = `${title}\n${body}`;
  const muteKeyword = findKeyword(text, appRule.muteKeywords);
  const mutes: DecisionStep[] = [];
  if (includesName(appRule.mutedChats, chatName)) mutes.push(createMute('chatMuted', chatName));
  if (appRule.muteGroups && isGroup) mutes.push(createMute('group', appRule.label));
  if (muteKeyword !== undefined) mutes.push(createMute('keyword', muteKeyword));
  if (appRule.allowKeywords.length > 0 && !findKeyword(text, appRule.allowKeywords)) {
    mutes.push(createMute('allowKeywordMissing'));
  }
  if (appRule.muteInDnd && dndState !== 'off') mutes.push(createMute('dnd'));
  if ((elapsedSinceAlertMs ?? Infinity) < appRule.minIntervalSeconds * SECOND_MS) {
    mutes.push(createMute('minInterval', appRule.label));
  }
  return mutes;
}

/** An exemption lifts every mute. */
function findExemption(
  notification: ClassifiedNotification,
  context: RuleContext,
): DecisionStep | null {
  const { contactRule, callSettings, forwardingSettings } = context;
  if (contactRule?.isVip) return createStep('vip', 'passed', contactRule.displayName);
  if (context.isRepeatCall && callSettings.allowRepeatCallers) {
    return createStep('repeatCaller', 'passed');
  }
  const mentionedName = findMention(notification, forwardingSettings.ownerNames);
  return mentionedName === undefined ? null : createStep('mention', 'passed', mentionedName);
}

/** An exception lifts only the mute with `muteCode`. */
export function findException(
  muteCode: StepCode,
  notification: ClassifiedNotification,
  appRule: AppRule | null,
): DecisionStep | null {
  const isGroupMute = muteCode === 'group' || muteCode === 'profileGroup';
  if (isGroupMute && includesName(appRule?.allowedChats ?? [], notification.chatName)) {
    return createStep('chatAllowed', 'passed', notification.chatName);
  }
  if (muteCode === 'dnd' && notification.dndState === 'allowed' && getCallType(notification)) {
    return createStep('dndAllowed', 'passed');
  }
  return null;
}

function findMention(
  { kind, body, senderName }: ClassifiedNotification,
  ownerNames: readonly string[],
): string | undefined {
  if (kind !== 'message') return undefined;
  // A sender who has the owner's name does not mention the owner.
  const senderPrefix = `${senderName ?? ''}: `;
  const text = body.startsWith(senderPrefix) ? body.slice(senderPrefix.length) : body;
  return findWholeWord(text, ownerNames);
}
