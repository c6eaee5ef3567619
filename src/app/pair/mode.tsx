import { ModeScreen } from '../../features/pairing/mode-screen';
import { useServices } from '../../services/services-context';

export default function ModeRoute() {
  return <ModeScreen {...useServices()} />;
}
