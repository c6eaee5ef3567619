import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../ui/sheet';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { listRequiredPermissions, type PermissionConsumers } from './required-permissions';

interface MissingPermissionsProps extends PermissionConsumers {
  permissionsStore: PermissionsStore;
}

/** One banner for the most important missing permission, and a sheet with the others. */
export const MissingPermissions = observer(function MissingPermissions(
  props: MissingPermissionsProps,
) {
  const { permissionsStore } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstName, ...otherNames] = listRequiredPermissions(props).filter(
    (name) => !permissionsStore.isGranted(name),
  );
  if (isSheetOpen && otherNames.length === 0) setIsSheetOpen(false);
  if (!firstName) return null;

  const showOthersAction = {
    label: t('home.morePermissions', { count: otherNames.length }),
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <PermissionBanner
        permissionsStore={permissionsStore}
        permissionName={firstName}
        secondaryAction={otherNames.length > 0 ? showOthersAction : undefined}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t('home.otherPermissions')}
        onClose={() => setIsSheetOpen(false)}
      >
        {otherNames.map((name) => (
          <PermissionBanner key={name} permissionsStore={permissionsStore} permissionName={name} />
        ))}
      </Sheet>
    </>
  );
});
