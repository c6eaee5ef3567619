import { ScanScreen } from '../../features/pairing/scan-screen';
import { useServices } from '../../services/services-context';

export default function ScanRoute() {
  return <ScanScreen {...useServices()} />;
}
