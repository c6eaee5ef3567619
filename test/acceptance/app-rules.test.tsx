import { act, fireEvent, screen } from 'expo-router/testing-library';

import { postSampleMessage } from '../../dev/samples/sample-notifications';
import { createAppRule } from '../../src/rules/app-rule';
import { createPairedContext } from '../create-test-context';
import { advanceApp, renderApp } from '../render-app';

const PACKAGE_ID = 'com.example.messages';

/** Opens the rule of an app that has one short pulse, and switches the app on. */
async function openEnabledRule(options = {}) {
  const context = await createPairedContext(options);
  const rule = createAppRule({ packageId: PACKAGE_ID, label: 'Messages', isMessagingApp: false });
  context.services.appRulesStore.saveRule(rule);
  await renderApp(context, `/apps/${PACKAGE_ID}`);
  fireEvent.press(screen.getByLabelText('Messages on your band'));
  return context;
}

async function receiveMessage(context, fields) {
  act(() => postSampleMessage(context, fields));
  await advanceApp(context, 10_000);
}

test('acceptance 3: a message shows its custom icon and text, and vibrates 3 times', async () => {
  const context = await openEnabledRule();
  fireEvent.press(screen.getByLabelText('Star'));
  fireEvent.press(screen.getByLabelText('Triple'));

  await receiveMessage(context, { senderName: 'Maya', text: 'Lunch at one?' });

  expect(context.band.state.receivedAlerts).toMatchObject([
    { iconId: 'star', title: 'Maya', body: 'Lunch at one?' },
  ]);
  expect(context.band.state.playedPulses).toHaveLength(3);
});

test('acceptance 4: muteGroups blocks a group message, and a direct message still alerts', async () => {
  const context = await openEnabledRule();
  fireEvent.press(screen.getByText('Mute group chats'));

  await receiveMessage(context, { groupName: 'Weekend hike', text: 'Group message' });
  await receiveMessage(context, { text: 'Direct message' });

  expect(context.band.state.receivedAlerts).toMatchObject([{ body: 'Direct message' }]);
});

test('a test alert has the text that the preview shows', async () => {
  const context = await openEnabledRule();
  fireEvent.changeText(screen.getByLabelText('Text'), '{app}: {title} 🌹');

  fireEvent.press(screen.getByLabelText('Send a test'));
  await advanceApp(context, 5_000);

  expect(screen.getByLabelText('Preview: Messages. Maya [rose]')).toBeOnTheScreen();
  expect(context.band.state.receivedAlerts).toMatchObject([
    { title: 'Messages', body: 'Maya [rose]' },
  ]);
});

test('repeated tests for an offline band queue one alert', async () => {
  const context = await openEnabledRule();
  act(() => context.band.setInRange(false));
  await advanceApp(context);

  fireEvent.press(screen.getByLabelText('Send a test'));
  fireEvent.press(screen.getByLabelText('Send a test'));

  expect(screen.getByText('Waiting for your band to connect')).toBeOnTheScreen();
  expect(context.services.alertQueue.waitingCount).toBe(1);
});

test('the editor counts the recent notifications that a new muted word would mute', async () => {
  const context = await openEnabledRule();
  await receiveMessage(context, { text: 'Winter sale' });
  await receiveMessage(context, { text: 'Lunch at one?' });

  fireEvent.press(screen.getByText('Muted words'));
  fireEvent.changeText(screen.getByLabelText('Word or phrase'), ' SALE ');
  fireEvent.press(screen.getByLabelText('Done'));

  expect(screen.getByText('Would mute 1 of 2 recent notifications')).toBeOnTheScreen();
});
