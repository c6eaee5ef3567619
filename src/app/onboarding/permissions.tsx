import { PermissionRequestsScreen } from '../../features/onboarding/permission-requests-screen';
import { useServices } from '../../services/services-context';

export default function PermissionRequestsRoute() {
  return <PermissionRequestsScreen {...useServices()} />;
}
