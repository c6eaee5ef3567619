import { buildChatNotification } from '../../dev/fake-platform/notification-builders';
import { createDecision, createStep, findBlockingStep } from './alert-decision';
import { createAppRule } from './app-rule';
import { CALL_SETTINGS } from './call-settings';
import { describeNotification } from './describe-notification';
import { evaluateRules } from './evaluate-rules';
import { FORWARDING_SETTINGS } from './forwarding-settings';
import { previewAppRule } from './preview-app-rule';

const MESSAGE = describeNotification(buildChatNotification({ postTime: 0, text: 'Big SALE, Sam' }));
const APP_RULE = createAppRule({ packageId: 'chat', label: 'Chat', isMessagingApp: true });
const VIP = { displayName: 'Maya', isVip: true };
const CALL = { kind: 'call' };
const DND = { dndState: 'suppressed' };

function evaluateWith({ message = {}, rule = {}, overrides, settings = {}, calls = {}, ...state }) {
  const profileOverrides = { muteMode: 'none', muteGroups: false, appStates: {}, ...overrides };
  return evaluateRules(
    { ...MESSAGE, ...message },
    {
      profile: overrides ? { id: 'work', name: 'Work', overrides: profileOverrides } : null,
      contactRule: null,
      appRule: { ...APP_RULE, ...rule },
      callSettings: { ...CALL_SETTINGS.defaultValue, ...calls },
      forwardingSettings: { ...FORWARDING_SETTINGS.defaultValue, ...settings },
      elapsedSinceAlertMs: null,
      ...state,
    },
  );
}

test.each([
  ['appOff', { rule: { isEnabled: false }, contactRule: VIP }],
  ['profileAppOff', { overrides: { appStates: { chat: false } } }],
  ['profileMute', { overrides: { muteMode: 'callsOnly' } }],
  ['profileMute', { overrides: { muteMode: 'vipOnly' }, message: CALL }],
  ['profileGroup', { overrides: { muteGroups: true }, message: { isGroup: true } }],
  ['paused', { isPaused: true }],
  ['chatMuted', { rule: { mutedChats: [' maya '] } }],
  ['keyword', { rule: { muteKeywords: ['big  sale'] } }],
  ['allowKeywordMissing', { rule: { allowKeywords: ['urgent'] } }],
  ['dnd', { message: { dndState: 'allowed' } }],
  ['phoneInUse', { isPhoneInUse: true, settings: { skipWhilePhoneInUse: true } }],
  ['minInterval', { rule: { minIntervalSeconds: 60 }, elapsedSinceAlertMs: 59_000 }],
  ['callsOff', { message: CALL, calls: { voip: { isEnabled: false } } }],
  ['toolOff', { message: { kind: 'navigation' }, settings: { forwardNavigation: false } }],
])('step %s blocks %j', (expectedCode, input) => {
  expect(findBlockingStep(evaluateWith(input))?.code).toBe(expectedCode);
});

test.each([
  [
    'an app that the profile switches on',
    { rule: { isEnabled: false }, overrides: { appStates: { chat: true } } },
  ],
  ['a call in a calls-only profile', { overrides: { muteMode: 'callsOnly' }, message: CALL }],
  ['a VIP in a VIP-only profile', { overrides: { muteMode: 'vipOnly' }, contactRule: VIP }],
  ['an allow keyword', { rule: { allowKeywords: ['sale'] } }],
  [
    'an allowed group',
    { rule: { muteGroups: true, allowedChats: ['Maya'] }, message: { isGroup: true } },
  ],
  ["the owner's name in DND", { message: DND, settings: { ownerNames: ['sam'] } }],
  ['a caller that DND lets through', { message: { ...CALL, dndState: 'allowed' } }],
  [
    'a call on a phone in use',
    { message: CALL, isPhoneInUse: true, settings: { skipWhilePhoneInUse: true } },
  ],
  ['an alarm during a pause', { message: { kind: 'alarm' }, isPaused: true }],
  ['an assistant reminder in DND', { message: { kind: 'assistant', ...DND } }],
])('%s is allowed', (_, input) => {
  expect(evaluateWith(input).isAllowed).toBe(true);
});

test.each([
  ['part of a longer word', { body: 'Same here' }],
  ["the sender's name in a group", { senderName: 'Sam Reed', body: 'Sam Reed: Hello' }],
])("the owner's name as %s is no mention", (_, message) => {
  const input = { message: { ...message, ...DND }, settings: { ownerNames: ['Sam'] } };

  expect(evaluateWith(input).isAllowed).toBe(false);
});

test('the steps follow the order profile, contact, app, mutes, exception', () => {
  const { steps } = evaluateWith({ overrides: {}, contactRule: VIP, message: DND });

  expect(steps).toEqual([
    { code: 'profileActive', result: 'passed', detail: 'Work' },
    { code: 'contact', result: 'passed', detail: 'Maya' },
    { code: 'appOn', result: 'passed', detail: 'Chat' },
    { code: 'dnd', result: 'bypassed', detail: null },
    { code: 'vip', result: 'passed', detail: 'Maya' },
  ]);
});

test('previewAppRule counts neither duplicates nor VIP messages as muted', () => {
  const entries = [
    evaluateWith({}),
    evaluateWith({ contactRule: VIP }),
    createDecision([createStep('duplicate', 'blocked')]),
  ].map((decision) => ({ notification: MESSAGE, decision }));

  const preview = previewAppRule(entries, { ...APP_RULE, muteKeywords: ['sale'] });

  expect(preview).toEqual({ totalCount: 2, mutedCount: 1 });
});
