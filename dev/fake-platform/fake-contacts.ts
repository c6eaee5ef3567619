import type { Contacts, PhoneContact } from '../../src/platform/contacts';
import type { Permissions } from '../../src/platform/permissions';

// Android's phone lookup also compares the trailing digits.
const MATCHED_DIGIT_COUNT = 7;

function getTrailingDigits(phoneNumber: string): string {
  return phoneNumber.replace(/\D/g, '').slice(-MATCHED_DIGIT_COUNT);
}

export class FakeContacts implements Contacts {
  addressBook: PhoneContact[] = [
    { contactId: '1', displayName: 'Mum', phoneNumbers: ['(202) 555-0143', '+1 202 555 0178'] },
    { contactId: '2', displayName: 'Maya', phoneNumbers: ['+1 202-555-0111'] },
    { contactId: '3', displayName: 'Daniel Okafor', phoneNumbers: ['202.555.0190'] },
    { contactId: '4', displayName: 'Riverside School', phoneNumbers: ['+44 20 7946 0321'] },
  ];
  /** The picker returns this entry, then moves to the next. Null cancels the picker. */
  nextPickIndex: number | null = 0;
  isPickerInstalled = true;

  constructor(private readonly permissions: Pick<Permissions, 'isGranted'>) {}

  async pickContact(): Promise<PhoneContact | null> {
    if (!this.isPickerInstalled) throw new Error('No Activity handles ACTION_PICK');
    if (this.nextPickIndex === null) return null;
    const contact = this.addressBook[this.nextPickIndex % this.addressBook.length];
    this.nextPickIndex += 1;
    return contact ?? null;
  }

  async findNameByNumber(phoneNumber: string): Promise<string | null> {
    if (!this.permissions.isGranted('contacts')) return null;
    const contact = this.addressBook.find(({ phoneNumbers }) =>
      phoneNumbers.map(getTrailingDigits).includes(getTrailingDigits(phoneNumber)),
    );
    return contact?.displayName ?? null;
  }
}
