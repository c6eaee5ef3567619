import { WelcomeScreen } from '../../features/onboarding/welcome-screen';
import { useServices } from '../../services/services-context';

export default function WelcomeRoute() {
  return <WelcomeScreen {...useServices()} />;
}
