import { ProfilesScreen } from '../../features/profiles/profiles-screen';
import { useServices } from '../../services/services-context';

export default function ProfilesRoute() {
  return <ProfilesScreen {...useServices()} />;
}
