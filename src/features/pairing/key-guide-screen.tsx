import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfficialAppId } from '../../band/band-models';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { ChoiceChips } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { useSnackbar } from '../../ui/snackbar';
import { useTheme } from '../../ui/theme';
import { AccountKeySteps, LogKeySteps } from './key-guide-steps';
import { KeyImportControls } from './key-import-controls';
import type { KeyImportStore } from './key-import-store';
import { NoSelectionScreen } from './no-selection-screen';
import type { PairingStore } from './pairing-store';
import { listOfficialApps, resolveOfficialApp } from './resolve-official-app';

const KEY_TOOL_URL = 'https://pypi.org/project/huami-token/';

interface KeyGuideScreenProps {
  keyImportStore: KeyImportStore;
  pairingStore: PairingStore;
  platform: PlatformAdapters;
}

export const KeyGuideScreen = observer(function KeyGuideScreen(props: KeyGuideScreenProps) {
  const { keyImportStore, pairingStore, platform } = props;
  const { errorLog, installedApps } = platform;
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const [chosenAppId, setChosenAppId] = useState<OfficialAppId | null>(null);
  const model = pairingStore.candidate?.model;
  if (!model) return <NoSelectionScreen title={t('pairing.guide.title')} />;

  const officialApps = listOfficialApps(model, installedApps);
  const officialApp =
    officialApps.find(({ id }) => id === chosenAppId) ?? resolveOfficialApp(model, installedApps);
  const isKeyInLog = officialApp.id === 'mi-fitness';
  const openKeyEntry = () => router.dismissTo('/pair/key');
  const applyKey = (authKeyHex: string) => {
    pairingStore.setAuthKeyText(authKeyHex);
    showSnackbar(t('pairing.guide.found'));
    openKeyEntry();
  };
  const footer = isKeyInLog ? (
    <KeyImportControls keyImportStore={keyImportStore} onKeyFound={applyKey} />
  ) : (
    <Button label={t('pairing.key.title')} onPress={openKeyEntry} />
  );

  return (
    <Screen title={t('pairing.guide.title')} footer={footer}>
      {officialApps.length > 1 && (
        <>
          <SectionHeader title={t('pairing.guide.app')} />
          <ChoiceChips
            label={t('pairing.guide.app')}
            options={officialApps.map((app) => ({ value: app.id, label: app.displayName }))}
            value={officialApp.id}
            onChange={setChosenAppId}
          />
        </>
      )}
      {isKeyInLog ? (
        <LogKeySteps platform={platform} officialApp={officialApp} />
      ) : (
        <AccountKeySteps platform={platform} officialApp={officialApp} />
      )}
      <RowGroup>
        {!isKeyInLog && (
          <Row
            icon="console"
            tone="violet"
            title={t('pairing.guide.openTool')}
            trailing={<Icon name="open-in-new" size={20} color={colors.mutedText} />}
            onPress={() =>
              runDetached(errorLog, 'open-key-tool', installedApps.openUrl(KEY_TOOL_URL))
            }
          />
        )}
        <Row
          icon="help-circle-outline"
          tone="blue"
          title={t('common.learnMore')}
          onPress={() => router.push('/help/auth-key')}
        />
      </RowGroup>
    </Screen>
  );
});
