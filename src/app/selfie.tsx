import { SelfieScreen } from '../features/button-actions/selfie-screen';
import { useServices } from '../services/services-context';

export default function SelfieRoute() {
  return <SelfieScreen {...useServices()} />;
}
