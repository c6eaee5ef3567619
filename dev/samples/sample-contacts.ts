import { VIBRATION_PRESETS } from '../../src/band/vibration-pattern';
import { createAlertStyle } from '../../src/rules/alert-style';
import type { AppHarness } from '../app-harness';

/** Adds the simulated address book. Mum and the school are VIPs; Mum and Maya have own alerts. */
export function addSampleContacts({ platform, services: { contactsStore } }: AppHarness): void {
  for (const contact of platform.contacts.addressBook) contactsStore.addContact(contact);
  const heartStyle = createAlertStyle('heart', VIBRATION_PRESETS.heartbeat);
  contactsStore.updateRule('1', {
    isVip: true,
    callStyle: { ...heartStyle, textTemplate: '{title}' },
    messageStyle: heartStyle,
  });
  contactsStore.updateRule('2', {
    messageStyle: createAlertStyle('star', VIBRATION_PRESETS.double),
  });
  contactsStore.updateRule('4', { isVip: true });
}
