import { AutomationScreen } from '../features/automation/automation-screen';
import { useServices } from '../services/services-context';

export default function AutomationRoute() {
  return <AutomationScreen {...useServices()} />;
}
