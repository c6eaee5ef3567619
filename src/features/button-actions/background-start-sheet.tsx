import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { PermissionsStore } from '../permissions/permissions-store';
import type { ActionPermissionsStore } from './action-permissions-store';

export interface BackgroundStartStores {
  actionPermissionsStore: ActionPermissionsStore;
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
}

interface BackgroundStartSheetProps extends BackgroundStartStores {
  isVisible: boolean;
  onClose: () => void;
}

/** Offers the companion association, and the overlay permission as the alternative. */
export function BackgroundStartSheet(props: BackgroundStartSheetProps) {
  const { actionPermissionsStore, bandConnection, permissionsStore, isVisible, onClose } = props;
  const { t } = useTranslation();
  const [hasAssociationFailed, setHasAssociationFailed] = useState(false);
  const macAddress = bandConnection.band?.macAddress ?? null;

  const requestAssociation = async (address: string) => {
    setHasAssociationFailed(false);
    if (await actionPermissionsStore.requestAssociation(address)) onClose();
    else setHasAssociationFailed(true);
  };
  const requestOverlay = async () => {
    if (await permissionsStore.requestPermission('overlay')) onClose();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('buttonActions.backgroundStart.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('buttonActions.backgroundStart.later')}
          variant="text"
          isCompact
          onPress={onClose}
        />
      }
    >
      <Text tone="neutral" style={{ paddingHorizontal: 6 }}>
        {t('buttonActions.backgroundStart.message')}
      </Text>
      {hasAssociationFailed && (
        <Banner tone="amber" message={t('buttonActions.backgroundStart.associateFailed')} />
      )}
      <RowGroup>
        {macAddress !== null && (
          <Row
            icon="link-variant"
            title={t('buttonActions.backgroundStart.associate')}
            subtitle={t('buttonActions.backgroundStart.associateCaption')}
            onPress={() => void requestAssociation(macAddress)}
          />
        )}
        <Row
          icon="layers-outline"
          tone="blue"
          title={t('buttonActions.backgroundStart.overlay')}
          subtitle={t('buttonActions.backgroundStart.overlayCaption')}
          onPress={() => void requestOverlay()}
        />
      </RowGroup>
    </Sheet>
  );
}
