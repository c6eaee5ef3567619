import { BandDetailsScreen } from '../features/band-details/band-details-screen';
import { useServices } from '../services/services-context';

export default function BandDetailsRoute() {
  return <BandDetailsScreen {...useServices()} />;
}
