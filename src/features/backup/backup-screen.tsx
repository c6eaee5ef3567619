import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration, LoadingState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { MAX_BACKUP_MEGABYTES } from './backup-file';
import { BackupOverviewScreen } from './backup-overview-screen';
import type { BackupStore } from './backup-store';
import { RestorePreviewScreen } from './restore-preview-screen';

export const BackupScreen = observer(function BackupScreen(props: { backupStore: BackupStore }) {
  const { backupStore } = props;
  const { restoreState, restorePlan } = backupStore;
  const { t } = useTranslation();
  const closeRestore = () => backupStore.closeRestore();
  const doneAction = { label: t('common.done'), onPress: closeRestore };

  useEffect(() => () => backupStore.closeRestore(), [backupStore]);

  if (restoreState.status === 'idle') return <BackupOverviewScreen backupStore={backupStore} />;
  if (restoreState.status === 'previewing' && restorePlan && restorePlan.changes.length > 0) {
    return (
      <RestorePreviewScreen
        createdAtMs={restoreState.backup.createdAtMs}
        plan={restorePlan}
        onConfirm={() => backupStore.confirmRestore()}
        onCancel={closeRestore}
      />
    );
  }

  return (
    <Screen title={t('backup.title')} onBack={closeRestore}>
      {restoreState.status === 'reading' && <LoadingState label={t('backup.reading')} />}
      {restoreState.status === 'previewing' && (
        <EmptyState
          illustration={<IconIllustration icon="equal" tone="blue" />}
          title={t('backup.identical.title')}
          message={t('backup.identical.message')}
          action={doneAction}
        />
      )}
      {restoreState.status === 'restored' && (
        <EmptyState
          illustration={<IconIllustration icon="check-bold" />}
          title={t('backup.restored.title')}
          message={t('backup.restored.message')}
          action={doneAction}
        />
      )}
      {restoreState.status === 'failed' && (
        <EmptyState
          illustration={<IconIllustration icon="file-alert-outline" tone="red" />}
          title={t('backup.errorTitle')}
          message={t(`backup.error.${restoreState.errorCode}`, {
            maxMegabytes: MAX_BACKUP_MEGABYTES,
          })}
          action={{
            label: t('uploads.action.choose'),
            onPress: () => void backupStore.pickBackup(),
          }}
        />
      )}
    </Screen>
  );
});
