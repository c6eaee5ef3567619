import { HealthCheckScreen } from '../features/health/health-check-screen';
import { useServices } from '../services/services-context';

export default function HealthCheckRoute() {
  return <HealthCheckScreen {...useServices()} />;
}
