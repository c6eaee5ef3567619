import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BandAlertFace } from '../../ui/band-faces';
import { Row, RowGroup } from '../../ui/row';
import { LargeBandHero } from '../pairing/band-heroes';
import { OnboardingHeading, OnboardingPage } from './onboarding-page';
import type { OnboardingStore } from './onboarding-store';

export function WelcomeScreen({ onboardingStore }: { onboardingStore: OnboardingStore }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <OnboardingPage onboardingStore={onboardingStore} step="welcome">
      <LargeBandHero model={null}>
        <BandAlertFace
          iconId="phone"
          title={t('onboarding.welcome.sampleCaller')}
          body={t('onboarding.welcome.sampleStatus')}
        />
      </LargeBandHero>
      <OnboardingHeading
        title={t('onboarding.welcome.title')}
        message={t('onboarding.welcome.message')}
      />
      <RowGroup>
        <Row
          icon="information-outline"
          tone="blue"
          title={t('onboarding.bands.title')}
          subtitle={t('onboarding.welcome.seeModels')}
          onPress={() => router.navigate('/onboarding/bands')}
        />
      </RowGroup>
    </OnboardingPage>
  );
}
