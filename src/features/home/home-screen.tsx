import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import { Screen } from '../../ui/screen';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { BandStatusCard } from './band-status-card';

interface HomeScreenProps {
  bandConnection: BandConnection;
  alertQueue: AlertQueue;
  permissionsStore: PermissionsStore;
}

export const HomeScreen = observer(function HomeScreen(props: HomeScreenProps) {
  const { bandConnection, alertQueue, permissionsStore } = props;
  const { t } = useTranslation();

  return (
    <Screen title={t('navigation.home')} navigation="menu">
      <BandStatusCard bandConnection={bandConnection} alertQueue={alertQueue} />
      <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
    </Screen>
  );
});
