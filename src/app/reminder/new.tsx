import { ReminderEditorScreen } from '../../features/reminders/reminder-editor-screen';
import { useServices } from '../../services/services-context';

export default function NewReminderRoute() {
  return <ReminderEditorScreen {...useServices()} reminderId={null} />;
}
