import { ConnectScreen } from '../../features/pairing/connect-screen';
import { useServices } from '../../services/services-context';

export default function ConnectRoute() {
  return <ConnectScreen {...useServices()} />;
}
