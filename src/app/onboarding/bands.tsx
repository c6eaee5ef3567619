import { SupportedBandsScreen } from '../../features/onboarding/supported-bands-screen';
import { useServices } from '../../services/services-context';

export default function SupportedBandsRoute() {
  return <SupportedBandsScreen {...useServices()} />;
}
