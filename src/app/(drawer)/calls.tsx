import { CallsScreen } from '../../features/calls/calls-screen';
import { useServices } from '../../services/services-context';

export default function CallsRoute() {
  return <CallsScreen {...useServices()} />;
}
