import { KeyScreen } from '../../features/pairing/key-screen';
import { useServices } from '../../services/services-context';

export default function KeyRoute() {
  return <KeyScreen {...useServices()} />;
}
