import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { BandIconFace } from '../../ui/band-faces';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconBadge } from '../../ui/icon-badge';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { HERO_THEME } from '../../ui/theme';
import { CaptionedBandHero } from './band-heroes';
import { MODE_APPEARANCES } from './mode-appearances';
import { ModeComparison } from './mode-comparison';
import { NoSelectionScreen } from './no-selection-screen';
import { getPairingMode, listPairingModes, type PairingMode } from './pairing-modes';
import { useStartPairing } from './pairing-navigation';
import type { PairingStore } from './pairing-store';
import { resolveOfficialApp } from './resolve-official-app';

interface ModeScreenProps {
  pairingStore: PairingStore;
  platform: PlatformAdapters;
}

export const ModeScreen = observer(function ModeScreen({
  pairingStore,
  platform,
}: ModeScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const startPairing = useStartPairing(pairingStore);
  const [chosenMode, setChosenMode] = useState<PairingMode | null>(null);
  const { candidate, candidateRecord } = pairingStore;
  if (!candidate) return <NoSelectionScreen title={t('pairing.mode.title')} />;

  const { model, recommendedMode } = candidate;
  const app = resolveOfficialApp(model, platform.installedApps).displayName;
  const defaultMode = candidateRecord ? getPairingMode(candidateRecord) : recommendedMode;
  const selectedMode = chosenMode ?? defaultMode;
  const hasStoredKey = Boolean(candidateRecord?.authKeyRef);
  const { icon, tone } = MODE_APPEARANCES[selectedMode];
  const footer =
    selectedMode === 'direct' && !hasStoredKey ? (
      <Button label={t('onboarding.continue')} onPress={() => router.push('/pair/key')} />
    ) : (
      <Button label={t('pairing.connect')} onPress={() => startPairing(selectedMode)} />
    );

  return (
    <Screen title={t('pairing.mode.title')} footer={footer}>
      <CaptionedBandHero
        model={model}
        title={model.displayName}
        message={
          candidateRecord
            ? t('pairing.mode.keepsRules')
            : t(`pairing.mode.${recommendedMode}.advice`, { app })
        }
      >
        <BandIconFace icon={icon} color={HERO_THEME.tones[tone].foreground} />
      </CaptionedBandHero>
      <RowGroup>
        {listPairingModes(model).map((mode) => (
          <ToggleRow
            key={mode}
            role="radio"
            leading={<IconBadge {...MODE_APPEARANCES[mode]} />}
            title={t(`pairing.mode.${mode}.name`)}
            subtitle={
              <>
                {mode === defaultMode && (
                  <Text variant="label" tone="primary">
                    {t(candidateRecord ? 'pairing.mode.current' : 'pairing.mode.recommended')}
                  </Text>
                )}
                <Text variant="caption" tone="neutral">
                  {t(`pairing.mode.${mode}.summary`, { app })}
                </Text>
              </>
            }
            isOn={mode === selectedMode}
            onChange={() => setChosenMode(mode)}
          />
        ))}
      </RowGroup>
      {selectedMode === 'shared' && hasStoredKey && (
        <Banner tone="amber" message={t('pairing.mode.removesKey')} />
      )}
      <ModeComparison model={model} officialAppName={app} selectedMode={selectedMode} />
      <Text variant="caption" tone="neutral" isCentered>
        {t('pairing.mode.changeLater')}
      </Text>
    </Screen>
  );
});
