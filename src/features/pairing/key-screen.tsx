import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { BandIconFace } from '../../ui/band-faces';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { TextField } from '../../ui/text-field';
import { HERO_THEME } from '../../ui/theme';
import { AUTH_KEY_HEX_LENGTH, normalizeAuthKeyText, parseAuthKey } from './auth-key';
import { CaptionedBandHero } from './band-heroes';
import { NoSelectionScreen } from './no-selection-screen';
import { isDirectModeExclusive } from './pairing-modes';
import { useStartPairing } from './pairing-navigation';
import type { PairingStore } from './pairing-store';
import { resolveOfficialApp } from './resolve-official-app';

interface KeyScreenProps {
  pairingStore: PairingStore;
  platform: PlatformAdapters;
}

export const KeyScreen = observer(function KeyScreen({ pairingStore, platform }: KeyScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const startPairing = useStartPairing(pairingStore);
  const [isInputFinished, setIsInputFinished] = useState(false);
  const { candidate, authKeyText } = pairingStore;
  if (!candidate) return <NoSelectionScreen title={t('pairing.key.title')} />;

  const { clipboard, errorLog, installedApps } = platform;
  const { displayName: app, packageId } = resolveOfficialApp(candidate.model, installedApps);
  const { error } = parseAuthKey(authKeyText);
  const lengths = {
    length: normalizeAuthKeyText(authKeyText).length,
    expectedLength: AUTH_KEY_HEX_LENGTH,
  };
  // A short key is not an error while it is being typed.
  const errorText =
    error && (isInputFinished || error.code === 'character')
      ? t(`pairing.key.error.${error.code}`, { ...lengths, character: error.character })
      : undefined;

  const editKey = (text: string) => {
    setIsInputFinished(false);
    pairingStore.setAuthKeyText(text);
  };
  const pasteKey = async () => {
    const text = (await clipboard.readText()).trim();
    if (text === '') {
      showSnackbar(t('pairing.key.clipboardEmpty'));
      return;
    }
    pairingStore.setAuthKeyText(text);
    setIsInputFinished(true);
  };
  const submitKey = () => {
    if (error) setIsInputFinished(true);
    else startPairing('direct');
  };

  return (
    <Screen
      title={t('pairing.key.title')}
      footer={<Button label={t('pairing.connect')} onPress={submitKey} />}
    >
      <CaptionedBandHero
        model={candidate.model}
        title={t('pairing.key.heading')}
        message={t('pairing.key.message', { app })}
      >
        <BandIconFace
          icon={error ? 'lock-outline' : 'lock-open-variant-outline'}
          color={HERO_THEME.colors.primary}
        />
      </CaptionedBandHero>
      <Card>
        <TextField
          label={t('pairing.key.label')}
          value={authKeyText}
          onChangeText={editKey}
          onSubmitEditing={submitKey}
          helperText={t('pairing.key.progress', lengths)}
          errorText={errorText}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          // This input type has a digit row, and keyboards do not learn words from it.
          keyboardType="visible-password"
          returnKeyType="go"
          style={styles.input}
        />
        <Button
          label={t('pairing.key.paste')}
          icon="content-paste"
          variant="tonal"
          isCompact
          onPress={() => runDetached(errorLog, 'paste-key', pasteKey())}
        />
      </Card>
      <RowGroup>
        <Row
          icon="help-circle-outline"
          tone="blue"
          title={t('pairing.guide.title')}
          subtitle={t('pairing.key.guideHint')}
          onPress={() => router.push('/pair/key-guide')}
        />
      </RowGroup>
      {isDirectModeExclusive(candidate.model) && installedApps.isAppInstalled(packageId) && (
        <Banner
          title={t('pairing.key.exclusiveTitle')}
          message={t('pairing.key.exclusiveMessage', { app })}
          action={{
            label: t('pairing.problem.fix.openAppInfo'),
            onPress: () =>
              runDetached(errorLog, 'open-app-info', installedApps.openAppSettings(packageId)),
          }}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ input: { fontSize: 14, writingDirection: 'ltr' } });
