import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { AlertRequest } from '../../alerts/queued-alert';
import type { BandConnection } from '../../band/band-connection';
import type { ForwardingSettings } from '../../rules/forwarding-settings';
import type { RecordValue } from '../../storage/record-value';
import { Banner } from '../../ui/banner';
import { describeCapability } from '../../ui/capability-notice';
import { Text } from '../../ui/text';
import { ToggleCard } from '../../ui/toggle-card';
import { TestAlertButton } from '../alert-style/test-alert-button';
import { type AlarmScreenStore, TEST_ALARM_SOURCE_KEY } from '../notifications/alarm-screen-store';

interface AlarmScreenCardProps {
  alarmScreenStore: AlarmScreenStore;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  forwardingSettings: RecordValue<ForwardingSettings>;
}

export const AlarmScreenCard = observer(function AlarmScreenCard(props: AlarmScreenCardProps) {
  const { alarmScreenStore, bandConnection, forwardingSettings } = props;
  const { t } = useTranslation();
  const capability = bandConnection.getCapability('alarmScreen');
  const isUnsupported = capability.level === 'unsupported';
  const capabilityText = describeCapability(capability, bandConnection.model, t);
  const description = (
    <>
      <Text variant="caption" tone="neutral">
        {t('tools.alarmScreen.caption')}
      </Text>
      {capability.level === 'experimental' && (
        <Text variant="label" tone="violet">
          {capabilityText}
        </Text>
      )}
    </>
  );
  const testRequest: AlertRequest = {
    kind: 'alarm',
    iconId: 'alarm',
    title: t('tools.alarmScreen.testTitle'),
    sourceKey: TEST_ALARM_SOURCE_KEY,
  };

  return (
    <ToggleCard
      icon="bell-ring-outline"
      tone="amber"
      title={t('bandDetails.capability.alarmScreen')}
      subtitle={isUnsupported ? capabilityText : description}
      isOn={alarmScreenStore.isEnabled}
      isDisabled={isUnsupported}
      onChange={(usesAlarmScreen) => forwardingSettings.update({ usesAlarmScreen })}
    >
      {alarmScreenStore.hasFailed ? (
        <Banner tone="amber" message={t('tools.alarmScreen.failed')} />
      ) : (
        <Text variant="caption" tone="neutral">
          {t('tools.alarmScreen.hint')}
        </Text>
      )}
      <TestAlertButton {...props} request={testRequest} />
    </ToggleCard>
  );
});
