import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { IconIllustration } from '../../ui/empty-state';
import { StepList } from '../pairing/step-list';
import { OnboardingHeading, OnboardingPage } from './onboarding-page';
import type { OnboardingStore } from './onboarding-store';

const STEP_KEYS = ['autostart', 'battery', 'lock'] as const;

interface PowerSettingsScreenProps {
  onboardingStore: OnboardingStore;
  platform: PlatformAdapters;
}

/** No API reads the phone maker's power settings, so this step cannot show whether it is done. */
export function PowerSettingsScreen({ onboardingStore, platform }: PowerSettingsScreenProps) {
  const { errorLog, permissions, phoneInfo } = platform;
  const { t } = useTranslation();
  const router = useRouter();
  const steps = STEP_KEYS.map((key) => ({
    title: t(`onboarding.power.${key}`),
    hint: t(`onboarding.power.${key}Hint`),
  }));

  return (
    <OnboardingPage onboardingStore={onboardingStore} step="power">
      <View style={styles.illustration}>
        <IconIllustration icon="battery-lock-open" tone="amber" />
      </View>
      <OnboardingHeading
        title={t('onboarding.power.title')}
        message={t('onboarding.power.message', { manufacturer: phoneInfo.manufacturer })}
      />
      <StepList steps={steps} />
      <Button
        label={t('onboarding.power.open')}
        icon="open-in-new"
        variant="tonal"
        onPress={() =>
          runDetached(errorLog, 'open-power-settings', permissions.openVendorPowerSettings())
        }
      />
      <Button
        label={t('common.learnMore')}
        variant="text"
        isCompact
        onPress={() => router.push('/help/battery-settings')}
      />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center', marginBottom: -12 } });
