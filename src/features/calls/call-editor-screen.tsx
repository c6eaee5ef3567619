import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import { CALL_TYPES, type CallSettings } from '../../rules/call-settings';
import type { RecordValue } from '../../storage/record-value';
import { Banner } from '../../ui/banner';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Switch } from '../../ui/switch';
import { AlertStyleEditor } from '../alert-style/alert-style-editor';
import { TestAlertButton } from '../alert-style/test-alert-button';
import { buildTestRequest } from '../alert-style/test-request';
import { getSampleCallValues } from './sample-call-values';

interface CallEditorScreenProps {
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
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
  const sampleValues = getSampleCallValues(callType, t);
  const isRingingCall = callType !== 'missed';
  const testRequest = buildTestRequest(rule.style, sampleValues, isRingingCall);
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
      {(isLeftToOfficialApp || !rule.isEnabled) && (
        <Banner message={t(isLeftToOfficialApp ? 'calls.relayHint' : 'calls.switchedOff')} />
      )}
      <AlertStyleEditor
        bandConnection={bandConnection}
        bandTextStore={bandTextStore}
        alertStyle={rule.style}
        sampleValues={sampleValues}
        isRingingCall={isRingingCall}
        placeholderLabels={{ title: t('calls.editor.caller'), body: t('calls.editor.details') }}
        onChange={(changes) => updateRule({ style: { ...rule.style, ...changes } })}
      />
    </Screen>
  );
});
