import { SharedLinkScreen } from '../../features/pairing/shared-link-screen';
import { useServices } from '../../services/services-context';

export default function SharedLinkRoute() {
  return <SharedLinkScreen {...useServices()} />;
}
