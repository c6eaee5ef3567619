import { UnlistedBandScreen } from '../../features/pairing/unlisted-band-screen';
import { useServices } from '../../services/services-context';

export default function UnlistedBandRoute() {
  return <UnlistedBandScreen {...useServices()} />;
}
