import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { AlarmNotOnBandBanner } from '../alarms/alarm-not-on-band-banner';
import { describeAlarmSync } from '../alarms/describe-alarm-sync';
import { RingingWakeUpBanner } from '../alarms/ringing-wake-up-banner';
import { ConnectionProblemBanner } from '../band-details/connection-problem-banner';
import { HealthBanner } from '../health/health-banner';
import { PauseButton, PausedBanner } from '../history/pause-controls';
import { TodaySection } from '../history/today-section';
import type { OnboardingStore } from '../onboarding/onboarding-store';
import { ActiveProfileRow } from '../profiles/active-profile-row';
import { NextReminderRow } from '../reminders/next-reminder-row';
import { PhoneRingBanner } from '../tools/phone-ring-banner';
import { QuickTiles } from '../tools/quick-tiles';
import { RunningTimerRows } from '../tools/running-timer-rows';
import { BandStatusCard } from './band-status-card';
import { MissingPermissions } from './missing-permissions';

type HomeScreenProps = { onboardingStore: OnboardingStore } & ComponentProps<
  typeof BandStatusCard
> &
  ComponentProps<typeof ActiveProfileRow> &
  ComponentProps<typeof AlarmNotOnBandBanner> &
  ComponentProps<typeof ConnectionProblemBanner> &
  ComponentProps<typeof HealthBanner> &
  ComponentProps<typeof MissingPermissions> &
  ComponentProps<typeof NextReminderRow> &
  ComponentProps<typeof PauseButton> &
  ComponentProps<typeof PhoneRingBanner> &
  ComponentProps<typeof QuickTiles> &
  ComponentProps<typeof RingingWakeUpBanner> &
  ComponentProps<typeof RunningTimerRows> &
  ComponentProps<typeof TodaySection>;

export const HomeScreen = observer(function HomeScreen(props: HomeScreenProps) {
  const { t } = useTranslation();
  if (!props.onboardingStore.isComplete && !props.bandConnection.band) {
    return <Redirect href="/onboarding" />;
  }

  return (
    <Screen title={t('navigation.home')} navigation="menu" actions={<PauseButton {...props} />}>
      <PhoneRingBanner {...props} />
      <RingingWakeUpBanner {...props} />
      <BandStatusCard {...props} syncCaption={describeAlarmSync(props.alarmStore, t)} />
      <ConnectionProblemBanner {...props} />
      <MissingPermissions {...props} />
      <HealthBanner {...props} />
      <AlarmNotOnBandBanner {...props} />
      <PausedBanner {...props} />
      <QuickTiles {...props} />
      <RunningTimerRows {...props} />
      <RowGroup>
        <ActiveProfileRow {...props} />
        <NextReminderRow {...props} />
      </RowGroup>
      <TodaySection {...props} />
    </Screen>
  );
});
