import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { PermissionName } from '../../platform/permissions';
import { Banner } from '../../ui/banner';
import type { ButtonAction } from '../../ui/button';
import type { PermissionsStore } from './permissions-store';

interface PermissionBannerProps {
  permissionsStore: PermissionsStore;
  permissionName: PermissionName;
  secondaryAction?: ButtonAction;
  onRefused?: () => void;
}

/** Says what a missing permission blocks. Renders nothing while it is granted. */
export const PermissionBanner = observer(function PermissionBanner({
  permissionsStore,
  permissionName,
  secondaryAction,
  onRefused,
}: PermissionBannerProps) {
  const { t } = useTranslation();
  if (permissionsStore.isGranted(permissionName)) return null;

  const requestPermission = async () => {
    if (!(await permissionsStore.requestPermission(permissionName))) onRefused?.();
  };

  return (
    <Banner
      tone="amber"
      icon="bell-alert-outline"
      title={t('permissions.needed')}
      message={t(`permissions.missing.${permissionName}`)}
      action={{
        label: t('permissions.openSettings'),
        onPress: () => void requestPermission(),
      }}
      secondaryAction={secondaryAction}
    />
  );
});
