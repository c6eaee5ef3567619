import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runDetached } from '../../platform/error-log';
import { Button } from '../../ui/button';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { ConfirmSheet } from '../../ui/sheet';
import { useSnackbar } from '../../ui/snackbar';
import { NoSelectionScreen } from '../pairing/no-selection-screen';
import { BandDetailsHero } from './band-details-hero';
import { CapabilitySummary } from './capability-summary';
import {
  ConnectionProblemBanner,
  type ConnectionProblemBannerProps,
} from './connection-problem-banner';
import { ConnectionSettings } from './connection-settings';

export const BandDetailsScreen = observer(function BandDetailsScreen(
  props: ConnectionProblemBannerProps,
) {
  const { bandConnection, pairingStore, platform } = props;
  const { band, model, state } = bandConnection;
  const { t } = useTranslation();
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const [isForgetSheetVisible, setIsForgetSheetVisible] = useState(false);
  if (!band || !model) return <NoSelectionScreen title={t('bandDetails.title')} />;

  const forgetBand = () => {
    setIsForgetSheetVisible(false);
    runDetached(platform.errorLog, 'forget-band', pairingStore.forgetBand());
    showSnackbar(t('bandDetails.forget.done', { model: model.displayName }));
  };
  const reconnectButton = state !== 'connected' && (
    <Button
      label={t('home.reconnect')}
      icon="refresh"
      isLoading={state !== 'disconnected'}
      onPress={() => bandConnection.reconnect()}
    />
  );

  return (
    <Screen title={t('bandDetails.title')} footer={reconnectButton}>
      <BandDetailsHero bandConnection={bandConnection} />
      <ConnectionProblemBanner {...props} />
      <ConnectionSettings band={band} pairingStore={pairingStore} platform={platform} />
      <CapabilitySummary bandConnection={bandConnection} />
      <SectionHeader title={t('bandDetails.manage')} />
      <RowGroup>
        {!band.isDisconnectedByUser && (
          <Row
            icon="bluetooth-off"
            tone="neutral"
            title={t('bandDetails.disconnect')}
            subtitle={t('bandDetails.disconnectHint')}
            trailing={false}
            onPress={() => bandConnection.disconnect()}
          />
        )}
        <Row
          icon="plus"
          title={t('bandDetails.pairAnother')}
          onPress={() => router.push('/pair')}
        />
        <Row
          icon="delete-outline"
          tone="red"
          title={t('bandDetails.forget.action')}
          trailing={false}
          onPress={() => setIsForgetSheetVisible(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={isForgetSheetVisible}
        title={t('bandDetails.forget.title', { model: model.displayName })}
        message={t('bandDetails.forget.message')}
        confirmLabel={t('bandDetails.forget.confirm')}
        isDestructive
        onConfirm={forgetBand}
        onClose={() => setIsForgetSheetVisible(false)}
      />
    </Screen>
  );
});
