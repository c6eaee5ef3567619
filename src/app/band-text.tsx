import { BandTextScreen } from '../features/band-text/band-text-screen';
import { useServices } from '../services/services-context';

export default function BandTextRoute() {
  return <BandTextScreen {...useServices()} />;
}
