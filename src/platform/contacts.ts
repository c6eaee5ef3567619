export interface PhoneContact {
  contactId: string;
  displayName: string;
  /** As stored in the address book, in any format. */
  phoneNumbers: string[];
}

export interface Contacts {
  /** Shows the system picker. Resolves null if the user cancels. */
  pickContact(): Promise<PhoneContact | null>;
  /** Resolves null for an unknown number or without the contacts permission. */
  findNameByNumber(phoneNumber: string): Promise<string | null>;
}
