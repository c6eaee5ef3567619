import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { Card } from '../../ui/card';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { FadingView } from '../../ui/fading-view';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { AddAlarmDialogs, type AddAlarmStep, getFirstAddStep } from './add-alarm-dialogs';
import { AlarmCard } from './alarm-card';
import type { AlarmStore } from './alarm-store';
import { AlarmSyncHeader } from './alarm-sync-header';
import { NapCard } from './nap-card';
import type { NapStore } from './nap-store';
import { RingingWakeUpBanner } from './ringing-wake-up-banner';
import type { WakeSessionStore } from './wake-session-store';
import { WakeUpRow } from './wake-up-row';
import type { WakeUpStore } from './wake-up-store';

interface AlarmsScreenProps {
  alarmStore: AlarmStore;
  wakeUpStore: WakeUpStore;
  wakeSessionStore: WakeSessionStore;
  napStore: NapStore;
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
}

export const AlarmsScreen = observer(function AlarmsScreen(props: AlarmsScreenProps) {
  const { alarmStore, wakeUpStore, napStore, bandConnection, permissionsStore } = props;
  const { t } = useTranslation();
  const { alarms, unreadableSlotIndexes } = alarmStore;
  const [addStep, setAddStep] = useState<AddAlarmStep | null>(null);
  const [expandedSlotIndex, setExpandedSlotIndex] = useState(
    alarms.find((alarm) => alarm.isEnabled)?.slotIndex,
  );
  const isSupported = bandConnection.hasCapability('alarms');
  const addAction = {
    label: t('alarms.add'),
    onPress: () => setAddStep(getFirstAddStep(alarmStore)),
  };
  const requestOverwrite = (slotIndex: number) =>
    setAddStep({ type: 'confirmOverwrite', slotIndex });
  const dependsOnPhoneAlarm =
    wakeUpStore.settings.isEnabled ||
    napStore.endsAtMs !== null ||
    alarms.some((alarm) => alarm.isEnabled && alarm.smartWindowMinutes > 0);

  return (
    <Screen
      title={t('navigation.alarms')}
      navigation="menu"
      floatingAction={isSupported ? addAction : undefined}
    >
      <RingingWakeUpBanner wakeSessionStore={props.wakeSessionStore} />
      {dependsOnPhoneAlarm && (
        <PermissionBanner permissionsStore={permissionsStore} permissionName="exactAlarms" />
      )}
      <AlarmSyncHeader alarmStore={alarmStore} bandConnection={bandConnection} />
      {alarms.map((alarm) => (
        <FadingView key={alarm.slotIndex}>
          <AlarmCard
            alarm={alarm}
            alarmStore={alarmStore}
            bandConnection={bandConnection}
            isExpanded={alarm.slotIndex === expandedSlotIndex}
            onExpand={() => setExpandedSlotIndex(alarm.slotIndex)}
            onRequestOverwrite={() => requestOverwrite(alarm.slotIndex)}
          />
        </FadingView>
      ))}
      {isSupported && unreadableSlotIndexes.length > 0 && (
        <RowGroup>
          {unreadableSlotIndexes.map((slotIndex) => (
            <Row
              key={slotIndex}
              icon="alarm"
              tone="neutral"
              title={t('alarms.unreadable.title', { number: slotIndex + 1 })}
              subtitle={t('alarms.unreadable.caption')}
              onPress={() => requestOverwrite(slotIndex)}
            />
          ))}
        </RowGroup>
      )}
      {isSupported && alarms.length + unreadableSlotIndexes.length === 0 && (
        <Card>
          <EmptyState
            illustration={<IconIllustration icon="alarm" />}
            title={t('alarms.emptyTitle')}
            message={t('alarms.emptyMessage')}
          />
        </Card>
      )}
      {!isSupported && (
        <RowGroup>
          <Row
            icon="alarm-plus"
            tone="neutral"
            title={addAction.label}
            onPress={addAction.onPress}
            isDisabled
          />
        </RowGroup>
      )}

      <SectionHeader title={t('alarms.gentleSection')} />
      <WakeUpRow wakeUpStore={wakeUpStore} />
      <NapCard napStore={napStore} />
      {addStep && (
        <AddAlarmDialogs
          alarmStore={alarmStore}
          step={addStep}
          onChangeStep={setAddStep}
          onAdded={setExpandedSlotIndex}
        />
      )}
    </Screen>
  );
});
