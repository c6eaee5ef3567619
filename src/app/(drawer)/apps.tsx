import { AppsScreen } from '../../features/apps/apps-screen';
import { useServices } from '../../services/services-context';

export default function AppsRoute() {
  return <AppsScreen {...useServices()} />;
}
