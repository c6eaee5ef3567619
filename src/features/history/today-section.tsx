import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { Row, RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { EntrySheet, type EntrySheetStores } from './entry-sheet';
import { HistoryRow } from './history-row';
import { countByStatus } from './history-statistics';
import type { HistoryStore } from './history-store';
import { useHistoryItems } from './use-history-items';
import { useStartOfTodayMs } from './use-start-of-today';

const LATEST_ENTRY_COUNT = 3;

interface TodaySectionProps extends EntrySheetStores {
  historyStore: HistoryStore;
  bandConnection: BandConnection;
}

/** Today's totals and latest entries. For a Screen's children. */
export const TodaySection = observer(function TodaySection(props: TodaySectionProps) {
  const { historyStore, bandConnection, platform } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const items = useHistoryItems(historyStore, useStartOfTodayMs());
  const selectedItem = items.find(({ entry }) => entry.id === selectedEntryId);
  const latestItems = items
    .filter(({ status }) => status !== 'skipped')
    .slice(0, LATEST_ENTRY_COUNT);
  const { sent: sentCount, muted: mutedCount } = countByStatus(items);
  const summaryKey =
    bandConnection.band?.mode === 'relay' ? 'history.todayRelaySummary' : 'history.todaySummary';

  return (
    <>
      <SectionHeader
        title={t(summaryKey, { sentCount, mutedCount })}
        action={{ label: t('navigation.history'), onPress: () => router.navigate('/history') }}
      />
      <RowGroup>
        {latestItems.length === 0 && (
          <Row icon="bell-sleep-outline" tone="neutral" title={t('history.nothingToday')} />
        )}
        {latestItems.map((item) => (
          <HistoryRow
            key={item.entry.id}
            {...item}
            installedApps={platform.installedApps}
            onPress={setSelectedEntryId}
          />
        ))}
      </RowGroup>
      {selectedItem && (
        <EntrySheet item={selectedItem} stores={props} onClose={() => setSelectedEntryId(null)} />
      )}
    </>
  );
});
