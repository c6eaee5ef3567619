import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { ConfirmSheet } from '../../ui/sheet';
import { useSnackbar } from '../../ui/snackbar';
import type { HistoryStore } from '../history/history-store';
import type { DiagnosticsStore } from './diagnostics-store';

type Deletion = 'removeText' | 'clearHistory';

export interface DataSectionProps {
  diagnosticsStore: DiagnosticsStore;
  historyStore: HistoryStore;
}

export const DataSection = observer(function DataSection(props: DataSectionProps) {
  const { diagnosticsStore, historyStore } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const [pendingDeletion, setPendingDeletion] = useState<Deletion | null>(null);

  const confirmDeletion = (deletion: Deletion) => {
    if (deletion === 'removeText') historyStore.setKeepsMessageText(false);
    else historyStore.clearHistory();
    setPendingDeletion(null);
    showSnackbar(t(`settings.${deletion}.done`));
  };

  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <RowGroup>
        <Row
          icon="backup-restore"
          title={t('backup.title')}
          subtitle={t('settings.backupHint')}
          onPress={() => router.push('/backup')}
        />
        <ToggleRow
          icon="message-lock-outline"
          tone="blue"
          title={t('settings.keepText.title')}
          subtitle={t('settings.keepText.hint')}
          isOn={historyStore.keepsMessageText}
          onChange={(isOn) =>
            isOn ? historyStore.setKeepsMessageText(true) : setPendingDeletion('removeText')
          }
        />
        <Row
          icon="delete-clock-outline"
          tone="red"
          title={t('settings.clearHistory.action')}
          onPress={() => setPendingDeletion('clearHistory')}
        />
        {diagnosticsStore.isAvailable && (
          <ToggleRow
            icon="bug-outline"
            tone="violet"
            title={t('settings.diagnostics.title')}
            subtitle={t('settings.diagnostics.hint')}
            isOn={diagnosticsStore.isEnabled}
            onChange={(isOn) => diagnosticsStore.setEnabled(isOn)}
          />
        )}
      </RowGroup>
      {pendingDeletion && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t(`settings.${pendingDeletion}.question`)}
          message={t(`settings.${pendingDeletion}.message`)}
          confirmLabel={t(`settings.${pendingDeletion}.action`)}
          onConfirm={() => confirmDeletion(pendingDeletion)}
          onClose={() => setPendingDeletion(null)}
        />
      )}
    </>
  );
});
