import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { RestrictedSettingsSheet } from '../onboarding/restricted-settings-sheet';
import { PERMISSION_APPEARANCES } from '../permissions/permission-appearances';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { listRequiredPermissions, type PermissionConsumers } from './required-permissions';

interface MissingPermissionsProps extends PermissionConsumers {
  permissionsStore: PermissionsStore;
  platform: PlatformAdapters;
}

/** One banner for the most important missing permission, and a sheet with the others. */
export const MissingPermissions = observer(function MissingPermissions(
  props: MissingPermissionsProps,
) {
  const { permissionsStore, platform } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAccessRefused, setIsAccessRefused] = useState(false);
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
        onRefused={() => setIsAccessRefused(firstName === 'notificationAccess')}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t('home.otherPermissions')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup>
          {otherNames.map((name) => (
            <Row
              key={name}
              {...PERMISSION_APPEARANCES[name]}
              title={t(`permissions.names.${name}`)}
              subtitle={t(`permissions.missing.${name}`)}
              onPress={() => void permissionsStore.requestPermission(name)}
            />
          ))}
        </RowGroup>
      </Sheet>
      <RestrictedSettingsSheet
        platform={platform}
        permissionsStore={permissionsStore}
        isAccessRefused={isAccessRefused}
        onClose={() => setIsAccessRefused(false)}
      />
    </>
  );
});
