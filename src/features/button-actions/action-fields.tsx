import { observer } from 'mobx-react-lite';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import type { Clipboard } from '../../platform/clipboard';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { DurationCard } from '../../ui/duration-card';
import { RowGroup, ToggleRow } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/theme';
import { getProfileAppearance } from '../profiles/profile-appearance';
import type { ProfileStore } from '../profiles/profile-store';
import type { ActionDraft } from './action-draft';
import {
  type ActionType,
  CAMERA_FACINGS,
  COUNTDOWN_MINUTES_RANGE,
  SELFIE_DELAY_SECONDS_RANGE,
} from './button-action';
import { ActionNameField, DraftChoice, DraftTextField } from './draft-fields';
import { HttpFields, WebhookFields } from './web-fields';

const PAUSE_MINUTES_OPTIONS = [15, 30, 60, 120, 480];

const COUNTDOWN_SCALES = {
  delaySeconds: { ...SELFIE_DELAY_SECONDS_RANGE, unitMs: SECOND_MS, stops: [1, 2, 3, 5, 7, 10] },
  countdownMinutes: {
    ...COUNTDOWN_MINUTES_RANGE,
    unitMs: MINUTE_MS,
    stops: [1, 2, 3, 5, 10, 15, 20, 25, 30, 45, 60, 90],
  },
};

interface ActionFieldsProps {
  type: ActionType;
  clipboard: Clipboard;
  profileStore: ProfileStore;
}

/** The fields of one action type. Requires the editor's FormProvider. */
export function ActionFields({ type, clipboard, profileStore }: ActionFieldsProps) {
  switch (type) {
    case 'http':
      return <HttpFields clipboard={clipboard} />;
    case 'webhook':
    case 'speakerRoutine':
      return <WebhookFields clipboard={clipboard} />;
    case 'broadcast':
      return <BroadcastFields />;
    case 'taskerTask':
      return <TaskerFields />;
    case 'selfie':
      return <SelfieFields />;
    case 'switchProfile':
      return <ProfileFields profileStore={profileStore} />;
    case 'pauseAlerts':
      return <PauseFields />;
    case 'startCountdown':
      return <CountdownCard name="countdownMinutes" />;
    default:
      return null;
  }
}

function BroadcastFields() {
  const { t } = useTranslation();

  return (
    <Card style={{ gap: SPACING.gap }}>
      {(['intentAction', 'packageId', 'extras'] as const).map((name) => (
        <DraftTextField
          key={name}
          name={name}
          label={t(`buttonActions.editor.${name}`)}
          helperText={t(`buttonActions.editor.${name}Hint`)}
          multiline={name === 'extras'}
        />
      ))}
      <ActionNameField />
    </Card>
  );
}

function TaskerFields() {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <DraftTextField
          name="taskName"
          label={t('buttonActions.editor.taskName')}
          helperText={t('buttonActions.editor.taskNameHint')}
        />
      </Card>
      <Banner message={t('buttonActions.editor.taskerAccess')} />
    </>
  );
}

function SelfieFields() {
  const { t } = useTranslation();
  const options = CAMERA_FACINGS.map((value) => ({
    value,
    label: t(`buttonActions.editor.facings.${value}`),
  }));

  return (
    <>
      <Banner icon="lock-open-outline" message={t('buttonActions.editor.selfieUnlocked')} />
      <CountdownCard name="delaySeconds" />
      <Card>
        <DraftChoice name="facing" label={t('buttonActions.editor.camera')} options={options} />
      </Card>
    </>
  );
}

const ProfileFields = observer(function ProfileFields(props: { profileStore: ProfileStore }) {
  const { t } = useTranslation();
  const { value, onChange } = useController<ActionDraft, 'profileId'>({ name: 'profileId' }).field;

  return (
    <>
      <SectionHeader title={t('buttonActions.editor.profile')} />
      <RowGroup>
        {[...props.profileStore.profiles, null].map((profile) => (
          <ToggleRow
            key={profile?.id ?? ''}
            role="radio"
            {...getProfileAppearance(profile)}
            title={profile?.name ?? t('buttonActions.defaultProfile')}
            isOn={value === (profile?.id ?? null)}
            onChange={() => onChange(profile?.id ?? null)}
          />
        ))}
      </RowGroup>
    </>
  );
});

function PauseFields() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const durationOptions = PAUSE_MINUTES_OPTIONS.map((value) => ({
    value,
    label: formatters.formatDuration(value * MINUTE_MS),
  }));

  return (
    <Card>
      <DraftChoice
        name="pauseMinutes"
        label={t('buttonActions.editor.pauseLength')}
        options={[
          ...durationOptions,
          { value: null, label: t('buttonActions.editor.untilResumed') },
        ]}
      />
    </Card>
  );
}

function CountdownCard({ name }: { name: keyof typeof COUNTDOWN_SCALES }) {
  const { t } = useTranslation();
  const { value, onChange } = useController<ActionDraft, typeof name>({ name }).field;

  return (
    <DurationCard
      {...COUNTDOWN_SCALES[name]}
      label={t('buttonActions.editor.countdown')}
      value={value}
      onChange={onChange}
    />
  );
}
