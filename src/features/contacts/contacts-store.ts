import type { PhoneContact } from '../../platform/contacts';
import type { PhoneInfo } from '../../platform/phone-info';
import { getCallType } from '../../rules/call-settings';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { type ContactRule, contactRuleSchema } from '../../rules/contact-rule';
import { normalizeText } from '../../rules/text-matching';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { CollectionDefinition } from '../../storage/record-definition';
import { normalizePhoneNumber } from './phone-numbers';

export const CONTACT_RULES: CollectionDefinition<ContactRule> = {
  name: 'contact-rules',
  schema: contactRuleSchema,
  getId: (rule) => rule.contactId,
};

const PHONE_NUMBER_TEXT = /^\+?[\d\s()./-]{3,30}$/;

interface ContactIndex {
  byNumber: Map<string, ContactRule>;
  byName: Map<string, ContactRule>;
}

export class ContactsStore {
  private readonly rules: RecordCollection<ContactRule>;
  /** Built at the first lookup after a change, so that later lookups take constant time. */
  private index: ContactIndex | null = null;

  constructor(
    database: Database,
    private readonly phoneInfo: Pick<PhoneInfo, 'getRegionCode'>,
  ) {
    this.rules = database.openCollection(CONTACT_RULES);
    this.rules.changes.subscribe(() => (this.index = null));
  }

  getRule(contactId: string): ContactRule | undefined {
    return this.rules.get(contactId);
  }

  /** The order is unspecified. */
  getAllRules(): ContactRule[] {
    return this.rules.getAll();
  }

  saveRule(rule: ContactRule): void {
    this.rules.put(rule);
  }

  /** Does nothing for a contact that has no rule. */
  updateRule(contactId: string, changes: Partial<Omit<ContactRule, 'contactId'>>): void {
    const rule = this.getRule(contactId);
    if (rule) this.saveRule({ ...rule, ...changes });
  }

  removeRule(contactId: string): void {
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
    if (names.length === 0 && notification.phoneNumber === null) return null;

    this.index ??= buildIndex(this.rules.getAll());
    const { byNumber, byName } = this.index;
    const numberText =
      notification.phoneNumber ?? names.find((name) => PHONE_NUMBER_TEXT.test(name));
    if (numberText && byNumber.size > 0) {
      const phoneNumber = normalizePhoneNumber(numberText, this.phoneInfo.getRegionCode());
      const rule = byNumber.get(phoneNumber ?? '');
      if (rule) return rule;
    }
    return names.flatMap((name) => byName.get(normalizeText(name)) ?? [])[0] ?? null;
  }
}

function buildIndex(rules: ContactRule[]): ContactIndex {
  const index: ContactIndex = { byNumber: new Map(), byName: new Map() };
  // VIP contacts come last, so that they take precedence for a shared number or name.
  for (const rule of rules.sort((left, right) => Number(left.isVip) - Number(right.isVip))) {
    for (const phoneNumber of rule.phoneNumbers) index.byNumber.set(phoneNumber, rule);
    index.byName.set(normalizeText(rule.displayName), rule);
  }
  return index;
}
