import { HelpScreen } from '../../features/help/help-screen';
import { useServices } from '../../services/services-context';

export default function HelpRoute() {
  return <HelpScreen {...useServices()} />;
}
