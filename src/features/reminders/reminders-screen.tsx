import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { CardsIllustration, EmptyState, LoadingState } from '../../ui/empty-state';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/theme';
import { useNowMs } from '../../ui/use-now';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { BandStatusBanner } from './band-status-banner';
import { CalendarSyncSection } from './calendar-sync-section';
import type { CalendarSyncStore } from './calendar-sync-store';
import type { ReminderListItem } from './reminder-list-items';
import { ReminderRow } from './reminder-row';
import type { ReminderStore } from './reminder-store';

interface RemindersScreenProps {
  reminderStore: ReminderStore;
  calendarSyncStore: CalendarSyncStore;
  permissionsStore: PermissionsStore;
  bandConnection: BandConnection;
}

export const RemindersScreen = observer(function RemindersScreen(props: RemindersScreenProps) {
  const { reminderStore, calendarSyncStore, permissionsStore } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const { listItems, nextOccurrence } = reminderStore;
  useEffect(() => reminderStore.loadList(), [reminderStore]);

  const renderItem = useCallback(
    ({ item }: { item: ReminderListItem }) =>
      item.type === 'header' ? (
        <DayHeader dueAtMs={item.dueAtMs} />
      ) : (
        <ReminderRow
          reminderStore={reminderStore}
          reminderId={item.key}
          dueAtMs={item.dueAtMs}
          isFirst={item.isFirst}
          isLast={item.isLast}
        />
      ),
    [reminderStore],
  );

  return (
    <Screen
      title={t('navigation.reminders')}
      navigation="menu"
      isScrollable={false}
      floatingAction={{
        label: t('reminders.add'),
        onPress: () => router.navigate('/reminder/new'),
      }}
    >
      <FlashList
        data={listItems}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // A reminder that is switched off moves to the end, and the list must not follow it there.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <CalendarSyncSection
              calendarSyncStore={calendarSyncStore}
              permissionsStore={permissionsStore}
            />
            {nextOccurrence && (
              <>
                <PermissionBanner
                  permissionsStore={permissionsStore}
                  permissionName="exactAlarms"
                />
                <BandStatusBanner bandConnection={props.bandConnection} />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.emptyList}>
            {listItems ? <EmptyReminders /> : <LoadingState label={t('reminders.loading')} />}
          </View>
        }
      />
    </Screen>
  );
});

function DayHeader({ dueAtMs }: { dueAtMs: number | null }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  // Turns "Tomorrow" into "Today" at midnight.
  useNowMs(MINUTE_MS);
  const title = dueAtMs === null ? t('reminders.inactiveSection') : formatters.formatDay(dueAtMs);

  return (
    <View style={styles.dayHeader}>
      <SectionHeader title={title} />
    </View>
  );
}

function EmptyReminders() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const duration = t('common.duration.minutes', { value: 90 });
  const time = formatters.formatTimeOfDay({ hour: 15, minute: 0 });
  const waterCard = {
    icon: 'cup-water',
    tone: 'blue',
    title: t('reminders.exampleWater'),
    caption: t('reminders.everyInterval', { duration }),
  } as const;
  const stretchCard = {
    icon: 'walk',
    tone: 'primary',
    title: t('reminders.exampleStretch'),
    caption: t('reminders.summary', { time, detail: t('common.workdays') }),
  } as const;

  return (
    <EmptyState
      illustration={<CardsIllustration tone="amber" cards={[waterCard, stretchCard]} />}
      title={t('reminders.emptyTitle')}
      message={t('reminders.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap },
  dayHeader: { paddingTop: 10, paddingBottom: SPACING.gap },
  emptyList: { paddingTop: 56 },
});
