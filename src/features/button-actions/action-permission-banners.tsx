import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { PermissionBanner } from '../permissions/permission-banner';
import { BackgroundStartSheet, type BackgroundStartStores } from './background-start-sheet';

/** One banner for each permission that a bound action lacks. */
export const ActionPermissionBanners = observer(function ActionPermissionBanners(
  props: BackgroundStartStores,
) {
  const { requiredPermissions, canStartFromBackground } = props.actionPermissionsStore;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {requiredPermissions
        .filter((permissionName) => permissionName !== 'overlay')
        .map((permissionName) => (
          <PermissionBanner key={permissionName} {...props} permissionName={permissionName} />
        ))}
      {requiredPermissions.includes('overlay') && !canStartFromBackground && (
        <Banner
          tone="amber"
          title={t('buttonActions.backgroundStart.title')}
          message={t('buttonActions.backgroundStart.message')}
          action={{
            label: t('buttonActions.backgroundStart.allow'),
            onPress: () => setIsSheetVisible(true),
          }}
        />
      )}
      <BackgroundStartSheet
        {...props}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
