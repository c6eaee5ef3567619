import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { RingingWakeUpBanner } from '../alarms/ringing-wake-up-banner';
import { PermissionBanner } from '../permissions/permission-banner';
import { AlarmScreenCard } from './alarm-screen-card';
import { AntiLossSection } from './anti-loss-section';
import { BatterySection } from './battery-section';
import { PhoneRingBanner } from './phone-ring-banner';
import { QuickTiles } from './quick-tiles';
import { RunningTimerRows } from './running-timer-rows';

const FORWARDING_SWITCHES = [
  { name: 'forwardNavigation', icon: 'navigation-variant-outline', tone: 'blue' },
  { name: 'forwardAssistant', icon: 'microphone-outline', tone: 'violet' },
  { name: 'mirrorClockAlarms', icon: 'alarm', tone: 'amber' },
] as const;

type ToolsScreenProps = ComponentProps<typeof PhoneRingBanner> &
  ComponentProps<typeof RingingWakeUpBanner> &
  ComponentProps<typeof QuickTiles> &
  ComponentProps<typeof BatterySection> &
  ComponentProps<typeof AlarmScreenCard>;

export const ToolsScreen = observer(function ToolsScreen(props: ToolsScreenProps) {
  const { forwardingSettings, permissionsStore } = props;
  const { t } = useTranslation();

  return (
    <Screen title={t('navigation.tools')} navigation="menu">
      <PhoneRingBanner {...props} />
      <RingingWakeUpBanner {...props} />
      <PermissionBanner permissionsStore={permissionsStore} permissionName="postNotifications" />
      <QuickTiles {...props} />
      <RunningTimerRows {...props} />
      <AntiLossSection {...props} />
      <BatterySection {...props} />
      <SectionHeader title={t('tools.sections.forwarding')} />
      <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
      <RowGroup>
        {FORWARDING_SWITCHES.map(({ name, icon, tone }) => (
          <ToggleRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`tools.forwarding.${name}.title`)}
            subtitle={t(`tools.forwarding.${name}.caption`)}
            isOn={forwardingSettings.get()[name]}
            onChange={(isOn) => forwardingSettings.update({ [name]: isOn })}
          />
        ))}
      </RowGroup>
      {forwardingSettings.get().mirrorClockAlarms && <AlarmScreenCard {...props} />}
    </Screen>
  );
});
