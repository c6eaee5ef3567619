import { useLocalSearchParams } from 'expo-router';

import { ContactEditorScreen } from '../../features/contacts/contact-editor-screen';
import { useServices } from '../../services/services-context';

export default function ContactEditorRoute() {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  return <ContactEditorScreen {...useServices()} contactId={contactId} />;
}
