import type { AppHarness } from '../app-harness';
import { addSampleContacts } from '../samples/sample-contacts';
import type { Scenario } from './scenario';

const FIRST_NAMES = [
  'Ada',
  'Bram',
  'Cora',
  'Dara',
  'Émile',
  'Finn',
  'Greta',
  'Hugo',
  'Ines',
  'Jonas',
];
const LAST_NAMES = ['Adler', 'Brook', 'Crane', 'Dunn', 'Featherstonehaugh-Cholmondeley (Plumber)'];

async function setUpContacts(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  addSampleContacts(harness);
}

function addManyContacts({ services: { contactsStore } }: AppHarness): void {
  const names = FIRST_NAMES.flatMap((first) => LAST_NAMES.map((last) => `${first} ${last}`));
  for (const [index, displayName] of names.entries()) {
    const contactId = String(index);
    contactsStore.addContact({ contactId, displayName, phoneNumbers: [] });
    contactsStore.updateRule(contactId, { isVip: index % 20 === 4 });
  }
}

const filledList = { route: '/contacts', modelId: 'smart-band-7', setUp: setUpContacts } as const;

export const scenarios: Scenario[] = [
  { name: 'contacts-empty', route: '/contacts' },
  { name: 'contacts-filled', ...filledList },
  { name: 'contacts-long', route: '/contacts', setUp: addManyContacts },
  {
    name: 'contacts-no-matches',
    ...filledList,
    getSteps: (t) => [{ fill: t('contacts.search'), text: 'Zoe' }],
  },
  {
    name: 'contacts-permission',
    route: '/contacts',
    setUp: ({ platform }) => platform.permissions.setGranted('contacts', false),
  },
  {
    name: 'contacts-error',
    ...filledList,
    getSteps: (t, { platform }) => [
      { run: () => void (platform.contacts.isPickerInstalled = false) },
      { press: t('contacts.add') },
    ],
  },
  { name: 'contact-editor-default', ...filledList, route: '/contacts/3' },
  {
    name: 'contact-editor-filled',
    ...filledList,
    route: '/contacts/1',
    getSteps: (t) => [{ press: t('contacts.editor.messages') }],
  },
  { name: 'contact-editor-long', route: '/contacts/4', setUp: addManyContacts },
  { name: 'contact-editor-not-found', route: '/contacts/unknown' },
];
