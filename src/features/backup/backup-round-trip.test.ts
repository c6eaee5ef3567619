import * as fc from 'fast-check';

import { exportBackup, restoreBackup } from '../../../dev/samples/sample-backup';
import { buildHttpAction } from '../../../dev/samples/sample-bindings';
import { addProfile } from '../../../dev/samples/sample-profiles';
import { buildReminder } from '../../../dev/samples/sample-reminders';
import { readBackedUpRecords } from '../../../test/backup-records';
import { createTestContext } from '../../../test/create-test-context';
import { createAppRule } from '../../rules/app-rule';
import { ALARMS } from '../alarms/alarm';
import { GESTURES } from '../button-actions/gesture';
import { QUICK_REPLIES, replyTextSchema } from '../quick-replies/quick-replies-store';
import { THEME_PREFERENCES } from '../settings/appearance-settings';

const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string());
const nonBlankTextArbitrary = textArbitrary.filter((text) => text.trim() !== '');
const recordIdArbitrary = fc.constantFrom('a', 'b', 'c', 'constructor', '__proto__');
const createRecordsArbitrary = (fields) =>
  fc.array(fc.record(fields, { noNullPrototype: true }), { maxLength: 4 });

const setupArbitrary = fc.record({
  apps: createRecordsArbitrary({
    packageId: recordIdArbitrary,
    label: textArbitrary,
    isMessagingApp: fc.boolean(),
    muteKeywords: fc.array(nonBlankTextArbitrary),
    mutedChats: fc.array(textArbitrary),
  }),
  contacts: createRecordsArbitrary({
    contactId: recordIdArbitrary,
    displayName: textArbitrary,
    phoneNumbers: fc.subarray(['+12025550143', '112']),
  }),
  reminders: createRecordsArbitrary({
    id: recordIdArbitrary,
    title: nonBlankTextArbitrary,
    isEnabled: fc.boolean(),
    repeatRule: fc.constantFrom({ type: 'none' }, { type: 'weekly', weekdayMask: 5 }),
  }),
  alarms: createRecordsArbitrary({
    slotIndex: fc.nat(7),
    time: fc.constantFrom('00:00', '07:30', '23:59'),
    weekdayMask: fc.nat(127),
    isEnabled: fc.boolean(),
    smartWindowMinutes: fc.nat(30),
    usesBandSmartWake: fc.boolean(),
  }),
  profiles: createRecordsArbitrary({
    id: recordIdArbitrary,
    name: nonBlankTextArbitrary,
    priority: fc.integer(),
  }),
  bindings: createRecordsArbitrary({
    gesture: fc.constantFrom(...GESTURES),
    isEnabled: fc.boolean(),
    action: fc.oneof(
      fc.constant({ type: 'findPhone' }),
      textArbitrary.map((body) => buildHttpAction({ body })),
    ),
  }),
  replies: fc.option(
    createRecordsArbitrary({
      id: fc.uuid(),
      text: textArbitrary.filter((text) => replyTextSchema.safeParse(text).success),
    }),
  ),
  ownerNames: fc.array(nonBlankTextArbitrary),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  keepsMessageText: fc.boolean(),
});

function createContextWithSetup(setup) {
  const context = createTestContext();
  const { services } = context;
  for (const app of setup.apps) services.appRulesStore.saveRule({ ...createAppRule(app), ...app });
  for (const contact of setup.contacts) services.contactsStore.addContact(contact);
  for (const fields of setup.reminders) services.reminderStore.saveReminder(buildReminder(fields));
  for (const fields of setup.profiles) addProfile(context, fields);
  for (const binding of setup.bindings) services.bindingStore.saveBinding(binding);
  services.database.openCollection(ALARMS).replaceAll(setup.alarms);
  services.database.openValue(QUICK_REPLIES).update({ replies: setup.replies });
  services.forwardingSettings.update({ ownerNames: setup.ownerNames });
  services.appearanceSettings.update({ theme: setup.theme });
  services.historyStore.setKeepsMessageText(setup.keepsMessageText);
  return context;
}

test('backup then restore gives equal records, whatever the phone held before', async () => {
  await fc.assert(
    fc.asyncProperty(setupArbitrary, setupArbitrary, async (sourceSetup, targetSetup) => {
      const source = createContextWithSetup(sourceSetup);
      const target = createContextWithSetup(targetSetup);

      await restoreBackup(target, await exportBackup(source, true));
      await target.restartProcess();

      expect(readBackedUpRecords(target)).toEqual(readBackedUpRecords(source));
    }),
    { numRuns: 50, seed: 1 },
  );
}, 60_000);
