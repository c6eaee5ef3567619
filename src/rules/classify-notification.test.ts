import {
  buildChatNotification,
  buildNotification,
} from '../../dev/fake-platform/notification-builders';
import { NOTIFICATION_FLAGS } from '../platform/raw-notification';
import { classifyNotification } from './classify-notification';

const { ongoing, groupSummary, localOnly, insistent } = NOTIFICATION_FLAGS;

function buildActions(...titles) {
  return titles.map((title, index) => ({ source: 'standard', index, title, remoteInputs: [] }));
}

function buildMessage(name, text) {
  return { text, timestamp: 1, sender: name && { name, uri: null, key: null } };
}

function classifyFields(fields) {
  return classifyNotification(
    buildNotification({ title: 'Titel', ...fields }),
    'org.example.dialer',
  );
}

function classifyChat(fields) {
  return classifyNotification(buildChatNotification({ postTime: 1, ...fields }), null);
}

const ringingCall = { category: 'call', hasFullScreenIntent: true };

test.each([
  ['a Japanese ringing call', { ...ringingCall, actions: buildActions('拒否', '応答') }, 'call'],
  ['a ringing call with a custom layout', ringingCall, 'call'],
  ['a CallStyle call with no category', { callType: 1 }, 'call'],
  ['an insistent timer', { category: 'alarm', flags: insistent }, 'alarm'],
  ['a medication reminder with the alarm category', { category: 'alarm' }, 'content'],
  ['a silent route', { category: 'navigation', importance: 2, flags: ongoing }, 'navigation'],
  ['a group summary', { flags: groupSummary }, 'summary'],
  ['a local-only e-mail', { category: 'email', flags: localOnly }, 'content'],
  ['a message that says "Incoming call"', { category: 'msg', text: 'Incoming call' }, 'content'],
])('%s is classified by its structure', (_, fields, expectedType) => {
  expect(classifyFields(fields).type).toBe(expectedType);
});

test.each([
  ['an answered call', { ...ringingCall, actions: buildActions('Auflegen') }, 'ongoing'],
  ['a screened call', { ...ringingCall, callType: 3 }, 'ongoing'],
  ['an indeterminate progress bar', { isProgressIndeterminate: true }, 'progress'],
  ['a paused podcast', { hasMediaSession: true }, 'media'],
  ['a minimised channel', { importance: 1 }, 'silent'],
  ['a paused app', { isSuspended: true }, 'suspended'],
  ['a title of invisible characters', { title: '\u200e \u2068' }, 'empty'],
])('%s is dropped', (_, fields, code) => {
  expect(classifyFields(fields)).toMatchObject({ type: 'ignored', code });
});

test("a call of the phone's default dialer is cellular", () => {
  const { notification } = classifyFields({ ...ringingCall, packageId: 'org.example.dialer' });

  expect(notification.isCellular).toBe(true);
});

test("a dialer's missed call without a category is recognised by its channel id", () => {
  const fields = { packageId: 'com.samsung.android.dialer', channelId: 'missedCall' };

  expect(classifyFields(fields).content.notification.kind).toBe('missedCall');
});

test.each([
  { title: 'Звонок Viber', text: 'Олег', expected: 'Олег' },
  { title: 'Олег', text: 'Звонок Viber', expected: 'Олег' },
  { title: 'Anruf', text: 'Oleg', expected: 'Anruf - Oleg' },
])('the caller of "$title", "$text" is $expected', ({ title, text, expected }) => {
  const { notification } = classifyFields({ ...ringingCall, appLabel: 'Viber', title, text });

  expect(notification.title).toBe(expected);
});

test.each([
  { groupName: 'Familie (3 Nachrichten)', expected: 'Familie' },
  { groupName: '家人（12 条消息）', expected: '家人' },
  { groupName: 'Class (2019 intake)', expected: 'Class (2019 intake)' },
])('the chat name of "$groupName" is $expected', ({ groupName, expected }) => {
  expect(classifyChat({ groupName }).content.notification.chatName).toBe(expected);
});

test('two senders make a group chat although the flag is false', () => {
  const messages = [buildMessage('Ana', 'Hola'), buildMessage('Luis', 'Buenas')];

  expect(classifyChat({ messages }).content.notification.isGroup).toBe(true);
});

test("a last message from the messaging user is the owner's own reply", () => {
  const messages = [buildMessage('Ana', 'Hola'), buildMessage('Tú', 'Buenas')];

  const classification = classifyChat({ messages, messagingUser: messages[1].sender });

  expect(classification.code).toBe('ownReply');
});

test('a percent-encoded tel URI gives the phone number', () => {
  const people = [{ name: null, uri: 'tel:%2B49%20151%205550', key: null }];

  expect(classifyFields({ ...ringingCall, people }).notification.phoneNumber).toBe('+491515550');
});

test('a body of 1 MB is cut to 1,024 characters', () => {
  const { content } = classifyChat({ text: 'a'.repeat(1_000_000) });

  expect(content.notification.body).toHaveLength(1_024);
});
