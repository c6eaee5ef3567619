import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { BAND_MODELS, type BandModel } from '../../band/band-models';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useStartPairing } from './pairing-navigation';
import type { PairingStore } from './pairing-store';

const MODEL_OPTIONS = Object.values(BAND_MODELS).map((model) => ({
  value: model,
  label: model.displayName,
}));

interface UnlistedBandScreenProps {
  bandConnection: BandConnection;
  pairingStore: PairingStore;
}

export const UnlistedBandScreen = observer(function UnlistedBandScreen({
  bandConnection,
  pairingStore,
}: UnlistedBandScreenProps) {
  const { t } = useTranslation();
  const startPairing = useStartPairing(pairingStore);
  const [model, setModel] = useState<BandModel | null>(null);
  const { band, model: pairedModel } = bandConnection;

  const startRelaySetup = () => {
    if (!model) return;
    // The paired band keeps its address and key.
    if (band?.modelId === model.id) pairingStore.selectPairedBand(band);
    else pairingStore.selectBand({ macAddress: null, name: model.displayName, model });
    startPairing('relay');
  };

  return (
    <Screen
      title={t('pairing.unlisted.title')}
      footer={
        <Button label={t('pairing.unlisted.start')} isDisabled={!model} onPress={startRelaySetup} />
      }
    >
      <SectionHeader title={t('pairing.unlisted.tips')} />
      <RowGroup>
        <Row
          icon="gesture-tap"
          title={t('pairing.unlisted.wake')}
          subtitle={t('pairing.unlisted.wakeHint')}
        />
        <Row
          icon="sync"
          tone="blue"
          title={t('pairing.unlisted.sync')}
          subtitle={t('pairing.unlisted.syncHint')}
        />
        <Row
          icon="cellphone-off"
          tone="violet"
          title={t('pairing.unlisted.otherPhone')}
          subtitle={t('pairing.unlisted.otherPhoneHint')}
        />
      </RowGroup>
      {pairedModel && (
        <Banner message={t('pairing.scan.replacesBand', { model: pairedModel.displayName })} />
      )}
      <Card title={t('pairing.unlisted.relay')}>
        <Text variant="caption" tone="neutral">
          {t('pairing.unlisted.relayHint')}
        </Text>
        <ChoiceChips<BandModel | null>
          label={t('pairing.unlisted.model')}
          options={MODEL_OPTIONS}
          value={model}
          onChange={setModel}
        />
      </Card>
    </Screen>
  );
});
