import { RemindersScreen } from '../../features/reminders/reminders-screen';
import { useServices } from '../../services/services-context';

export default function RemindersRoute() {
  return <RemindersScreen {...useServices()} />;
}
