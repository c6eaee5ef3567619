import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import type { PermissionsStore } from '../permissions/permissions-store';
import type { SelfieStore } from './selfie-store';
import { SelfieViewfinder } from './selfie-viewfinder';

interface SelfieScreenProps {
  platform: Pick<PlatformAdapters, 'CameraPreview'>;
  permissionsStore: PermissionsStore;
  selfieStore: SelfieStore;
}

export function SelfieScreen(props: SelfieScreenProps) {
  const { t } = useTranslation();
  // A screen stays mounted below another one, where it must release the camera.
  const isFocused = useIsFocused();

  return (
    <Screen title={t('buttonActions.types.selfie.title')}>
      {isFocused && <SelfieContent {...props} />}
    </Screen>
  );
}

const SelfieContent = observer(function SelfieContent(props: SelfieScreenProps) {
  const { platform, permissionsStore, selfieStore } = props;
  const { t } = useTranslation();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const markFailed = useCallback(() => setHasCameraFailed(true), []);

  if (!permissionsStore.isGranted('camera')) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="camera-outline" tone="amber" />}
        title={t('permissions.needed')}
        message={t('permissions.missing.camera')}
        action={{
          label: t('buttonActions.selfie.permissionAction'),
          onPress: () => void permissionsStore.requestPermission('camera'),
        }}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="camera-off-outline" tone="red" />}
        title={t('buttonActions.selfie.errorTitle')}
        message={t('buttonActions.selfie.errorMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasCameraFailed(false) }}
      />
    );
  }
  return (
    <SelfieViewfinder
      CameraPreview={platform.CameraPreview}
      selfieStore={selfieStore}
      onError={markFailed}
    />
  );
});
