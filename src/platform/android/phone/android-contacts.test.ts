import { AndroidContacts } from './android-contacts';

function createContacts({ pickedContact = null, isGranted = true }) {
  return new AndroidContacts(
    { presentPicker: async () => pickedContact },
    { findNameByNumber: async () => 'Maya' },
    { isGranted: () => isGranted },
  );
}

test('pickContact returns every number and skips an empty phone row', async () => {
  const pickedContact = {
    id: '7',
    getFullName: async () => 'Maya',
    getPhones: async () => [{ number: '555-0111' }, { number: null }, { number: '555-0178' }],
  };

  expect(await createContacts({ pickedContact }).pickContact()).toEqual({
    contactId: '7',
    displayName: 'Maya',
    phoneNumbers: ['555-0111', '555-0178'],
  });
});

test.each([
  { phoneNumber: '555-0111', isGranted: true, expected: 'Maya' },
  { phoneNumber: '555-0111', isGranted: false, expected: null },
  { phoneNumber: '', isGranted: true, expected: null },
])(
  '"$phoneNumber" with isGranted $isGranted has the name $expected',
  async ({ phoneNumber, isGranted, expected }) => {
    expect(await createContacts({ isGranted }).findNameByNumber(phoneNumber)).toBe(expected);
  },
);
