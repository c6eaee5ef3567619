import { observer } from 'mobx-react-lite';

import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { GEOFENCE_PERMISSIONS } from './geofence-monitor';

/** Asks for one permission at a time: Android grants background location only after location. */
export const LocationPermissionBanner = observer(function LocationPermissionBanner(props: {
  permissionsStore: PermissionsStore;
}) {
  const { permissionsStore } = props;
  const missingName = GEOFENCE_PERMISSIONS.find((name) => !permissionsStore.isGranted(name));
  if (!missingName) return null;
  return <PermissionBanner permissionsStore={permissionsStore} permissionName={missingName} />;
});
