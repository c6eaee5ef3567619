import { ToolsScreen } from '../../features/tools/tools-screen';
import { useServices } from '../../services/services-context';

export default function ToolsRoute() {
  return <ToolsScreen {...useServices()} />;
}
