import { WakeUpScreen } from '../features/alarms/wake-up-screen';
import { useServices } from '../services/services-context';

export default function WakeUpRoute() {
  return <WakeUpScreen {...useServices()} />;
}
