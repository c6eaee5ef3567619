import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Row } from '../../ui/row';
import { useSnackbar } from '../../ui/snackbar';

interface CompanionAssociationRowProps {
  platform: Pick<PlatformAdapters, 'activityLauncher' | 'errorLog'>;
  macAddress: string;
}

export function CompanionAssociationRow({ platform, macAddress }: CompanionAssociationRowProps) {
  const { activityLauncher, errorLog } = platform;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isAssociated, setIsAssociated] = useState(() =>
    activityLauncher.hasCompanionAssociation(),
  );

  const requestAssociation = async () => {
    const isAccepted = await activityLauncher.requestCompanionAssociation(macAddress);
    setIsAssociated(isAccepted);
    if (!isAccepted) showSnackbar(t('bandDetails.companion.failed'));
  };
  const startRequest = () => runDetached(errorLog, 'companion-association', requestAssociation());

  return (
    <Row
      icon="cellphone-link"
      tone="blue"
      title={t('bandDetails.companion.title')}
      subtitle={t('bandDetails.companion.hint')}
      status={isAssociated ? { label: t('common.done') } : null}
      onPress={isAssociated ? undefined : startRequest}
    />
  );
}
