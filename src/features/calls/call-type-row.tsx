import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { CallSettings, CallType } from '../../rules/call-settings';
import type { RecordValue } from '../../storage/record-value';
import type { IconName } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Switch } from '../../ui/switch';
import type { Tone } from '../../ui/theme';
import { VibrationCaption } from '../../ui/vibration-caption';

const CALL_TYPE_BADGES: Record<CallType, { icon: IconName; tone: Tone }> = {
  incoming: { icon: 'phone-incoming-outline', tone: 'primary' },
  voip: { icon: 'video-wireless-outline', tone: 'blue' },
  missed: { icon: 'phone-missed-outline', tone: 'red' },
};

interface CallTypeRowProps {
  callSettings: RecordValue<CallSettings>;
  callType: CallType;
  isLeftToOfficialApp: boolean;
}

export const CallTypeRow = observer(function CallTypeRow(props: CallTypeRowProps) {
  const { callSettings, callType, isLeftToOfficialApp } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const rule = callSettings.get()[callType];
  const title = t(`calls.types.${callType}`);
  const { icon, tone } = CALL_TYPE_BADGES[callType];
  if (isLeftToOfficialApp) {
    return <Row title={title} subtitle={t('calls.relayHint')} icon={icon} tone="neutral" />;
  }

  return (
    <Row
      title={title}
      subtitle={
        <VibrationCaption
          pattern={rule.isEnabled ? rule.style.vibration : null}
          caption={t(`calls.typeHints.${callType}`)}
        />
      }
      icon={icon}
      tone={rule.isEnabled ? tone : 'neutral'}
      onPress={() => router.push(`/calls/${callType}`)}
      control={
        <Switch
          label={title}
          isOn={rule.isEnabled}
          onChange={(isEnabled) => callSettings.update({ [callType]: { ...rule, isEnabled } })}
        />
      }
    />
  );
});
