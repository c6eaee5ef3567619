import { AppDrawer } from '../../features/home/app-drawer';
import { useServices } from '../../services/services-context';

export default function DrawerLayout() {
  return <AppDrawer bandConnection={useServices().bandConnection} />;
}
