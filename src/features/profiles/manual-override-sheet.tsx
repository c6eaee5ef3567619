import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { describeActivation, describeProfile } from './describe-profile';
import type { Profile } from './profile';
import { getProfileAppearance } from './profile-appearance';
import type { ProfileStore } from './profile-store';

const OVERRIDE_DURATIONS_MS = [HOUR_MS, 3 * HOUR_MS, 8 * HOUR_MS];

interface StoreProps {
  profileStore: ProfileStore;
}

/** Each choice applies at once. */
export const ManualOverrideSheet = observer(function ManualOverrideSheet(
  props: StoreProps & { onClose: () => void },
) {
  const { profileStore, onClose } = props;
  const { profiles, automaticProfile, manualOverride } = profileStore;
  const { t } = useTranslation();
  const router = useRouter();
  const title = t('profiles.override.title');
  const name = automaticProfile?.name ?? t('profiles.default');
  const openProfiles = () => {
    onClose();
    router.navigate('/profiles');
  };
  const footer = (
    <>
      <Button label={t('common.done')} onPress={onClose} />
      <Button
        label={t('profiles.override.manage')}
        variant="text"
        isCompact
        onPress={openProfiles}
      />
    </>
  );

  return (
    <Sheet isVisible title={title} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          <ToggleRow
            role="radio"
            icon="autorenew"
            title={t('profiles.override.automatic')}
            subtitle={t('profiles.override.automaticCaption', { name })}
            isOn={!manualOverride}
            onChange={() => profileStore.clearManualOverride()}
          />
          {profiles.map((profile) => (
            <ProfileChoice key={profile.id} profileStore={profileStore} profile={profile} />
          ))}
          <ProfileChoice profileStore={profileStore} profile={null} />
        </RowGroup>
      </View>
      <OverrideDurationCard profileStore={profileStore} />
    </Sheet>
  );
});

const ProfileChoice = observer(function ProfileChoice(
  props: StoreProps & { profile: Profile | null },
) {
  const { profileStore, profile } = props;
  const { manualOverride } = profileStore;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const profileId = profile?.id ?? null;
  const isSelected = manualOverride?.profileId === profileId;
  const summary = profile
    ? describeProfile(profile, formatters, t)
    : t('profiles.override.defaultCaption');

  return (
    <ToggleRow
      role="radio"
      {...getProfileAppearance(profile)}
      title={profile?.name ?? t('profiles.default')}
      subtitle={isSelected ? describeActivation(profileStore, formatters, t) : summary}
      subtitleTone={isSelected ? 'primary' : 'neutral'}
      isOn={isSelected}
      onChange={() => profileStore.setManualOverride(profileId, manualOverride?.endsAtMs)}
    />
  );
});

const OverrideDurationCard = observer(function OverrideDurationCard({ profileStore }: StoreProps) {
  const { manualOverride } = profileStore;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clock } = formatters;
  const endsAtMs = manualOverride?.endsAtMs ?? null;
  const remainingMs =
    endsAtMs === null ? null : Math.ceil((endsAtMs - clock.getNowMs()) / MINUTE_MS) * MINUTE_MS;
  const options = OVERRIDE_DURATIONS_MS.map((value) => ({
    value,
    label: formatters.formatDuration(value),
  }));
  const changeDuration = (durationMs: number | null) =>
    profileStore.setManualOverride(
      manualOverride?.profileId ?? null,
      durationMs === null ? null : clock.getNowMs() + durationMs,
    );

  return (
    <Card title={t('profiles.override.duration')}>
      <ChoiceChips
        label={t('profiles.override.duration')}
        options={[...options, { value: null, label: t('profiles.override.unlimited') }]}
        value={remainingMs}
        isDisabled={!manualOverride}
        onChange={changeDuration}
      />
    </Card>
  );
});
