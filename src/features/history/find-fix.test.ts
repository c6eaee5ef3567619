import { CALL_NOTIFICATION_KEY, postCallNotification } from '../../../dev/samples/sample-calls';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { createPairedContext } from '../../../test/create-test-context';
import { createAppRule } from '../../rules/app-rule';
import { findFix } from './find-fix';

async function createContext(ruleFields = {}) {
  const context = await createPairedContext();
  const app = { packageId: 'com.example.messages', label: 'Messages', isMessagingApp: true };
  context.services.appRulesStore.saveRule({ ...createAppRule(app), ...ruleFields });
  return context;
}

async function receiveGroupMessage(context) {
  postSampleMessage(context, { groupName: 'Weekend hike', text: `Tent sale ${context.nowMs}` });
  await context.advanceClock(10_000);
  return context.services.historyStore.listItems()[0];
}

async function receiveCall(context) {
  postCallNotification(context);
  await context.advanceClock(5_000);
  context.platform.notificationListener.removeNotification(CALL_NOTIFICATION_KEY);
  await context.advanceClock(60_000);
  return context.services.historyStore.listItems()[0];
}

describe.each([
  { ruleFields: { isEnabled: false }, code: 'enableApp' },
  { ruleFields: { muteGroups: true }, code: 'allowChat' },
  { ruleFields: { muteGroups: true, mutedChats: ['weekend HIKE'] }, code: 'allowChat' },
  { ruleFields: { muteKeywords: ['sale', 'tent'] }, code: 'unmuteKeyword' },
  { ruleFields: { muteGroups: true, muteKeywords: ['sale'] }, code: 'allowSimilar' },
  { ruleFields: { isEnabled: false, muteGroups: true }, code: 'allowSimilar' },
])('for a message muted by $ruleFields', ({ ruleFields, code }) => {
  test(`the fix is ${code}`, async () => {
    const context = await createContext(ruleFields);

    const { entry } = await receiveGroupMessage(context);

    expect(findFix(entry, context.services).code).toBe(code);
  });

  test('the fix delivers the next message', async () => {
    const context = await createContext(ruleFields);
    const fix = findFix((await receiveGroupMessage(context)).entry, context.services);

    fix.applyFix();

    expect((await receiveGroupMessage(context)).status).toBe('sent');
  });

  test('undoFix restores the rule', async () => {
    const context = await createContext(ruleFields);
    const { entry } = await receiveGroupMessage(context);
    const expectedRules = context.services.appRulesStore.getAllRules();
    const fix = findFix(entry, context.services);

    fix.applyFix();
    fix.undoFix();

    expect(context.services.appRulesStore.getAllRules()).toEqual(expectedRules);
  });

  test('the entry is resolved after the fix', async () => {
    const context = await createContext(ruleFields);
    const { entry } = await receiveGroupMessage(context);

    findFix(entry, context.services).applyFix();

    expect(findFix(entry, context.services)).toBe('resolved');
  });
});

test('the fix of a delivered message mutes the next one of its chat', async () => {
  const context = await createContext();

  findFix((await receiveGroupMessage(context)).entry, context.services).applyFix();

  expect((await receiveGroupMessage(context)).status).toBe('muted');
});

test('one fix lifts both a pause and do-not-disturb', async () => {
  const context = await createContext();
  context.services.pauseStore.pauseAlerts(null);
  context.platform.notificationListener.setDoNotDisturb(true);

  findFix((await receiveGroupMessage(context)).entry, context.services).applyFix();

  expect((await receiveGroupMessage(context)).status).toBe('sent');
});

test('the fix of a call muted by do-not-disturb lets the next call ring', async () => {
  const context = await createContext();
  context.platform.notificationListener.setDoNotDisturb(true);

  findFix((await receiveCall(context)).entry, context.services).applyFix();

  expect((await receiveCall(context)).status).toBe('sent');
});

test('there is no fix if another blocked step would still mute the next message', async () => {
  const context = await createContext({ muteGroups: true, allowKeywords: ['urgent'] });

  const { entry } = await receiveGroupMessage(context);

  expect(findFix(entry, context.services)).toBeNull();
});
