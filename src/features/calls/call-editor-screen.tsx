import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { CALL_TYPES, type CallSettings } from '../../rules/call-settings';
import type { RecordValue } from '../../storage/record-value';
import { Banner } from '../../ui/banner';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Switch } from '../../ui/switch';
import { buildTestRequest } from '../alert-style/alert-sample';
import { AlertStyleEditor } from '../alert-style/alert-style-editor';
import { TestAlertButton } from '../alert-style/test-alert-button';
import { buildCallSample } from './call-sample';

interface CallEditorScreenProps {
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
  platform: Pick<PlatformAdapters, 'installedApps'>;
  callSettings: RecordValue<CallSettings>;
  /** From the route, so it may be no CallType. */
  callTypeName: string;
}

export const CallEditorScreen = observer(function CallEditorScreen(props: CallEditorScreenProps) {
  const { bandConnection, bandTextStore, callSettings } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const callType = CALL_TYPES.find((type) => type === props.callTypeName);
  if (!callType) {
    return (
      <Screen title={t('navigation.calls')}>
        <EmptyState
          illustration={<IconIllustration icon="phone-alert-outline" tone="neutral" />}
          title={t('calls.editor.notFound')}
          action={{ label: t('calls.editor.showCalls'), onPress: () => router.dismissTo('/calls') }}
        />
      </Screen>
    );
  }

  const rule = callSettings.get()[callType];
  const title = t(`calls.types.${callType}`);
  const sample = buildCallSample(callType, t);
  const testRequest = buildTestRequest(rule.style, sample);
  const isLeftToOfficialApp =
    callType === 'incoming' && !bandConnection.hasCapability('cellularCalls');
  const updateRule = (changes: Partial<typeof rule>) =>
    callSettings.update({ [callType]: { ...rule, ...changes } });

  return (
    <Screen
      title={title}
      actions={
        <Switch
          label={title}
          isOn={rule.isEnabled}
          isDisabled={isLeftToOfficialApp}
          onChange={(isEnabled) => updateRule({ isEnabled })}
        />
      }
      footer={<TestAlertButton {...props} request={testRequest} />}
    >
      {isLeftToOfficialApp && <Banner message={t('calls.relayHint')} />}
      {!isLeftToOfficialApp && !rule.isEnabled && (
        <Banner
          tone="amber"
          icon="bell-off-outline"
          message={t('calls.switchedOff')}
          action={{ label: t('calls.enable'), onPress: () => updateRule({ isEnabled: true }) }}
        />
      )}
      <AlertStyleEditor
        bandConnection={bandConnection}
        bandTextStore={bandTextStore}
        platform={props.platform}
        alertStyle={rule.style}
        sample={sample}
        placeholderLabels={{ title: t('calls.editor.caller'), body: t('calls.editor.details') }}
        onChange={(changes) => updateRule({ style: { ...rule.style, ...changes } })}
      />
    </Screen>
  );
});
