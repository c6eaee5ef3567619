import { HomeScreen } from '../../features/home/home-screen';
import { useServices } from '../../services/services-context';

export default function HomeRoute() {
  return <HomeScreen {...useServices()} />;
}
