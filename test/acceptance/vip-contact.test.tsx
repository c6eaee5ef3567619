import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPairedContext } from '../create-test-context';
import { advanceApp, renderApp } from '../render-app';

/** Adds Mum through the contact picker, on a phone whose do-not-disturb mutes calls. */
async function addContactInDnd() {
  const context = await createPairedContext();
  context.services.callSettings.update({ muteInDnd: true });
  context.platform.notificationListener.setDoNotDisturb(true);
  await renderApp(context, '/contacts');
  fireEvent.press(screen.getByText('Add contact'));
  await advanceApp(context);
  return context;
}

async function receiveCall(context) {
  act(() => context.platform.telephony.setCallState('ringing', '+12025550143'));
  await advanceApp(context, 1_000);
}

test("acceptance 5: a VIP contact's call is delivered in DND with muteInDnd on", async () => {
  const context = await addContactInDnd();
  fireEvent.press(screen.getByRole('switch', { name: /VIP/ }));

  await receiveCall(context);

  expect(context.band.state.ringingCall).toMatchObject({ title: 'Mum' });
});

test('the same call is muted if the contact is not a VIP', async () => {
  const context = await addContactInDnd();

  await receiveCall(context);

  expect(context.services.contactsStore.getAllRules()).toMatchObject([{ isVip: false }]);
  expect(context.band.state.receivedAlerts).toEqual([]);
});
