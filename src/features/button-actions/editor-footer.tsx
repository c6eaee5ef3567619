import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useHaptics } from '../../ui/haptics-context';
import { SPACING } from '../../ui/theme';
import type { ActionDraft } from './action-draft';
import type { ActionPermissionsStore } from './action-permissions-store';
import { type ActionResult, explainResult, summarizeResult } from './action-result';
import type { ActionRunner } from './action-runner';
import type { ButtonAction } from './button-action';

interface EditorFooterProps {
  actionPermissionsStore: ActionPermissionsStore;
  actionRunner: ActionRunner;
  onSave: (action: ButtonAction) => Promise<void>;
}

/** Test and Save. The result of a test stays until the draft changes. */
export function EditorFooter({ actionPermissionsStore, actionRunner, onSave }: EditorFooterProps) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { handleSubmit } = useFormContext<ActionDraft, unknown, ButtonAction>();
  const draftJson = JSON.stringify(useWatch());
  const [isTesting, setIsTesting] = useState(false);
  const [lastTest, setLastTest] = useState<{ draftJson: string; result: ActionResult }>();
  const result = !isTesting && lastTest?.draftJson === draftJson ? lastTest.result : null;

  const saveAction = handleSubmit(onSave);
  const testAction = handleSubmit(async (action) => {
    Keyboard.dismiss();
    setIsTesting(true);
    await actionPermissionsStore.requestActionPermission(action.type);
    const testResult = await actionRunner.runAction(action);
    haptics.playFeedback(testResult.failureCause ? 'error' : 'success');
    setLastTest({ draftJson, result: testResult });
    setIsTesting(false);
  });

  return (
    <>
      {result && (
        <Banner
          tone={result.failureCause ? 'red' : 'primary'}
          icon={result.failureCause ? 'alert-circle-outline' : 'check-circle-outline'}
          title={summarizeResult(result, t)}
          message={explainResult(result, t)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('buttonActions.editor.test')}
          icon="play-outline"
          variant="tonal"
          isLoading={isTesting}
          onPress={() => void testAction()}
          style={styles.button}
        />
        <Button label={t('common.save')} onPress={() => void saveAction()} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  button: { flexGrow: 1, minWidth: 140 },
});
