import { useRouter } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { DiscardGuard } from '../../ui/discard-guard';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { createSchemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useSnackbar } from '../../ui/snackbar';
import type { ProfileStore } from '../profiles/profile-store';
import { type ActionDraft, actionDraftSchema, EMPTY_DRAFT } from './action-draft';
import { ActionFields } from './action-fields';
import { ActionPicker } from './action-picker';
import type { ActionRunner } from './action-runner';
import { BackgroundStartSheet, type BackgroundStartStores } from './background-start-sheet';
import { BindingHero } from './binding-hero';
import { BindingNotice } from './binding-notice';
import type { BindingStore, ButtonBinding } from './binding-store';
import { type ActionType, type ButtonAction, startsActivity } from './button-action';
import { EditorFooter } from './editor-footer';
import { type Gesture, gestureSchema } from './gesture';

interface EditorStores extends BackgroundStartStores {
  platform: Pick<PlatformAdapters, 'clipboard'>;
  actionRunner: ActionRunner;
  bindingStore: BindingStore;
  profileStore: ProfileStore;
}

export function BindingEditorScreen(props: EditorStores & { gestureName: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const gesture = gestureSchema.safeParse(props.gestureName).data;
  if (gesture) return <BindingForm {...props} gesture={gesture} />;

  return (
    <Screen title={t('navigation.buttonActions')}>
      <EmptyState
        illustration={<IconIllustration icon="gesture-tap" tone="amber" />}
        title={t('buttonActions.editor.notFound')}
        action={{
          label: t('buttonActions.editor.notFoundAction'),
          onPress: () => router.dismissTo('/button-actions'),
        }}
      />
    </Screen>
  );
}

function BindingForm(props: EditorStores & { gesture: Gesture }) {
  const { actionPermissionsStore, bandConnection, bindingStore, gesture } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [initialBinding] = useState(() => bindingStore.getBinding(gesture));
  const wasEnabled = initialBinding?.isEnabled ?? true;
  const [isEnabled, setIsEnabled] = useState(wasEnabled);
  const [stage, setStage] = useState<'edit' | 'pickType' | 'askPermission' | 'finished'>('edit');
  const form = useForm<ActionDraft, unknown, ButtonAction>({
    resolver: createSchemaResolver(actionDraftSchema),
    defaultValues: { ...EMPTY_DRAFT, ...initialBinding?.action },
  });
  const type = useWatch({ control: form.control, name: 'type' });

  const selectType = (selectedType: ActionType) => {
    form.setValue('type', selectedType, { shouldDirty: true });
    form.clearErrors();
    setStage('edit');
  };
  const saveAction = async (action: ButtonAction) => {
    bindingStore.saveBinding({ gesture, action, isEnabled });
    showSnackbar(t('buttonActions.editor.saved'));
    if (isEnabled) await actionPermissionsStore.requestActionPermission(action.type);
    const isBlocked = startsActivity(action.type) && !actionPermissionsStore.canStartFromBackground;
    setStage(isEnabled && isBlocked ? 'askPermission' : 'finished');
  };
  const deleteBinding = (binding: ButtonBinding) => {
    bindingStore.removeBinding(gesture);
    showSnackbar(t('buttonActions.editor.deleted'), {
      onUndo: () => bindingStore.saveBinding(binding),
    });
    setStage('finished');
  };
  const deleteButton = initialBinding && (
    <IconButton
      icon="delete-outline"
      label={t('common.delete')}
      onPress={() => deleteBinding(initialBinding)}
    />
  );

  return (
    <FormProvider {...form}>
      {/* The key resets the scroll position when a type is chosen from the long list. */}
      <Screen
        key={type}
        title={t(`buttonActions.gestures.${gesture}`)}
        actions={deleteButton}
        footer={type && <EditorFooter {...props} onSave={saveAction} />}
      >
        <BindingHero
          model={bandConnection.model}
          hasMusicKeys={bindingStore.countsPlayKey}
          gesture={gesture}
          type={type}
        />
        <BindingNotice {...props} type={type} />
        {type === null ? (
          <ActionPicker bindingStore={bindingStore} onSelect={selectType} />
        ) : (
          <>
            <RowGroup>
              <Row
                icon="format-list-bulleted"
                tone="blue"
                title={t('buttonActions.editor.change')}
                onPress={() => setStage('pickType')}
              />
              {initialBinding && (
                <ToggleRow
                  icon="power"
                  title={t('buttonActions.editor.isEnabled')}
                  isOn={isEnabled}
                  onChange={setIsEnabled}
                />
              )}
            </RowGroup>
            <ActionFields {...props} type={type} clipboard={props.platform.clipboard} />
          </>
        )}
      </Screen>
      <Sheet
        isVisible={stage === 'pickType'}
        title={t('buttonActions.editor.choose')}
        onClose={() => setStage('edit')}
      >
        <ActionPicker bindingStore={bindingStore} onSelect={selectType} />
      </Sheet>
      <BackgroundStartSheet
        {...props}
        isVisible={stage === 'askPermission'}
        onClose={() => setStage('finished')}
      />
      <DiscardGuard
        hasUnsavedChanges={form.formState.isDirty || isEnabled !== wasEnabled}
        isFinished={stage === 'finished'}
      />
    </FormProvider>
  );
}
