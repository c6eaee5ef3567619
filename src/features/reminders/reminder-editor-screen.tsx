import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { SECOND_MS } from '../../scheduler/durations';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DiscardGuard } from '../../ui/discard-guard';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { createSchemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { TextField } from '../../ui/text-field';
import { useNowMs } from '../../ui/use-now';
import { findNextOccurrenceMs, listNextOccurrencesMs } from './recurrence';
import { RecurrenceFields } from './recurrence-fields';
import { type CustomReminder, MAX_REMINDER_TITLE_LENGTH, reminderSchema } from './reminder';
import { ReminderPreviewCard } from './reminder-preview-card';
import type { ReminderStore } from './reminder-store';

const PREVIEW_OCCURRENCE_COUNT = 3;

interface EditorStores {
  reminderStore: ReminderStore;
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
}

/** A null `reminderId` creates a reminder. */
export function ReminderEditorScreen(props: EditorStores & { reminderId: string | null }) {
  const { reminderStore, reminderId } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const [reminder] = useState(() =>
    reminderId === null ? reminderStore.createDraft() : reminderStore.getReminder(reminderId),
  );
  if (reminder?.source === 'custom') {
    return <ReminderForm {...props} initialReminder={reminder} isNew={reminderId === null} />;
  }

  return (
    <Screen title={t('reminders.editor.editTitle')}>
      <EmptyState
        illustration={<IconIllustration icon="bell-off-outline" tone="amber" />}
        title={t('reminders.notFoundTitle')}
        action={{
          label: t('reminders.notFoundAction'),
          onPress: () => router.dismissTo('/reminders'),
        }}
      />
    </Screen>
  );
}

function ReminderForm(props: EditorStores & { initialReminder: CustomReminder; isNew: boolean }) {
  const { reminderStore, bandConnection, bandTextStore, initialReminder, isNew } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clock } = formatters;
  const showSnackbar = useSnackbar();
  const nowMs = useNowMs(5 * SECOND_MS);
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(reminderSchema),
    defaultValues: initialReminder,
  });
  const { ref: titleRef, ...titleField } = useController({ control, name: 'title' }).field;
  const scheduledAtField = useController({ control, name: 'scheduledAt' }).field;
  const ruleField = useController({ control, name: 'repeatRule' }).field;

  const recurrence = { scheduledAt: scheduledAtField.value, repeatRule: ruleField.value };
  const isRuleValid = reminderSchema.shape.repeatRule.safeParse(ruleField.value).success;
  const occurrencesMs = isRuleValid
    ? listNextOccurrencesMs(recurrence, nowMs, PREVIEW_OCCURRENCE_COUNT, clock)
    : [];

  const saveReminder = handleSubmit((reminder) => {
    const nextMs = findNextOccurrenceMs(reminder, clock.getNowMs(), clock);
    if (nextMs === null) {
      showSnackbar(t('reminders.editor.pastError'));
      return;
    }
    reminderStore.saveReminder({ ...reminder, isEnabled: true });
    showSnackbar(t('reminders.saved', { dayAndTime: formatters.formatDayAndTime(nextMs) }));
    setIsFinished(true);
  });
  const deleteReminder = () => {
    reminderStore.deleteReminder(initialReminder.id);
    showSnackbar(t('reminders.deleted'), {
      onUndo: () => reminderStore.saveReminder(initialReminder),
    });
    setIsFinished(true);
  };

  return (
    <Screen
      title={t(isNew ? 'reminders.editor.newTitle' : 'reminders.editor.editTitle')}
      actions={
        !isNew && (
          <IconButton icon="delete-outline" label={t('common.delete')} onPress={deleteReminder} />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => void saveReminder()} />}
    >
      <ReminderPreviewCard
        title={titleField.value}
        occurrencesMs={occurrencesMs}
        bandConnection={bandConnection}
        bandTextStore={bandTextStore}
      />
      <Card title={t('reminders.editor.title')}>
        <TextField
          ref={titleRef}
          label={t('reminders.editor.title')}
          isLabelHidden
          placeholder={t('reminders.editor.titlePlaceholder')}
          maxLength={MAX_REMINDER_TITLE_LENGTH}
          returnKeyType="done"
          value={titleField.value}
          onChangeText={titleField.onChange}
          errorText={formState.errors.title && t('reminders.editor.titleError')}
        />
      </Card>
      <RecurrenceFields
        {...recurrence}
        isInPast={isRuleValid && occurrencesMs.length === 0}
        isRuleInvalid={!isRuleValid}
        onChangeScheduledAt={scheduledAtField.onChange}
        onChangeRule={ruleField.onChange}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}
