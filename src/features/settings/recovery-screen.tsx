import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

interface RecoveryScreenProps {
  platform: Pick<PlatformAdapters, 'diagnostics' | 'errorLog'>;
  error: Error;
  onRetry: () => Promise<void>;
  /** Absent if the navigator itself has failed. */
  onGoHome?: () => void;
}

/** Shown after a render error. It omits the error's message, which can hold notification text. */
export function RecoveryScreen({ platform, error, onRetry, onGoHome }: RecoveryScreenProps) {
  const { t } = useTranslation();

  useEffect(() => {
    platform.errorLog.logError('render', error);
    platform.diagnostics.reportRenderError(error);
  }, [platform, error]);

  const footer = (
    <>
      <Button label={t('common.retry')} icon="refresh" onPress={() => void onRetry()} />
      {onGoHome && (
        <Button label={t('settings.goHome')} variant="text" isCompact onPress={onGoHome} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        illustration={<IconIllustration icon="bandage" tone="amber" />}
        title={t('settings.recovery.title')}
        message={t('settings.recovery.message')}
      />
    </Screen>
  );
}
