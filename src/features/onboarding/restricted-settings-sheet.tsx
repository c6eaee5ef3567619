import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { StepList } from '../pairing/step-list';

interface RestrictedSettingsSheetProps {
  platform: PlatformAdapters;
  isVisible: boolean;
  onRetry: () => void;
  onClose: () => void;
}

export function RestrictedSettingsSheet(props: RestrictedSettingsSheetProps) {
  const { platform, isVisible, onRetry, onClose } = props;
  const { buildInfo, errorLog, installedApps } = platform;
  const { t } = useTranslation();
  const openAppInfo = () =>
    runDetached(errorLog, 'open-app-info', installedApps.openAppSettings(buildInfo.packageId));

  const steps = [
    {
      title: t('onboarding.restricted.openInfo'),
      content: (
        <Button
          label={t('pairing.problem.fix.openAppInfo')}
          icon="open-in-new"
          variant="tonal"
          isCompact
          onPress={openAppInfo}
        />
      ),
    },
    { title: t('onboarding.restricted.allow'), hint: t('onboarding.restricted.allowHint') },
    { title: t('onboarding.restricted.retry') },
  ];
  const footer = (
    <>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button label={t('onboarding.skip')} variant="text" isCompact onPress={onClose} />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('onboarding.restricted.title')}
      onClose={onClose}
      footer={footer}
    >
      <Text tone="neutral" style={styles.message}>
        {t('onboarding.restricted.message')}
      </Text>
      <StepList steps={steps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 6 } });
