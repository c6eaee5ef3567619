import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { createSchemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { useSnackbar } from '../../ui/snackbar';
import type { AppRulesStore } from '../notifications/app-rules-store';
import type { PermissionsStore } from '../permissions/permissions-store';
import { GeofenceCard } from './geofence-card';
import { MAX_GEOFENCE_COUNT } from './geofence-monitor';
import { NameCard } from './name-card';
import { OverrideFields } from './override-fields';
import type { Profile } from './profile';
import { createProfileFormSchema, toFormValues } from './profile-form';
import type { ProfileStore } from './profile-store';
import { ScheduleFields } from './schedule-fields';

interface EditorStores {
  platform: Pick<PlatformAdapters, 'clipboard' | 'geolocation' | 'installedApps' | 'permissions'>;
  profileStore: ProfileStore;
  appRulesStore: AppRulesStore;
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
}

/** A null `profileId` creates a profile. */
export function ProfileEditorScreen(props: EditorStores & { profileId: string | null }) {
  const { profileStore, profileId } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const [profile] = useState(() =>
    profileId === null ? profileStore.createDraft() : profileStore.getProfile(profileId),
  );
  if (profile)
    return <ProfileForm {...props} initialProfile={profile} isNew={profileId === null} />;

  return (
    <Screen title={t('profiles.editor.editTitle')}>
      <EmptyState
        illustration={<IconIllustration icon="calendar-remove-outline" tone="blue" />}
        title={t('profiles.notFound.title')}
        action={{
          label: t('profiles.notFound.action'),
          onPress: () => router.dismissTo('/profiles'),
        }}
      />
    </Screen>
  );
}

function ProfileForm(props: EditorStores & { initialProfile: Profile; isNew: boolean }) {
  const { profileStore, initialProfile, isNew } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isFinished, setIsFinished] = useState(false);
  const isNameAvailable = (name: string) =>
    [undefined, initialProfile.id].includes(profileStore.findProfileByName(name)?.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(createProfileFormSchema(isNameAvailable)),
    defaultValues: toFormValues(initialProfile),
  });

  const saveProfile = handleSubmit(
    (profile) => {
      if (profileStore.exceedsGeofenceLimit(profile)) {
        showSnackbar(t('profiles.geofence.limitReached', { max: MAX_GEOFENCE_COUNT }));
        return;
      }
      profileStore.saveProfile(profile);
      setIsFinished(true);
    },
    // The form scrolls to an invalid text field by focusing it. These two can be out of view.
    (errors) => {
      if (errors.weekdayMask) showSnackbar(t('profiles.editor.daysError'));
      else if (errors.timeRange) showSnackbar(t('profiles.editor.hoursError'));
    },
  );
  const deleteProfile = () => {
    profileStore.deleteProfile(initialProfile.id);
    showSnackbar(t('profiles.deleted'), { onUndo: () => profileStore.saveProfile(initialProfile) });
    setIsFinished(true);
  };

  return (
    <Screen
      title={t(isNew ? 'profiles.editor.newTitle' : 'profiles.editor.editTitle')}
      actions={
        !isNew && (
          <IconButton icon="delete-outline" label={t('common.delete')} onPress={deleteProfile} />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => void saveProfile()} />}
    >
      <NameCard control={control} />
      <SectionHeader title={t('profiles.editor.conditions')} />
      <ScheduleFields control={control} />
      <GeofenceCard {...props} control={control} />
      <SectionHeader title={t('profiles.editor.changes')} />
      <OverrideFields {...props} control={control} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}
