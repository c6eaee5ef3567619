import { useTranslation } from 'react-i18next';

import type { OfficialApp } from '../../band/official-apps';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { openOfficialApp } from './connection-fixes';

interface OpenOfficialAppButtonProps {
  platform: PlatformAdapters;
  officialApp: OfficialApp;
}

export function OpenOfficialAppButton({ platform, officialApp }: OpenOfficialAppButtonProps) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('pairing.problem.fix.openOfficialApp', { app: officialApp.displayName })}
      icon="open-in-new"
      variant="tonal"
      isCompact
      onPress={() => openOfficialApp(platform, officialApp)}
    />
  );
}
