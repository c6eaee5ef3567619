import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { CardsIllustration, EmptyState, IconIllustration } from '../../ui/empty-state';
import { RowGroupItem } from '../../ui/row';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/theme';
import { countByPackageId } from '../history/history-statistics';
import type { HistoryStore } from '../history/history-store';
import { useHistoryItems } from '../history/use-history-items';
import { useStartOfTodayMs } from '../history/use-start-of-today';
import type { AppRulesStore } from '../notifications/app-rules-store';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { type AppListRow, buildAppListRows } from './app-list-rows';
import { AppRow } from './app-row';

interface AppsScreenProps {
  appRulesStore: AppRulesStore;
  historyStore: HistoryStore;
  permissionsStore: PermissionsStore;
  platform: Pick<PlatformAdapters, 'installedApps'>;
}

export const AppsScreen = observer(function AppsScreen(props: AppsScreenProps) {
  const { appRulesStore, historyStore, permissionsStore, platform } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const todayCounts = countByPackageId(useHistoryItems(historyStore, useStartOfTodayMs()));
  const rules = appRulesStore.getAllRules();
  const rows = buildAppListRows(rules, query);
  const permissionBanner = (
    <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
  );

  if (rules.length === 0) {
    return (
      <Screen title={t('navigation.apps')} navigation="menu">
        {permissionBanner}
        <EmptyAppList />
      </Screen>
    );
  }

  const renderRow = ({ item: row, index }: { item: AppListRow; index: number }) =>
    row.type === 'section' ? (
      <View style={styles.sectionHeader}>
        <SectionHeader title={t(`apps.${row.key}`, { appCount: row.appCount })} />
      </View>
    ) : (
      <RowGroupItem
        isFirst={rows[index - 1]?.type !== 'app'}
        isLast={rows[index + 1]?.type !== 'app'}
      >
        <AppRow
          appRulesStore={appRulesStore}
          installedApps={platform.installedApps}
          packageId={row.key}
          todayCount={todayCounts.get(row.key) ?? 0}
        />
      </RowGroupItem>
    );
  const noMatchesState = (
    <EmptyState
      illustration={<IconIllustration icon="text-search" tone="neutral" />}
      title={t('apps.noMatches.title')}
      message={t('apps.noMatches.message')}
      action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
    />
  );

  return (
    <Screen title={t('navigation.apps')} navigation="menu" isScrollable={false}>
      <View style={styles.search}>
        <SearchField label={t('apps.search')} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={permissionBanner}
        ListEmptyComponent={noMatchesState}
        // Otherwise the list would scroll after a row that moves to the other section.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
});

function EmptyAppList() {
  const { t } = useTranslation();
  const router = useRouter();
  const illustration = (
    <CardsIllustration
      tone="blue"
      cards={[
        {
          icon: 'message-text-outline',
          tone: 'blue',
          title: t('apps.empty.enabledSample'),
          caption: t('apps.empty.enabledCaption'),
        },
        {
          icon: 'newspaper',
          tone: 'neutral',
          title: t('apps.empty.disabledSample'),
          caption: t('apps.empty.disabledCaption'),
        },
      ]}
    />
  );

  return (
    <EmptyState
      illustration={illustration}
      title={t('apps.empty.title')}
      message={t('apps.empty.message')}
      action={{ label: t('health.open'), onPress: () => router.push('/health-check') }}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screenMargin, paddingBottom: SPACING.smallGap },
  sectionHeader: { paddingTop: 6, paddingBottom: SPACING.smallGap },
});
