import { QuickRepliesScreen } from '../../features/quick-replies/quick-replies-screen';
import { useServices } from '../../services/services-context';

export default function QuickRepliesRoute() {
  return <QuickRepliesScreen {...useServices()} />;
}
