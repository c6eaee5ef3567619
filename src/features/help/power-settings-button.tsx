import { useTranslation } from 'react-i18next';

import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';

async function openPowerSettings({ buildInfo, installedApps, permissions }: PlatformAdapters) {
  if (await permissions.hasVendorPowerSettings()) await permissions.openVendorPowerSettings();
  else await installedApps.openAppSettings(buildInfo.packageId);
}

/** Opens the phone maker's power page, or App info on a phone that has none. */
export function PowerSettingsButton({ platform }: { platform: PlatformAdapters }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('onboarding.power.open')}
      icon="open-in-new"
      variant="tonal"
      onPress={() =>
        runDetached(platform.errorLog, 'open-power-settings', openPowerSettings(platform))
      }
    />
  );
}
