import { ButtonActionsScreen } from '../../features/button-actions/button-actions-screen';
import { useServices } from '../../services/services-context';

export default function ButtonActionsRoute() {
  return <ButtonActionsScreen {...useServices()} />;
}
