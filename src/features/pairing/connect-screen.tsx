import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import type { BandErrorCode } from '../../band/band-error';
import type { BandModel } from '../../band/band-models';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { BandIconFace } from '../../ui/band-faces';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useGoBack } from '../../ui/screen-header';
import { useSnackbar } from '../../ui/snackbar';
import { HERO_THEME, SPACING } from '../../ui/theme';
import type { PermissionsStore } from '../permissions/permissions-store';
import { HeroCaption, LargeBandHero } from './band-heroes';
import { applyConnectionFix } from './connection-fixes';
import { describeConnectionProblem } from './connection-problems';
import { NoSelectionScreen } from './no-selection-screen';
import { isDirectModeExclusive, type PairingMode } from './pairing-modes';
import { useFinishSetup } from './pairing-navigation';
import type { PairingStore } from './pairing-store';
import { resolveOfficialApp } from './resolve-official-app';

interface ConnectScreenProps {
  bandConnection: BandConnection;
  pairingStore: PairingStore;
  permissionsStore: PermissionsStore;
  platform: PlatformAdapters;
}

interface FailureViewProps extends ConnectScreenProps {
  model: BandModel;
  mode: PairingMode;
  errorCode: BandErrorCode;
}

function FailureView({
  pairingStore,
  permissionsStore,
  platform,
  model,
  mode,
  errorCode,
}: FailureViewProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const officialApp = resolveOfficialApp(model, platform.installedApps);
  const { fix, ...problem } = describeConnectionProblem(errorCode, officialApp.displayName, t);
  const retryConnection = () => void pairingStore.pairCandidate(mode);
  const openKeyEntry = () => router.dismissTo('/pair/key');
  const fixContext = { platform, permissionsStore, officialApp, openKeyEntry, retryConnection };

  const footer = (
    <>
      {fix && (
        <Button
          label={t(`pairing.problem.fix.${fix}`, { app: officialApp.displayName })}
          onPress={() => applyConnectionFix(fix, fixContext)}
        />
      )}
      <Button
        label={t('common.retry')}
        variant={fix ? 'tonal' : 'filled'}
        onPress={retryConnection}
      />
      {problem.canUseRelay && (
        <Button
          label={t('pairing.problem.useRelay')}
          variant="text"
          isCompact
          onPress={() => void pairingStore.pairCandidate('relay')}
        />
      )}
    </>
  );

  return (
    <Screen title={t('pairing.title')} footer={footer}>
      <LargeBandHero model={model} isInactive>
        <BandIconFace icon={problem.icon} color={HERO_THEME.tones.amber.foreground} />
      </LargeBandHero>
      <HeroCaption title={problem.title} message={problem.message} />
      <Button
        label={t('common.learnMore')}
        variant="text"
        isCompact
        onPress={() => router.push(`/help/${problem.helpArticleId}`)}
        style={styles.helpLink}
      />
    </Screen>
  );
}

/** Shows the attempt that another screen started. Leaving this screen cancels it. */
export const ConnectScreen = observer(function ConnectScreen(props: ConnectScreenProps) {
  const { bandConnection, pairingStore, platform } = props;
  const { candidate, attempt } = pairingStore;
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const finishSetup = useFinishSetup();
  const showSnackbar = useSnackbar();
  const modelName = candidate?.model.displayName;
  const pairedMode = attempt?.status === 'paired' ? attempt.mode : null;

  const openNextScreen = useEffectEvent((mode: PairingMode) => {
    platform.haptics.playFeedback('success');
    finishSetup();
    // With a key, the official app can still be on the link and forward its own alerts.
    const isLinkShared =
      mode === 'shared' ||
      (candidate?.recommendedMode === 'shared' && !isDirectModeExclusive(candidate.model));
    if (mode === 'relay') router.push('/pair/relay');
    else if (isLinkShared) router.push('/pair/shared-link');
    else showSnackbar(t('pairing.progress.paired', { model: modelName }));
  });
  useEffect(() => {
    if (pairedMode) openNextScreen(pairedMode);
  }, [pairedMode]);
  useEffect(() => () => pairingStore.cancelAttempt(), [pairingStore]);

  if (!candidate || !attempt) return <NoSelectionScreen title={t('pairing.title')} />;
  if (attempt.status === 'failed') {
    return (
      <FailureView
        {...props}
        model={candidate.model}
        mode={attempt.mode}
        errorCode={attempt.errorCode}
      />
    );
  }

  const needsConfirmation = attempt.status === 'awaitingConfirmation';
  const stage = bandConnection.state === 'authenticating' ? 'authenticating' : 'connecting';

  return (
    <Screen
      title={t('pairing.title')}
      footer={<Button label={t('common.cancel')} variant="tonal" onPress={goBack} />}
    >
      <LargeBandHero model={candidate.model} isAnimated>
        <BandIconFace
          icon={needsConfirmation ? 'check-circle' : 'bluetooth-connect'}
          color={HERO_THEME.colors.primary}
        />
      </LargeBandHero>
      {needsConfirmation ? (
        <HeroCaption
          title={t('pairing.progress.confirm')}
          message={t('pairing.progress.confirmHint')}
        />
      ) : (
        <HeroCaption
          title={t(`pairing.progress.${stage}`, { model: modelName })}
          message={t('pairing.progress.hint')}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  helpLink: { alignSelf: 'center', marginTop: -SPACING.smallGap },
});
