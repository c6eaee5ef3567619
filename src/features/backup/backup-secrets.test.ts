import { hex } from '@scure/base';

import { exportBackup, pickBackup, restoreBackup } from '../../../dev/samples/sample-backup';
import { bindAction, buildHttpAction } from '../../../dev/samples/sample-bindings';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';

const WEB_ACTION = buildHttpAction({
  url: 'https://garage.example/planted-url',
  headers: 'Authorization: planted-header',
  body: 'planted-body',
});

function createContextWithAction(action) {
  const context = createTestContext();
  bindAction(context, 'doublePress', action);
  return context;
}

test('a backup holds neither the auth key, the automation token nor history', async () => {
  const context = await createPairedContext();
  const { automationStore, historyStore } = context.services;
  automationStore.settings.update({ areCommandsEnabled: true });
  postSampleMessage(context, { text: 'planted-message' });
  await context.advanceClock();

  const backupText = await exportBackup(context, true);

  expect(JSON.stringify(historyStore.listItems())).toContain('planted-message');
  expect(backupText).not.toContain('planted-message');
  expect(backupText).not.toContain(hex.encode(context.band.authKey));
  expect(backupText).not.toContain(automationStore.token);
});

test('a backup without web actions holds no URL, header or body', async () => {
  const context = createContextWithAction(WEB_ACTION);

  expect(await exportBackup(context, false)).not.toContain('planted');
});

test('a backup with web actions restores them', async () => {
  const backupText = await exportBackup(createContextWithAction(WEB_ACTION), true);
  const context = createTestContext();

  await restoreBackup(context, backupText);

  expect(context.services.bindingStore.getBinding('doublePress').action).toEqual(WEB_ACTION);
});

test('a backup without web actions keeps those on the phone', async () => {
  const source = createTestContext();
  bindAction(source, 'musicNext', { type: 'findPhone' });
  const context = createContextWithAction(WEB_ACTION);

  await restoreBackup(context, await exportBackup(source, false));

  const { bindingStore } = context.services;
  expect(bindingStore.getBinding('musicNext').action).toEqual({ type: 'findPhone' });
  expect(bindingStore.getBinding('doublePress').action).toEqual(WEB_ACTION);
});

test('the preview warns about a web action that the backup replaces', async () => {
  const backupText = await exportBackup(createContextWithAction({ type: 'findPhone' }), false);
  const context = createContextWithAction(WEB_ACTION);

  await pickBackup(context, backupText);

  const { replacedWebBindings } = context.services.backupStore.restorePlan;
  expect(replacedWebBindings).toMatchObject([{ action: WEB_ACTION }]);
});

test('the preview names a web action that neither the backup nor the phone has', async () => {
  const backupText = await exportBackup(createContextWithAction(WEB_ACTION), false);
  const context = createTestContext();

  await pickBackup(context, backupText);

  expect(context.services.backupStore.restorePlan.missingGestures).toEqual(['doublePress']);
});
