import { HistoryScreen } from '../../features/history/history-screen';
import { useServices } from '../../services/services-context';

export default function HistoryRoute() {
  return <HistoryScreen {...useServices()} />;
}
