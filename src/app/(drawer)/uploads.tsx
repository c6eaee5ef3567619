import { UploadsScreen } from '../../features/uploads/uploads-screen';
import { useServices } from '../../services/services-context';

export default function UploadsRoute() {
  return <UploadsScreen {...useServices()} />;
}
