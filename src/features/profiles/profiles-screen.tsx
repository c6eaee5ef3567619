import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { CardsIllustration, EmptyState } from '../../ui/empty-state';
import { IconBadge } from '../../ui/icon-badge';
import { ReorderableRows } from '../../ui/reorderable-rows';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import type { PermissionsStore } from '../permissions/permissions-store';
import { describeActivation, describeProfile } from './describe-profile';
import { LocationPermissionBanner } from './location-permission-banner';
import type { Profile } from './profile';
import { getProfileAppearance } from './profile-appearance';
import type { ProfileStore } from './profile-store';
import { WeekCard } from './week-card';

interface ProfilesScreenProps {
  profileStore: ProfileStore;
  permissionsStore: PermissionsStore;
}

export const ProfilesScreen = observer(function ProfilesScreen(props: ProfilesScreenProps) {
  const { profileStore } = props;
  const { profiles, activeProfile } = profileStore;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const activeStatus = { label: t('profiles.active') };

  const getRowProps = (profile: Profile) => {
    const { icon, tone } = getProfileAppearance(profile);
    const isActive = profile.id === activeProfile?.id;
    return {
      // The badge is the week chart's legend, so it stays with large text.
      leading: <IconBadge icon={icon} tone={profile.isEnabled || isActive ? tone : 'neutral'} />,
      title: profile.name,
      subtitle: describeProfile(profile, formatters, t),
      status: isActive ? activeStatus : null,
      onPress: () => router.push({ pathname: '/profiles/[id]', params: { id: profile.id } }),
    };
  };

  return (
    <Screen
      title={t('navigation.profiles')}
      navigation="menu"
      isScrollable={false}
      floatingAction={{ label: t('profiles.add'), onPress: () => router.push('/profiles/new') }}
    >
      <ReorderableRows
        items={profiles}
        getRowProps={getRowProps}
        onMove={(fromIndex, toIndex) => profileStore.moveProfile(fromIndex, toIndex)}
        header={profiles.length > 0 && <ProfilesHeader {...props} />}
        emptyState={<ProfilesEmptyState />}
        fixedLastRow={
          <Row
            leading={<IconBadge {...getProfileAppearance(null)} />}
            title={t('profiles.default')}
            subtitle={t('profiles.defaultCaption')}
            status={activeProfile ? null : activeStatus}
          />
        }
      />
    </Screen>
  );
});

const ProfilesHeader = observer(function ProfilesHeader(props: ProfilesScreenProps) {
  const { profileStore, permissionsStore } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <>
      {profileStore.requiredPermissions.length > 0 && (
        <LocationPermissionBanner permissionsStore={permissionsStore} />
      )}
      {profileStore.manualOverride && (
        <Banner
          icon="pin-outline"
          title={profileStore.activeProfile?.name ?? t('profiles.default')}
          message={describeActivation(profileStore, formatters, t)}
          action={{
            label: t('profiles.override.resume'),
            onPress: () => profileStore.clearManualOverride(),
          }}
        />
      )}
      <WeekCard profileStore={profileStore} />
      <SectionHeader title={t('profiles.listTitle')} />
    </>
  );
});

function ProfilesEmptyState() {
  const { t } = useTranslation();
  const sleepCard = {
    ...getProfileAppearance({ iconId: 'sleep' }),
    title: t('profiles.empty.sleep'),
    caption: t('profiles.mutes.vipOnly'),
  };
  const gymCard = {
    ...getProfileAppearance({ iconId: 'sport' }),
    title: t('profiles.empty.gym'),
    caption: t('profiles.summary.strong'),
  };

  return (
    <EmptyState
      illustration={<CardsIllustration tone="blue" cards={[sleepCard, gymCard]} />}
      title={t('profiles.empty.title')}
      message={t('profiles.empty.message')}
    />
  );
}
