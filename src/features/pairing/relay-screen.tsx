import { Redirect, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import { BandAlertFace, BandIconFace } from '../../ui/band-faces';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useGoBack } from '../../ui/screen-header';
import { useSnackbar } from '../../ui/snackbar';
import { HERO_THEME } from '../../ui/theme';
import {
  ConnectionProblemBanner,
  type ConnectionProblemBannerProps,
} from '../band-details/connection-problem-banner';
import { CaptionedBandHero, HeroCaption, LargeBandHero } from './band-heroes';
import { MODE_APPEARANCES } from './mode-appearances';
import { RelayChecklist, RelaySteps } from './relay-instructions';
import { resolveOfficialApp } from './resolve-official-app';

interface RelayScreenProps extends ConnectionProblemBannerProps {
  alertQueue: AlertQueue;
}

/** The official app reports no delivery, so the owner confirms a test alert. */
export const RelayScreen = observer(function RelayScreen(props: RelayScreenProps) {
  const { alertQueue, bandConnection, platform } = props;
  const { band, model, state } = bandConnection;
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const [stage, setStage] = useState<'instructions' | 'confirmation' | 'help'>('instructions');
  if (!model || band?.mode !== 'relay') return <Redirect href="/band" />;

  const officialApp = resolveOfficialApp(model, platform.installedApps);
  const app = officialApp.displayName;
  const testText = { title: t('pairing.relay.testTitle'), body: t('pairing.relay.testBody') };
  const sendTestAlert = () => {
    alertQueue.enqueueAlert({ kind: 'status', ...testText });
    setStage('confirmation');
  };
  const confirmDelivery = () => {
    showSnackbar(t('pairing.relay.ready'));
    goBack();
  };

  if (stage === 'confirmation') {
    const answers = (
      <>
        <Button label={t('pairing.relay.confirm')} icon="check" onPress={confirmDelivery} />
        <Button label={t('pairing.relay.deny')} variant="tonal" onPress={() => setStage('help')} />
      </>
    );
    return (
      <Screen title={t('pairing.relay.title')} footer={answers}>
        <LargeBandHero model={model}>
          <BandAlertFace iconId="app" {...testText} />
        </LargeBandHero>
        <HeroCaption
          title={t('pairing.relay.question')}
          message={t('pairing.relay.questionHint')}
        />
      </Screen>
    );
  }

  const footer =
    state === 'connected' ? (
      <Button
        label={t(stage === 'help' ? 'pairing.relay.retest' : 'pairing.relay.test')}
        icon="send"
        onPress={sendTestAlert}
      />
    ) : (
      <Button
        label={t('home.reconnect')}
        icon="refresh"
        onPress={() => bandConnection.reconnect()}
      />
    );

  return (
    <Screen title={t('pairing.relay.title')} footer={footer}>
      <ConnectionProblemBanner {...props} />
      {stage === 'instructions' ? (
        <>
          <CaptionedBandHero
            model={model}
            title={t('pairing.relay.heading', { app })}
            message={t('pairing.relay.message', { app })}
          >
            <BandIconFace
              icon={MODE_APPEARANCES.relay.icon}
              color={HERO_THEME.tones.violet.foreground}
            />
          </CaptionedBandHero>
          <RelaySteps platform={platform} officialApp={officialApp} />
        </>
      ) : (
        <>
          <CaptionedBandHero
            model={model}
            isInactive
            title={t('pairing.relay.helpHeading')}
            message={t('pairing.relay.helpMessage')}
          >
            <BandIconFace icon="bell-off-outline" />
          </CaptionedBandHero>
          <RelayChecklist platform={platform} officialApp={officialApp} />
          <Button
            label={t('common.learnMore')}
            variant="text"
            isCompact
            onPress={() => router.push('/help/relay-mode')}
          />
        </>
      )}
    </Screen>
  );
});
