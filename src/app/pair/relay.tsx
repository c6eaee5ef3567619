import { RelayScreen } from '../../features/pairing/relay-screen';
import { useServices } from '../../services/services-context';

export default function RelayRoute() {
  return <RelayScreen {...useServices()} />;
}
