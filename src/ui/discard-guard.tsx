import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from './screen-header';
import { ConfirmSheet } from './sheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Set it after saving or deleting: the guard then leaves the screen without asking. */
  isFinished: boolean;
}

/** Asks before a form with unsaved changes is left, by the header's button or by system back. */
export function DiscardGuard({ hasUnsavedChanges, isFinished }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveScreen = useEffectEvent(useGoBack());
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  const discardChanges = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
