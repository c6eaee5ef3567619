import { useFocusEffect, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useHasLargeText } from '../../ui/use-has-large-text';
import type { DiscoveredBand } from './band-scan-store';
import { DiscoveredBandList } from './discovered-band-list';
import { useFinishSetup } from './pairing-navigation';
import type { PairingStore } from './pairing-store';
import { ScanStatus, type ScanStatusProps } from './scan-status';

interface ScanScreenProps extends ScanStatusProps {
  bandConnection: BandConnection;
  pairingStore: PairingStore;
}

function UnsupportedModelSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openHelp = () => {
    onClose();
    router.push('/help/models');
  };
  const footer = (
    <>
      <Button label={t('pairing.scan.chooseAnother')} onPress={onClose} />
      <Button label={t('common.learnMore')} variant="text" isCompact onPress={openHelp} />
    </>
  );

  return (
    <Sheet isVisible title={t('pairing.scan.unsupported')} onClose={onClose} footer={footer}>
      <Banner tone="red" message={t('pairing.scan.unsupportedMessage', { name })} />
    </Sheet>
  );
}

function PostponeButton() {
  const { t } = useTranslation();
  const action = { label: t('pairing.postpone'), onPress: useFinishSetup() };
  const hasLargeText = useHasLargeText();

  if (hasLargeText) return <IconButton {...action} icon="close" />;
  return <Button {...action} variant="text" isCompact style={styles.postponeButton} />;
}

export const ScanScreen = observer(function ScanScreen(props: ScanScreenProps) {
  const { bandConnection, bandScanStore, pairingStore } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const [unsupportedName, setUnsupportedName] = useState<string | null>(null);
  const pairedModel = bandConnection.model;

  useFocusEffect(useCallback(() => bandScanStore.startDiscovery(), [bandScanStore]));

  const selectBand = ({ address, name, model, source }: DiscoveredBand) => {
    if (!model) {
      setUnsupportedName(name);
      return;
    }
    pairingStore.selectBand({ macAddress: address, name, model }, source !== 'nearby');
    router.push('/pair/mode');
  };

  return (
    <Screen
      title={t('pairing.title')}
      actions={!pairedModel && <PostponeButton />}
      footer={
        <Button
          label={t('pairing.unlisted.title')}
          variant="tonal"
          onPress={() => router.push('/pair/unlisted')}
        />
      }
    >
      <ScanStatus {...props} />
      <DiscoveredBandList bands={bandScanStore.bands} onSelect={selectBand} />
      {pairedModel && (
        <Banner message={t('pairing.scan.replacesBand', { model: pairedModel.displayName })} />
      )}
      {unsupportedName !== null && (
        <UnsupportedModelSheet name={unsupportedName} onClose={() => setUnsupportedName(null)} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ postponeButton: { maxWidth: '45%', paddingHorizontal: 12 } });
