import { PowerSettingsScreen } from '../../features/onboarding/power-settings-screen';
import { useServices } from '../../services/services-context';

export default function PowerSettingsRoute() {
  return <PowerSettingsScreen {...useServices()} />;
}
