import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { ChoiceChips } from '../../ui/chip';
import { CardsIllustration, EmptyState, IconIllustration } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { RowGroupItem } from '../../ui/row';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/theme';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { EntrySheet, type EntrySheetStores } from './entry-sheet';
import type { StatusGroup } from './entry-status';
import { filterItems, groupByDay, type HistoryListRow } from './history-list-rows';
import { HistoryRow } from './history-row';
import type { HistoryStore } from './history-store';
import { TodayChartCard } from './today-chart-card';
import { useHistoryItems } from './use-history-items';
import { useStartOfTodayMs } from './use-start-of-today';

interface HistoryScreenProps extends EntrySheetStores {
  historyStore: HistoryStore;
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
}

export const HistoryScreen = observer(function HistoryScreen(props: HistoryScreenProps) {
  const { historyStore, bandConnection, permissionsStore, platform } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const items = useHistoryItems(historyStore);
  const startOfTodayMs = useStartOfTodayMs();
  const [statusGroup, setStatusGroup] = useState<StatusGroup | null>(null);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const query = useDeferredValue(searchText ?? '');
  const rows = useMemo(
    () => groupByDay(filterItems(items, { statusGroup, query }, t), platform.clock),
    [items, statusGroup, query, t, platform.clock],
  );
  const selectedItem = items.find(({ entry }) => entry.id === selectedEntryId);
  const isRelayMode = bandConnection.band?.mode === 'relay';
  const isSearching = searchText !== null;

  const resetFilter = () => {
    setStatusGroup(null);
    setSearchText(null);
  };
  const renderRow = ({ item: row, index }: { item: HistoryListRow; index: number }) =>
    row.type === 'day' ? (
      <View style={styles.dayHeader}>
        <SectionHeader title={formatters.formatDay(row.startOfDayMs)} />
      </View>
    ) : (
      <RowGroupItem
        isFirst={rows[index - 1]?.type !== 'entry'}
        isLast={rows[index + 1]?.type !== 'entry'}
      >
        <HistoryRow
          {...row.item}
          installedApps={platform.installedApps}
          showsBody={isSearching}
          onPress={setSelectedEntryId}
        />
      </RowGroupItem>
    );
  const searchButton = (isSearching || items.length > 0) && (
    <IconButton
      icon={isSearching ? 'magnify-close' : 'magnify'}
      label={t(isSearching ? 'history.closeSearch' : 'history.search')}
      onPress={() => setSearchText(isSearching ? null : '')}
    />
  );
  const header = (
    <View style={styles.header}>
      <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
      {items.length > 0 && !isSearching && (
        <TodayChartCard
          todayItems={items.filter(({ entry }) => entry.occurredAt >= startOfTodayMs)}
          isRelayMode={isRelayMode}
        />
      )}
      {items.length > 0 && (
        <ChoiceChips<StatusGroup | null>
          label={t('history.filter')}
          options={[
            { value: null, label: t('history.all') },
            { value: 'sent', label: t(`history.status.${isRelayMode ? 'relayed' : 'sent'}`) },
            { value: 'muted', label: t('history.status.muted') },
            { value: 'failed', label: t('history.status.failed') },
          ]}
          value={statusGroup}
          onChange={setStatusGroup}
        />
      )}
    </View>
  );
  const noMatchesState = (
    <EmptyState
      illustration={<IconIllustration icon="text-search" tone="neutral" />}
      title={t('history.noMatches.title')}
      message={t('history.noMatches.message')}
      action={{ label: t('history.noMatches.action'), onPress: resetFilter }}
    />
  );

  return (
    <Screen
      title={t('navigation.history')}
      navigation="menu"
      actions={searchButton}
      isScrollable={false}
    >
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            label={t('history.search')}
            value={searchText}
            autoFocus
            onChange={setSearchText}
          />
        </View>
      )}
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        ListEmptyComponent={items.length > 0 ? noMatchesState : <EmptyHistory />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {selectedItem && (
        <EntrySheet item={selectedItem} stores={props} onClose={() => setSelectedEntryId(null)} />
      )}
    </Screen>
  );
});

function EmptyHistory() {
  const { t } = useTranslation();
  const router = useRouter();
  const illustration = (
    <CardsIllustration
      tone="primary"
      cards={[
        {
          icon: 'check',
          tone: 'primary',
          title: t('history.empty.sampleSender'),
          caption: t('history.status.sent'),
        },
        {
          icon: 'bell-off-outline',
          tone: 'amber',
          title: t('history.empty.sampleGroup'),
          caption: t('history.status.muted'),
        },
      ]}
    />
  );

  return (
    <View style={styles.empty}>
      <EmptyState
        illustration={illustration}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{ label: t('history.empty.action'), onPress: () => router.navigate('/apps') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.smallGap },
  search: { paddingHorizontal: SPACING.screenMargin, paddingBottom: SPACING.smallGap },
  dayHeader: { paddingBottom: SPACING.smallGap },
  empty: { paddingTop: 64 },
});
