import { KeyGuideScreen } from '../../features/pairing/key-guide-screen';
import { useServices } from '../../services/services-context';

export default function KeyGuideRoute() {
  return <KeyGuideScreen {...useServices()} />;
}
