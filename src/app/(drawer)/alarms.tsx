import { AlarmsScreen } from '../../features/alarms/alarms-screen';
import { useServices } from '../../services/services-context';

export default function AlarmsRoute() {
  return <AlarmsScreen {...useServices()} />;
}
