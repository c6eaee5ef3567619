import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BAND_MODELS } from '../../band/band-models';
import type { Band } from '../../band/band-record';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Row, RowGroup } from '../../ui/row';
import { MODE_APPEARANCES } from '../pairing/mode-appearances';
import { getPairingMode } from '../pairing/pairing-modes';
import type { PairingStore } from '../pairing/pairing-store';
import { CompanionAssociationRow } from './companion-association-row';

interface ConnectionSettingsProps {
  band: Band;
  pairingStore: PairingStore;
  platform: PlatformAdapters;
}

export function ConnectionSettings({ band, pairingStore, platform }: ConnectionSettingsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const mode = getPairingMode(band);
  const keyAction = mode === 'direct' ? 'changeKey' : 'addKey';

  const openPairingStep = (routePath: '/pair/mode' | '/pair/key') => {
    pairingStore.selectPairedBand(band);
    // Any mode other than relay needs the address, which only a scan provides.
    router.push(band.macAddress === null ? '/pair' : routePath);
  };

  return (
    <RowGroup>
      <Row
        {...MODE_APPEARANCES[mode]}
        title={t('bandDetails.mode')}
        subtitle={t(`pairing.mode.${mode}.name`)}
        onPress={() => openPairingStep('/pair/mode')}
      />
      {mode === 'relay' ? (
        <Row
          icon="send"
          title={t('bandDetails.testRelay')}
          subtitle={t('bandDetails.testRelayHint')}
          onPress={() => router.push('/pair/relay')}
        />
      ) : (
        <Row
          icon="key-change"
          tone="amber"
          title={t(`bandDetails.${keyAction}`)}
          subtitle={t(`bandDetails.${keyAction}Hint`)}
          onPress={() => openPairingStep('/pair/key')}
        />
      )}
      {mode !== 'relay' && BAND_MODELS[band.modelId].canShareLink && (
        <Row
          icon="bell-check-outline"
          title={t('bandDetails.duplicates')}
          subtitle={t('bandDetails.duplicatesHint')}
          onPress={() => router.push('/pair/shared-link')}
        />
      )}
      {band.macAddress !== null && (
        <CompanionAssociationRow platform={platform} macAddress={band.macAddress} />
      )}
      <Row
        icon="format-text"
        tone="violet"
        title={t('bandDetails.text')}
        subtitle={t('bandDetails.textHint')}
        onPress={() => router.push('/band-text')}
      />
    </RowGroup>
  );
}
