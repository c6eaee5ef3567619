import type { BandConnection } from '../../band/band-connection';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { ButtonAction } from '../../ui/button';
import type { PauseStore } from '../notifications/pause-store';
import type { PermissionsStore } from '../permissions/permissions-store';
import { getPermissionName, type ResultSources } from './describe-result';
import type { HealthCheckId, HealthResultCode } from './health-result';

export interface FixTargets extends ResultSources {
  bandConnection: BandConnection;
  pauseStore: PauseStore;
  permissionsStore: PermissionsStore;
  platform: PlatformAdapters;
}

/** The buttons for the current result of a check, with the fix first. Observable. */
export function listFixActions(
  checkId: HealthCheckId,
  targets: FixTargets,
  openRoute: (routePath: string) => void,
): ButtonAction[] {
  const { bandConnection, gapMonitor, healthStore, pauseStore, permissionsStore } = targets;
  const { bluetooth, errorLog, permissions } = targets.platform;
  const { t } = targets.localization;
  const createAction = (label: string, applyFix: () => unknown): ButtonAction => ({
    label,
    onPress: () => runDetached(errorLog, 'health-fix', Promise.resolve(applyFix())),
  });
  const allowAction = createAction(t('health.fixes.allow'), () =>
    permissionsStore.requestPermission(getPermissionName(checkId)),
  );

  const actions: Partial<Record<HealthResultCode, ButtonAction[]>> = {
    permissionRequired: [allowAction],
    permissionAdvised: [allowAction],
    listenerStopped: [createAction(t('health.fixes.restart'), () => healthStore.restartListener())],
    listenerRestartFailed: [
      createAction(t('permissions.openSettings'), () =>
        permissions.requestPermission('notificationAccess'),
      ),
    ],
    alertsPaused: [createAction(t('health.fixes.resume'), () => pauseStore.resumeAlerts())],
    bluetoothOff: [
      createAction(t('pairing.problem.fix.enableBluetooth'), () => bluetooth.requestEnable()),
    ],
    bandUnpaired: [createAction(t('home.pair'), () => openRoute('/pair'))],
    bandDisconnected: [createAction(t('home.reconnect'), () => bandConnection.reconnect())],
    autostartUnconfirmed: [
      createAction(t('permissions.openSettings'), () => permissions.openVendorPowerSettings()),
      createAction(t('health.fixes.confirmAutostart'), () => healthStore.confirmAutostart()),
    ],
    watchdogGap: [
      createAction(t('health.fixes.preventGaps'), () => openRoute('/help/battery-settings')),
      createAction(t('health.fixes.dismiss'), () => gapMonitor.dismissGap()),
    ],
    storageDamaged: [
      createAction(t('health.fixes.restoreBackup'), () => openRoute('/backup')),
      createAction(t('health.fixes.dismiss'), () => healthStore.acknowledgeDamagedRecords()),
    ],
  };
  return actions[healthStore.results[checkId]] ?? [];
}
