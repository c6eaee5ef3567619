import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { CALL_TYPES, type CallSettings, MAX_CALL_DELAY_SECONDS } from '../../rules/call-settings';
import { SECOND_MS } from '../../scheduler/durations';
import type { RecordValue } from '../../storage/record-value';
import { Card } from '../../ui/card';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { CallControlRows } from './call-control-rows';
import { CallStatusCard } from './call-status-card';
import { CallTypeRow } from './call-type-row';

interface CallsScreenProps {
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
  callSettings: RecordValue<CallSettings>;
  permissionsStore: PermissionsStore;
  platform: Pick<PlatformAdapters, 'phoneInfo'>;
}

export const CallsScreen = observer(function CallsScreen(props: CallsScreenProps) {
  const { bandConnection, callSettings, permissionsStore, platform } = props;
  const { t } = useTranslation();
  const settings = callSettings.get();
  const delayText = useFormatters().formatDuration(settings.delaySeconds * SECOND_MS);
  const hasCellularCalls = bandConnection.hasCapability('cellularCalls');

  return (
    <Screen title={t('navigation.calls')} navigation="menu">
      <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
      {hasCellularCalls && (
        <PermissionBanner permissionsStore={permissionsStore} permissionName="phone" />
      )}
      <CallStatusCard {...props} settings={settings} />
      <RowGroup>
        {CALL_TYPES.map((callType) => (
          <CallTypeRow
            key={callType}
            callSettings={callSettings}
            callType={callType}
            isLeftToOfficialApp={callType === 'incoming' && !hasCellularCalls}
          />
        ))}
      </RowGroup>
      <Card>
        <Slider
          label={t('calls.delay.title')}
          valueText={settings.delaySeconds === 0 ? t('calls.delay.none') : delayText}
          value={settings.delaySeconds}
          min={0}
          max={MAX_CALL_DELAY_SECONDS}
          onChange={(delaySeconds) => callSettings.update({ delaySeconds })}
        />
        <Text variant="caption" tone="neutral">
          {t('calls.delay.hint')}
        </Text>
      </Card>
      <SectionHeader title={t('calls.quiet.title')} />
      <RowGroup>
        <ToggleRow
          title={t('calls.quiet.muteInDnd')}
          subtitle={t('calls.quiet.muteInDndHint')}
          isOn={settings.muteInDnd}
          onChange={(muteInDnd) => callSettings.update({ muteInDnd })}
        />
        <ToggleRow
          title={t('calls.quiet.repeatCallers')}
          subtitle={t('calls.quiet.repeatCallersHint')}
          isOn={settings.allowRepeatCallers}
          onChange={(allowRepeatCallers) => callSettings.update({ allowRepeatCallers })}
        />
      </RowGroup>
      <CallControlRows {...props} apiLevel={platform.phoneInfo.apiLevel} />
    </Screen>
  );
});
