import { SettingsScreen } from '../../features/settings/settings-screen';
import { useServices } from '../../services/services-context';

export default function SettingsRoute() {
  return <SettingsScreen {...useServices()} />;
}
