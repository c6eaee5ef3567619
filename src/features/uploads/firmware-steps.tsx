import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { isAwaitingVersion } from './firmware-update-store';
import type { UploadJob } from './upload-job';

interface FirmwareStepsProps {
  job: UploadJob;
  hasResourceStep: boolean;
}

function getCurrentStepIndex(job: UploadJob): number {
  if (job.state === 'done') return 2;
  return isAwaitingVersion(job) || job.errorCode === 'version-unconfirmed' ? 1 : 0;
}

/** The position in a firmware update: firmware, reboot, then resources if the band has them. */
export function FirmwareSteps({ job, hasResourceStep }: FirmwareStepsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepNames = [t('uploads.kind.firmware.name'), t('uploads.steps.restart')];
  if (hasResourceStep) stepNames.push(t('uploads.kind.resource.name'));
  const currentIndex = getCurrentStepIndex(job);
  const step = stepNames[currentIndex];
  const label =
    step === undefined
      ? t('uploads.steps.complete')
      : t('uploads.steps.current', { number: currentIndex + 1, total: stepNames.length, step });

  return (
    <Card>
      <View accessible role="img" aria-label={label} style={styles.steps}>
        {stepNames.map((stepName, index) => {
          const backgroundColor = index <= currentIndex ? colors.primary : colors.raised;
          const isCurrent = index === currentIndex;
          return (
            <View key={stepName} style={styles.step}>
              <View style={[styles.bar, { backgroundColor }, isCurrent && styles.currentBar]} />
              <Text
                variant={isCurrent ? 'label' : 'caption'}
                tone={isCurrent ? undefined : 'neutral'}
              >
                {stepName}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: SPACING.screenMargin },
  step: { flexGrow: 1, minWidth: '30%', gap: SPACING.smallGap },
  bar: { height: 8, borderRadius: RADII.pill },
  currentBar: { opacity: 0.45 },
});
