import { ContactsScreen } from '../../features/contacts/contacts-screen';
import { useServices } from '../../services/services-context';

export default function ContactsRoute() {
  return <ContactsScreen {...useServices()} />;
}
