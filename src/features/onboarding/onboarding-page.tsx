import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import type { OnboardingStep, OnboardingStore } from './onboarding-store';

interface OnboardingPageProps {
  onboardingStore: OnboardingStore;
  step: OnboardingStep;
  /** Turns the main button into a secondary "Skip for now". */
  isSkipping?: boolean;
  children: ReactNode;
}

export function OnboardingHeading({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.heading}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text tone="neutral">{message}</Text>
    </View>
  );
}

/** The frame of one step, with the page indicator and the button to the next step or to Pair. */
export const OnboardingPage = observer(function OnboardingPage(props: OnboardingPageProps) {
  const { onboardingStore, step, isSkipping = false, children } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();
  const { steps } = onboardingStore;
  const stepIndex = steps.indexOf(step);
  const nextStep = stepIndex === -1 ? undefined : steps[stepIndex + 1];
  const nextLabel = t(step === 'welcome' ? 'onboarding.welcome.start' : 'onboarding.continue');

  const openNextStep = () => {
    if (!nextStep) onboardingStore.completeOnboarding();
    router.navigate(nextStep ? `/onboarding/${nextStep}` : '/pair');
  };

  const footer = (
    <View style={styles.footer}>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', {
          stepNumber: stepIndex + 1,
          stepCount: steps.length,
        })}
        style={styles.indicator}
      >
        {steps.map((name) => (
          <View
            key={name}
            style={[
              styles.dot,
              name === step && styles.currentDot,
              { backgroundColor: colors.primary },
            ]}
          />
        ))}
      </View>
      <Button
        label={isSkipping ? t('onboarding.skip') : nextLabel}
        variant={isSkipping ? 'tonal' : 'filled'}
        onPress={openNextStep}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>{children}</View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.screenMargin },
  heading: { gap: SPACING.smallGap, padding: SPACING.smallGap },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  indicator: { flexDirection: 'row', gap: 6, paddingStart: SPACING.smallGap },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, opacity: 0.2 },
  currentDot: { width: 24, opacity: 1 },
  button: { flexShrink: 1, minWidth: 188 },
});
