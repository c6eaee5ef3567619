import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { runDetached } from '../../platform/error-log';
import type { PermissionName } from '../../platform/permissions';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Icon } from '../../ui/icon';
import { Row, RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { PERMISSION_APPEARANCES } from '../permissions/permission-appearances';
import type { PermissionsStore } from '../permissions/permissions-store';
import { OnboardingHeading, OnboardingPage } from './onboarding-page';
import type { OnboardingStore } from './onboarding-store';
import { RestrictedSettingsSheet } from './restricted-settings-sheet';

const NEARBY_DEVICES_API_LEVEL = 31;

// The battery exemption is first because it also covers service starts and exact alarms.
const ESSENTIAL_PERMISSIONS = [
  'batteryExemption',
  'notificationAccess',
  'bluetooth',
  'postNotifications',
] as const;
const OPTIONAL_PERMISSIONS = ['phone', 'contacts', 'calendar'] as const;

type OnboardingPermission = (typeof ESSENTIAL_PERMISSIONS | typeof OPTIONAL_PERMISSIONS)[number];

interface PermissionRequestsScreenProps {
  onboardingStore: OnboardingStore;
  permissionsStore: PermissionsStore;
  platform: PlatformAdapters;
}

function GrantedIcon() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={t('onboarding.permissions.allowed')}>
      <Icon name="check-circle" color={colors.primary} />
    </View>
  );
}

export const PermissionRequestsScreen = observer(function PermissionRequestsScreen({
  onboardingStore,
  permissionsStore,
  platform,
}: PermissionRequestsScreenProps) {
  const { t } = useTranslation();
  const [isAccessRefused, setIsAccessRefused] = useState(false);
  const { apiLevel } = platform.phoneInfo;

  const requestPermission = async (name: PermissionName) => {
    const isGranted = await permissionsStore.requestPermission(name);
    if (name === 'notificationAccess') setIsAccessRefused(!isGranted);
  };
  const startRequest = (name: PermissionName) =>
    runDetached(platform.errorLog, 'request-permission', requestPermission(name));

  const renderRow = (name: OnboardingPermission) => {
    const isGranted = permissionsStore.isGranted(name);
    return (
      <Row
        key={name}
        {...PERMISSION_APPEARANCES[name]}
        title={t(`permissions.names.${name}`)}
        subtitle={t(`onboarding.permissions.${name}.reason`)}
        status={isGranted ? null : { label: t('onboarding.permissions.allow') }}
        trailing={isGranted && <GrantedIcon />}
        onPress={isGranted ? undefined : () => startRequest(name)}
      />
    );
  };

  return (
    <OnboardingPage
      onboardingStore={onboardingStore}
      step="permissions"
      isSkipping={ESSENTIAL_PERMISSIONS.some((name) => !permissionsStore.isGranted(name))}
    >
      <OnboardingHeading
        title={t('onboarding.permissions.title')}
        message={t('onboarding.permissions.message')}
      />
      <RowGroup>{ESSENTIAL_PERMISSIONS.map(renderRow)}</RowGroup>
      <SectionHeader title={t('onboarding.permissions.optional')} />
      <RowGroup>{OPTIONAL_PERMISSIONS.map(renderRow)}</RowGroup>
      <Text variant="caption" tone="neutral" isCentered>
        {apiLevel >= NEARBY_DEVICES_API_LEVEL
          ? t('onboarding.permissions.locationNote')
          : t('onboarding.permissions.legacyLocationNote')}
      </Text>
      <RestrictedSettingsSheet
        platform={platform}
        permissionsStore={permissionsStore}
        isAccessRefused={isAccessRefused}
        onClose={() => setIsAccessRefused(false)}
      />
    </OnboardingPage>
  );
});
