import { observer } from 'mobx-react-lite';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import {
  type ProfileOverrides,
  profileOverridesSchema,
  scaleVibration,
} from '../../rules/profile-overrides';
import { CapabilityNotice } from '../../ui/capability-notice';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { VibrationBars } from '../../ui/vibration-bars';
import type { AppRulesStore } from '../notifications/app-rules-store';
import { AppStateRows } from './app-state-rows';
import type { ProfileFormControl } from './profile-form';

const MUTE_MODES = profileOverridesSchema.shape.muteMode.options;
const STRENGTHS = profileOverridesSchema.shape.vibrationStrength.options;

interface OverrideFieldsProps {
  control: ProfileFormControl;
  platform: Pick<PlatformAdapters, 'installedApps'>;
  appRulesStore: AppRulesStore;
  bandConnection: BandConnection;
}

export const OverrideFields = observer(function OverrideFields(props: OverrideFieldsProps) {
  const { control, platform, appRulesStore, bandConnection } = props;
  const { t } = useTranslation();
  const { value: overrides, onChange } = useController({ control, name: 'overrides' }).field;
  const changeOverrides = (changes: Partial<ProfileOverrides>) =>
    onChange({ ...overrides, ...changes });
  const hasPatterns = bandConnection.hasCapability('vibrationPattern');
  const samplePattern = scaleVibration(VIBRATION_PRESETS.double, overrides.vibrationStrength);

  return (
    <>
      <Card title={t('profiles.mutes.title')}>
        <ChoiceChips
          label={t('profiles.mutes.title')}
          options={MUTE_MODES.map((value) => ({ value, label: t(`profiles.mutes.${value}`) }))}
          value={overrides.muteMode}
          onChange={(muteMode) => changeOverrides({ muteMode })}
        />
        <Text variant="caption" tone="neutral">
          {t('profiles.mutes.hint')}
        </Text>
      </Card>
      <RowGroup>
        <ToggleRow
          icon="account-group-outline"
          tone="violet"
          title={t('profiles.mutes.groups')}
          subtitle={t('profiles.mutes.groupsCaption')}
          // The other modes already mute every chat.
          isOn={overrides.muteGroups || overrides.muteMode !== 'none'}
          isDisabled={overrides.muteMode !== 'none'}
          onChange={(muteGroups) => changeOverrides({ muteGroups })}
        />
      </RowGroup>
      <Card title={t('profiles.strength.title')}>
        <VibrationBars
          pattern={samplePattern}
          size="large"
          tone={hasPatterns ? 'primary' : 'neutral'}
        />
        <ChoiceChips
          label={t('profiles.strength.title')}
          options={STRENGTHS.map((value) => ({ value, label: t(`profiles.strength.${value}`) }))}
          value={overrides.vibrationStrength}
          isDisabled={!hasPatterns}
          onChange={(vibrationStrength) => changeOverrides({ vibrationStrength })}
        />
        <CapabilityNotice
          capability={bandConnection.getCapability('vibrationPattern')}
          model={bandConnection.model}
        />
      </Card>
      <AppStateRows
        installedApps={platform.installedApps}
        appRulesStore={appRulesStore}
        appStates={overrides.appStates}
        areAppsMuted={overrides.muteMode !== 'none'}
        onChange={(appStates) => changeOverrides({ appStates })}
      />
    </>
  );
});
