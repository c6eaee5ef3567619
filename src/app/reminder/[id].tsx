import { useLocalSearchParams } from 'expo-router';

import { ReminderEditorScreen } from '../../features/reminders/reminder-editor-screen';
import { useServices } from '../../services/services-context';

export default function ReminderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReminderEditorScreen key={id} {...useServices()} reminderId={id} />;
}
