import { buildChatNotification } from '../../../dev/fake-platform/notification-builders';
import { addSampleContacts } from '../../../dev/samples/sample-contacts';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { DEFAULT_MESSAGE_STYLE } from '../../rules/app-rule';
import { describeNotification } from '../../rules/describe-notification';
import { CONTACT_RULES } from './contacts-store';

const MESSAGE = describeNotification(buildChatNotification({ postTime: 0, senderName: 'Nobody' }));

let context;
let contactsStore;

function findRuleByName(senderName) {
  return context.services.contactsStore.findRule({ ...MESSAGE, senderName });
}

beforeEach(async () => {
  context = await createPairedContext();
  contactsStore = context.services.contactsStore;
  addSampleContacts(context);
});

test('addContact stores each distinct number in E.164, and a short code as digits', () => {
  context.platform.phoneInfo.regionCode = 'GB';
  const phoneNumbers = ['020 7946 0321', '0044 20 7946 0321', '+1 (202) 555-0143', '101', 'none'];

  const rule = contactsStore.addContact({ contactId: '9', displayName: 'Office', phoneNumbers });

  expect(rule.phoneNumbers).toEqual(['+442079460321', '+12025550143', '101']);
});

test('adding a contact again keeps its settings', () => {
  const rule = contactsStore.addContact({
    contactId: '1',
    displayName: 'Mother',
    phoneNumbers: [],
  });

  expect(rule).toMatchObject({ displayName: 'Mother', isVip: true });
});

test.each([
  ['a second number', { phoneNumber: '202-555-0178' }, 'Mum'],
  ['a number before a name', { phoneNumber: '2025550143', senderName: 'Maya' }, 'Mum'],
  ['a number in place of the name', { senderName: '(202) 555-0190' }, 'Daniel Okafor'],
  ['a name in another letter case', { senderName: 'daniel  OKAFOR' }, 'Daniel Okafor'],
  ["a name in a missed call's text", { kind: 'missedCall', body: 'Mum' }, 'Mum'],
  ['part of a name', { senderName: 'Daniel' }, undefined],
  ["a name as a message's text", { body: 'Mum' }, undefined],
])('findRule resolves %s', (_, fields, expectedName) => {
  expect(contactsStore.findRule({ ...MESSAGE, ...fields })?.displayName).toBe(expectedName);
});

test('findRule follows a replacement of the whole collection', () => {
  const notification = { ...MESSAGE, senderName: 'Mum' };
  contactsStore.findRule(notification);

  context.services.database.openCollection(CONTACT_RULES).replaceAll([]);

  expect(contactsStore.findRule(notification)).toBeNull();
});

test('findRule prefers the VIP among contacts with the same name', () => {
  contactsStore.updateRule('2', { displayName: 'Alex' });
  contactsStore.updateRule('4', { displayName: 'Alex', isVip: true });

  expect(findRuleByName('Alex').contactId).toBe('4');
});

test('findRule reads one bucket and one rule in a new process', async () => {
  findRuleByName('Mum');
  await context.restartProcess();
  context.platform.keyValueStorage.readCount = 0;

  findRuleByName('Mum');

  expect(context.platform.keyValueStorage.readCount).toBe(2);
});

test('findRule rebuilds a damaged index', async () => {
  findRuleByName('Mum');
  const buckets = context.platform.keyValueStorage.stores.get('contact-index');
  for (const bucketId of buckets.keys()) buckets.set(bucketId, '{');
  await context.restartProcess();

  expect(findRuleByName('Mum').contactId).toBe('1');
});

test.each([0, 16, 32, 33])(
  'findRule matches the stored name after a kill at write %i of a rename',
  async (writeIndex) => {
    findRuleByName('Mum');
    context.platform.keyValueStorage.remainingWritesBeforeKill = writeIndex;
    contactsStore.updateRule('1', { displayName: 'Mother' });
    context.platform.keyValueStorage.remainingWritesBeforeKill = null;
    await context.restartProcess();

    const { displayName } = context.services.contactsStore.getRule('1');

    expect(findRuleByName(displayName).contactId).toBe('1');
  },
);

test("a contact's message style replaces the app's", async () => {
  postSampleMessage(context, { senderName: 'Maya' });
  await context.advanceClock(5_000);

  expect(context.band.state.receivedAlerts).toMatchObject([{ iconId: 'star' }]);
  expect(context.band.state.playedPulses).toHaveLength(2);
});

test("a contact's call style replaces that of the call settings", async () => {
  const callStyle = { ...DEFAULT_MESSAGE_STYLE, textTemplate: 'Dear {title}' };
  contactsStore.updateRule('1', { callStyle });

  context.platform.telephony.setCallState('ringing', '2025550143');
  await context.advanceClock(1_000);

  expect(listBandAlerts(context)).toEqual(['call: Dear Mum']);
});
