import { BackupScreen } from '../features/backup/backup-screen';
import { useServices } from '../services/services-context';

export default function BackupRoute() {
  return <BackupScreen {...useServices()} />;
}
