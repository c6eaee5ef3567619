import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { StepList } from '../pairing/step-list';
import type { PermissionsStore } from '../permissions/permissions-store';

const RESTRICTED_SETTINGS_API_LEVEL = 33;

interface RestrictedSettingsSheetProps {
  platform: PlatformAdapters;
  permissionsStore: PermissionsStore;
  /** Android offers "Allow restricted settings" only after a refused notification access request. */
  isAccessRefused: boolean;
  onClose: () => void;
}

export function RestrictedSettingsSheet(props: RestrictedSettingsSheetProps) {
  const { platform, permissionsStore, isAccessRefused, onClose } = props;
  const { buildInfo, errorLog, installedApps, phoneInfo } = platform;
  const { t } = useTranslation();
  const openAppInfo = () =>
    runDetached(errorLog, 'open-app-info', installedApps.openAppSettings(buildInfo.packageId));
  const retryRequest = async () => {
    if (await permissionsStore.requestPermission('notificationAccess')) onClose();
  };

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
      <Button
        label={t('common.retry')}
        onPress={() => runDetached(errorLog, 'request-permission', retryRequest())}
      />
      <Button label={t('onboarding.skip')} variant="text" isCompact onPress={onClose} />
    </>
  );

  return (
    <Sheet
      isVisible={isAccessRefused && phoneInfo.apiLevel >= RESTRICTED_SETTINGS_API_LEVEL}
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
