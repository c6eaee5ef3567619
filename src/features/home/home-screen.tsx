import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import { Screen } from '../../ui/screen';
import { ConnectionProblemBanner } from '../band-details/connection-problem-banner';
import { PauseButton, PausedBanner } from '../history/pause-controls';
import { TodaySection } from '../history/today-section';
import type { OnboardingStore } from '../onboarding/onboarding-store';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { BandStatusCard } from './band-status-card';

type SectionProps = ComponentProps<typeof ConnectionProblemBanner> &
  ComponentProps<typeof PauseButton> &
  ComponentProps<typeof TodaySection>;

type HomeScreenProps = SectionProps & {
  onboardingStore: OnboardingStore;
  bandConnection: BandConnection;
  alertQueue: AlertQueue;
  permissionsStore: PermissionsStore;
};

export const HomeScreen = observer(function HomeScreen(props: HomeScreenProps) {
  const { bandConnection, alertQueue, permissionsStore } = props;
  const { t } = useTranslation();
  if (!props.onboardingStore.isComplete && !bandConnection.band)
    return <Redirect href="/onboarding" />;

  return (
    <Screen title={t('navigation.home')} navigation="menu" actions={<PauseButton {...props} />}>
      <BandStatusCard bandConnection={bandConnection} alertQueue={alertQueue} />
      <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
      <ConnectionProblemBanner {...props} />
      <PausedBanner {...props} />
      <TodaySection {...props} />
    </Screen>
  );
});
