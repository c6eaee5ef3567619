import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAND_MODELS } from '../../band/band-models';
import { BandClockFace, BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { Card } from '../../ui/card';
import { HeroCard } from '../../ui/hero-card';
import { PillList } from '../../ui/pill-list';
import { Row, RowGroup } from '../../ui/row';
import { HERO_THEME } from '../../ui/theme';
import { OnboardingHeading, OnboardingPage } from './onboarding-page';
import type { OnboardingStore } from './onboarding-store';

const MODEL_NAMES = Object.values(BAND_MODELS).map((model) => model.displayName);

function BandLineup() {
  const { blue, amber } = HERO_THEME.tones;

  return (
    <View style={styles.lineup}>
      <BandIllustration model={BAND_MODELS['mi-band-3']} width={54}>
        <BandIconFace icon="phone" color={blue.foreground} />
      </BandIllustration>
      <BandIllustration model={BAND_MODELS['smart-band-10']} width={68}>
        <BandClockFace />
      </BandIllustration>
      <BandIllustration model={BAND_MODELS['smart-band-9-active']} width={66}>
        <BandIconFace icon="message-text" color={amber.foreground} />
      </BandIllustration>
    </View>
  );
}

export function SupportedBandsScreen({ onboardingStore }: { onboardingStore: OnboardingStore }) {
  const { t } = useTranslation();

  return (
    <OnboardingPage onboardingStore={onboardingStore} step="bands">
      <HeroCard illustration={<BandLineup />} />
      <OnboardingHeading
        title={t('onboarding.bands.title')}
        message={t('onboarding.bands.message')}
      />
      <Card title={t('onboarding.bands.supported')}>
        <PillList labels={MODEL_NAMES} />
      </Card>
      <RowGroup>
        <Row
          icon="cancel"
          tone="red"
          title={t('onboarding.bands.proTitle')}
          subtitle={t('onboarding.bands.proMessage')}
        />
      </RowGroup>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({ lineup: { height: 160, flexDirection: 'row', gap: 28 } });
