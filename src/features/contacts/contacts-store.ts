import type { PhoneContact } from '../../platform/contacts';
import type { PhoneInfo } from '../../platform/phone-info';
import { getCallType } from '../../rules/call-settings';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { type ContactRule, contactRuleSchema } from '../../rules/contact-rule';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { CollectionDefinition } from '../../storage/record-definition';
import { ContactIndex } from './contact-index';
import { normalizePhoneNumber } from './phone-numbers';

export const CONTACT_RULES: CollectionDefinition<ContactRule> = {
  name: 'contact-rules',
  schema: contactRuleSchema,
  getId: (rule) => rule.contactId,
};

const PHONE_NUMBER_TEXT = /^\+?[\d\s()./-]{3,30}$/;

export class ContactsStore {
  private readonly rules: RecordCollection<ContactRule>;
  private readonly index: ContactIndex;

  constructor(
    database: Database,
    private readonly phoneInfo: Pick<PhoneInfo, 'getRegionCode'>,
  ) {
    this.rules = database.openCollection(CONTACT_RULES);
    this.index = new ContactIndex(database, this.rules);
  }

  getRule(contactId: string): ContactRule | undefined {
    return this.rules.get(contactId);
  }

  /** The order is unspecified. */
  getAllRules(): ContactRule[] {
    return this.rules.getAll();
  }

  saveRule(rule: ContactRule): void {
    this.index.invalidateIndex();
    this.rules.put(rule);
  }

  /** Does nothing for a contact that has no rule. */
  updateRule(contactId: string, changes: Partial<Omit<ContactRule, 'contactId'>>): void {
    const rule = this.getRule(contactId);
    if (rule) this.saveRule({ ...rule, ...changes });
  }

  removeRule(contactId: string): void {
    this.index.invalidateIndex();
    this.rules.remove(contactId);
  }

  /** Adding a contact again updates its name and numbers, and keeps its settings. */
  addContact({ contactId, displayName, phoneNumbers }: PhoneContact): ContactRule {
    const regionCode = this.phoneInfo.getRegionCode();
    const normalizedNumbers = phoneNumbers.flatMap(
      (phoneNumber) => normalizePhoneNumber(phoneNumber, regionCode) ?? [],
    );
    const rule = {
      isVip: false,
      callStyle: null,
      messageStyle: null,
      ...this.getRule(contactId),
      contactId,
      displayName: displayName.trim() || (phoneNumbers[0] ?? ''),
      phoneNumbers: [...new Set(normalizedNumbers)],
    };
    this.saveRule(rule);
    return rule;
  }

  /** Matches the sender by phone number, then by the exact name. */
  findRule(notification: ClassifiedNotification): ContactRule | null {
    // Apps differ in whether a call's title or its text names the caller.
    const callerText = getCallType(notification) ? notification.body : null;
    const names = [notification.senderName, callerText].flatMap((name) => name || []);
    const numberText =
      notification.phoneNumber ?? names.find((name) => PHONE_NUMBER_TEXT.test(name));
    if (numberText) {
      const phoneNumber = normalizePhoneNumber(numberText, this.phoneInfo.getRegionCode());
      const rule = phoneNumber && this.index.findRuleByNumber(phoneNumber);
      if (rule) return rule;
    }
    return names.flatMap((name) => this.index.findRuleByName(name) ?? [])[0] ?? null;
  }
}
