import type { Contact } from 'expo-contacts';

import type { ContactLookupModule } from '../../../../modules/phone-control';
import type { Contacts, PhoneContact } from '../../contacts';
import type { Permissions } from '../../permissions';
import { readColumnText } from './read-column-text';

export class AndroidContacts implements Contacts {
  constructor(
    private readonly contactApi: Pick<typeof Contact, 'presentPicker'>,
    private readonly lookupModule: ContactLookupModule,
    private readonly permissions: Pick<Permissions, 'isGranted'>,
  ) {}

  async pickContact(): Promise<PhoneContact | null> {
    const contact = await this.contactApi.presentPicker();
    if (!contact) return null;
    const [fullName, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    const phoneNumbers = phones.flatMap((phone) => (phone.number ? [phone.number] : []));
    return { contactId: contact.id, displayName: readColumnText(fullName), phoneNumbers };
  }

  async findNameByNumber(phoneNumber: string): Promise<string | null> {
    if (phoneNumber === '' || !this.permissions.isGranted('contacts')) return null;
    return this.lookupModule.findNameByNumber(phoneNumber);
  }
}
